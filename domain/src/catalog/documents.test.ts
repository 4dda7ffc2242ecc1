import { expect, test } from 'vitest';
import type { ProductDocument } from '../schemas/document';
import {
  type DocumentFilter,
  formatDocumentModels,
  formatFileSize,
  matchesDocumentFilter,
} from './documents';

const document: ProductDocument = {
  id: '1',
  title: 'Single-phase diagram',
  type: 'wiring',
  modelIds: ['10', '11'],
  modelNos: ['NAC14024A', 'NAC14030A'],
  url: '/api/files/a.pdf',
  sizeKb: 420,
};

test.each<[DocumentFilter, boolean]>([
  [{}, true],
  [{ type: 'wiring', modelId: '11' }, true],
  [{ type: 'spec' }, false],
  [{ modelId: '12' }, false],
  [{ q: 'nac 14-030' }, true],
  [{ q: 'NAC14030A01' }, true],
  [{ q: 'NAC14036A' }, false],
  [{ q: 'Wiring nac14 single' }, true],
  [{ q: 'wiring diagrams for the nac14030a' }, true],
  [{ q: 'wiring furnace' }, false],
  [{ q: '%' }, false],
])('matchesDocumentFilter(%j) is %s', (filter, expected) => {
  expect(matchesDocumentFilter(document, filter)).toBe(expected);
});

test('formatDocumentModels leads with the requested model', () => {
  expect(formatDocumentModels(document)).toBe('NAC14024A + 1 more');
  expect(formatDocumentModels(document, { modelId: '11' })).toBe('NAC14030A + 1 more');
  expect(formatDocumentModels(document, { q: 'wiring nac14030' })).toBe('NAC14030A + 1 more');
  expect(formatDocumentModels({ ...document, modelIds: [], modelNos: [] })).toBe('');
});

test('formatFileSize switches to MB at four digits', () => {
  expect([999, 1000, 3891].map(formatFileSize)).toEqual(['999 KB', '1.0 MB', '3.8 MB']);
});
