import { describe, expect, it } from 'vitest';
import { formatModelSummary, parseCompressorModel } from '../parser';
import { COMPRESSOR_BRAND_WORDS, listNamedBrands } from '.';

function decodeWithoutRepair(input) {
  const result = parseCompressorModel(input);
  expect(result.status, input).toBe('decoded');
  return result.decoded;
}

function findCapacity(model, refrigerant, application) {
  const { nominalRating, alternateRatings } = decodeWithoutRepair(model);
  return [nominalRating, ...alternateRatings].find(
    (rating) => rating?.refrigerant === refrigerant && rating.application === application,
  )?.capacityBtuh;
}

describe('model families', () => {
  it.each([
    ['ZP49KUE-TFM-50E', 'Copeland', 'scroll', 'R-410A · 380-420 V · 3 ph · 50 Hz'],
    ['ZP31KSE-TFD-522', 'Copeland', 'scroll', 'R-410A · 460 V · 3 ph'],
    ['ZF18K4-TF5', 'Copeland', 'scroll', 'R-22 · 200-230 V · 3 ph'],
    ['ZFI36KQE-TFD-5L2', 'Copeland', 'scroll', '460 V · 3 ph'],
    ['VR125KS-TFP-522', 'Copeland', 'scroll', ''],
    ['XPV020SE', 'Copeland', 'scroll', 'R-410A'],
    ['CR42K6M-TFM-101DM', 'Copeland', 'reciprocating', 'R-22 · 380-420 V · 3 ph · 50 Hz'],
    ['CRI3-0290-TF5', 'Copeland', 'reciprocating', 'R-22 · 200-230 V · 3 ph'],
    ['JR53C1E-IAA', 'Copeland', 'reciprocating', 'R-134a · 115 V · 1 ph'],
    ['REK3-0125-PFV', 'Copeland', 'reciprocating', 'R-22 and others · 208-230 V · 1 ph'],
    ['6DS3R40ME-TSN', 'Copeland', 'semi_hermetic', 'R-404A and others · 230/460 V · 3 ph'],
    ['3DB3-0900-TFU', 'Copeland', 'semi_hermetic', 'R-22 and others · 200 V · 3 ph'],
    ['3DA3A075E-TFC-200', 'Copeland', 'semi_hermetic', 'R-404A and others · 208-230 V · 3 ph'],
    ['KAGB-005A-CAV-800', 'Copeland', 'semi_hermetic', '208-230 V · 1 ph'],
    ['06DR3370DA3650', 'Carlyle', 'semi_hermetic', '460 V · 3 ph'],
    ['06EA250360', 'Carlyle', 'semi_hermetic', '208-230/460 V · 3 ph'],
    ['06CY337J103', 'Carlyle', 'semi_hermetic', '575 V · 3 ph'],
    ['06TRE048', 'Carlyle', 'semi_hermetic', ''],
    ['4NES-14Y-4PU', 'Bitzer', 'semi_hermetic', '460 V · 3 ph'],
    ['4PCS-15.2Y-40P', 'Bitzer', 'semi_hermetic', ''],
    ['2C0173SH-2EU-Y', 'Bitzer', 'semi_hermetic', '208-230 V · 1 ph'],
    ['HSK6453-50-2PU', 'Bitzer', 'semi_hermetic', '208-230 V · 3 ph'],
    ['FR8.5G', 'Secop', 'reciprocating', 'R-134a'],
    ['SC18CLX.2', 'Secop', 'reciprocating', 'R-404A/R-507A'],
    ['SCE18CNLX', 'Secop', 'reciprocating', 'R-290'],
    ['ML90FB', 'Cubigel', 'reciprocating', 'R-404A'],
    ['WJ9460EK-SA', 'Kulthorn', 'reciprocating', 'R-22'],
    ['HHP026T4LP6', 'Danfoss', 'scroll', 'R-407C · 460 V · 3 ph'],
    ['VZH028CH', 'Danfoss', 'scroll', 'R-410A'],
    ['EMT45HDR', 'Embraco', 'reciprocating', 'R-134a'],
    ['AB5530H', 'Tecumseh', 'reciprocating', 'R-22'],
    ['T29A384CBCA', 'Bristol', 'reciprocating', 'R-22 · 208-230 V · 1 ph'],
    ['ALX440U-DS3B01', 'Tecumseh', 'reciprocating', 'R-290 · 115 V · 1 ph'],
    ['JT160BCBY1L', 'Daikin', 'scroll', 'R-22'],
    ['CSHW052K0A00', 'Trane', 'scroll', '460 V · 3 ph'],
    ['SXA036B1BPA', 'Alliance', 'scroll', 'R-410A · 208-230 V · 1 ph'],
    ['DKT208MA', 'LG', 'rotary', 'R-32'],
    ['FLB075LANA', 'LG', 'reciprocating', 'R-134a'],
    ['KTM240D63SKT2', 'GMCC', 'rotary', 'R-32'],
    ['PH310M2CS-4KTH', 'GMCC', 'rotary', 'R-22'],
    ['SH356MVM', 'Highly', 'rotary', 'R-22'],
    ['SH295A4ABE', 'Danfoss', 'scroll', 'R-410A · 460 V · 3 ph'],
    ['PSH307CV-C7HU', 'Highly', 'rotary', 'R-290'],
    ['5KS170EBA21', 'Panasonic', 'rotary', 'R-410A'],
    ['2P17S225ANQ', 'Panasonic', 'rotary', 'R-22'],
    ['C-SBR180H16A', 'Panasonic', 'scroll', ''],
    ['SVB140FNUM1T', 'Mitsubishi', 'rotary', 'R-32'],
  ])('reads %s as typed', (model, brand, type, summary) => {
    const decoded = decodeWithoutRepair(`${model} dead`);
    expect(decoded).toMatchObject({ model, brand, type });
    expect(formatModelSummary(decoded)).toBe(summary);
  });

  it.each([
    ['3DADR10ME-TFD', 'digital'],
    ['3DA3R10ME-TFD', null],
    ['KAGB-005E-CAV', null],
    ['ZFI50KQE-TFD', 'vapor_injected'],
    ['ZW61KA-TFP', null],
    ['ASG240V1SFT', 'single_stage'],
    ['ATF310D43UMT', 'inverter'],
    ['5KD240XCA21', 'inverter'],
    ['CSHW052K2A00', 'two_stage'],
  ])('reads the modulation of %s as %s', (model, modulation) => {
    expect(decodeWithoutRepair(model).modulation).toBe(modulation);
  });

  it.each([
    ['SXA036B1BPA', ['refrigerant', 'voltage', 'phase']],
    ['YPH024KAA', ['voltage', 'phase']],
    ['CSHD125K0A0M', ['voltage', 'phase']],
    ['JT160BCBY1L', ['refrigerant']],
    ['ZB45KC', ['refrigerant']],
    ['ZB45KC-TFD', []],
    ['QP325KCB', []],
  ])('lists the unconfirmed facts of %s', (model, expectedFacts) => {
    expect(decodeWithoutRepair(model).unconfirmedFacts).toEqual(expectedFacts);
  });

  it.each(['RF18C1E-IAA', 'RS40C1E-IAV', 'JF11C1E-IAA', 'ZB45'])(
    'leaves both R-134a and R-404A open for %s',
    (model) => {
      expect(decodeWithoutRepair(model).refrigerants).toEqual(expect.arrayContaining(['R-134a', 'R-404A']));
    },
  );

  it('does not read a mineral-oil model as R-134a', () => {
    expect(decodeWithoutRepair('ARE36C3-IAA').refrigerants).toEqual(['R-22', 'R-502', 'R-12']);
  });

  it.each([
    ['RS40C1E-IAV', 'R-134a', 'medium', 4_000],
    ['CRK3-0325-PFV', 'R-22', 'ac', 38_600],
    ['ZF13K4E-TF5', 'R-404A', 'medium', 30_810],
    ['3DB3F33KE-TFC', 'R-404A', 'low', 33_000],
    ['CS14K6E-PFV', 'R-134a', 'medium', undefined],
    ['RST55C1E-CAA', 'R-134a', 'medium', undefined],
    ['ZF18K4-TF5', 'R-404A', 'medium', undefined],
    ['3DB3F22K0-TFC', 'R-22', 'low', undefined],
    ['4DH3R16ME-TSK', 'R-404A', 'medium', undefined],
  ])('rates %s on %s at %s temperature as %s Btu/h', (model, refrigerant, application, expectedBtuh) => {
    expect(findCapacity(model, refrigerant, application)).toBe(expectedBtuh);
  });

  it.each([
    ['ZP33K9E-PFV', { refrigerants: ['R-410A'], nominalRating: { capacityBtuh: 33_000 }, isPartial: false }],
    ['MTZ90-4', { brand: 'Danfoss', phase: 3, nominalRating: null, isPartial: true }],
    ['ZR72KC-TFR', { phase: 3, supplies: [], isPartial: true }],
    ['CAJ9513T', { refrigerants: [], applications: ['medium'], isPartial: true }],
  ])('decodes the plausible %s as far as the tables go', (model, expected) => {
    expect(decodeWithoutRepair(model)).toMatchObject(expected);
  });

  it.each([
    ['ZPT364KCE-TWD', true],
    ['ZPDT12MCE-TF5', true],
    ['SC18/18CL', true],
    ['ZP385KCE-TED', false],
  ])('reads isTandem of %s as %s', (model, isTandem) => {
    expect(decodeWithoutRepair(model)).toMatchObject({ model, isTandem });
  });

  it.each([
    ['familyKey', 'ZR32K3-PFV', 'ZR34K5E-TF5', 'ZP32K3E-PFV'],
    ['familyKey', 'CAJ4519Z', 'AJA7494ZXD', 'AKA9442EXD'],
    ['bodyKey', '3DB3-0750-TFC', '3DB3F33KE-TFD', '3DA3-0750-TFC'],
    ['frameKey', '06DR337', '06DR3370DA3650', '06DM337'],
    ['modelKey', '06DR3370DA3650', '06DR337-0DA-3600', '06DR3370DA3250'],
  ])('gives one %s to %s and %s, and another to %s', (key, model, relatedModel, otherModel) => {
    expect(decodeWithoutRepair(relatedModel)[key]).toBe(decodeWithoutRepair(model)[key]);
    expect(decodeWithoutRepair(otherModel)[key]).not.toBe(decodeWithoutRepair(model)[key]);
  });
});

describe('brand names', () => {
  it.each([
    ['AE2410Y', 'Tecumseh'],
    ['Kulthorn AE2410Y', 'Kulthorn'],
    ['COMPR.DANFOSS SC 21 CL HST', 'Secop'],
    ['Bitzer 4H-25.2', 'Bitzer'],
    ['SH295', 'Danfoss'],
    ['Highly SH295', 'Highly'],
  ])('reads %s as a model of %s', (input, brand) => {
    expect(decodeWithoutRepair(input).brand).toBe(brand);
  });

  it("still repairs a model beside an equipment maker's name", () => {
    expect(parseCompressorModel('Trane ZP3IK5E-PFV').candidates).toMatchObject([{ model: 'ZP31K5E-PFV' }]);
  });

  it('finds each brand word, and only as a whole word', () => {
    for (const word of COMPRESSOR_BRAND_WORDS)
      expect(listNamedBrands(`old ${word.toUpperCase()}`)).not.toEqual([]);
    expect(listNamedBrands('bulge LG3B562DBLB')).toEqual([]);
  });
});
