import { describe, expect, it } from 'vitest';
import { decodeExactModel, formatModelSummary } from '.';

describe('decodeExactModel', () => {
  it.each([
    ['ZP31K5E-PFV-830', 'Copeland', 'scroll', 'R-410A · 208-230 V · 1 ph', 31_000],
    ['ZR34K3-TFD', 'Copeland', 'scroll', 'R-22 · 460 V · 3 ph', 34_000],
    ['ZR21K5E-PFJ', 'Copeland', 'scroll', 'R-22/R-407C · 265 V · 1 ph', 21_000],
    ['ZPDT12MCE-TF5', 'Copeland', 'scroll', 'R-410A · 200-230 V · 3 ph', 120_000],
    ['YA31K1E-PFV', 'Copeland', 'scroll', 'R-454B · 208-230 V · 1 ph', 31_000],
    ['YP31K1T-TFD', 'Copeland', 'scroll', 'R-32 · 460 V · 3 ph', 31_000],
    ['ZB21KCETF5930', 'Copeland', 'scroll', 'R-404A and others · 200-230 V · 3 ph', 21_000],
    ['ZR94KC-TSK', 'Copeland', 'scroll', 'R-22 · 208-230/460 V · 3 ph', 94_000],
    ['ARE25C3E-IAA', 'Copeland', 'reciprocating', 'R-134a · 115 V · 1 ph', 2_500],
    ['CRNQ-0500-TFD', 'Copeland', 'reciprocating', 'R-22 · 460 V · 3 ph', 58_500],
    ['AKA9442EXD', 'Tecumseh', 'reciprocating', 'R-22 · 208-230 V · 1 ph', 4_200],
    ['RKA5512CXC', 'Tecumseh', 'rotary', 'R-407C · 220-240 V · 1 ph · 50 Hz', 12_000],
    ['H23A383ABCA', 'Bristol', 'reciprocating', 'R-22 · 208-230 V · 1 ph', 38_000],
    ['L63A113DBEA', 'Bristol', 'reciprocating', 'R-404A · 460 V · 3 ph', undefined],
    ['HRH032U1LP6', 'Danfoss', 'scroll', 'R-410A · 208-230 V · 1 ph', 32_000],
    ['SM090-4VI', 'Danfoss', 'scroll', 'R-22 · 460 V · 3 ph', 90_000],
    ['NEK6213GK', 'Embraco', 'reciprocating', 'R-404A', undefined],
    ['FF7.5HBK1', 'Embraco', 'reciprocating', 'R-134a · 115 V · 1 ph', undefined],
    ['ABA051KAB', 'LG', 'scroll', 'R-410A · 208-230 V · 1 ph', 51_000],
  ])('decodes %s', (text, brand, type, summary, capacityBtuh) => {
    const decoded = decodeExactModel(text);
    expect(decoded).toMatchObject({ brand, type });
    expect(formatModelSummary(decoded)).toBe(summary);
    expect(decoded.nominalRating?.capacityBtuh).toBe(capacityBtuh);
  });

  it.each([
    ['ZPS40K5E-PFV', { modulation: 'two_stage', usesRunCapacitor: true, unconfirmedFacts: [] }],
    ['ZF13KVE-TFD', { modulation: 'vapor_injected', usesRunCapacitor: false }],
    ['H92G124GPDE-R', { modulation: 'two_stage', suffix: 'ER' }],
    ['ABA051DAA', { modulation: 'inverter', supplies: [] }],
    ['ZPV0382E-2E9-130', { modulation: 'inverter', supplies: [], nominalRating: null }],
    ['ARE25C3E-SAA', { startingTorque: 'low', usesRunCapacitor: false }],
    ['ZP31K5E-TFE', { unconfirmedFacts: ['voltage'] }],
    ['APG031KAA', { unconfirmedFacts: ['refrigerant', 'voltage', 'phase'] }],
  ])('reads the motor and modulation of %s', (text, expected) => {
    expect(decodeExactModel(text)).toMatchObject(expected);
  });

  it.each([
    ['ZP31K5EPFV', ['ZP31K5E-PFV-830', 'zp31k5epfv130', 'ZP31K5-PFV']],
    ['MTZ160HW4', ['MTZ160-4VI', 'MTZ160HW4VE']],
    ['SM0904', ['SM090-4VI', 'SM090S4VC']],
    ['NT6222GK1', ['NT6222GKV1', 'NT6222GK1']],
    ['NT6222GK2', ['NT6222GKV2']],
    ['ABA051K', ['ABA051KAB', 'ABA051KAC']],
    ['ABA051D', ['ABA051DAA']],
  ])('gives the key %s to %j', (expectedKey, spellings) => {
    for (const spelling of spellings) expect(decodeExactModel(spelling).modelKey).toBe(expectedKey);
  });

  it.each(['ZP31KSE-PFV', 'Copeland ZP31K5E-PFV', 'ZR22', 'ZP31K5E-PFD', 'AWG5620WXG', ''])(
    'returns null for "%s"',
    (text) => {
      expect(decodeExactModel(text)).toBeNull();
    },
  );
});
