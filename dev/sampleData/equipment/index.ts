import type { CsvRow } from '../sampleProduct';
import { buildAirHandler, buildFurnace } from './indoorUnits';
import { buildPackageUnit, buildSplitUnit, buildWalkInUnit } from './outdoorUnits';
import type { EquipmentCategory, EquipmentFamily } from './types';

/** The last column maps a unit's nominal kBtu/h to the size that replaces `#` in the compressor pattern. */
// prettier-ignore
const SPLIT_FAMILIES: [code: string, brand: string, name: string, EquipmentCategory, compressorPattern: string, Record<number, number>][] = [
  ['NAC14', 'Northaire', 'air conditioner', 'air_conditioner', 'ZP#K5E-PFV-830', { 18: 16, 24: 24, 30: 31, 36: 36, 42: 42, 48: 49, 60: 54 }],
  ['NAC15', 'Northaire', 'R-454B air conditioner', 'air_conditioner', 'YA#K1E-PFV-830', { 24: 25, 30: 31, 36: 36, 48: 44, 60: 54 }],
  ['NAC17', 'Northaire', 'two-stage air conditioner', 'air_conditioner', 'ZPS#K5E-PFV-830', { 24: 20, 36: 35, 48: 49, 60: 51 }],
  ['NHP15', 'Northaire', 'heat pump', 'heat_pump', 'ZP#K5E-PFV-830', { 24: 25, 36: 36, 48: 44, 60: 54 }],
  ['BSC10', 'Bluestem', 'R-22 air conditioner', 'air_conditioner', 'ZR#K5E-PFV-800', { 24: 25, 30: 28, 36: 34, 48: 47, 60: 57 }],
];

export const EQUIPMENT_FAMILIES: EquipmentFamily[] = [
  ...SPLIT_FAMILIES.map(([code, brand, name, category, compressorPattern, compressorSizes]) => ({
    code,
    brand,
    name,
    category,
    models: Object.entries(compressorSizes).map(([kbtuh, size]) =>
      buildSplitUnit(
        `${code}0${kbtuh}${brand === 'Northaire' ? 'A' : ''}`,
        Number(kbtuh) / 12,
        compressorPattern.replace('#', String(size)),
        category === 'heat_pump',
      ),
    ),
  })),
  ...([80, 96] as const).map((efficiency): EquipmentFamily => ({
    code: `NGF${efficiency}`,
    brand: 'Northaire',
    name: 'gas furnace',
    category: 'furnace',
    models: [60, 80, 100].map((inputKbtuh) => buildFurnace(efficiency, inputKbtuh)),
  })),
  {
    code: 'NAH',
    brand: 'Northaire',
    name: 'air handler',
    category: 'air_handler',
    models: [2, 3, 4, 5].map(buildAirHandler),
  },
  {
    code: 'BRT',
    brand: 'Bluestem',
    name: 'rooftop package unit',
    category: 'package_unit',
    models: [
      buildPackageUnit('BRT036G3', 3, 'ZP36K5E-TF5-830'),
      buildPackageUnit('BRT048G4', 4, 'ZP42K5E-TFD-830'),
      buildPackageUnit('BRT060G3', 5, 'ZP54K5E-TF5-830'),
      buildPackageUnit('BRT060G4', 5, 'ZP54K5E-TFD-830'),
    ],
  },
  {
    code: 'PK',
    brand: 'Polarkeep',
    name: 'walk-in condensing unit',
    category: 'condensing_unit',
    models: [
      buildWalkInUnit('PKC150M1', 1.5, 'CS10K6E-PFV-945'),
      buildWalkInUnit('PKC200M1', 2, 'ZB15KCE-PFV-250'),
      buildWalkInUnit('PKF200L1', 2, 'ZF06K4E-PFV-241'),
      buildWalkInUnit('PKF300L3', 3, 'ZF11K4E-TF5-241'),
    ],
  },
];

export const EQUIPMENT_MODELS = EQUIPMENT_FAMILIES.flatMap(({ brand, category, models }) =>
  models.map((model) => ({ ...model, brand, category })),
);

export const COMPONENT_ROWS = EQUIPMENT_MODELS.flatMap((model) =>
  model.components.map(([position, partNo, qtyPerUnit = 1]): CsvRow => ({
    model_no: model.partNo,
    part_no: partNo,
    position,
    qty_per_unit: qtyPerUnit,
  })),
);
