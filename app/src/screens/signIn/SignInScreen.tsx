import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Screen, useToast } from '../../components';
import { useAuth } from '../../context/useAuth';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountStep } from './AccountStep';
import { CredentialSteps } from './CredentialSteps';

/** A modal above the screen that asked for it. It closes when the viewer gains trade access. */
export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { user, hasTradeAccess } = useAuth();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  // A viewer who already has access opened the screen to select another account.
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(hasTradeAccess);
  if (isSwitchingAccount && !hasTradeAccess) setIsSwitchingAccount(false);
  const isComplete = hasTradeAccess && !isSwitchingAccount;
  const closeScreen = (): void => navigation.goBack();

  const finishSignIn = useEffectEvent(() => {
    showToast({ message: user?.accountName ? `Signed in to ${user.accountName}` : 'Signed in' });
    closeScreen();
  });
  useEffect(() => {
    if (isComplete && isFocused) finishSignIn();
  }, [isComplete, isFocused]);

  if (isComplete) return <Screen />;
  if (!user) return <CredentialSteps onClose={closeScreen} />;
  return <AccountStep user={user} onApproved={() => setIsSwitchingAccount(false)} onClose={closeScreen} />;
}
