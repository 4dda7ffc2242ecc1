import { type ReactElement, useState } from 'react';
import { useUpdateUserMutation } from '../../api/auth';
import { Card, IconTile, ListRow, Switch } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PushPermissionBanner } from '../notifications/PushPermissionBanner';
import { usePushRegistration } from '../notifications/usePushRegistration';
import { ErrorBanner } from '../query/ErrorBanner';

const LABEL = 'Promotion notifications';

/** The opt-in is stored even without the system's permission, since the app also lists notifications itself. */
export function PromotionOptIn(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useAuth();
  const mutation = useUpdateUserMutation();
  const registerPush = usePushRegistration();
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const leading = <IconTile icon="notifications-none" />;

  function changeOptIn(notifyPromos: boolean): void {
    mutation.mutate({ notifyPromos });
    if (!notifyPromos) return;
    setIsRequestingPermission(true);
    void registerPush().then(() => setIsRequestingPermission(false));
  }

  if (!user) {
    return (
      <Card divided>
        <ListRow
          leading={leading}
          title={LABEL}
          subtitle="Sign in to hear about new offers"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <>
      <Card divided>
        <Switch
          leading={leading}
          label={LABEL}
          description="New offers at your store"
          value={mutation.isPending ? !!mutation.variables.notifyPromos : user.notifyPromos}
          onChange={changeOptIn}
        />
      </Card>
      <ErrorBanner error={mutation.error} />
      {user.notifyPromos && !isRequestingPermission && <PushPermissionBanner />}
    </>
  );
}
