import { formatModelHeadline } from '../compressor/parser/formatModel';
import { parseCompressorModel } from '../compressor/parser/parseCompressorModel';
import type { SearchResult } from '../schemas/search';
import { detectSerial } from '../warranty/serial';

/** A lookup outside the catalog that the search text can be the input of. */
export type SearchShortcut =
  | { kind: 'warranty'; serial: string }
  /** `summary` is null when the model has several readings. */
  | { kind: 'crossref'; model: string; summary: string | null };

export type SearchTarget = SearchShortcut | { kind: 'product'; product: SearchResult };

/** Needs no catalog. A valid compressor model is not offered as a serial; one that needs a repair can be both. */
export function listSearchShortcuts(text: string): SearchShortcut[] {
  const result = parseCompressorModel(text);
  const serial = result.status === 'decoded' ? null : detectSerial(text);
  const shortcuts: SearchShortcut[] = serial ? [{ kind: 'warranty', serial }] : [];
  if (result.status === 'unrecognized') return shortcuts;
  const summary = result.status === 'ambiguous' ? null : formatModelHeadline(result.decoded);
  // The text as typed keeps what the canonical model omits, such as a distributor's voltage digit.
  return [...shortcuts, { kind: 'crossref', model: text.trim().toUpperCase(), summary }];
}

/** Returns what Enter opens: the only exact match, else the only match, else the only shortcut. */
export function selectSearchTarget(
  results: readonly SearchResult[],
  shortcuts: readonly SearchShortcut[],
): SearchTarget | null {
  const listProducts = (...matches: SearchResult['match'][]): SearchTarget[] =>
    results.filter(({ match }) => matches.includes(match)).map((product) => ({ kind: 'product', product }));
  const [target = null, ...otherTargets] =
    [listProducts('exact'), listProducts('number', 'description'), shortcuts].find(
      (targets) => targets.length > 0,
    ) ?? [];
  return otherTargets.length === 0 ? target : null;
}
