import type { DocumentQuery, DocumentType, ProductDocument } from '../schemas/document';
import { listModelKeyPrefixes } from './modelPrefix';
import { normalizePartNumber } from './partNumber';
import { splitTerms } from './terms/tokenize';

export type DocumentFilter = Pick<DocumentQuery, 'type' | 'modelId' | 'q'>;

export const BYTES_PER_KB = 1024;
const KB_PER_MB = 1024;

/** The words by which a document of each type is asked for, whatever its title says. */
export const DOCUMENT_TYPE_WORDS: Record<DocumentType, string> = {
  spec: 'spec specification data sheet datasheet submittal',
  wiring: 'wiring diagram schematic',
  install: 'install installation manual guide instructions IOM',
  consumer: 'consumer owner homeowner user manual guide literature',
  other: 'other',
};

/** Finds a model of `document` whose number holds `text`, or that `text` extends with a revision suffix. */
function findModelNumber({ modelNos }: ProductDocument, text: string): string | undefined {
  const key = normalizePartNumber(text);
  if (key === '') return undefined;
  const prefixes = listModelKeyPrefixes(key);
  return modelNos.find((modelNo) => {
    const modelKey = normalizePartNumber(modelNo);
    return modelKey.includes(key) || prefixes.includes(modelKey);
  });
}

/** Filters a document on the device like `GET /documents`, but without brands, typos and ignored words. */
export function matchesDocumentFilter(
  document: ProductDocument,
  { type, modelId, q }: DocumentFilter,
): boolean {
  if (type && document.type !== type) return false;
  if (modelId && !document.modelIds.includes(modelId)) return false;
  if (!q || findModelNumber(document, q)) return true;
  const documentTerms = splitTerms(`${document.title}, ${DOCUMENT_TYPE_WORDS[document.type]}`);
  const words = q.split(/\s+/).filter((word) => !findModelNumber(document, word));
  const terms = splitTerms(words.join(' '));
  if (terms.length === 0)
    return words.every((word) => document.title.toLowerCase().includes(word.toLowerCase()));
  return terms.every((term) => documentTerms.some((documentTerm) => documentTerm.startsWith(term)));
}

/** Returns text such as `NAC14030A + 6 more`, led by the model that `filter` asks for. */
export function formatDocumentModels(
  document: ProductDocument,
  { modelId, q = '' }: DocumentFilter = {},
): string {
  const { modelIds, modelNos } = document;
  const modelNo =
    modelNos.find((_modelNo, index) => modelIds[index] === modelId) ??
    [q, ...q.split(/\s+/)].map((text) => findModelNumber(document, text)).find(Boolean) ??
    modelNos[0] ??
    '';
  return modelNos.length > 1 ? `${modelNo} + ${modelNos.length - 1} more` : modelNo;
}

export function formatFileSize(sizeKb: number): string {
  return sizeKb < 1000 ? `${sizeKb} KB` : `${(sizeKb / KB_PER_MB).toFixed(1)} MB`;
}
