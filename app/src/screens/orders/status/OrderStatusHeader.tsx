import { canEditOrder, formatItemCount, isOrderOpen, type Order } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button, formatSubtotal, HeroHeader, OrderStateBadge, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useExternalActions } from '../../shared';
import { formatOrderHeadline } from '../orderText';

export function OrderStatusHeader({ order }: { order: Order }): ReactElement {
  const { id, number, state, store, poName, totals } = order;
  const navigation = useAppNavigation();
  const { callPhone, openDirections } = useExternalActions();
  const editAction = { label: 'Edit or cancel', onPress: () => navigation.navigate('EditOrder', { id }) };
  return (
    <HeroHeader
      title={`Order ${number}`}
      onBack={() => navigation.goBack()}
      actions={canEditOrder(state) ? [editAction] : []}
      headline={formatOrderHeadline(state, store.name)}
      subtitle={compact([poName, formatItemCount(totals.itemCount), formatSubtotal(totals)]).join(' · ')}
      illustration={<OrderStateBadge state={state} />}
    >
      <Row>
        {isOrderOpen(state) && (
          <Button
            flex
            size="small"
            variant="tonal"
            icon="directions"
            label="Directions"
            onPress={() => openDirections(store)}
          />
        )}
        <Button
          flex
          size="small"
          variant="tonal"
          icon="call"
          label="Call store"
          onPress={() => callPhone(store.phone)}
        />
      </Row>
    </HeroHeader>
  );
}
