import { formatItemCount, formatLinesAsTsv, isOrderOpen, type Order, type OrderLine } from '@coilside/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  joinUnits,
  Row,
  SectionHeader,
  Stack,
  useBreakpoint,
} from '../../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { ShortNoteButton } from './ShortNoteButton';

function PickListRow({ order, line }: { order: Order; line: OrderLine }): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const { qty, partNo, description, backorderedQty, shortNote } = line;
  const shortNoteButton = isOrderOpen(order.state) && <ShortNoteButton order={order} line={line} />;
  return (
    <Stack role="group" aria-label={partNo} style={styles.row}>
      <Row gap="md">
        <View style={styles.quantity}>
          <AppText variant="heading" tabular>
            {qty}×
          </AppText>
        </View>
        <Stack flex gap="none">
          <AppText variant="heading" tabular selectable>
            {partNo}
          </AppText>
          <AppText variant="bodySmall">{joinUnits(description)}</AppText>
        </Stack>
        {!hasLargeText && shortNoteButton}
      </Row>
      {hasLargeText && shortNoteButton}
      {backorderedQty > 0 && (
        <Badge
          tone="warning"
          icon="schedule"
          label={`Pick ${qty - backorderedQty || 'none'} · ${backorderedQty} backordered`}
        />
      )}
      {shortNote !== null && (
        <Banner tone="danger" icon="remove-shopping-cart" message={`Short: ${shortNote}`} />
      )}
    </Stack>
  );
}

export function PickList({ order }: { order: Order }): ReactElement {
  const { copyText } = useExternalActions();
  return (
    <Stack gap="none">
      <SectionHeader
        title={`Pick list · ${formatItemCount(order.totals.itemCount)}`}
        trailing={
          <Button
            variant="text"
            icon="content-copy"
            label="Copy lines"
            onPress={() => copyText(formatLinesAsTsv(order.lines))}
          />
        }
      />
      <Card divided>
        {order.lines.map((line) => (
          <PickListRow key={line.productId} order={order} line={line} />
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { padding: SPACE.md },
  quantity: {
    minWidth: CONTROL_HEIGHT.small,
    minHeight: CONTROL_HEIGHT.small,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceInset,
  },
}));
