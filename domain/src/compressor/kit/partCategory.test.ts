import { expect, it } from 'vitest';
import { inferKitCategory, KIT_WORD_PATTERN } from './partCategory';

it.each([
  ['Filter Drier, 1/2" ODF', 'liquid_line_drier'],
  ['DRIER LIQ 3/8 SWT 16 CU IN BI-FLOW', 'liquid_line_drier'],
  ['Filter-drier, suction line, 7/8 ODF', 'suction_line_drier'],
  ['Acid test kit for POE and mineral oil', 'acid_test'],
  ['RX11-FLUSH 2 LB', 'flush'],
  ['R-410A 25 LB CYLINDER', 'refrigerant'],
  ['Start kit for CS10K6E-PFV', 'start_kit'],
])('reads "%s" as %s', (description, category) => {
  expect(inferKitCategory(description)).toBe(category);
  expect(description).toMatch(new RegExp(KIT_WORD_PATTERN, 'i'));
});

it.each([
  'Drier core, 48 cu in',
  'Replaceable core drier shell 7/8 ODF',
  'Dryer vent 4 in',
  'Tankless water heater flush kit',
  'Flush mount thermostat',
  'Wireless Refrigerant Scale, 252 Lbs Max',
  'R-410A 30 lb recovery cylinder',
  'Acid Brush',
])('reads "%s" as no kit part', (description) => {
  expect(inferKitCategory(description)).toBeNull();
});
