import { canEditOrder, formatItemCount, isOrderOpen, type Order } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, formatSubtotal, HeroHeader, OrderStateBadge, Row } from '../../../components';
import { SPACING } from '../../../constants/theme';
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

      illustration={<OrderStateBadge state={state} />}
    >
      <AppText variant="bodySmall" style={styles.summary}>
        {compact([poName, formatItemCount(totals.itemCount), formatSubtotal(totals)]).join(' · ')}
      </AppText>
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

// The summary is not the header's `subtitle`, so that it can extend under the badge.
const styles = StyleSheet.create({ summary: { marginTop: -SPACING.sm } });
