import { createProductSummary } from '../../test/fixtures';
import { addLines, appendNote, useCartStore } from './cart';

const capacitor = createProductSummary();
const contactor = createProductSummary({ id: '11', partNo: 'CON-130' });

beforeEach(() => void useCartStore.setState(useCartStore.getInitialState()));

it('merges quantities of the same product and stores no stock', () => {
  addLines([{ product: capacitor, qty: 1 }]);
  addLines([{ product: { ...capacitor, inventory: [{ onHand: 3 }] }, qty: 2 }]);
  expect(useCartStore.getState().lines).toEqual([{ product: capacitor, qty: 3 }]);
});

it('adds no line when one would exceed the quantity limit', () => {
  addLines([{ product: capacitor, qty: 999 }]);
  expect(addLines([contactor, capacitor].map((product) => ({ product, qty: 1 })))).toBe('qty_limit');
  expect(useCartStore.getState().lines).toEqual([{ product: capacitor, qty: 999 }]);
});

it('appends a note once and never truncates it', () => {
  for (const text of ['Roof unit', 'Serial AB1234CD', 'Serial AB1234CD']) appendNote(text);
  expect(appendNote('x'.repeat(490))).toBe(false);
  expect(useCartStore.getState().note).toBe('Roof unit\nSerial AB1234CD');
});

it('drops the generated note lines of an emptied cart at the next add', () => {
  useCartStore.setState({
    note: 'Compressor under warranty: serial AB1234CD.\nRoof unit\nPlease add: relay.',
  });
  addLines([{ product: capacitor, qty: 1 }]);
  expect(useCartStore.getState().note).toBe('Roof unit');
});
