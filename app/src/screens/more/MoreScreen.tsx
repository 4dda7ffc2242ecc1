import type { ReactElement } from 'react';
import { Card, Screen, Section } from '../../components';
import { useAuth } from '../../context/useAuth';
import { DefaultStoreRow, ScreenHeader } from '../shared';
import { AccountCard } from './AccountCard';
import { CustomerAccountRow } from './CustomerAccountRow';
import { SignOutRow } from './SignOutRow';

export function MoreScreen(): ReactElement {
  const { user } = useAuth();
  return (
    <Screen header={<ScreenHeader variant="large" title="More" />}>
      <AccountCard />
      <Section title="My store">
        <Card divided>
          <DefaultStoreRow />
        </Card>
      </Section>
      {user && (
        <Section title="Account">
          <Card divided>
            {(user.role === 'tech' || user.accountStatus !== 'none') && <CustomerAccountRow user={user} />}
            <SignOutRow />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
