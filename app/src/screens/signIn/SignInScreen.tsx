import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Screen, useToast } from '../../components';
import { useAuth } from '../../context/useAuth';
import type { RootScreenProps } from '../../navigation/routes';
import { adoptGuestData, describeGuestData } from '../../state/createPerUserStore';
import { useReadingsStore } from '../../state/readings';
import { AccountStep } from './AccountStep';
import { CredentialSteps } from './CredentialSteps';
import { GuestDataStep } from './GuestDataStep';

/** A guest's readings get a step of their own. Most guests have only lookups, and a toast does not delay their job. */
function selectGuestDataOffer(): 'step' | 'toast' | null {
  if (useReadingsStore.getState().readings.length > 0) return 'step';
  return describeGuestData().length > 0 ? 'toast' : null;
}

/** A modal above the screen that asked for it. It closes when the viewer gains trade access. */
export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { user, hasTradeAccess } = useAuth();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  // A viewer who already has access opened the screen to select another account.
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(hasTradeAccess);
  if (isSwitchingAccount && !hasTradeAccess) setIsSwitchingAccount(false);
  const [guestDataOffer, setGuestDataOffer] = useState(user ? null : selectGuestDataOffer);
  const isComplete = hasTradeAccess && !isSwitchingAccount && guestDataOffer !== 'step';
  const closeScreen = (): void => navigation.goBack();

  function finishSignIn(): void {
    showToast({
      message: user?.accountName ? `Signed in to ${user.accountName}` : 'Signed in',
      action: guestDataOffer === 'toast' ? { label: 'Keep lookups', onPress: adoptGuestData } : undefined,
    });
    closeScreen();
  }

  const handleCompletion = useEffectEvent(finishSignIn);
  useEffect(() => {
    if (isComplete && isFocused) handleCompletion();
  }, [isComplete, isFocused]);

  if (isComplete) return <Screen />;
  if (!user) return <CredentialSteps onClose={closeScreen} />;
  if (guestDataOffer === 'step') return <GuestDataStep onDone={() => setGuestDataOffer(null)} />;
  return (
    <AccountStep
      user={user}
      onApproved={() => setIsSwitchingAccount(false)}
      onClose={guestDataOffer === 'toast' ? finishSignIn : closeScreen}
    />
  );
}
