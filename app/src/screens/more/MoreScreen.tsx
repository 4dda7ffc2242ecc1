import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useAccountRequestsQuery } from '../../api/accountAccess';
import { useUnreadCountQuery } from '../../api/notifications';
import { AppText, Card, Logo, Row, Screen, Section } from '../../components';
import { useAuth } from '../../context/useAuth';
import { SignOutRow } from '../../features/account/SignOutRow';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { usePromotions } from '../../features/promotions/usePromotions';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { AccountCard } from './AccountCard';
import { AdminRow } from './AdminRow';
import { CustomerAccountRow } from './CustomerAccountRow';
import { DistributorCard } from './DistributorCard';
import { LinkRow } from './LinkRow';

export function MoreScreen(): ReactElement {
  const { user, isStaff, canOrder } = useAuth();
  const { unreadPromotions } = usePromotions();
  const unreadCount = useUnreadCountQuery().data;
  const accountRequests = useAccountRequestsQuery().data;
  return (
    <Screen header={<ScreenHeader variant="large" title="More" />}>
      <AccountCard />
      <Card divided>
        {user && (!isStaff || user.accountStatus !== 'none') && <CustomerAccountRow user={user} />}
        {isStaff && canOrder && (
          <LinkRow routeName="MyOrders" icon="receipt-long" subtitle="Orders on your own account" />
        )}
        {isStaff && (
          <LinkRow
            routeName="AccountRequests"
            icon="how-to-reg"
            subtitle="Approve or revoke access"
            count={accountRequests?.length}
            countLabel="waiting"
          />
        )}
        {user && (
          <LinkRow
            routeName="Notifications"
            icon="notifications-none"
            subtitle="Order updates and offers"
            count={unreadCount}
          />
        )}
        <LinkRow routeName="Settings" icon="settings" subtitle="Units, refrigerant, alerts and theme" />
        {user?.isManager && <AdminRow />}
      </Card>
      <Section title="Tools">
        <Card divided>
          <LinkRow routeName="Documents" icon="description" subtitle="Wiring diagrams, specs and guides" />
          <LinkRow routeName="Warranty" icon="verified-user" subtitle="Coverage and history by serial" />
          <LinkRow routeName="CrossRef" icon="swap-horiz" subtitle="What fits and who has it" />
          <LinkRow routeName="Scan" icon="qr-code-scanner" subtitle="Read a box or a nameplate" />
        </Card>
      </Section>
      <Section title="My store and offers">
        <Card divided>
          <DefaultStoreRow />
          <LinkRow
            routeName="Promotions"
            icon="local-offer"
            subtitle="Current offers"
            count={unreadPromotions.length}
          />
          <LinkRow routeName="Stores" icon="map" subtitle="Map, hours and directions" />
        </Card>
      </Section>
      <DistributorCard />
      {user && (
        <Card divided>
          <SignOutRow />
        </Card>
      )}
      <Row justify="center">
        <Logo size={20} />
        <AppText variant="bodySmall">Coilside {Constants.expoConfig?.version}</AppText>
      </Row>
    </Screen>
  );
}
