import { expect, test } from 'vitest';
import type { SearchResult } from '../schemas';
import { classifyText } from './classifyText';
import { hasDocumentWord, listSearchShortcuts, selectSearchTarget } from './searchIntent';

const createResult = (match: SearchResult['match'], partNo = 'P-1') => ({ partNo, match }) as SearchResult;

test.each([
  ['ab1234cd', ['warranty']],
  ['AB-1234-CD', ['warranty']],
  ['S/N AB1234CD', ['warranty']],
  ['zp31k5e-pfv', ['crossref']],
  ['AJB2433ZXD', ['crossref']],
  ['ZP54K5E-TFO', ['crossref']],
  ['45/5 capacitor', []],
  ['contactor', []],
  ['1075RPM', []],
  ['', []],
])('listSearchShortcuts for %j offers %j', (text, expectedKinds) => {
  expect(listSearchShortcuts(classifyText(text, 'typed'), []).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  ['nac-14030a', 0],
  ['036000291452', 0],
  ['NAC14030A AB1234CD', 1],
  ['M/N NAC14030A S/N AB1234CD', 1],
])('with an exact match, %j offers %i warranty checks', (text, expectedCount) => {
  const results = [createResult('exact', 'NAC14030A')];
  expect(listSearchShortcuts(classifyText(text, 'typed'), results)).toHaveLength(expectedCount);
});

test.each<[string, SearchResult['match'][], string | undefined]>([
  ['AB1234CD', ['exact', 'successor', 'number'], 'product'],
  ['AB1234CD', ['number', 'approximate'], 'product'],
  ['AB1234CD', ['exact', 'exact'], undefined],
  ['AB1234CD', ['number', 'description'], undefined],
  ['AB1234CD', [], 'warranty'],
  ['NAC14036A01', ['approximate'], undefined],
  ['NAC14300A', ['approximate'], undefined],
  ['cap355r371', ['approximate', 'successor'], undefined],
  ['S/N AB1234CD', ['approximate'], 'warranty'],
  ['zp31k5e-pfv', ['approximate'], 'crossref'],
])('selectSearchTarget for %s with matches %j opens %s', (text, matches, expectedKind) => {
  const results = matches.map((match) => createResult(match));
  expect(selectSearchTarget(classifyText(text, 'typed'), results)?.kind).toBe(expectedKind);
});

test('selectSearchTarget opens the part whose number follows a 1P prefix', () => {
  const results = [createResult('approximate', 'CAP-455R'), createResult('approximate', 'CAP-455V')];
  expect(selectSearchTarget(classifyText('1PCAP-455R', 'typed'), results)).toEqual({
    kind: 'product',
    product: results[0],
  });
});

test.each([
  ['wiring diagrams', true],
  ["owner's guide", true],
  ['NAC14030A install', true],
  ['thermostat wire', false],
])('hasDocumentWord(%j) is %s', (text, expectedResult) => {
  expect(hasDocumentWord(text)).toBe(expectedResult);
});
