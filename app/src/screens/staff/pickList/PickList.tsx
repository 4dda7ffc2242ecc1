import {
  formatLinesAsTsv,
  getNextOrderNumber,
  isOrderOpen,
  listPickedLines,
  type Order,
} from '@coilside/domain';
import { memo, type ReactElement, useState } from 'react';
import {
  AppText,
  Button,
  Card,
  joinIdentifiers,
  Row,
  SectionHeader,
  Stack,
  useProgressiveList,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { usePendingPickup } from '../../../state/pendingPickups';
import { usePickDrafts } from '../pickDrafts';
import { useCounterLayout } from '../useCounterLayout';
import { AddLineSheet } from './AddLineSheet';
import { type LineSheetName, LineSheets } from './LineSheets';
import { COLUMN_WIDTHS, PickRow } from './PickRow';
import { sortLinesByBin } from './sortLinesByBin';

function TableHeader({ hasBins }: { hasBins: boolean }): ReactElement {
  const styles = useStyles();
  const textProps = { variant: 'overline', color: 'textSupporting' } as const;
  return (
    <Row gap="md" style={styles.tableHeader}>
      {hasBins && (
        <AppText {...textProps} align="center" style={{ width: COLUMN_WIDTHS.bin }}>
          Bin
        </AppText>
      )}
      <AppText {...textProps} headingLevel={2} style={styles.grow}>
        Pick list
      </AppText>
      <AppText {...textProps} align="center" style={{ width: COLUMN_WIDTHS.picked }}>
        Picked
      </AppText>
      <AppText {...textProps} align="right" style={{ width: COLUMN_WIDTHS.total }}>
        Total
      </AppText>
    </Row>
  );
}

/** Memoized, so that a poll that finds no change renders no line. */
export const PickList = memo(function PickList({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { hasTable } = useCounterLayout();
  const { copyText } = useExternalActions();
  const drafts = usePickDrafts(order);
  const lines = useProgressiveList(sortLinesByBin(order));
  const [sheet, setSheet] = useState<{ productId: string; name: LineSheetName | null }>();
  const [isAddingLine, setIsAddingLine] = useState(false);
  const isEditable = !usePendingPickup(order.id) && isOrderOpen(order.state);
  const hasBins = Object.values(order.shelfStock).some(({ bin }) => bin);
  const sheetLine = order.lines.find((line) => line.productId === sheet?.productId);
  const copiedLines = order.state === 'picked_up' ? listPickedLines(order.lines) : order.lines;
  return (
    <Stack gap="xs">
      {!hasTable && <SectionHeader title="Pick list" />}
      <Card divided>
        {hasTable && <TableHeader hasBins={hasBins} />}
        {lines.map((line) => (
          <PickRow
            key={line.productId}
            order={order}
            line={line}
            draftQty={drafts.get(line.productId)}
            isEditable={isEditable}
            hasBinColumn={hasBins}
            onOpenSheet={setSheet}
          />
        ))}
      </Card>
      <Row wrap gap="none">
        {isEditable && (
          <Button
            variant="text"
            icon="add"
            label="Add a part"
            style={styles.action}
            onPress={() => setIsAddingLine(true)}
          />
        )}
        <Button
          variant="text"
          icon="content-copy"
          label="Copy lines"
          style={styles.action}
          onPress={() => copyText(formatLinesAsTsv(copiedLines))}
        />
        {isEditable && (
          <AppText variant="bodySmall" align={hasTable ? 'right' : 'left'} style={styles.hint}>
            {joinIdentifiers(
              `Anything short or backordered moves to Order ${getNextOrderNumber(order.number)}.`,
            )}
          </AppText>
        )}
      </Row>
      {isEditable && sheet && sheetLine && (
        <LineSheets
          key={sheet.productId}
          order={order}
          line={sheetLine}
          draftQty={drafts.get(sheet.productId)}
          sheetName={sheet.name}
          onChangeSheet={(name) => setSheet({ ...sheet, name })}
        />
      )}
      {isEditable && isAddingLine && <AddLineSheet order={order} onClose={() => setIsAddingLine(false)} />}
    </Stack>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  tableHeader: {
    paddingVertical: 10,
    paddingHorizontal: COLUMN_WIDTHS.icon + 2 * SPACE.xs,
    backgroundColor: colors.surfaceInset,
  },
  grow: { flex: 1 },
  action: { marginRight: SPACE.xl },
  hint: { flexGrow: 1 },
}));
