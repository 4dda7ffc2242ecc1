import { describe, expect, test } from 'vitest';
import type { ModelComponent, StockedProduct } from '../schemas/product';
import type { SearchResult } from '../schemas/search';
import { compareComponents, findUnavailableCompressor, selectPartToOrder } from './components';
import { formatEquipmentSummary, isOrderable, selectKeySpecs } from './product';
import { listSearchShortcuts, selectSearchTarget } from './searchIntent';

const PART: StockedProduct = {
  id: '1',
  kind: 'part',
  partNo: 'P-1',
  brand: '',
  description: 'Part',
  category: null,
  discontinued: false,
  compressorModel: null,
};

const createStock = (onHand: number, reserved = 0) => ({ storeId: '1', onHand, reserved, updatedAt: null });

function createComponent(fields: Partial<ModelComponent>): ModelComponent {
  return { ...PART, position: '', qtyPerUnit: 1, successor: null, ...fields };
}

describe('components', () => {
  test.each([
    [['Condenser fan motor', 'Run capacitor', 'Contactor', 'Filter drier', 'Fan blade', 'Motor mount']],
    [['2', '10', 'Blower motor', '']],
  ])('compareComponents orders positions as %j', (expectedPositions) => {
    const components = expectedPositions.map((position) => createComponent({ position })).reverse();
    expect(components.sort(compareComponents).map(({ position }) => position)).toEqual(expectedPositions);
  });

  test('findUnavailableCompressor counts reserved stock as unavailable and hidden stock as unknown', () => {
    const reserved = createComponent({ kind: 'compressor', stock: createStock(1, 1) });
    const others = [createComponent({ kind: 'compressor' }), createComponent({ stock: createStock(0) })];
    expect(findUnavailableCompressor([...others, reserved])).toBe(reserved);
  });

  test.each([
    [{ stock: createStock(0) }, '2'],
    [{ stock: createStock(1) }, '1'],
    [{ stock: undefined }, '1'],
    [{ stock: createStock(0), kind: 'compressor' as const }, '1'],
  ])('selectPartToOrder of a superseded component with %j returns product %s', (fields, expectedId) => {
    const component = createComponent({ ...fields, successor: { ...PART, id: '2' } });
    expect(selectPartToOrder(component).id).toBe(expectedId);
  });
});

describe('product', () => {
  test('isOrderable is false only for a discontinued product without unreserved stock', () => {
    expect(isOrderable({ discontinued: true, inventory: [createStock(2, 2)] })).toBe(false);
    expect(isOrderable({ discontinued: true, inventory: [createStock(0), createStock(1)] })).toBe(true);
    expect(isOrderable({ discontinued: false, inventory: [createStock(0)] })).toBe(true);
  });

  test('selectKeySpecs puts identifying specs first and omits one that is too long', () => {
    const specs = { Case: 'Round', Fits: 'A'.repeat(40), Voltage: '440 V', Capacitance: '45/5 µF' };
    expect(selectKeySpecs(specs).map(({ label }) => label)).toEqual(['Capacitance', 'Voltage', 'Case']);
  });

  test('formatEquipmentSummary uses the description for equipment without refrigerant', () => {
    const furnace = { brand: 'Northaire', description: 'gas furnace', specs: { Voltage: '115 V' } };
    expect(formatEquipmentSummary(furnace)).toBe('Northaire gas furnace');
  });
});

describe('search intent', () => {
  test.each([
    ['ab1234cd', ['warranty']],
    ['zp31k5e-pfv', ['crossref']],
    ['AJB2433ZXD', ['crossref']],
    ['ZP54K5E-TFO', ['crossref']],
    ['45/5 capacitor', []],
    ['contactor', []],
    ['1075RPM', []],
    ['', []],
  ])('listSearchShortcuts(%j) offers %j', (text, expectedKinds) => {
    expect(listSearchShortcuts(text).map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test.each<[SearchResult['match'][], string | undefined]>([
    [['exact', 'successor', 'number'], 'product'],
    [['number', 'approximate'], 'product'],
    [['exact', 'exact'], undefined],
    [['number', 'description'], undefined],
    [['approximate'], 'warranty'],
    [[], 'warranty'],
  ])('selectSearchTarget for a serial with matches %j opens %s', (matches, expectedKind) => {
    const results = matches.map((match) => ({ ...PART, match, successorPartNo: null }));
    expect(selectSearchTarget(results, listSearchShortcuts('AB1234CD'))?.kind).toBe(expectedKind);
  });
});
