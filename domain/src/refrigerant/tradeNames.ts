import { sortBy } from 'es-toolkit';
import { REFRIGERANTS } from './refrigerants';

/** The longest comes first, because Puron Advance is another refrigerant than Puron. */
const TRADE_NAMES = sortBy(
  Object.entries(REFRIGERANTS).flatMap(([name, { alias }]) =>
    (alias?.split(', ') ?? []).map((tradeName) => ({
      name,
      pattern: new RegExp(`(?<![\\w-])${tradeName.replace(/[- ]/g, '[- ]?')}(?![\\w-])`, 'gi'),
    })),
  ),
  [({ pattern }) => -pattern.source.length],
);

/** Replaces each trade name in `text` with its designation: `Puron` becomes `R-410A`. */
export function replaceTradeNames(text: string): string {
  return TRADE_NAMES.reduce((result, { pattern, name }) => result.replace(pattern, name), text);
}
