import type { CompressorApplication, CompressorType } from '@coilside/domain';

export type Supply = '115/1' | '208-230/1' | '265/1' | '200-230/3' | '208-230/3' | '460/3';

export interface CompressorSeries {
  brand: string;
  type: CompressorType;
  application: CompressorApplication;
  refrigerants: string[];
  oil: string;
  stages?: 2;
  /** Replaces the application's usual rating point. */
  ratingPoint?: { evaporatingTempF: number; condensingTempF: number; frameFactor: number };
  priceFactor: number;
  /** Each size replaces the `#` of the pattern, and is the capacity in kBtu/h unless `capacityBySize` has it. */
  models: [pattern: string, supply: Supply, sizes: number[], partNoPattern?: string][];
  capacityBySize?: Record<number, number>;
}

const AC_SCROLL = { type: 'scroll', application: 'ac', oil: 'POE' } as const;
const RECIPROCATING = { type: 'reciprocating', oil: 'POE' } as const;
const DISCUS = { brand: 'Copeland', type: 'semi_hermetic', oil: 'POE' } as const;
const SMALL_FREEZER = {
  ...RECIPROCATING,
  application: 'low',
  ratingPoint: { evaporatingTempF: -10, condensingTempF: 120, frameFactor: 2.8 },
} as const;

/** The model numbers follow each maker's nomenclature. Every rating derived from them is illustrative. */
// prettier-ignore
export const COMPRESSOR_SERIES: CompressorSeries[] = [
  { ...AC_SCROLL, brand: 'Copeland', refrigerants: ['R-410A'], priceFactor: 1, models: [
    ['ZP#K5E-PFV-830', '208-230/1', [16, 20, 21, 24, 25, 31, 36, 39, 42, 44, 49, 51, 54]],
    ['ZP#K6E-PFV-830', '208-230/1', [20, 24, 31, 36, 42, 49]],
    ['ZP#K5E-PFJ-830', '265/1', [31]],
    ['ZP#K5E-TF5-830', '200-230/3', [31, 36, 42, 54]],
    ['ZP#K5E-TFD-830', '460/3', [31, 42, 51, 54]],
    ['ZP#KCE-TFD-830', '460/3', [72, 83]],
    ['ZP#K5E-PFV-130', '208-230/1', [25, 42, 54], 'NP-40#1'],
  ] },
  { ...AC_SCROLL, brand: 'Copeland', refrigerants: ['R-410A'], stages: 2, priceFactor: 1.28, models: [
    ['ZPS#K5E-PFV-830', '208-230/1', [20, 30, 35, 40, 49, 51]],
  ] },
  { ...AC_SCROLL, brand: 'Copeland', refrigerants: ['R-22', 'R-407C'], priceFactor: 1.04, models: [
    ['ZR#K5E-PFV-800', '208-230/1', [21, 25, 28, 32, 34, 38, 42, 47, 54, 57]],
    ['ZR#K5E-TF5-800', '200-230/3', [34, 47, 57]],
  ] },
  { ...AC_SCROLL, brand: 'Copeland', refrigerants: ['R-454B'], priceFactor: 1.12, models: [
    ['YA#K1E-PFV-830', '208-230/1', [20, 21, 25, 31, 34, 36, 42, 44, 51, 54]],
  ] },
  { ...AC_SCROLL, brand: 'LG', refrigerants: ['R-410A'], priceFactor: 0.85, models: [
    ['APG0#KAA', '208-230/1', [20, 24, 25, 31]],
    ['ABG0#KAA', '208-230/1', [36, 39, 42, 49, 51, 54]],
  ] },
  { ...AC_SCROLL, brand: 'LG', refrigerants: ['R-454B'], priceFactor: 0.94, models: [
    ['YBG0#KAA', '208-230/1', [31, 36, 42, 51]],
  ] },
  { ...AC_SCROLL, brand: 'Danfoss', refrigerants: ['R-410A'], oil: 'PVE', priceFactor: 0.88, models: [
    ['HRH0#U1LP6', '208-230/1', [32, 36, 40, 44, 51, 54]],
    ['HRH0#U4LP6', '460/3', [44, 54]],
  ] },
  { ...AC_SCROLL, brand: 'Danfoss', refrigerants: ['R-22'], oil: 'Alkylbenzene', priceFactor: 0.9, models: [
    ['HRM0#U1LP6', '208-230/1', [34, 38, 42, 47]],
  ] },
  { ...RECIPROCATING, brand: 'Bristol', application: 'ac', refrigerants: ['R-22'], oil: 'Mineral', priceFactor: 0.72, models: [
    ['H23A#3ABCA', '208-230/1', [35, 38, 42, 46]],
    ['H29B#UABCA', '208-230/1', [22, 28]],
  ] },
  { ...RECIPROCATING, brand: 'Tecumseh', application: 'ac', refrigerants: ['R-22'], oil: 'Mineral', priceFactor: 0.78, models: [
    ['AWG55#EXN', '208-230/1', [24, 28, 32]],
  ] },
  { ...AC_SCROLL, brand: 'Copeland', application: 'medium', refrigerants: ['R-404A'], priceFactor: 1.3, models: [
    ['ZB#KCE-PFV-250', '208-230/1', [15, 19, 21]],
    ['ZB#KCE-TF5-250', '200-230/3', [15, 21, 26]],
    ['ZS#KAE-PFV-800', '208-230/1', [13, 15, 19]],
  ] },
  { ...AC_SCROLL, brand: 'Copeland', application: 'low', refrigerants: ['R-404A'], priceFactor: 1.65, models: [
    ['ZF0#K4E-PFV-241', '208-230/1', [6, 9]],
    ['ZF#K4E-TF5-241', '200-230/3', [11, 13]],
  ] },
  { ...RECIPROCATING, brand: 'Copeland', application: 'medium', refrigerants: ['R-404A'], priceFactor: 1.02, models: [
    ['CS#K6E-PFV-945', '208-230/1', [10, 14, 18]],
  ] },
  { ...RECIPROCATING, brand: 'Tecumseh', application: 'medium', refrigerants: ['R-404A'], priceFactor: 0.92, models: [
    ['AWA75#ZXD', '208-230/1', [12, 15]],
  ] },
  { ...RECIPROCATING, brand: 'Tecumseh', application: 'high', refrigerants: ['R-134a'], priceFactor: 0.56,
    capacityBySize: { 40: 4000, 48: 4800 },
    models: [['AEA44#YXA', '115/1', [40, 48]], ['AEA44#YXD', '208-230/1', [40]]] },
  { ...RECIPROCATING, brand: 'Embraco', application: 'medium', refrigerants: ['R-404A'], priceFactor: 0.54,
    capacityBySize: { 10: 2900, 13: 3800 },
    models: [['NEK62#GK', '115/1', [10, 13], 'NEK62#GK1'], ['NEK62#GK', '208-230/1', [10, 13], 'NEK62#GK2']] },
  { ...SMALL_FREEZER, brand: 'Copeland', refrigerants: ['R-404A'], priceFactor: 1.1, models: [
    ['CF0#K6E-PFV-945', '208-230/1', [4, 6]],
    ['CF#K6E-PFV-945', '208-230/1', [12]],
  ] },
  { ...SMALL_FREEZER, brand: 'Tecumseh', refrigerants: ['R-404A'], priceFactor: 0.82,
    capacityBySize: { 25: 2500, 40: 4000, 60: 6000 },
    models: [['AJA24#ZXA', '115/1', [25]], ['AWA24#ZXD', '208-230/1', [40, 60]]] },
  { ...SMALL_FREEZER, brand: 'Embraco', refrigerants: ['R-404A'], priceFactor: 0.6,
    capacityBySize: { 50: 2400 },
    models: [['NEK21#GK', '115/1', [50], 'NEK21#GK1']] },
  { ...SMALL_FREEZER, brand: 'Embraco', refrigerants: ['R-290'], priceFactor: 0.58,
    capacityBySize: { 50: 2300 },
    models: [['NEK21#U', '115/1', [50], 'NEK21#U1']] },
  { ...RECIPROCATING, brand: 'Danfoss', application: 'medium', refrigerants: ['R-404A', 'R-407C'], priceFactor: 1.2,
    capacityBySize: { 36: 20_000 },
    models: [['MTZ#JG3VE', '200-230/3', [36]]] },
  { ...DISCUS, application: 'low', refrigerants: ['R-404A', 'R-448A'], priceFactor: 3.1, models: [
    ['2DF3F#KE-TFC-200', '208-230/3', [16]],
    ['3DA3F#KE-TFC-200', '208-230/3', [28]],
    ['3DB3F#KE-TFC-200', '208-230/3', [33]],
    ['3DB3F#KE-TFD-200', '460/3', [33]],
  ] },
  { ...DISCUS, application: 'medium', refrigerants: ['R-404A', 'R-448A', 'R-22'], priceFactor: 2.6,
    capacityBySize: { 53: 35_000, 63: 42_000 },
    models: [['2DC3R#KE-TFC-200', '208-230/3', [53]], ['2DD3R#KE-TFC-200', '208-230/3', [63]]] },
];
