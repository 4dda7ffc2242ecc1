import type { User } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useStoreById } from '../../api/stores';
import { addEmailBreaks, AppText, Button, HeroCard, IconTile, Row, Stack } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function UserCard({ user }: { user: User }): ReactElement {
  const staffStore = useStoreById(user.staffStoreId);
  const isStaff = user.role === 'staff';
  return (
    <HeroCard padding="lg">
      <Row gap="md">
        <IconTile icon={isStaff ? 'badge' : 'engineering'} tone="highlight" size={56} />
        <Stack flex gap="xxs">
          <AppText variant="overline" color="accentText">
            {isStaff ? `${staffStore?.name ?? 'Store'} staff` : 'Technician'}
          </AppText>
          <AppText variant="heading">{user.name ?? addEmailBreaks(user.email)}</AppText>
          {user.name !== null && (
            <AppText variant="bodySmall" color="textSecondary">
              {addEmailBreaks(user.email)}
            </AppText>
          )}
        </Stack>
      </Row>
    </HeroCard>
  );
}

export function AccountCard(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useAuth();
  if (user) return <UserCard user={user} />;
  return (
    <HeroCard padding="lg" gap="lg">
      <Stack gap="xs">
        <AppText variant="overline" color="accentText">
          Guest
        </AppText>
        <AppText variant="title">Your prices, your stores</AppText>
        <AppText color="textSecondary">Check warranties, see stock and order for curbside pickup.</AppText>
      </Stack>
      <Button label="Sign in" icon="login" onPress={() => navigation.navigate('SignIn')} />
    </HeroCard>
  );
}
