import { summarizeFulfillment } from '@coilside/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { createProblem } from '../../../test/FakeApi';
import { createUser } from '../../../test/fixtures';
import { createOrder } from '../../../test/orderFixtures';
import { renderRoute } from '../../../test/renderWithProviders';
import { usePickupStore } from '../../state/pendingPickups';
import { StaffOrderScreen } from './StaffOrderScreen';

const [LINE] = createOrder().lines;
const BACKORDERED_LINES = [{ ...LINE, backorderedQty: 2 }];
const SUBSTITUTE = {
  ...LINE,
  id: '00000000-0000-4000-8000-000000000001',
  productId: '11',
  note: null,
  fit: null,
  proposedAt: '2026-01-07T20:39:00.000Z',
};

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function renderOrder({ lines = [LINE], ...fields }) {
  const order = createOrder({ ...fields, lines, fulfillment: summarizeFulfillment(lines) });
  return renderRoute('StaffOrder', {
    params: { id: '7' },
    user: createUser({ role: 'staff', staffStoreId: '1' }),
    screens: { StaffOrder: StaffOrderScreen },
    responses: { 'GET /staff/orders/7': order, 'POST /orders/7/transition': order },
  });
}

it('asks before the hand-off to a revoked user', async () => {
  await renderOrder({ state: 'ready', accessRevoked: true });
  await pressButton('Picked up');
  expect(usePickupStore.getState().pickups).toEqual([]);
  await pressButton('Hand over anyway');
  expect(usePickupStore.getState().pickups).toMatchObject([{ orderId: '7', allowRevoked: true }]);
});

it('asks before Mark ready when nothing is picked', async () => {
  const { api } = await renderOrder({ state: 'preparing', lines: BACKORDERED_LINES });
  await pressButton('Mark ready');
  expect(api.getRequests('POST /orders/7/transition')).toEqual([]);
  await pressButton('Mark ready anyway');
  expect(api.getRequests('POST /orders/7/transition')).toMatchObject([{ body: { to: 'ready' } }]);
});

it('asks before it picks units that the count does not show', async () => {
  const route = 'PUT /staff/orders/7/lines/10/pick';
  const { api } = await renderOrder({ lines: BACKORDERED_LINES });
  const refusal = createProblem(409, 'insufficient_stock', { lines: [{ ...LINE, availableCount: 0 }] });
  api.setResponse(route, ({ body }) => (body.allowUncounted ? createOrder({ version: 2 }) : refusal));
  for (const label of ['More for CAP-4505', 'I have the rest in hand', 'Confirm 2 of 2', 'Yes, pick them']) {
    await pressButton(label);
  }
  expect(api.getRequests(route).map(({ body }) => body)).toEqual([
    { pickedQty: 2 },
    { pickedQty: 2, allowUncounted: true },
  ]);
});

it.each([
  [
    'Accepted by phone',
    'POST /staff/orders/7/lines/10/substitute/answer',
    { substituteId: SUBSTITUTE.id, decision: 'accept' },
  ],
  ['Withdraw', 'DELETE /staff/orders/7/lines/10/substitute', {}],
])('ends a proposal with %s', async (label, route, body) => {
  const { api } = await renderOrder({ lines: [{ ...LINE, substitute: SUBSTITUTE }] });
  api.setResponse(route, createOrder({ version: 2 }));
  await pressButton(label);
  expect(api.getRequests(route)).toMatchObject([{ body }]);
});

it("prints the lines by bin, with the customer's text escaped", async () => {
  const bins = { 11: null, 12: 'A-10', 13: 'A-2' };
  const { services } = await renderOrder({
    note: '<img src=x>',
    lines: Object.keys(bins).map((productId) => ({ ...LINE, productId, partNo: `P${productId}` })),
    shelfStock: mapValues(bins, (bin) => ({ bin, onHand: 5, hasShortage: false })),
  });
  await pressButton('Print ticket');
  const [html] = services.printer.printHtml.mock.lastCall;
  expect(html.match(/P1\d/g)).toEqual(['P13', 'P12', 'P11']);
  expect(html).toContain('Note: &lt;img src=x&gt;');
});
