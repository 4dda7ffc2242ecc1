import { MAX_LINE_QTY, MAX_ORDER_NOTE_LENGTH, type ProductSummary } from '@coilside/domain';
import { useCartStore } from '../../../state/cart';
import { addKitToCart } from './addKitToCart';

function createProduct(id: string): ProductSummary {
  return {
    id,
    kind: 'part',
    partNo: `P-${id}`,
    brand: '',
    description: '',
    category: null,
    discontinued: false,
    compressorModel: null,
  };
}

function getQuantities() {
  return Object.fromEntries(useCartStore.getState().lines.map(({ product, qty }) => [product.id, qty]));
}

const KIT = {
  products: [createProduct('1'), createProduct('2')],
  requestNote: 'Please add: acid test kit.',
  claimNote: 'Serial AB1234CD.',
  storeId: '7',
};

beforeEach(() => {
  useCartStore.setState({
    lines: [{ product: createProduct('9'), qty: 3 }],
    note: 'Gate code 12',
    storeId: '4',
  });
});

it('keeps existing lines and note text, and sets the store', () => {
  expect(addKitToCart(KIT, 'add')).toBe('added');
  expect(getQuantities()).toEqual({ 1: 1, 2: 1, 9: 3 });
  expect(useCartStore.getState()).toMatchObject({
    storeId: '7',
    note: 'Gate code 12\nSerial AB1234CD.\nPlease add: acid test kit.',
  });
});

it('is idempotent with the skip policy', () => {
  addKitToCart(KIT, 'add');
  const expectedCart = useCartStore.getState();
  addKitToCart(KIT, 'skip');
  expect(useCartStore.getState()).toEqual(expectedCart);
});

it('repeats products and requests, but not the claim, with the add policy', () => {
  addKitToCart(KIT, 'add');
  addKitToCart(KIT, 'add');
  expect(getQuantities()).toEqual({ 1: 2, 2: 2, 9: 3 });
  expect(useCartStore.getState().note.match(/AB1234CD|acid test/g)).toEqual([
    'AB1234CD',
    'acid test',
    'acid test',
  ]);
});

it('drops the generated note lines of an emptied cart, and keeps typed ones', () => {
  useCartStore.setState({
    lines: [],
    note: 'Compressor under warranty: serial OLD111.\nGate code 12\nPlease add: relay.',
  });
  addKitToCart(KIT, 'add');
  expect(useCartStore.getState().note).toBe('Gate code 12\nSerial AB1234CD.\nPlease add: acid test kit.');
});

it('keeps the store of the cart when storeId is undefined', () => {
  addKitToCart({ ...KIT, storeId: undefined }, 'add');
  expect(useCartStore.getState().storeId).toBe('4');
});

it.each([
  ['note_limit', { note: 'x'.repeat(MAX_ORDER_NOTE_LENGTH - 5) }],
  ['qty_limit', { lines: [{ product: createProduct('2'), qty: MAX_LINE_QTY }] }],
])('returns %s and leaves the cart unchanged', (expectedResult, state) => {
  useCartStore.setState(state);
  const expectedCart = useCartStore.getState();
  expect(addKitToCart(KIT, 'add')).toBe(expectedResult);
  expect(useCartStore.getState()).toEqual(expectedCart);
});
