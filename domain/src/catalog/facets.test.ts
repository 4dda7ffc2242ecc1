import { expect, test } from 'vitest';
import { applyFacetValue, buildFacets } from './facets';

const SPECS = [
  { Capacitance: '45/10 µF', Voltage: '370 V' },
  { Capacitance: '45/7.5 µF', Voltage: '370 V' },
  { Capacitance: '45/5 µF', Voltage: '440 V' },
];

test('orders sizes by number, and rewrites a value that the query states', () => {
  const query = { q: 'cap 370v round' };
  const [capacitance, voltage] = buildFacets(query, SPECS.slice(0, 2), SPECS);
  expect(capacitance).toMatchObject({ values: ['45/7.5 µF', '45/10 µF'], selectedValue: null });
  expect(voltage).toMatchObject({ values: ['370 V', '440 V'], selectedValue: '370 V' });
  expect(applyFacetValue(query, voltage, '440 V')).toEqual({ q: 'cap 440 V round', specs: {} });
});

test('accepts a filter whose label is a member of every object', () => {
  expect(buildFacets({ q: 'cap', specs: { constructor: 'x' } }, SPECS, SPECS)).toMatchObject([
    { label: 'constructor', values: ['x'] },
  ]);
});
