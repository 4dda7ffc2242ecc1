import type { Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, OrderStateBadge, Row, Stack, useToast } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useServices } from '../../../context/RuntimeContext';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { isStateHiddenByArrival, OrderProgressBadge } from '../OrderBadges';
import { formatTicketHtml } from './ticket';

interface OrderHeadingProps {
  order: Order;
  now: Date;
  /** False when the screen's header has the order's number. */
  hasTitle: boolean;
}

export function OrderHeading({ order, now, hasTitle }: OrderHeadingProps): ReactElement {
  const { number, state, customerName, customerPhone, accountName, accountNo } = order;
  const { callPhone } = useExternalActions();
  const { printer } = useServices();
  const { showToast } = useToast();

  function printTicket(): void {
    printer
      .printHtml(formatTicketHtml(order))
      .catch(() => showToast({ tone: 'danger', message: "Couldn't print. Try again." }));
  }

  return (
    <Row wrap style={hasTitle && styles.titled}>
      <Stack gap="xs" style={styles.summary}>
        <Row wrap>
          {hasTitle && (
            <AppText headingLevel={2} variant="title" selectable>
              Order {number}
            </AppText>
          )}
          {isStateHiddenByArrival(order) && <OrderStateBadge state={state} />}
          <OrderProgressBadge order={order} now={now} />
        </Row>
        <AppText color="textSupporting" selectable>
          {!!customerName && <AppText variant="bodyStrong">{customerName} · </AppText>}
          {accountName} · Account{'\u00A0'}
          {accountNo}
        </AppText>
      </Stack>
      <Row style={styles.grow}>
        {!!customerPhone && (
          <Button
            variant="outline"
            size="small"
            icon="call"
            label="Call"
            aria-label={`Call ${customerPhone}`}
            style={styles.grow}
            onPress={() => callPhone(customerPhone)}
          />
        )}
        <Button
          variant="filled"
          size="small"
          icon="print"
          label="Print ticket"
          style={styles.grow}
          onPress={printTicket}
        />
      </Row>
    </Row>
  );
}

// In a narrow view the buttons wrap below the summary and fill the width.
const styles = StyleSheet.create({
  titled: { paddingTop: SPACE.sm },
  summary: { flexGrow: 1000, flexShrink: 1, flexBasis: 320 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
