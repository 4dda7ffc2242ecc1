import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  AppText,
  Icon,
  PriceText,
  Row,
  Touchable,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { describePickup } from '../../../features/crossref/describePickup';
import { MatchBadge, MatchDetails, type MatchItemProps } from './MatchDetails';
import { useRowHeightLock } from './useRowHeightLock';

/** A row under the best match. */
export function CompactMatchRow({
  row,
  isSaved,
  showsStock,
  isSelected,
  onPress,
}: MatchItemProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const { minHeight, onLayout } = useRowHeightLock(row);
  const { model, brand, priceCents, pickup } = row.match;
  const { label, color, reservedNote, staleNote } = describePickup(pickup, isSaved, useCurrentMinute());
  const isRuledOut = row.status === 'ruled_out';
  const pickupNotes = compact([
    reservedNote,
    pickup?.opening.isOpen === false && pickup.opening.label,
    staleNote,
  ]);

  return (
    <Touchable
      disabled={isRuledOut}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.row, isSelected && styles.selected, { minHeight }]}
    >
      <Row wrap gap="none" justify="space-between" align="flex-start">
        <AppText variant="bodySmall" color="textSupporting" style={styles.name}>
          <AppText
            variant={hasLargeText ? undefined : 'heading'}
            weight="extraBold"
            color="textHeading"
            tabular
            style={isRuledOut && styles.ruledOut}
          >
            {model}
          </AppText>
          {`  ${brand}`}
        </AppText>
        <PriceText
          variant="heading"
          align="right"
          color={isSaved ? 'textSupporting' : undefined}
          priceCents={priceCents}
          offer={isSaved ? null : row.match.offer}
        />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <MatchBadge row={row} />
        {showsStock && (
          <Row gap="xs" style={styles.stock}>
            <Icon name="storefront" size={16} color={color} />
            <AppText variant="bodySmall" weight="bold" color={color}>
              {label}
            </AppText>
          </Row>
        )}
      </Row>
      {showsStock && pickupNotes.length > 0 && (
        <AppText variant="bodySmall" color="warning" align="right" style={styles.notes}>
          {pickupNotes.join(' · ')}
        </AppText>
      )}
      <MatchDetails row={row} isHeightLocked={minHeight !== undefined} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: SPACE.xxs, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, outlineOffset: -3 },
  selected: { backgroundColor: colors.surfaceInset },
  // The basis moves the price to its own line before a model number would break.
  name: { flexGrow: 1, flexBasis: '68%' },
  stock: { maxWidth: '100%' },
  // Without the row's gap, this line is exactly as high as the ratings that it can displace.
  notes: { marginTop: -SPACE.xxs },
  ruledOut: { textDecorationLine: 'line-through' },
}));
