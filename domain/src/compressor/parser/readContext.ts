import { compact, partition } from 'es-toolkit';
import { normalizeRefrigerantName } from '../../refrigerant/refrigerantName';
import type { ModelParseOptions } from '../decodedModel';
import { addRetrofitRefrigerants } from '../matching/attributes/refrigerantGroups';
import { EQUIPMENT_BRAND_NAMES, listNamedBrands } from '../nomenclature';
import { listPath, type Match } from './search';
import { listRefrigerantWords } from './tokenize';

/** What the user says about the compressor besides its model number. */
export interface ReadContext {
  namedBrands: string[];
  /** The stated refrigerants, and those that a system may have been converted from. */
  refrigerants: string[];
  isAsTyped: boolean;
}

export function createReadContext(
  input: string,
  { refrigerant, isAsTyped = false }: ModelParseOptions,
): ReadContext {
  const statedRefrigerants = refrigerant ? [refrigerant] : listRefrigerantWords(input);
  return {
    namedBrands: listNamedBrands(input),
    refrigerants: addRetrofitRefrigerants(compact(statedRefrigerants.map(normalizeRefrigerantName))),
    isAsTyped,
  };
}

export function isBrandNamed({ position }: Match, { namedBrands }: ReadContext): boolean {
  return namedBrands.includes(position.format.brand);
}

/** Drops the matches that need their brand to be named, and puts those of a named brand first: `Kulthorn AE2410Y`. */
export function applyNamedBrands(matches: Match[], context: ReadContext): Match[] {
  const [namedMatches, otherMatches] = partition(matches, (match) => isBrandNamed(match, context));
  return [...namedMatches, ...otherMatches.filter(({ position }) => !position.format.requiresBrandName)];
}

/** Tells whether `match` is a model of another brand, or for another refrigerant, than `context` states. */
export function contradictsContext(match: Match, context: ReadContext): boolean {
  const namesCompressorMaker = context.namedBrands.some((name) => !EQUIPMENT_BRAND_NAMES.includes(name));
  if (namesCompressorMaker && !isBrandNamed(match, context)) return true;
  if (context.refrigerants.length === 0) return false;
  const modelRefrigerants = compact(listPath(match).map(({ code }) => code.refrigerants)).at(-1) ?? [];
  // `startsWith` lets a bare `R407` stand for R-407A and R-407C.
  return (
    modelRefrigerants.length > 0 &&
    !modelRefrigerants.some((name) => context.refrigerants.some((statedName) => name.startsWith(statedName)))
  );
}
