import {
  canBackorder,
  isSoldOut,
  type RequestedLine,
  type StockedProduct,
  type Store,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, EmptyState, ProductRow, Row, Stack, Stepper } from '../../components';
import { SPACE } from '../../constants/theme';
import { ProductSearchSheet, type SearchRowProps } from '../orders/ProductSearchSheet';
import { SupersessionBanner } from '../orders/SupersessionBanner';
import { CompressorCountBanner } from './QuoteNotices';
import type { LineActions } from './useLineActions';

interface ResultRowProps extends SearchRowProps {
  product: StockedProduct;
  /** Undefined while the order does not have the product. */
  qty: number | undefined;
  actions: LineActions;
  storeName: string | undefined;
}

function ResultRow({ qty, actions, ...rowProps }: ResultRowProps): ReactElement {
  const { product, storeName } = rowProps;
  const canAdd = qty === undefined && !isSoldOut(product);
  return (
    <Stack gap="none">
      <ProductRow {...rowProps} onPress={canAdd ? () => actions.addProduct(product) : undefined} />
      {(qty !== undefined || !canBackorder(product)) && (
        <Stack style={styles.controls}>
          <SupersessionBanner product={product} storeName={storeName} />
          {qty !== undefined && (
            <Row wrap justify="space-between">
              <Badge tone="success" icon="check" label="In your order" />
              <Stepper
                value={qty}
                itemName={product.partNo}
                onChange={(nextQty) => actions.changeQty(product.id, nextQty)}
                onRemove={() => actions.removeLine(product.id)}
              />
            </Row>
          )}
        </Stack>
      )}
    </Stack>
  );
}

interface AddPartSheetProps {
  lines: readonly RequestedLine[];
  store: Store | undefined;
  actions: LineActions;
  onClose: () => void;
}

/** Stays open, so that a restock is one search and one tap per part. */
export function AddPartSheet({ lines, store, actions, onClose }: AddPartSheetProps): ReactElement {
  return (
    <ProductSearchSheet
      visible
      title="Add a part"
      storeId={store?.id}
      onClose={onClose}
      renderProduct={(product, rowProps) => (
        <ResultRow
          key={product.id}
          {...rowProps}
          product={product}
          qty={lines.find((line) => line.product.id === product.id)?.qty}
          actions={actions}
          storeName={store?.name}
        />
      )}
      footer={
        <>
          <CompressorCountBanner lines={lines} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <EmptyState
        icon="search"
        tone="neutral"
        title="What else do you need?"
        message="Search, then tap a part to add it."
      />
    </ProductSearchSheet>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md } });
