import {
  describeSupersession,
  formatProductName,
  isOutOfStock,
  type StockedProduct,
  type Store,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  HighlightedText,
  joinIdentifiers,
  joinUnits,
  PriceText,
  Row,
  StockText,
} from '../../../components';
import { SPACE } from '../../../constants/theme';

export interface ProductFactsProps {
  product: StockedProduct;
  /** Gives the names of the stores in `product.stock`. */
  stores: readonly Store[] | undefined;
  isCached: boolean;
  /** The search text to highlight. */
  query?: string;
  /** A model is listed to be bought whole. Otherwise its row has no price or stepper, and leads to its parts. */
  isEquipmentOrderable?: boolean;
}

/** The lines under the title of a list row: price, number, stock and supersession. */
export function ProductFacts({
  product,
  stores,
  isCached,
  query,
  isEquipmentOrderable,
}: ProductFactsProps): ReactElement {
  const { kind, partNo, priceCents, offer, stock } = product;
  const findStoreName = (storeId?: string): string | undefined =>
    stores?.find(({ id }) => id === storeId)?.name;
  const storeName = findStoreName(stock?.storeId);
  const otherStoreName = findStoreName(stock?.nearestAvailable?.storeId);
  const supersession = describeSupersession(product, { isShort: isOutOfStock(product), storeName });
  const isOrderable = kind !== 'model' || isEquipmentOrderable;
  const textProps = { variant: 'bodySmall', color: 'textSupporting' } as const;
  return (
    <>
      {kind !== 'part' && (
        <HighlightedText {...textProps} text={joinUnits(formatProductName(product))} query={query} />
      )}
      {isOrderable && (
        <Row wrap gap="none" align="baseline" style={styles.priceLine}>
          <PriceText priceCents={priceCents} offer={offer} />
          {kind === 'part' && <HighlightedText {...textProps} tabular text={partNo} query={query} />}
        </Row>
      )}
      {isOrderable && stock && (
        <StockText
          stock={stock}
          storeName={storeName}
          cached={isCached}
          otherStock={otherStoreName && `${stock.nearestAvailable?.availableCount} at ${otherStoreName}`}
        />
      )}
      {supersession && (
        <AppText {...textProps}>
          <AppText weight="bold" color="warning">
            {joinIdentifiers(supersession.title)}
          </AppText>
          {isOrderable && `\n${supersession.message}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ priceLine: { columnGap: SPACE.sm } });
