import type { ShelfShortage } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useClearShortageMutation, useShortagesQuery } from '../../../api/staffOrders';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  EmptyState,
  formatEventTime,
  ListRow,
  useCurrentMinute,
} from '../../../components';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import { QueryState } from '../../../features/query/QueryState';

function ShortageRow({ shortage }: { shortage: ShelfShortage }): ReactElement {
  const { productId, partNo, description, bin, onHand, reportedAt } = shortage;
  const mutation = useClearShortageMutation(productId);
  const now = useCurrentMinute();
  return (
    <ListRow
      title={partNo}
      subtitle={description}
      trailing={
        <Button
          variant="outline"
          size="small"
          label="Clear"
          aria-label={`Clear the shortage of ${partNo}`}
          loading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      }
    >
      <AppText variant="bodySmall">
        {compact([bin && `Bin ${bin}`, `Count shows ${onHand}`, formatEventTime(reportedAt, now)]).join(
          ' · ',
        )}
      </AppText>
      <ErrorBanner error={mutation.error} />
    </ListRow>
  );
}

export function ShortagesSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const query = useShortagesQuery();
  return (
    <BottomSheet visible={visible} title="Short on the shelf" onClose={onClose}>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="No shortages"
            message="Customers can order everything that is counted."
          />
        }
      >
        {(shortages) => (
          <>
            <AppText color="textSupporting">
              A pick came up short, so these are not promised to customers until their count is corrected or
              more arrive. Clear a part if its count is right after all.
            </AppText>
            <Card divided>
              {shortages.map((shortage) => (
                <ShortageRow key={shortage.productId} shortage={shortage} />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </BottomSheet>
  );
}
