import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeGtin } from '.';
import { searchQuerySchema, warrantyQuerySchema } from '../schemas';
import { parseScannedCode } from './scannedCode';

const GTIN = '00036000291452';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test.each(['036000291452', '0036000291452', ']E00036000291452'])(
  'reads %s as a GTIN and not as a serial',
  (code) => {
    expect(parseScannedCode(code)).toMatchObject({ gtin: GTIN, serial: null });
  },
);

test('reads a bare code as a part number, and as a serial without its separators', () => {
  expect(parseScannedCode(' ab12-34 cd\n')).toEqual({
    gtin: null,
    partNumbers: ['ab12-34 cd'],
    model: null,
    serial: 'AB1234CD',
  });
});

test.each(['SN-12345', 'MOD-2400', 'PN12345'])('does not read the start of %s as a label', (code) => {
  expect(parseScannedCode(code).partNumbers).toEqual([code]);
});

test.each([
  `(01)${GTIN}(11)220501(21)AB1234CD`,
  `]C101${GTIN}1122050121AB1234CD`,
  `\u001d01${GTIN}10LOT21\u001d21AB1234CD`,
  `https://example.com/01/${GTIN}/21/AB1234CD?17=300101`,
])('reads the GS1 fields of %j', (code) => {
  expect(parseScannedCode(code)).toMatchObject({ gtin: GTIN, serial: 'AB1234CD' });
});

test.each([
  'MODEL NO. NAC14030A SERIAL NO. AB1234CD Made in USA',
  'M/N: NAC14030A\nS/N: AB12 34CD\nVolts: 230',
  'mn=NAC14030A;sn=ab1234cd',
  '{"modelNumber":"NAC14030A","serial_no":"AB-1234-CD"}',
  'https://example.com/register?model=NAC14030A&serialNumber=AB12%2034CD',
  'https://example.com/#/model/NAC14030A/serial/AB1234CD',
  '[)>\u001e06\u001d1PNAC14030A\u001dSAB1234CD\u001e\u0004',
])('reads the model and serial of %j', (code) => {
  expect(parseScannedCode(code)).toEqual({
    gtin: null,
    partNumbers: ['NAC14030A'],
    model: 'NAC14030A',
    serial: 'AB1234CD',
  });
});

test.each([
  'https://example.com/p/CAP-455R.html?ref=qr#specs',
  'www.example.com/?sku=CAP-455R',
  'P/N CAP-455R',
])('reads only a part number out of %j', (code) => {
  expect(parseScannedCode(code)).toMatchObject({ partNumbers: ['CAP-455R'], serial: null });
});

test.each([
  '',
  'HELLO WORLD',
  'WIFI:S:Shop24;;',
  'https://example.com/2026/01/21/summer2026',
  'https://example.com/%',
])('finds no serial or GTIN in %j', (code) => {
  expect(parseScannedCode(code)).toMatchObject({ gtin: null, serial: null });
});

test('returns only values that the lookups accept, for any input', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'https://example.com/',
      '?sn=',
      '&model=',
      '%00',
      '%E2',
      'S/N: ',
      'Model ',
      '(21)',
      `01${GTIN}`,
      '[)>',
      '\u001d',
      '1P',
      'AB1234',
    ),
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: 150, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 6 }), (fragments) => {
      const { gtin, partNumbers, model, serial } = parseScannedCode(fragments.join(''));
      const warrantyQuery = { serial: serial ?? 'AB1234CD', model: model ?? '' };
      expect(warrantyQuerySchema.parse(warrantyQuery)).toEqual(warrantyQuery);
      expect(normalizeGtin(gtin ?? '')).toBe(gtin);
      for (const q of partNumbers) expect(searchQuerySchema.parse({ q }).q).toBe(q);
    }),
    PROPERTY_OPTIONS,
  );
});

test('recovers any serial from every format', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{2,9}\d[A-Z0-9]{3,10}$/), (serial) => {
      const codes = [
        `S/N: ${serial}`,
        `https://example.com/w?serial=${serial}`,
        `01${GTIN}21${serial}`,
        `(21)${serial}`,
      ];
      for (const code of codes) expect(parseScannedCode(code).serial).toBe(serial);
    }),
    PROPERTY_OPTIONS,
  );
});
