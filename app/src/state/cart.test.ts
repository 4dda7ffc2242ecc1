import { createProductSummary } from '../../test/fixtures';
import { addLines, useCartStore } from './cart';
import { findCartConflict } from './cartKits';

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
  for (const text of ['Roof unit', 'Serial AB1234CD', 'Serial AB1234CD'])
    addLines([{ product: capacitor, qty: 1 }], { noteLines: [text] });
  expect(addLines([{ product: contactor, qty: 1 }], { noteLines: ['x'.repeat(490)] })).toBe('note_limit');
  expect(useCartStore.getState().lines).toEqual([{ product: capacitor, qty: 3 }]);
  expect(useCartStore.getState().note).toBe('Roof unit\nSerial AB1234CD');
});

it('drops the generated note lines of an emptied cart at the next add', () => {
  useCartStore.setState({
    note: 'Compressor under warranty: serial AB1234CD.\nRoof unit\nPlease add: relay.',
  });
  addLines([{ product: capacitor, qty: 1 }]);
  expect(useCartStore.getState().note).toBe('Roof unit');
});

describe('kits', () => {
  const CLAIM = 'Compressor under warranty: serial AB1234CD.';
  const REQUEST = 'Please add: acid test kit.';
  const PRODUCT_IDS = { ZP31: '1', ZP42: '2', 'CAP-40': '3', 'CAP-45': '4', DRIER: '5', TAPE: '6' };
  const createProduct = (partNo) =>
    createProductSummary({
      id: PRODUCT_IDS[partNo],
      partNo,
      kind: partNo.startsWith('ZP') ? 'compressor' : 'part',
    });
  const createLines = (...partNos) => partNos.map((partNo) => ({ product: createProduct(partNo), qty: 1 }));
  const createKit = (partNos, noteLines = [CLAIM, REQUEST]) => ({
    lines: createLines(...partNos),
    kitCompressor: createProduct(partNos[0]),
    noteLines,
  });
  const KIT = createKit(['ZP31', 'CAP-40', 'DRIER']);

  const applyAddition = (addition, resolution) => addLines(addition.lines, addition, resolution);
  const findConflict = (addition) => findCartConflict(useCartStore.getState(), addition);
  const replaceFirstKit = (addition) =>
    applyAddition(addition, { replacedKit: findConflict(addition).kits[0] });
  const getNoteLines = () => useCartStore.getState().note.split('\n');
  const getQuantities = () =>
    Object.fromEntries(useCartStore.getState().lines.map(({ product, qty }) => [product.partNo, qty]));

  beforeEach(() => {
    const lines = [{ product: createProduct('TAPE'), qty: 3 }];
    useCartStore.setState({ lines, note: 'Gate code 12', storeId: '4' });
  });

  it('keeps existing lines and note text, and changes the store only when given one', () => {
    expect(findConflict(KIT)).toBeNull();
    applyAddition(KIT);
    expect(getQuantities()).toEqual({ TAPE: 3, ZP31: 1, 'CAP-40': 1, DRIER: 1 });
    expect(getNoteLines()).toEqual(['Gate code 12', CLAIM, REQUEST]);
    expect(useCartStore.getState().storeId).toBe('4');
    replaceFirstKit({ ...KIT, storeId: '7' });
    expect(useCartStore.getState().storeId).toBe('7');
  });

  it('is unchanged when a kit replaces itself', () => {
    applyAddition(KIT);
    const expectedCart = useCartStore.getState();
    replaceFirstKit(KIT);
    expect(useCartStore.getState()).toEqual(expectedCart);
  });

  it("removes the old kit's parts and note lines, and keeps units that were added separately", () => {
    applyAddition(KIT);
    addLines(createLines('DRIER'));
    replaceFirstKit(createKit(['ZP31', 'CAP-45', 'DRIER'], [CLAIM]));
    expect(getQuantities()).toEqual({ TAPE: 3, ZP31: 1, 'CAP-45': 1, DRIER: 2 });
    expect(getNoteLines()).toEqual(['Gate code 12', CLAIM]);
  });

  it('repeats products and requests, but not the claim, for a second kit', () => {
    applyAddition(KIT);
    applyAddition(KIT);
    expect(getQuantities()).toEqual({ TAPE: 3, ZP31: 2, 'CAP-40': 2, DRIER: 2 });
    expect(getNoteLines()).toEqual(['Gate code 12', CLAIM, REQUEST, `For another kit: ${REQUEST}`]);

    replaceFirstKit(createKit(['ZP42'], []));
    expect(getQuantities()).toEqual({ TAPE: 3, ZP31: 1, 'CAP-40': 1, DRIER: 1, ZP42: 1 });
    expect(getNoteLines()).toEqual(['Gate code 12', CLAIM, `For another kit: ${REQUEST}`]);
  });

  it('counts a skipped duplicate as part of the kit', () => {
    addLines(createLines('ZP31', 'DRIER'));
    applyAddition(KIT, { skipsDuplicates: true });
    expect(getQuantities()).toEqual({ TAPE: 3, ZP31: 1, 'CAP-40': 1, DRIER: 1 });
    replaceFirstKit(createKit(['ZP42', 'DRIER'], []));
    expect(getQuantities()).toEqual({ TAPE: 3, ZP42: 1, DRIER: 1 });
  });

  it('reports a second compressor without a kit, and replaces the first with its claim', () => {
    addLines(createLines('ZP31'), { noteLines: [CLAIM] });
    expect(findConflict({ lines: createLines('TAPE') })).toBeNull();
    expect(findConflict({ lines: createLines('ZP31') }).duplicates).toMatchObject([{ partNo: 'ZP31' }]);
    replaceFirstKit({ lines: createLines('ZP42') });
    expect(getQuantities()).toEqual({ TAPE: 3, ZP42: 1 });
    expect(getNoteLines()).toEqual(['Gate code 12']);
  });

  it("does not pass a removed compressor's claim to the next one", () => {
    addLines(createLines('ZP31'), { noteLines: [CLAIM] });
    useCartStore.setState(({ lines }) => ({ lines: lines.slice(0, 1) }));
    addLines(createLines('ZP42'));
    expect(getNoteLines()).toEqual(['Gate code 12']);
  });

  it('forgets a kit and its note lines once all of its parts were removed', () => {
    applyAddition(KIT);
    useCartStore.setState(({ lines }) => ({ lines: lines.slice(0, 1) }));
    addLines(createLines('CAP-40'));
    expect(useCartStore.getState()).toMatchObject({ kits: [], note: 'Gate code 12' });
  });
});
