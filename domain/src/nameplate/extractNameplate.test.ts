import { describe, expect, test } from 'vitest';
import { nameplateReadingSchema } from '../schemas';
import { createRectangle, extractNameplate, mapQuad, readLineValues, rotatePoint } from '.';

/** In `cell`, `[35]` is a character that reads as 3 with a probability of 0.6, and as 5 with 0.35. */
function createLine(cell, column, row, radians) {
  const readings = [...cell.matchAll(/\[(.)(.?)\]|./g)];
  const rectangle = createRectangle(
    column * 300,
    row * 50,
    column * 300 + readings.length * 18,
    row * 50 + 40,
  );
  return {
    text: readings.map((reading) => reading[1] ?? reading[0]).join(''),
    corners: mapQuad(rectangle, (point) => rotatePoint(point, radians)),
    characters: readings.map(([, uncertain, alternative], index) => ({
      probability: uncertain ? 0.6 : 0.995,
      offset: (index + 0.5) / readings.length,
      alternatives: alternative ? [{ text: alternative, probability: 0.35 }] : [],
    })),
  };
}

/** Each of `rows` holds its cells, separated by ` | `. */
async function readPlate(rows, { barcodes = [], catalog = [], kind = 'compressor', radians = 0 } = {}) {
  const lines = rows.flatMap((text, row) =>
    text.split(' | ').map((cell, column) => createLine(cell, column, row, radians)),
  );
  const reading = await extractNameplate(
    { width: 1200, height: 600, lines: lines.reverse(), barcodes },
    async () => catalog.map((model) => ({ model, kind })),
  );
  return nameplateReadingSchema.parse(reading);
}

describe('fields', () => {
  const LAYOUTS = {
    table: [
      'MODEL | ZP31K5E-PFJ-830',
      'SERIAL | 04F61827B',
      'VOLTS | PH | HZ | LRA',
      '265 | 1 | 60 | 61.5',
      '220-240 | 1 | 50 | 57',
      'USE WITH R-410A',
    ],
    inline: ['ZP31K5E-PFJ-830', '220-240V~50HZ', '265V-60HZ 1PH', 'LRA 61.5 | R410A', 'S/N04F61827B'],
    list: [
      'M0DEL NO: | ZP31K5E - PFJ - 830',
      'SERLAL NO. | 04F61827B',
      'VOLTAGE: | 265 V 1~ 60 HZ',
      'LRA: | 61.5 A',
      'REFRIGERANT:R41OA',
    ],
    grid: [
      'COMPRESSORMODEL',
      'ZP31K5EPFJ830',
      'V-PH-HZ | L.R.A.',
      '265-1-60 | 61.5',
      'SERIALNO. | REFRIGERANT',
      '04F61827B | R-410A',
    ],
  };

  test.each(
    Object.keys(LAYOUTS).flatMap((name) => [0, 0.3, Math.PI / 2, Math.PI].map((radians) => [name, radians])),
  )('reads a %s layout at %f radians', async (name, radians) => {
    const reading = await readPlate(['COPELAND', ...LAYOUTS[name]], { radians });
    expect(reading).toMatchObject({
      kind: 'compressor',
      model: { candidates: ['ZP31K5E-PFJ-830'], isConfident: true, uncertainCharacters: [] },
      ...{ serial: '04F61827B', voltage: '265', phase: 1, refrigerant: 'R-410A', lra: 61.5 },
    });
    expect(reading.regions).toHaveLength(6);
    expect(reading.lines[0].text).toBe('COPELAND');
  });

  test.each([
    ['voltage', ['220-240V~50HZ']],
    ['voltage', ['VOLTS', '380-420']],
    ['voltage', ['TEST PRESSURE 460 PSI']],
    ['refrigerant', ['R-[32]2']],
    ['refrigerant', ['R-22 OR R-407C']],
    ['refrigerant', ['CR22K6E-PFV']],
    ['phase', ['[I]PH']],
  ])('leaves %s empty for %j', async (field, rows) => {
    expect((await readPlate(rows))[field]).toBeNull();
  });

  test("takes a unit's model and not that of its compressor", async () => {
    const rows = ['MODEL NO. NAC14O30A | SERIAL NO.AB1234CD', 'COMPR ZP31K5E-PFV-830', 'FOR OUTDOOR USE'];
    const { kind, serial, model } = await readPlate(rows, { catalog: ['NAC14030A'], kind: 'unit' });
    expect([kind, serial, model.candidates[0], model.isConfident]).toEqual([
      'unit',
      'AB1234CD',
      'NAC14030A',
      false,
    ]);
  });

  test.each([[[]], [['WARNING', '208-230V 60HZ', '1-800-555-0142', '450 PSI']]])(
    'has no candidate for %j',
    async (rows) => {
      expect((await readPlate(rows)).model).toEqual({
        candidates: [],
        isConfident: false,
        uncertainCharacters: [],
      });
    },
  );
});

describe('confidence', () => {
  test.each([
    ['no printed supply', ['ZP31K5E-PFV-830']],
    ['no printed phase', ['ZP31K5E-PFV-830', '208-230V']],
    ['another voltage', ['ZP31K5E-PFV-830', '265-1-60']],
    ['another phase', ['ZP31K5E-PFV-830', '208-230-3-60']],
    ['only a 50 Hz rating that overlaps', ['ZP31K5E-PFV-830', '220-240V 50HZ 1PH']],
    ['a faint character', ['ZP3[1]K5E-PFV-830', '208-230-1-60']],
    ['a repaired lookalike', ['ZP31KSE-PFV-830', '208-230-1-60']],
  ])('is withheld with %s', async (_name, rows) => {
    const { model } = await readPlate(rows);
    expect([model.candidates[0], model.isConfident]).toEqual(['ZP31K5E-PFV-830', false]);
  });

  test('is withheld when the catalog knows the model only with more characters', async () => {
    const { model } = await readPlate(['ZP31K5E-PFV', '208-230-1-60'], { catalog: ['ZP31K5E-PFV-830'] });
    expect([model.candidates[0], model.isConfident]).toEqual(['ZP31K5E-PFV', false]);
  });

  test('offers both readings of an uncertain character', async () => {
    const { model } = await readPlate(['MODEL | ZR32K[35]-PFV', '208-230-1-60']);
    expect(model.candidates).toEqual(['ZR32K3-PFV', 'ZR32K5-PFV']);
    expect(model.uncertainCharacters).toMatchObject([
      { index: 5, options: ['3', '5'], decidesSupply: false },
    ]);
  });

  test('offers both readings of an uncertain character of the serial', async () => {
    expect(await readPlate(['SERIAL AB-12[38]4CD'])).toMatchObject({
      serial: 'AB1234CD',
      uncertainSerialCharacters: [{ index: 4, options: ['3', '8'] }],
    });
  });

  test('lets the printed supply settle a voltage code, and otherwise leaves it to the user', async () => {
    const settled = await readPlate(['ZP31K5E-TF[5D]-830', '460-3-60']);
    expect(settled.model.uncertainCharacters).toMatchObject([{ options: ['D', '5'], decidesSupply: false }]);
    const open = await readPlate(['ZP31K5E-TF[5D]-830']);
    expect(open.model.uncertainCharacters).toMatchObject([{ options: ['5', 'D'], decidesSupply: true }]);
  });
});

describe('candidates', () => {
  test('never puts a catalog model before a clearly read one', async () => {
    const { model } = await readPlate(['ZP36K5E-PFV-830', '208-230-1-60'], { catalog: ['ZP31K5E-PFV-830'] });
    expect(model).toMatchObject({ candidates: ['ZP36K5E-PFV-830'], isConfident: true });
  });

  test('restores a dropped character from the catalog, and still offers the text as read', async () => {
    const { model } = await readPlate(['MODEL ZS21KAE-T5-818', '200-230-3-60'], {
      catalog: ['ZS21KAE-TF5-818'],
    });
    expect(model.candidates[0]).toBe('ZS21KAE-TF5-818');
    expect(model.candidates).toContain('ZS21KAE-T5-818');
  });

  test('trusts a barcode over uncertain text', async () => {
    const barcodes = ['ZP31K5E-PFV-830', '04F61827B'];
    const { model, serial } = await readPlate(['MODEL ZP3[6]K5E-PFV-830', 'S/N 04F618278', '208-230-1-60'], {
      barcodes,
    });
    expect([model.candidates[0], model.isConfident, serial]).toEqual(['ZP31K5E-PFV-830', true, '04F61827B']);
  });

  test('reads model and serial from a link alone', async () => {
    const reading = await readPlate([], {
      barcodes: ['https://example.com/?model=KM-301BAJ&serial=Q07689H'],
    });
    expect(reading).toMatchObject({ model: { candidates: ['KM-301BAJ'] }, serial: 'Q07689H' });
  });
});

test.each([
  ['MODEL NO. NAC14030A SERIAL AB-1234CD', { model: 'NAC14030A', serial: 'AB1234CD' }],
  ['LG ZP31K5E-PFV-830', { model: 'ZP31K5E-PFV-830', voltage: undefined }],
  ['208/230V 1PH 60HZ', { voltage: '208-230', phase: '1', lra: undefined }],
  ['460', { voltage: '460', lra: '460', refrigerant: undefined }],
  ['88.5 A', { lra: '88.5', serial: undefined }],
  ['410A', { refrigerant: 'R-410A' }],
  ['WARNING', { model: undefined, serial: undefined }],
])('offers the values of the tapped line %s', (text, expectedValues) => {
  expect(readLineValues(text)).toMatchObject(expectedValues);
});
