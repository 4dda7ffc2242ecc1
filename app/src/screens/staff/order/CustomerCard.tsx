import type { Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Button, HeroCard, Stack } from '../../../components';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { OrderBadges } from '../OrderBadges';
import { VehicleNote } from '../VehicleNote';

export function CustomerCard({ order, now }: { order: Order; now: Date }): ReactElement {
  const { callPhone } = useExternalActions();
  const { customerName, customerEmail, customerPhone, accountName, accountNo, vehicle } = order;
  return (
    <HeroCard>
      <OrderBadges order={order} now={now} />
      <Stack gap="none">
        <AppText headingLevel={2} variant="title" selectable>
          {customerName ?? accountName}
        </AppText>
        <AppText color="textSecondary" selectable>
          {accountName} · Account {accountNo}
        </AppText>
        {!customerPhone && (
          <AppText color="textSecondary" selectable>
            No phone given · {customerEmail}
          </AppText>
        )}
      </Stack>
      {!!vehicle && <VehicleNote vehicle={vehicle} />}
      {!!customerPhone && (
        <Button
          variant="outline"
          size="small"
          icon="call"
          label={`Call ${customerPhone}`}
          onPress={() => callPhone(customerPhone)}
        />
      )}
    </HeroCard>
  );
}
