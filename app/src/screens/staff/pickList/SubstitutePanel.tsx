import type { Substitute } from '@coilside/domain';
import type { ReactElement } from 'react';
import { usePhoneAnswerMutation, useSubstituteMutation } from '../../../api/staffOrders';
import { AppText, Button, formatEventTime, Icon, Row, useCurrentMinute } from '../../../components';
import { SubstituteSummary } from '../../../features/orders/SubstituteSummary';
import { useFailureToast } from '../useFailureToast';
import { LinePanel } from './LinePanel';
import type { LineProps } from './usePickLine';

/** The proposal that awaits the customer's answer. */
export function SubstitutePanel({
  order,
  line,
  substitute,
}: LineProps & { substitute: Substitute }): ReactElement {
  const now = useCurrentMinute();
  const showFailure = useFailureToast(order.number);
  const lineParams = { id: order.id, productId: line.productId };
  const withdrawMutation = useSubstituteMutation(lineParams);
  const answerMutation = usePhoneAnswerMutation(lineParams);
  const bin = order.shelfStock[substitute.productId]?.bin;
  return (
    <LinePanel
      tone="info"
      buttons={
        <>
          <Button
            variant="text"
            color="textHeading"
            label="Withdraw"
            loading={withdrawMutation.isPending}
            disabled={answerMutation.isPending}
            onPress={() => void withdrawMutation.mutateAsync(null).catch(showFailure)}
          />
          <Button
            variant="outline"
            size="small"
            label="Accepted by phone"
            loading={answerMutation.isPending}
            disabled={withdrawMutation.isPending}
            onPress={() =>
              void answerMutation
                .mutateAsync({ substituteId: substitute.id, decision: 'accept' })
                .catch(showFailure)
            }
          />
        </>
      }
    >
      <Row gap="xs">
        <Icon name="schedule" size={18} color="info" />
        <AppText variant="bodySmall" weight="bold" color="info">
          Substitute sent {formatEventTime(substitute.proposedAt, now)}. Waiting for{' '}
          {order.customerName ?? 'the customer'}
        </AppText>
      </Row>
      <SubstituteSummary line={line} substitute={substitute} detail={bin && `Bin ${bin}`} />
    </LinePanel>
  );
}
