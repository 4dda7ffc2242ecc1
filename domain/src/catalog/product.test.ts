import { describe, expect, test } from 'vitest';
import type { ModelComponent, StockedProduct } from '../schemas/product';
import { compareComponents, findUnavailableCompressor } from './components';
import { formatEquipmentSummary, selectKeySpecs } from './product';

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
});

describe('product', () => {
  test('selectKeySpecs puts identifying specs first and omits one that is too long', () => {
    const specs = { Case: 'Round', Fits: 'A'.repeat(40), Voltage: '440 V', Capacitance: '45/5 µF' };
    expect(selectKeySpecs(specs).map(({ label }) => label)).toEqual(['Capacitance', 'Voltage', 'Case']);
  });

  test('formatEquipmentSummary uses the description for equipment without refrigerant', () => {
    const furnace = { brand: 'Northaire', description: 'gas furnace', specs: { Voltage: '115 V' } };
    expect(formatEquipmentSummary(furnace)).toBe('Northaire gas furnace');
    expect(formatEquipmentSummary({ ...furnace, description: 'NORTHAIRE FURNACE' })).toBe(
      'NORTHAIRE FURNACE',
    );
  });
});
