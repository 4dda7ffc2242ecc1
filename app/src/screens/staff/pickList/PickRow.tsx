import { getPickedQty, getReservedQty } from '@coilside/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  BackorderBadge,
  Icon,
  IconButton,
  PriceText,
  Row,
  Stack,
  Stepper,
  Touchable,
  useBreakpoint,
} from '../../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { setPickDraft } from '../pickDrafts';
import { useCounterLayout } from '../useCounterLayout';
import type { LineSheetName } from './LineSheets';
import { LineSummary } from './LineSummary';
import { PickDraftPanel } from './PickDraftPanel';
import { SubstitutePanel } from './SubstitutePanel';
import { type LineProps, usePickLine } from './usePickLine';

export const COLUMN_WIDTHS = { icon: CONTROL_HEIGHT.small, bin: 68, picked: 178, total: 78 };

interface PickRowProps extends LineProps {
  /** The picked quantity that staff have entered but not confirmed. */
  draftQty: number | undefined;
  isEditable: boolean;
  hasBinColumn: boolean;
  onOpenSheet: (sheet: { productId: string; name: LineSheetName }) => void;
}

function PickCheckbox({ order, line, draftQty, isEditable }: PickRowProps): ReactElement {
  const styles = useStyles();
  const { sendPick, isSending, dialog } = usePickLine({ order, line });
  const reservedQty = getReservedQty(line);
  if (reservedQty === 0 && draftQty === undefined) {
    return (
      <View style={styles.iconCell}>
        <Icon
          name={line.substitute ? 'swap-horiz' : 'hourglass-top'}
          size={26}
          color={line.substitute ? 'info' : 'warning'}
        />
      </View>
    );
  }
  const isSaved = draftQty === undefined && line.pickedQty === reservedQty;
  const isChecked = isSending ? !isSaved : isSaved;
  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={`Picked ${line.partNo}`}
        aria-checked={isChecked}
        // In a ready order only the quantity can change; its check marks stay.
        disabled={!isEditable || (isSaved && order.state === 'ready')}
        style={styles.iconCell}
        onPress={() => sendPick(isSaved ? null : { pickedQty: draftQty ?? reservedQty })}
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size={32}
          color={isChecked ? 'progressFill' : 'textSecondary'}
        />
      </Touchable>
      {dialog}
    </>
  );
}

function PickedQty({ order, line, draftQty, isEditable }: PickRowProps): ReactNode {
  const { qty, partNo, shortQty, substitute, expectedDate } = line;
  if (order.state === 'cancelled') return null;
  const canCount = getReservedQty(line) + shortQty > 0 || draftQty !== undefined;
  if (isEditable && canCount) {
    return (
      <Stepper
        min={0}
        max={qty}
        itemName={partNo}
        value={draftQty ?? getPickedQty(line)}
        onChange={(pickedQty) => setPickDraft(order, line, pickedQty)}
      />
    );
  }
  if (isEditable && !substitute) return <BackorderBadge expectedDate={expectedDate} />;
  return (
    <AppText variant="bodySmall">
      <AppText variant="heading">{getPickedQty(line)}</AppText> of {qty}
    </AppText>
  );
}

/** One line of the pick list: a table row in a wide view, and two rows in a narrow one. */
export const PickRow = memo(function PickRow(props: PickRowProps): ReactElement {
  const { order, line, draftQty, isEditable, hasBinColumn, onOpenSheet } = props;
  const styles = useStyles();
  const { hasTable } = useCounterLayout();
  const isSummaryStacked = useBreakpoint().hasLargeText;
  const bin = order.shelfStock[line.productId]?.bin;
  const pickedQty = order.state === 'cancelled' ? 0 : getPickedQty(line);
  const binLabel = !!bin && (
    <AppText variant="heading" align="center" style={styles.bin}>
      {bin}
    </AppText>
  );
  const total = (
    <PriceText
      align="right"
      color={pickedQty > 0 ? undefined : 'textSecondary'}
      priceCents={line.unitPriceCents === null ? null : (pickedQty || line.qty) * line.unitPriceCents}
    />
  );
  return (
    <Stack role="group" aria-label={line.partNo} style={styles.row}>
      <Row gap="xs" align={hasTable ? 'center' : 'flex-start'}>
        <PickCheckbox {...props} />
        <Row flex gap="md" style={styles.cells}>
          {hasTable && hasBinColumn && <View style={styles.binCell}>{binLabel}</View>}
          {!isSummaryStacked && <LineSummary order={order} line={line} />}
          {hasTable && (
            <View style={styles.pickedCell}>
              <PickedQty {...props} />
            </View>
          )}
          {hasTable && <View style={styles.totalCell}>{total}</View>}
        </Row>
        <View style={styles.iconCell}>
          {isEditable && (
            <IconButton
              icon="more-vert"
              color="textSecondary"
              label={`More for ${line.partNo}`}
              onPress={() => onOpenSheet({ productId: line.productId, name: 'menu' })}
            />
          )}
        </View>
      </Row>
      {isSummaryStacked && (
        <Row style={styles.inset}>
          <LineSummary order={order} line={line} />
        </Row>
      )}
      {!hasTable && (
        <Row wrap gap="xs" style={styles.inset}>
          {binLabel}
          <PickedQty {...props} />
          <View style={styles.grow}>{total}</View>
        </Row>
      )}
      {isEditable && (draftQty !== undefined || line.substitute) && (
        <Stack style={[styles.inset, hasTable && styles.tableInset]}>
          {draftQty !== undefined && (
            <PickDraftPanel
              order={order}
              line={line}
              pickedQty={draftQty}
              onAddNote={() => onOpenSheet({ productId: line.productId, name: 'note' })}
            />
          )}
          {line.substitute && <SubstitutePanel order={order} line={line} substitute={line.substitute} />}
        </Stack>
      )}
    </Stack>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingVertical: 10, paddingHorizontal: SPACE.xs },
  cells: { minHeight: CONTROL_HEIGHT.small },
  iconCell: {
    width: COLUMN_WIDTHS.icon,
    height: COLUMN_WIDTHS.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
  binCell: { minWidth: COLUMN_WIDTHS.bin, maxWidth: 2 * COLUMN_WIDTHS.bin },
  pickedCell: { minWidth: COLUMN_WIDTHS.picked, alignItems: 'center' },
  totalCell: { minWidth: COLUMN_WIDTHS.total, maxWidth: COLUMN_WIDTHS.total + SPACE.xl },
  bin: {
    minWidth: 60,
    padding: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceInset,
  },
  inset: { paddingHorizontal: SPACE.xs },
  tableInset: { paddingLeft: COLUMN_WIDTHS.icon + SPACE.xs },
  grow: { flexGrow: 1 },
}));
