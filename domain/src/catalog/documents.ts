import type { DocumentQuery, ProductDocument } from '../schemas/document';
import { listModelKeyPrefixes } from './modelPrefix';
import { normalizePartNumber } from './partNumber';

export type DocumentFilter = Pick<DocumentQuery, 'type' | 'modelId' | 'q'>;

export const BYTES_PER_KB = 1024;
const KB_PER_MB = 1024;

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

/** Applies the filter of `GET /documents` to a document on the device. */
export function matchesDocumentFilter(
  document: ProductDocument,
  { type, modelId, q }: DocumentFilter,
): boolean {
  if (type && document.type !== type) return false;
  if (modelId && !document.modelIds.includes(modelId)) return false;
  if (!q || findModelNumber(document, q)) return true;
  const searchableText = `${document.title} ${document.type}`.toLowerCase();
  return q
    .split(/\s+/)
    .every((word) => searchableText.includes(word.toLowerCase()) || findModelNumber(document, word));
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
