import { type SearchResult, selectPartToOrder, type StockedProduct } from '@coilside/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  HighlightedText,
  joinUnits,
  ListRow,
  ProductTile,
  Stepper,
  useBreakpoint,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import type { LineActions } from '../../orderForm/useLineActions';
import { MatchReason } from './MatchReason';
import { ProductFacts, type ProductFactsProps } from './ProductFacts';

export type ListedProduct = StockedProduct & Partial<SearchResult>;

interface ProductListRowProps extends ProductFactsProps {
  product: ListedProduct;
  /** Defaults to a part's description, or the number of a model or compressor. */
  title?: string;
  /** Shown above the row. Defaults to the rating that a substitute replaces. */
  badgeLabel?: string;
  hasReasonHeading?: boolean;
  /** The quantity in the order; 0 without a line. */
  qty: number;
  /** Undefined for a viewer who cannot order. */
  actions: LineActions | undefined;
  selected?: boolean;
  onPress?: (product: ListedProduct) => void;
}

/** Beside an open stepper, a longer title takes the tile's width, so that it does not wrap into a narrow column. */
const MAX_TITLE_LENGTH_BESIDE_TILE = 24;

function getSubstituteLabel({ substitution }: ListedProduct): string | undefined {
  if (!substitution) return undefined;
  return substitution.replaces ? `Replaces ${substitution.replaces}` : 'Substitute';
}

/** A row of a divided `Card` with the product's quantity in an order. */
export const ProductListRow = memo(function ProductListRow({
  product,
  title = product.kind === 'part' ? product.description : product.partNo,
  badgeLabel = getSubstituteLabel(product),
  hasReasonHeading,
  qty,
  actions,
  selected,
  onPress,
  ...factsProps
}: ProductListRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const { id, kind, partNo, capacitor, substitution } = product;
  const canAdd = selectPartToOrder(product) === product;
  const hasStepper =
    actions !== undefined && (kind !== 'model' || !!factsProps.isEquipmentOrderable) && (qty > 0 || canAdd);
  const isTitleShort = kind === 'part' && title.length <= MAX_TITLE_LENGTH_BESIDE_TILE;
  const hasTile = !hasLargeText && (!hasStepper || qty === 0 || isTitleShort);
  return (
    <View style={selected && styles.selected}>
      {!!badgeLabel && (
        <View style={styles.badge}>
          <Badge tone="info" icon={substitution ? 'swap-horiz' : 'link'} label={badgeLabel} />
        </View>
      )}
      <View style={!hasLargeText && styles.columns}>
        <ListRow
          leading={hasTile && <ProductTile product={product} size={48} />}
          title={
            <HighlightedText text={joinUnits(title)} tabular={kind !== 'part'} query={factsProps.query} />
          }
          chevron={!hasStepper && !!onPress}
          onPress={onPress && (() => onPress(product))}
          style={!hasLargeText && [styles.summary, hasStepper && styles.summaryBesideStepper]}
        >
          <ProductFacts {...factsProps} product={product} />
          <MatchReason result={product} hasReasonHeading={hasReasonHeading} />
          {capacitor && (
            <AppText variant="bodySmall" color="textSupporting">
              Takes a {joinUnits(capacitor.size)} capacitor
            </AppText>
          )}
        </ListRow>
        {hasStepper && (
          <View style={[styles.stepper, !hasLargeText && styles.stepperBesideSummary]}>
            <Stepper
              size="medium"
              value={qty}
              itemName={partNo}
              // A second compressor is rarely intended, so a double tap must not add one.
              countsRepeatedTaps={kind !== 'compressor'}
              onAdd={() => actions.addProduct(product)}
              onChange={(nextQty) => actions.changeQty(id, nextQty)}
              onRemove={() => actions.removeLine(id)}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  selected: { backgroundColor: colors.surfaceInset },
  badge: { paddingTop: SPACE.md, paddingHorizontal: SPACE.md, marginBottom: -SPACE.xs },
  columns: { flexDirection: 'row' },
  summary: { flex: 1 },
  summaryBesideStepper: { paddingRight: SPACE.xs },
  stepper: { alignItems: 'flex-end', paddingRight: SPACE.md, paddingBottom: SPACE.md },
  // At the top, the plus button stays under the finger when the text beside it wraps.
  stepperBesideSummary: { paddingTop: SPACE.md },
}));
