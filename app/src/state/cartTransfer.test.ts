import { convertToOrderInput } from '@coilside/domain';
import { createProductSummary } from '../../test/fixtures';
import { createOrder } from '../../test/orderFixtures';
import { EMPTY_CART, resetCart, useCartStore } from './cart';
import { completeCartTransfer, startCartTransfer } from './cartTransfer';

const capacitor = createProductSummary();
const contactor = createProductSummary({ id: '11', partNo: 'CON-130' });
const CART_LINES = [capacitor, contactor].map((product) => ({ product, qty: 1 }));

const transferTo = (order) => startCartTransfer(order, convertToOrderInput(order));

function createSavedOrder(qtysByProductId) {
  const [line] = createOrder().lines;
  return createOrder({
    lines: Object.entries(qtysByProductId).map(([productId, qty]) => ({ ...line, productId, qty })),
  });
}

beforeEach(() => resetCart({ lines: CART_LINES, poName: 'Nguyen', note: 'Side door' }));

it.each([
  [{}, { poName: 'Nguyen', note: 'Side door' }],
  [
    { poName: 'Nguyen', note: 'Side door' },
    { poName: 'Nguyen', note: 'Side door' },
  ],
  [
    { poName: 'Alvarez' },
    { poName: 'Alvarez', note: 'Side door\nPO or job “Nguyen”: 1 × CAP-4505, 1 × CON-130' },
  ],
  [
    { poName: 'Alvarez', note: 'x'.repeat(460) },
    { note: expect.stringMatching(/\nAlso PO or job “Nguyen”$/) },
  ],
])("keeps the cart's PO and note (case %#)", (orderFields, expectedInput) => {
  expect(transferTo(createOrder(orderFields))).toMatchObject(expectedInput);
});

it('refuses text that does not fit the note', () => {
  expect(transferTo(createOrder({ note: 'x'.repeat(495) }))).toBe('note_limit');
  expect(useCartStore.getState().transfer).toBeNull();
});

it('removes each quantity from the cart once, when a saved version has it', () => {
  transferTo(createOrder());
  completeCartTransfer(createOrder());
  expect(useCartStore.getState().lines).toEqual(CART_LINES);

  completeCartTransfer(createSavedOrder({ 10: 3 }));
  useCartStore.setState({ lines: CART_LINES });
  completeCartTransfer(createSavedOrder({ 10: 3, 11: 1 }));
  expect(useCartStore.getState()).toMatchObject({ lines: [{ product: capacitor }], poName: 'Nguyen' });

  completeCartTransfer(createSavedOrder({ 10: 4, 11: 1 }));
  expect(useCartStore.getState()).toEqual(EMPTY_CART);
});

it('leaves a part that was added meanwhile without the requests that the order took', () => {
  resetCart({ lines: CART_LINES.slice(0, 1), note: 'Side door\nPlease add: contactor.' });
  const { note } = transferTo(createOrder());
  useCartStore.setState({ lines: CART_LINES });
  completeCartTransfer({ ...createSavedOrder({ 10: 3 }), note });
  expect(useCartStore.getState()).toMatchObject({ lines: [{ product: contactor }], note: 'Side door' });
});
