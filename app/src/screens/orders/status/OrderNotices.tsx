import { describePick, isOrderOpen, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { isFullyBackordered } from '../../../features/orders/orderText';
import { UnsentChangesBanner } from '../UnsentChangesBanner';
import { SubstituteOffer } from './SubstituteOffer';

function OpenOrderNotices({ order }: { order: Order }): ReactElement {
  const { lines, store, state, history } = order;
  const shortTexts = lines.flatMap((line) => {
    if (line.shortQty > 0) return describePick(line);
    return line.shortNote === null ? [] : `${line.partNo}: ${line.shortNote}`;
  });
  const backorderTexts = lines
    .filter((line) => line.backorderedQty > 0)
    .map((line) => `${line.backorderedQty} × ${line.partNo}`);
  const hasStockArrived =
    state === 'submitted' &&
    history.some(({ type }) => type === 'stock_arrived') &&
    !isFullyBackordered(order);
  return (
    <>
      {lines.map(
        (line) =>
          line.substitute && (
            <SubstituteOffer key={line.productId} order={order} line={line} substitute={line.substitute} />
          ),
      )}
      {hasStockArrived && (
        <Banner
          tone="success"
          icon="inventory"
          title={`Stock arrived at ${store.name}`}
          message="It's held for you. The counter tells you when it's ready."
        />
      )}
      {shortTexts.length > 0 && (
        <Banner tone="danger" title={`${store.name} came up short`} message={shortTexts.join('\n')} />
      )}
      {backorderTexts.length > 0 && !isFullyBackordered(order) && (
        <Banner
          tone="warning"
          icon="hourglass-top"
          title="Not everything is in stock"
          message={`On backorder: ${backorderTexts.join(', ')}`}
        />
      )}
    </>
  );
}

/** What the customer must know before driving to the store. */
export function OrderNotices({ order }: { order: Order }): ReactElement {
  return (
    <>
      {order.cancelReason !== null && (
        <Banner
          tone="danger"
          title={`${order.store.name} cancelled this order`}
          message={order.cancelReason}
        />
      )}
      <UnsentChangesBanner order={order} />
      {isOrderOpen(order.state) && <OpenOrderNotices order={order} />}
    </>
  );
}
