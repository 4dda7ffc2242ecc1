import type { CsvRow } from '../sampleProduct';
import { DATA_SOURCE } from './index';

type ListedPair = [sourceModel: string, partNo: string, matchNotes: string];

const LISTED_PAIRS: ListedPair[] = [
  ...[20, 24, 31, 36, 42, 49].map((size): ListedPair => [
    `ZP${size}K5E-PFV`,
    `ZP${size}K6E-PFV-830`,
    'Next generation of the same compressor',
  ]),
  ...[20, 24, 25, 31].map((size): ListedPair => [
    `ZP${size}K5E-PFV`,
    `APG0${size}KAA`,
    'Use the plug in the box',
  ]),
  ...[36, 42, 54].map((size): ListedPair => [
    `ZP${size}K5E-PFV`,
    `ABG0${size}KAA`,
    'Use the plug in the box',
  ]),
  ...[28, 34, 42, 47].map((size): ListedPair => [
    `ZR${size}K3-PFV`,
    `ZR${size}K5E-PFV-800`,
    'Ships with POE oil',
  ]),
  ['H23A383ABCA', 'ZR38K5E-PFV-800', 'Scroll conversion: repipe both lines'],
  ['H23A423ABCA', 'ZR42K5E-PFV-800', 'Scroll conversion: repipe both lines'],
  ['CR32K6-PFV', 'ZR32K5E-PFV-800', 'Scroll conversion: repipe both lines'],
  ['ZP54K5E-TFD', 'HRH054U4LP6', 'Check rotation at start-up'],
  ['CS14K6E-PFV', 'AWA7515ZXD', 'Needs its own start relay and capacitor'],
  // Equipment makers' own part numbers.
  ['NP-40311', 'ZP31K5E-PFV-830', 'Northaire factory part number'],
  ['NP-40361', 'ZP36K5E-PFV-830', 'Northaire factory part number'],
  ['BS-77034', 'ZR34K5E-PFV-800', 'Bluestem factory part number'],
];

export const LISTED_PAIR_ROWS = LISTED_PAIRS.map(([sourceModel, partNo, matchNotes]): CsvRow => ({
  source_model: sourceModel,
  part_no: partNo,
  match_notes: matchNotes,
  data_source: DATA_SOURCE,
}));
