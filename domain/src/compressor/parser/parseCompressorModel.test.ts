import { describe, expect, it } from 'vitest';
import { parseCompressorModel } from './parseCompressorModel';

function summarizeResult(input, options) {
  const result = parseCompressorModel(input, options);
  const models = result.candidates ?? (result.decoded ? [result.decoded] : []);
  return [result.status, ...models.map(({ model }) => model)].join(' ');
}

describe('parseCompressorModel', () => {
  it.each([
    ['zp31k5e pfv 830', 'ZP31K5E-PFV-830'],
    ['ZP31K5E\u2013PFV\u2011830', 'ZP31K5E-PFV-830'],
    ['ＺＰ３１Ｋ５Ｅ－ＰＦＶ', 'ZP31K5E-PFV'],
    ['Z P 3 1 K 5 E P F V', 'ZP31K5E-PFV'],
    ['Copeland Scroll™ model# ZP31K5E-PFV 208/230', 'ZP31K5E-PFV'],
    ['S1-ZP31K5E-PFV', 'ZP31K5E-PFV'],
    ['COMZP31K5EPFV', 'ZP31K5E-PFV'],
    ['ZR21K5EPFJ800', 'ZR21K5E-PFJ-800'],
    ['AKA9442EXD (AKA9442E)', 'AKA9442EXD'],
    ['AKA9442EXD XC', 'AKA9442EXD'],
    ['AKA9446EXD BM AK172AT', 'AKA9446EXD'],
    ['ZP31K5E-PFV BIG unit', 'ZP31K5E-PFV'],
    ['ZR61KC-TFD 380-420V 50HZ', 'ZR61KC-TFD'],
    ['THA0412YXA', 'THA0412YXA'],
    ['EGAS 100 HLR', 'EGAS100HLR'],
    ['need a nek6210gk', 'NEK6210GK'],
    ['Maneurop MTZ 36 JG 4VE R404A', 'MTZ36JG4VE'],
    ['H92G124DBDE-R', 'H92G124DBDE'],
  ])('decodes %s as %s without a repair', (input, expected) => {
    expect(summarizeResult(input)).toBe(`decoded ${expected}`);
  });

  it.each([
    ['ZP31K5E 208/230 1ph', 'ZP31K5E'],
    ['ZP31K5E-PF', 'ZP31K5E'],
    ['ZP31K5E-XXX', 'ZP31K5E'],
    ['ZR79KC-ER', 'ZR79KC'],
    ['ZR61KCETF522', 'ZR61KCE'],
    ['CS10K6E05945', 'CS10K6E'],
    ['ZR 28 is a scroll', 'ZR28'],
    ['MT160 4 cylinders', 'MT160'],
    ['MTZ40JH 3 ph', 'MTZ40JH'],
    ['NEK6213GK-1/2 HP', 'NEK6213GK'],
    ['NEK6213GK 2', 'NEK6213GK'],
    ['HRH032ULP6', 'HRH032U'],
  ])('decodes %s as %s with no supply', (input, model) => {
    expect(parseCompressorModel(input)).toMatchObject({
      status: 'decoded',
      decoded: { model, supplies: [] },
    });
  });

  it.each([
    ['ZP31KSE-PFV', 'ZP31K5E-PFV'],
    ['ZP31KE5-PFV', 'ZP31K5E-PFV'],
    ['ZP31K5F-PFV', 'ZP31K5E-PFV'],
    ['ZP31K5E-PFV-B3O', 'ZP31K5E-PFV-830'],
    ['ZP31KSE-PFV-83O', 'ZP31K5E-PFV-830'],
    ['ZP31K5EPFVOEM', 'ZP31K5E-PFV'],
    ['ZP31K5EPFV830X1', 'ZP31K5E-PFV-830'],
    ['CS14KGE-TF5', 'CS14K6E-TF5'],
  ])('repairs %s to %s without a question', (input, expected) => {
    expect(summarizeResult(input)).toBe(`repaired ${expected}`);
  });

  it.each([
    ['voltage', 'ZP31K5E-TFS', 'ZP31K5E-TF5 ZP31K5E-TFD ZP31K5E-TFE'],
    ['voltage', 'ZP31K5E-TFO', 'ZP31K5E-TFD ZP31K5E-TF5 ZP31K5E-TFE'],
    ['phase', 'ZP31K5E-PFD', 'ZP31K5E-PFV ZP31K5E-TFD ZP31K5E-PFJ'],
    ['capacity', 'ZP3IKSE-PFV-83O', 'ZP31K5E-PFV-830'],
    ['capacity', 'ZP540K5E-TFD', 'ZPS40K5E-TFD ZPT540K5E-TFD ZP50K5E-TFD ZP54K5E-TFD'],
    ['capacity', 'ZP311K5E-PFV', 'ZP31K5E-PFV ZPS11K5E-PFV ZPD11K5E-PFV'],
    ['voltage', 'ZP31K5E-TF5D-830', 'ZP31K5E-TF5-830 ZP31K5E-TFD-830'],
    ['voltage', 'MTZ445-4', 'MTZ44-4 MTZ45-4'],
    ['capacity', 'APGO31KAA', 'APG031KAA'],
    ['capacity', 'H23A3B3ABCA', 'H23A383ABCA H23A33BABCA'],
    ['capacity', 'ZPS1K5E-PFV', 'ZP51K5E-PFV ZPS21K5E-PFV ZPS31K5E-PFV ZPS51K5E-PFV'],
    ['refrigerant', 'P31K5E-PFV', 'ZP31K5E-PFV YP31K5E-PFV'],
    ['refrigerant', 'FR32K3-PFV', 'ZR32K3-PFV CR32K3-PFV'],
    ['refrigerant', '3DB3F33KO-TFD', '3DB3F33K0-TFD'],
    ['refrigerant', 'NEK62136K', 'NEK6213GK'],
    ['model', 'ZP31K5E-PFV or ZP34KSE-PFV', 'ZP31K5E-PFV ZP34K5E-PFV'],
    ['model', 'ZP31/34K5E-PFV', 'ZP31K5E-PFV ZP34K5E-PFV'],
    ['model', '3DB3F33KE-TFC/TFD', '3DB3F33KE-TFC 3DB3F33KE-TFD'],
    ['series', 'Aspera 9226GK', 'J9226GK T9226GK E9226GK'],
    ['model', 'ZP31K5E-TF5/TFD', 'ZP31K5E-TF5 ZP31K5E-TFD'],
  ])('asks for the %s of %s', (_fact, input, expected) => {
    expect(summarizeResult(input)).toBe(`ambiguous ${expected}`);
  });

  it.each([
    '',
    'Copeland scroll 3 ton 208/230V',
    '24ACC636A003',
    'GSX130361',
    '4TTR4036L1000A',
    'APG1436080M41',
    'ZF060N10N2AAA1',
    'CR33-48C-F',
    '5812A01234',
    '2815',
    'T6360A',
    'HC39GE237',
    'P291-4553RS',
    'SH356',
    '06EA660137',
    '4H252',
    '5C156',
    'J213-9NE',
    'ABM100',
    'NRE22341',
    '8RD23736',
    'H81R51546',
    'C-SD205HG',
  ])('does not recognize "%s"', (input) => {
    expect(summarizeResult(input)).toBe('unrecognized');
  });

  it('asks for the refrigerant when its letter is dropped before a voltage code that starts with one', () => {
    expect(summarizeResult('AE4440-AA')).toMatch(/^ambiguous .*AE4440Z-AA/);
  });

  it.each([
    ['ZP31K5E-TF', 3],
    ['ZP31K5E-PF', 1],
    ['ZP31K5E', null],
  ])('reads the phase of %s as %s', (input, phase) => {
    expect(parseCompressorModel(input).decoded).toMatchObject({ phase, supplies: [] });
  });

  it('does not read input over 200 characters', () => {
    expect(summarizeResult('ZP31K5E-PFV'.padEnd(200))).toBe('decoded ZP31K5E-PFV');
    expect(summarizeResult('ZP31K5E-PFV'.padEnd(201))).toBe('unrecognized');
  });
});

describe('repairs beside a stated brand or refrigerant', () => {
  it.each([
    ['P31K5E-PFV R410A', 'ambiguous ZP31K5E-PFV'],
    ['P31K5E-PFV r-32', 'ambiguous YP31K5E-PFV'],
    ['2R32K3-PFV R-438A', 'ambiguous ZR32K3-PFV'],
    ['P31K5E-PFV R-134a', 'unrecognized'],
    ['Tecumseh P31K5E-PFV', 'unrecognized'],
    ['Tecumseh for ZP31KSE-PFV', 'repaired ZP31K5E-PFV'],
    ['ZP31K5E-PFV R-22', 'decoded ZP31K5E-PFV'],
  ])('reads %s as %s', (input, expected) => {
    expect(summarizeResult(input)).toBe(expected);
  });

  it('prefers the refrigerant option to the one in the text', () => {
    expect(summarizeResult('P31K5E-PFV R-410A', { refrigerant: 'R-32' })).toBe('ambiguous YP31K5E-PFV');
  });
});

describe('parseCompressorModel with isAsTyped', () => {
  it.each([
    ['ZP31K5E-TFS', { refrigerants: ['R-410A'], nominalRating: { capacityBtuh: 31_000 }, supplies: [] }],
    ['ZP540K5E-TFD', { family: 'ZP', nominalRating: null, unconfirmedFacts: ['refrigerant'] }],
    ['ZFJ50KQE-TFD', { brand: 'Copeland', refrigerants: [], nominalRating: null, modulation: null }],
    ['ZP31KSE-PFV', { modelKey: 'ZP31KSEPFV' }],
  ])('keeps %s and decodes its valid fields', (model, expected) => {
    expect(parseCompressorModel(model, { isAsTyped: true })).toMatchObject({
      status: 'decoded',
      decoded: { model, isPartial: true, ...expected },
    });
  });

  it('names no brand for a short model of an unknown family', () => {
    expect(summarizeResult('QQK6213GK', { isAsTyped: true })).toBe('unrecognized');
    expect(summarizeResult('QEK6213GK', { isAsTyped: true })).toBe('unrecognized');
  });
});
