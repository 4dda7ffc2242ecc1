import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { warrantyQuerySchema } from '../schemas';
import { classifyText, findSerialBeside } from './classifyText';

describe.each(['typed', 'scanned'] as const)('%s text', (source) => {
  test.each([
    ['AB-1234-CD', false],
    ['ab12 34cd', false],
    ['S/N AB1234CD', true],
    ['serial no: ab-1234-cd', true],
    ['(21)AB1234CD', true],
    ['(S) AB1234CD', true],
    [']C121AB1234CD', true],
    [']d21122050121AB1234CD', true],
    [']C10000614141123456789021AB1234CD', true],
    ['\u001d21AB1234CD', true],
    ['10LOT7\u001d21AB1234CD', true],
  ])('%j holds the serial AB1234CD', (text, isLabelled) => {
    expect(classifyText(text, source).serial).toEqual({ serial: 'AB1234CD', isLabelled });
  });

  test.each([
    'M/N NAC14030A S/N AB1234CD',
    '1PNAC14030A SAB1234CD',
    'SAB1234CD\u001d1PNAC14030A',
    '(1P) NAC14030A (S) AB1234CD',
    ']C1240NAC14030A\u001d21AB1234CD',
    'NAC14030A,AB1234CD',
    'NAC14030A\r\nAB1234CD',
    'AB1234CD NAC14030A',
  ])('%j holds a model and its serial', (text) => {
    const classification = classifyText(text, source);
    expect(classification.partNumbers).toContain('NAC14030A');
    expect(findSerialBeside(classification, 'NAC14030A')).toBe('AB1234CD');
    expect(findSerialBeside(classification, 'CAP-455R')).toBeNull();
  });

  test.each([']C1240CAP-455R', '(240)CAP-455R', '240CAP-455R', '1PCAP-455R', '(1P) CAP-455R'])(
    '%j holds a part number',
    (text) => {
      const classification = classifyText(text, source);
      expect(classification.partNumbers).toContain('CAP-455R');
      expect(findSerialBeside(classification, 'CAP-455R')).toBeNull();
    },
  );

  test.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
    ['96385074', '00000096385074'],
    ['10036000291459', '00036000291452'],
    ['(01)10036000291459', '00036000291452'],
  ])('the barcode %s stands for GTIN %s', (text, expectedGtin) => {
    expect(classifyText(text, source).gtins).toContain(expectedGtin);
  });

  test.each(['230112345670', '21AB1234CD'])('%s is a serial as it stands', (text) => {
    expect(classifyText(text, source).serial).toEqual({ serial: text, isLabelled: false });
  });

  test('a valid compressor model is no serial', () => {
    expect(classifyText('ZP31K5E-PFV-830', source)).toMatchObject({
      compressor: { model: 'ZP31K5E-PFV-830' },
      serial: null,
    });
  });

  test('every serial reading is a valid warranty query', () => {
    const fragment = fc.oneof(
      fc.constantFrom(']C1', '21', 'S', '1P', ' ', ',', '(S)', 'S/N ', 'AB1234', '036000291452', '\u001d'),
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 60, size: 'max' }),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 6 }), (fragments) => {
        const reading = classifyText(fragments.join(''), source).serial;
        for (const serial of [reading?.serial, reading?.alternateSerial]) {
          const query = { serial: serial ?? 'AB1234CD', model: reading?.model ?? '' };
          expect(warrantyQuerySchema.parse(query)).toEqual(query);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('a leading S is first a prefix when scanned, and first part of the serial when typed', () => {
  expect(classifyText('SAB1234CD', 'scanned').serial).toMatchObject({
    serial: 'AB1234CD',
    alternateSerial: 'SAB1234CD',
  });
  expect(classifyText('S0M5123456', 'typed').serial).toMatchObject({
    serial: 'S0M5123456',
    alternateSerial: '0M5123456',
  });
});

test.each([
  '45/5 370v',
  '45 5 370v',
  '208-230v',
  '1075 rpm motor',
  '16 x 25 x 1',
  'mod motor',
  'capacitor for model NAC14030A',
])('the typed phrase %j is searched as it stands', (text) => {
  const { searchText, serial } = classifyText(text, 'typed');
  expect(searchText).toBe(text);
  expect(serial).toBeNull();
});

test('only typed text is repaired into a compressor model', () => {
  expect(classifyText('ZP54K5E-TFO', 'typed').compressor).toMatchObject({ isExact: false });
  expect(classifyText('ZP54K5E-TFO', 'scanned').compressor).toBeNull();
});
