import { expect, test } from 'vitest';
import {
  calculateRemainingFraction,
  detectSerial,
  findActiveCompressorCoverage,
  formatRemainingTerm,
  isCoverageActive,
  suggestSerial,
} from '.';
import { findNamedCompressor, isOtherUnitModel } from './unit';

const TODAY = '2027-01-07';

function createCoverage(endDate: string, part = 'Compressor', termYears = 10) {
  return { part, termYears, endDate };
}

test('a coverage is active through its end date', () => {
  expect(isCoverageActive(createCoverage(TODAY), TODAY)).toBe(true);
  expect(isCoverageActive(createCoverage('2027-01-06'), TODAY)).toBe(false);
});

test.each([
  ['9999-12-31', 'Lifetime'],
  ['2121-05-01', 'Lifetime'],
  ['2052-01-07', '25 yr left'],
  ['2032-05-01', '5 yr 3 mo left'],
  ['2029-01-07', '2 yr left'],
  ['2027-05-01', '3 mo left'],
  ['2027-02-06', '30 days left'],
  ['2027-01-08', '1 day left'],
  [TODAY, 'Ends today'],
  ['2027-01-06', null],
])('formatRemainingTerm describes the end date %s as %j', (endDate, expectedText) => {
  expect(formatRemainingTerm(createCoverage(endDate), TODAY)).toBe(expectedText);
});

test('calculateRemainingFraction stays between 0 and 1, and is 0 only after expiry', () => {
  expect(calculateRemainingFraction(createCoverage('2032-01-07'), TODAY)).toBeCloseTo(0.5);
  expect(calculateRemainingFraction(createCoverage('2040-01-07'), TODAY)).toBe(1);
  expect(calculateRemainingFraction(createCoverage('2027-03-01', 'Labor', 0), TODAY)).toBe(1);
  expect(calculateRemainingFraction(createCoverage(TODAY), TODAY)).toBeGreaterThan(0);
  expect(calculateRemainingFraction(createCoverage('2027-01-06'), TODAY)).toBe(0);
});

test.each([
  [{ Parts: '2033-01-01', Compressor: '2032-01-01' }, 'Compressor'],
  [{ Compressor: '2028-01-01', 'Compressor (extended)': '2032-01-01' }, 'Compressor (extended)'],
  [{ 'Parts and labor': '2030-01-01' }, 'Parts and labor'],
  [{ Parts: '2030-01-01', Compressor: '2026-01-01' }, undefined],
  [{ 'Compressor labor': '2030-01-01' }, undefined],
  [{ 'Parts except compressor': '2030-01-01' }, undefined],
  [{ 'Non-compressor parts': '2030-01-01' }, undefined],
  [{ 'Parts (compressor excluded)': '2030-01-01' }, undefined],
  [{ 'All other parts': '2030-01-01' }, undefined],
  [{ 'Compressor (non-transferable)': '2030-01-01' }, 'Compressor (non-transferable)'],
  [{ 'Compressor and other parts': '2030-01-01' }, 'Compressor and other parts'],
  [{ 'Compressor, no labor': '2030-01-01' }, 'Compressor, no labor'],
  [{ 'Parts, excluding labor': '2030-01-01' }, 'Parts, excluding labor'],
  [{ 'Heat exchanger': '2040-01-01' }, undefined],
])('findActiveCompressorCoverage of %j is %s', (endDateByPart, expectedPart) => {
  const coverages = Object.entries(endDateByPart).map(([part, endDate]) => createCoverage(endDate, part));
  expect(findActiveCompressorCoverage(coverages, TODAY)?.part).toBe(expectedPart);
});

test.each([
  ['ab12 34cd', 'AB1234CD'],
  ['AB-1234–CD', 'AB1234CD'],
  ['AB1234CD', null],
  ['AB 12', null],
  ['AB12#34CD', null],
])('suggestSerial(%j) is %j', (input, expectedSerial) => {
  expect(suggestSerial(input)).toBe(expectedSerial);
});

test('detectSerial accepts a serial in any case', () => {
  expect(detectSerial(' ab1234cd ')).toBe('AB1234CD');
});

test.each(['capacitor', '1075rpm', '16x25x1', '036000291452', '208-230v'])(
  'detectSerial rejects %j',
  (query) => {
    expect(detectSerial(query)).toBeNull();
  },
);

test.each([
  ['NGF96080A', 'NAC14030A', true],
  ['NAC14036A', 'NAC14030A', true],
  ['nac-14o36a', 'NAC14036A01', false],
  ['NAC14036A01', 'NAC14036A', false],
  ['', 'NAC14030A', false],
  ['NAC14030A', '', false],
])('isOtherUnitModel(%j, %j) is %s', (enteredModel, recordModel, expectedResult) => {
  expect(isOtherUnitModel(enteredModel, recordModel)).toBe(expectedResult);
});

test.each([
  ['COM-100', 'COM-100'],
  ['zp31k5e pfv', 'COM-100'],
  ['ZP31K5E-PFV-130', 'COM-100'],
  ['ZP54K5E-TFD-830', 'ZP54K5E-TFD-830'],
  ['ZP31K5E', undefined],
  ['ZP31K5E-TFD', undefined],
  ['ZP34K5E-PFV', undefined],
])('findNamedCompressor finds for %j the part %s', (plateText, expectedPartNo) => {
  const compressors = [
    { partNo: 'COM-100', compressorModel: 'ZP31K5E-PFV-830' },
    { partNo: 'ZP54K5E-TFD-830', compressorModel: null },
  ];
  expect(findNamedCompressor(compressors, plateText)?.partNo).toBe(expectedPartNo);
});
