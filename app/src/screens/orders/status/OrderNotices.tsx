import { getOpeningStatus, isOrderOpen, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner, useCurrentMinute } from '../../../components';
import { UnsentChangesBanner } from '../UnsentChangesBanner';

function OpenOrderNotices({ order: { lines, store } }: { order: Order }): ReactElement {
  const opening = getOpeningStatus(store, useCurrentMinute());
  const shortLines = lines.filter((line) => line.shortNote !== null);
  const backorderedLines = lines.filter((line) => line.backorderedQty > 0);
  return (
    <>
      {shortLines.length > 0 && (
        <Banner
          tone="danger"
          title={`${store.name} came up short`}
          message={shortLines.map(({ partNo, shortNote }) => `${partNo}: ${shortNote}`).join('\n')}
        />
      )}
      {backorderedLines.length > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-top"
          title="Not everything is in stock"
          message={`On backorder: ${backorderedLines.map((line) => `${line.backorderedQty} × ${line.partNo}`).join(', ')}`}
        />
      )}
      {!opening.isOpen && store.hours.length > 0 && (
        <Banner icon="schedule" title={`${store.name} is closed`} message={opening.label} />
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
