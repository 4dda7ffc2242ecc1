import { formatCapacityDifference, type LocatedMatch, MATCH_BASIS_LABELS } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  PriceText,
  ProductTile,
  Row,
  Stack,
  Touchable,
  useBreakpoint,
} from '../../../components';
import { BORDER_WIDTH, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useAuth } from '../../../context/useAuth';
import { MatchBadge, MatchDetails, type MatchItemProps } from './MatchDetails';
import { PickupStrip, SignInStrip } from './PickupStrip';
import { useRowHeightLock } from './useRowHeightLock';

interface BestMatchCardProps extends MatchItemProps {
  /** Null once a newer answer would put another match first. */
  title: string | null;
}

function formatEvidence({ matchBasis, isSameFamily, isWarrantyChoice }: LocatedMatch): string {
  if (matchBasis === 'same_model' && isWarrantyChoice) return 'Original model';
  return matchBasis === 'computed' && isSameFamily ? 'Same family' : MATCH_BASIS_LABELS[matchBasis].short;
}

/** Returns text such as "LG scroll · +1.6% capacity". */
function formatSubtitle({ description, capacityDifferencePercent: percent }: LocatedMatch): string {
  if (percent === null) return description;
  return `${description} · ${percent === 0 ? 'same' : formatCapacityDifference(percent)} capacity`;
}

/** The first row of the list. */
export function BestMatchCard({
  row,
  title,
  isSaved,
  showsStock,
  onPress,
}: BestMatchCardProps): ReactElement {
  const styles = useStyles();
  const { minHeight, onLayout } = useRowHeightLock(row);
  const { hasTradeAccess } = useAuth();
  const { hasLargeText } = useBreakpoint();
  const { match } = row;
  const isRuledOut = row.status === 'ruled_out';

  return (
    <Card role="listitem" padding="none" gap="none" style={styles.card}>
      <Touchable
        disabled={isRuledOut}
        onPress={onPress}
        onLayout={onLayout}
        style={[styles.target, { minHeight }]}
      >
        <Row wrap gap="xs" style={styles.band}>
          <Icon name={title ? 'star' : 'update'} size={18} color="heroAccent" />
          <AppText variant="bodyStrong" color="onHero" style={styles.title}>
            {title ?? 'No longer first'}
          </AppText>
          <AppText variant="bodySmall" color="heroSecondary">
            {formatEvidence(match)}
          </AppText>
        </Row>
        <Stack gap="xs" style={styles.body}>
          <Row gap="md">
            <ProductTile name="compressor" size={44} />
            <View style={styles.name}>
              <AppText
                variant={hasLargeText ? 'bodyStrong' : 'heading'}
                tabular
                style={[!hasLargeText && styles.model, isRuledOut && styles.ruledOut]}
              >
                {match.model}
              </AppText>
              <AppText variant="bodySmall">{formatSubtitle(match)}</AppText>
            </View>
          </Row>
          <Row wrap gap="xs" justify="space-between" style={styles.gradeRow}>
            <MatchBadge row={row} />
            <PriceText
              variant="title"
              color={isSaved ? 'textSecondary' : undefined}
              priceCents={match.priceCents}
              offer={isSaved ? null : match.offer}
            />
          </Row>
          <MatchDetails row={row} isHeightLocked={minHeight !== undefined} />
        </Stack>
        {hasTradeAccess && <PickupStrip pickup={showsStock ? match.pickup : undefined} isSaved={isSaved} />}
      </Touchable>
      {!hasTradeAccess && <SignInStrip />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  card: {
    borderWidth: BORDER_WIDTH.focused,
    borderColor: scheme === 'dark' ? colors.controlBorder : colors.hero,
  },
  target: { outlineOffset: -3 },
  band: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md, backgroundColor: colors.hero },
  title: { flexGrow: 1 },
  body: { flexGrow: 1, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  name: { flex: 1 },
  model: { fontSize: 19, lineHeight: 24 },
  ruledOut: { textDecorationLine: 'line-through' },
  // The height of the price, which can arrive after the row.
  gradeRow: { minHeight: 30 },
}));
