import { compact } from 'es-toolkit';
import type { SearchResult } from '../schemas/search';
import type { SerialReading, TextClassification } from './classifyText';
import { normalizePartNumber } from './partNumber';

/** A lookup outside the catalog that the search text can be the input of. */
export type SearchShortcut =
  | ({ kind: 'warranty' } & SerialReading)
  /** `summary` is null when the model has several readings. */
  | { kind: 'crossref'; model: string; summary: string | null };

export type SearchTarget = SearchShortcut | { kind: 'product'; product: SearchResult };

const DOCUMENT_WORD_PATTERN =
  /\b(wiring|diagrams?|schematics?|manuals?|guides?|install(ation)?|instructions?|iom|specs?|specifications?|data ?sheets?|submittals?|literature|brochures?|owner['’]?s?|documents?|docs?|pdfs?)\b/i;

/** Returns true if `text` has a word by which documents are asked for, such as "wiring" or "manual". */
export function hasDocumentWord(text: string): boolean {
  return DOCUMENT_WORD_PATTERN.test(text);
}

function hasNumber({ partNo, matchedNumber }: SearchResult, numbers: readonly string[]): boolean {
  const isOwnNumber = matchedNumber?.type !== 'equipment' && matchedNumber?.type !== 'description';
  const keys = compact([partNo, isOwnNumber && matchedNumber?.number]).map(normalizePartNumber);
  return numbers.some((number) => keys.includes(normalizePartNumber(number)));
}

/** Most part numbers are valid serials too, so a guessed serial is dropped once `results` show it to be a product's number. */
export function listSearchShortcuts(
  { compressor, serial }: TextClassification,
  results: readonly SearchResult[],
): SearchShortcut[] {
  const isProductNumber =
    serial?.isLabelled === false &&
    results.some(
      (result) => hasNumber(result, [serial.serial]) || (result.match === 'exact' && !serial.model),
    );
  return compact<SearchShortcut | false | null>([
    compressor && { kind: 'crossref', model: compressor.text.toUpperCase(), summary: compressor.summary },
    serial && !isProductNumber && { kind: 'warranty', ...serial },
  ]);
}

/**
 * Returns what Enter opens: the only product with the number, else a labelled serial, else the only match, else a
 * compressor model. A guessed serial opens only when the list is empty, since a close match is more likely.
 */
export function selectSearchTarget(
  classification: TextClassification,
  results: readonly SearchResult[],
): SearchTarget | null {
  // "NAC14030A wiring diagram" asks for a document of the model, not for the model.
  if (hasDocumentWord(classification.searchText) && results[0]?.match !== 'exact') return null;
  const shortcuts = listSearchShortcuts(classification, results);
  const listProducts = (isTarget: (result: SearchResult) => boolean): SearchTarget[] =>
    results.filter(isTarget).map((product) => ({ kind: 'product', product }));
  const [target = null, ...otherTargets] =
    [
      listProducts((result) => result.match === 'exact' || hasNumber(result, classification.partNumbers)),
      shortcuts.filter(
        (shortcut) => shortcut.kind === 'warranty' && shortcut.isLabelled && shortcuts.length === 1,
      ),
      listProducts(({ match }) => match === 'number' || match === 'description'),
      shortcuts.filter(({ kind }) => kind === 'crossref' || results.length === 0),
    ].find((targets) => targets.length > 0) ?? [];
  return otherTargets.length === 0 ? target : null;
}
