import AsyncStorage from '@react-native-async-storage/async-storage';
import { createProblem, FakeResponse } from '../../../test/FakeApi';
import { createProductSummary, createUser } from '../../../test/fixtures';
import { createOrder } from '../../../test/orderFixtures';
import { createDeferred, createTestDevice, simulateRestart } from '../../../test/testDevice';
import { type Runtime, startRuntime } from '../../session/runtime';
import { loadLookupRules } from '../../shell/loadLookupRules';
import { addLines, useCartStore } from '../../state/cart';
import { CartWriteError } from '../../state/cartRequest';
import { recoverCartOrder, sendCart } from './sendCart';

const capacitor = createProductSummary();
const contactor = createProductSummary({ id: '11', partNo: 'CON-130' });
const order = createOrder();
const request = { storeId: '1', lines: [{ productId: capacitor.id, qty: 2 }], submit: true };

let device: ReturnType<typeof createTestDevice>;
let runtime: Runtime;

const listSentKeys = () =>
  device.api.getRequests('POST /orders').map(({ headers }) => headers['Idempotency-Key']);

function sendWithResponse(response: object) {
  device.api.setResponse('POST /orders', response);
  return sendCart(runtime, request);
}

const sendWithoutResponse = () => expect(sendWithResponse(new FakeResponse(504))).rejects.toThrow('504');

beforeEach(async () => {
  device = createTestDevice({ user: createUser(), responses: { 'GET /orders/7': order } });
  runtime = await startRuntime(device.services, loadLookupRules);
  addLines([{ product: capacitor, qty: 2 }]);
});
afterEach(() => runtime.stop());

it('sends nothing until the write of the idempotency key has finished', async () => {
  const write = createDeferred<undefined>();
  jest.mocked(AsyncStorage.setItem).mockClear().mockReturnValueOnce(write.promise);
  const result = sendWithResponse(order);
  await new Promise(setImmediate);
  expect(listSentKeys()).toEqual([]);

  write.resolve(undefined);
  await result;
  const [storageKey, json] = jest.mocked(AsyncStorage.setItem).mock.calls[0]!;
  expect(storageKey).toBe('coilside.cart');
  expect(listSentKeys()).toEqual([JSON.parse(json).state.idempotencyKey]);
});

it('sends nothing if the idempotency key cannot be stored', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(sendWithResponse(order)).rejects.toBeInstanceOf(CartWriteError);
  expect(listSentKeys()).toEqual([]);
});

it('keeps the key through an empty lookup and a refusal, and replaces it after an order', async () => {
  await sendWithoutResponse();
  device.api.setResponse('GET /orders', { items: [] });
  useCartStore.setState({ unconfirmedAt: 0 });
  expect(await recoverCartOrder(runtime)).toBeUndefined();
  expect(useCartStore.getState().unconfirmedAt).toBeNull();
  await expect(sendWithResponse(createProblem(409, 'insufficient_stock', { lines: [] }))).rejects.toThrow(
    '409',
  );
  await sendWithResponse(order);
  addLines([{ product: capacitor, qty: 2 }]);
  await sendWithResponse(order);

  const keys = listSentKeys();
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, false]);
});

it('finds the order after a cart edit and a restart, and keeps the added quantities', async () => {
  await sendWithoutResponse();
  addLines([capacitor, contactor].map((product) => ({ product, qty: 1 })));
  runtime.stop();
  await simulateRestart();
  runtime = await startRuntime(device.services, loadLookupRules);
  device.api.setResponse('GET /orders', { items: [{ ...order, storeName: 'Garland', firstLine: null }] });

  expect(await recoverCartOrder(runtime)).toEqual(order);
  expect(device.api.getRequests('GET /orders').map(({ params }) => params.idempotencyKey)).toEqual(
    listSentKeys(),
  );
  expect(useCartStore.getState()).toMatchObject({
    lines: [capacitor, contactor].map((product) => ({ product, qty: 1 })),
    idempotencyKey: null,
    unsentChanges: { orderId: '7', descriptions: ['3 × CAP-4505', '1 × CON-130'] },
  });
});

it('subtracts the order once when a lookup races a retry', async () => {
  await sendWithoutResponse();
  addLines([{ product: capacitor, qty: 3 }]);
  const lookupResponse = createDeferred<object>();
  device.api.setResponse('GET /orders', () => lookupResponse.promise);
  const lookup = recoverCartOrder(runtime);
  await sendWithResponse(createProblem(409, 'idempotency_conflict', { orderId: '7' }));
  lookupResponse.resolve({ items: [{ ...order, storeName: 'Garland', firstLine: null }] });

  expect(await lookup).toBeUndefined();
  expect(useCartStore.getState().lines).toMatchObject([{ qty: 3 }]);
});

it('keeps a part that was added after the request without the generated notes of the order', async () => {
  const noteLines = ['Side door', 'Compressor under warranty: serial AB1234CD.', 'Please add: contactor.'];
  addLines([{ product: contactor, qty: 1 }], { noteLines });
  await sendWithResponse(createOrder({ note: noteLines.join('\n') }));
  expect(useCartStore.getState()).toMatchObject({ lines: [{ product: contactor }], note: 'Side door' });
});
