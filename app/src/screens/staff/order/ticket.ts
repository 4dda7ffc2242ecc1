import {
  calculateOrderTotals,
  describeShortPick,
  formatCalendarDate,
  formatPrice,
  getCalendarDate,
  getMissingQty,
  getPickedQty,
  listPickedLines,
  type Order,
  ORDER_STATE_LABELS,
  type OrderLine,
} from '@coilside/domain';
import { describeLookup } from '@coilside/domain/lookup';
import { compact, escape } from 'es-toolkit';
import { sortLinesByBin } from '../pickList/sortLinesByBin';

const STYLE = `
  body { margin: 24px; font: 11pt sans-serif; color: black; }
  h1, p { margin: 0 0 4px; }
  p { white-space: pre-line; overflow-wrap: anywhere; }
  table { width: 100%; margin: 16px 0; border-collapse: collapse; }
  th, td { padding: 6px; border-bottom: 1px solid gray; text-align: right; vertical-align: top; white-space: nowrap; }
  tr { break-inside: avoid; }
  tr > :nth-child(-n + 3) { text-align: left; }
  footer { margin-top: 48px; padding-top: 4px; width: 60%; border-top: 1px solid black; }`;

const COLUMN_TITLES = ['', 'Bin', 'Part', 'Ordered', 'Hand over', 'Later', 'Each'];

function formatParagraphs(texts: readonly (string | null | false)[]): string {
  return compact(texts)
    .map((text) => `<p>${escape(text)}</p>`)
    .join('');
}

function formatRow({ state, shelfStock }: Order, line: OrderLine): string {
  const details = formatParagraphs([
    line.description,
    line.replacesPartNo && `Substitute for ${line.replacesPartNo}`,
    line.substitute && `Substitute offered: ${line.substitute.partNo}`,
    ...describeLookup(line),
    describeShortPick(line),
    line.expectedDate && `Expected ${formatCalendarDate(line.expectedDate)}`,
  ]);
  const cells = [
    line.pickedQty ? '☑' : '☐',
    escape(shelfStock[line.productId]?.bin ?? ''),
    `<b>${escape(line.partNo)}</b>${details}`,
    line.qty,
    ...(state === 'cancelled' ? ['', ''] : [`<b>${getPickedQty(line)}</b>`, getMissingQty(line) || '']),
    formatPrice(line.unitPriceCents),
  ];
  return `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
}

/** Returns an HTML document that serves as the pick ticket, and as the slip that the customer signs. */
export function formatTicketHtml(order: Order): string {
  const { store, state, poName, erpNumber, vehicle, note } = order;
  const title = escape(`Order ${order.number}`);
  const orderDate = formatCalendarDate(
    getCalendarDate(new Date(order.submittedAt ?? order.createdAt), store.timeZone),
  );
  const { subtotalCents, unpricedLineCount } = calculateOrderTotals(listPickedLines(order.lines));
  const header = formatParagraphs([
    `${store.name} · ${orderDate} · ${ORDER_STATE_LABELS[state]}`,
    compact([order.customerName, order.customerPhone]).join(' · '),
    `${order.accountName} · Account ${order.accountNo}`,
    order.accessRevoked && 'ACCESS REVOKED: check with the account before hand-off.',
    poName && `PO or job: ${poName}`,
    erpNumber && `ERP number: ${erpNumber}`,
    vehicle && `Vehicle: ${vehicle}`,
    note && `Note: ${note}`,
  ]);
  const totals = formatParagraphs([
    `Total to hand over, before tax: ${formatPrice(subtotalCents)}`,
    unpricedLineCount > 0 && `Plus ${unpricedLineCount} priced at counter`,
  ]);
  return `<!doctype html>
    <html lang="en">
    <head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
    <body>
      <h1>${title}</h1>${header}
      <table>
        <thead><tr>${COLUMN_TITLES.map((text) => `<th>${text}</th>`).join('')}</tr></thead>
        <tbody>${sortLinesByBin(order)
          .map((line) => formatRow(order, line))
          .join('')}</tbody>
      </table>
      ${state === 'cancelled' ? '' : `${totals}<footer>Received by</footer>`}
    </body>
    </html>`;
}
