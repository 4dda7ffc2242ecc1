import {
  getDefaultSubstituteQty,
  MAX_STAFF_NOTE_LENGTH,
  proposeSubstituteSchema,
  type SubstituteQuote,
} from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useSubstituteMutation, useSubstituteQuoteQuery } from '../../../api/staffOrders';
import { AppText, Banner, BottomSheet, Button, Card, Row, Stepper, TextField } from '../../../components';
import { ProductSearchSheet } from '../../../features/orders/ProductSearchSheet';
import { SubstituteSummary } from '../../../features/orders/SubstituteSummary';
import { QueryState } from '../../../features/query/QueryState';
import { OrderFailureBanner } from '../OrderTextSheet';
import { CounterProductRow } from './CounterProductRow';
import { SubstituteSuggestions } from './SubstituteSuggestions';
import type { LineProps } from './usePickLine';

interface ProposalSheetProps extends LineProps {
  productId: string;
  onBack: () => void;
  onSent: () => void;
}

/** Returns the reason why `qty` of `quote` cannot be proposed, or null. */
function renderRefusal({ exclusionReasons, availableCount }: SubstituteQuote, qty: number): ReactNode {
  if (exclusionReasons.length > 0)
    return <Banner tone="danger" title="This one can't be offered" message={exclusionReasons.join('\n')} />;
  if (qty <= availableCount) return null;
  return (
    <Banner
      tone="warning"
      title="Not enough in stock"
      message="A substitute must be on the shelf, and not held for another order."
    />
  );
}

function ProposalSheet({ order, line, productId, onBack, onSent }: ProposalSheetProps): ReactElement {
  const lineParams = { id: order.id, productId: line.productId };
  const query = useSubstituteQuoteQuery(lineParams, productId);
  const mutation = useSubstituteMutation(lineParams);
  const [qty, setQty] = useState(getDefaultSubstituteQty(line));
  const [note, setNote] = useState('');
  const noteError = proposeSubstituteSchema.shape.note.safeParse(note).error?.issues[0]?.message;
  const refusal = query.data && renderRefusal(query.data, qty);
  return (
    <BottomSheet
      visible
      title={`In place of ${line.partNo}`}
      onClose={onBack}
      footer={
        <>
          <OrderFailureBanner error={mutation.error} orderNumber={order.number} />
          <Button
            label="Send offer"
            disabled={!query.data || !!refusal || !!noteError}
            loading={mutation.isPending}
            onPress={() => mutation.mutate({ productId, qty, note }, { onSuccess: onSent })}
          />
          <Button variant="text" color="textHeading" label="Choose another part" onPress={onBack} />
        </>
      }
    >
      <QueryState query={query}>
        {(quote) => (
          <>
            <Card>
              <SubstituteSummary
                line={line}
                substitute={{ ...quote, qty }}
                detail={`${quote.availableCount} available`}
              />
            </Card>
            {refusal}
            {quote.exclusionReasons.length === 0 && (
              <>
                {line.qty > 1 && (
                  <Row wrap justify="space-between">
                    <AppText variant="bodyStrong">How many to replace</AppText>
                    <Stepper max={line.qty} value={qty} onChange={setQty} />
                  </Row>
                )}
                <TextField
                  label="Note to the customer (optional)"
                  multiline
                  maxLength={MAX_STAFF_NOTE_LENGTH}
                  value={note}
                  error={noteError}
                  onChangeText={setNote}
                />
              </>
            )}
          </>
        )}
      </QueryState>
    </BottomSheet>
  );
}

/** Finds a part for `line`, shows its price difference and fit, and offers it to the customer. */
export function SubstituteSheet({ order, line, onClose }: LineProps & { onClose: () => void }): ReactElement {
  const [productId, setProductId] = useState<string | null>(null);
  return (
    <>
      <ProductSearchSheet
        visible={productId === null}
        title="Offer a substitute"
        storeId={order.storeId}
        renderProduct={(product, rowProps) => (
          <CounterProductRow
            key={product.id}
            {...rowProps}
            product={product}
            onSelect={({ id }) => setProductId(id)}
          />
        )}
        onClose={onClose}
      >
        <SubstituteSuggestions order={order} line={line} onSelect={setProductId} />
      </ProductSearchSheet>
      {productId !== null && (
        <ProposalSheet
          order={order}
          line={line}
          productId={productId}
          onBack={() => setProductId(null)}
          onSent={onClose}
        />
      )}
    </>
  );
}
