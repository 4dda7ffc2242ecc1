import { compact, uniq } from 'es-toolkit';
import { findRefrigerantName } from '../../../refrigerant/refrigerants';
import { replaceTradeNames } from '../../../refrigerant/tradeNames';
import type { Phase } from '../../../schemas';
import { parseVoltages } from '../attributes/voltage';

/** What a text states beside a model number. */
export interface StatedFacts {
  voltages: string[];
  phases: Phase[];
  refrigerants: string[];
  /** True when the text names 50 Hz and not 60 Hz. */
  is50HzOnly: boolean;
}

/** A plate's `VOLTS 208-230`. After a voltage, as in `230 V 460 V` or `115 V 400 W`, the V is that one's unit. */
const LABELLED_VOLTAGE_PATTERN =
  /(?<![\w-])V(?:olts?|oltage)?[ :.]+([1-6]\d\d(?:[-/]\d{3})*)\b(?![-/]\d{3}| ?[VW]\b)/gi;
/** A plate's `PH 3`, but not the end of `1 PH 3 ton`. */
const LABELLED_PHASE_PATTERN = /(?<!\b(?:[13]|single|three)[- ])\bPH(?:ASE)?[ :.]+([13])\b/gi;
/** `460V`, or the first part of `208/230-1-60`, `230/60/1` or `115/60Hz`. */
const VOLTAGE_PATTERN = /\b[1-6]\d\d([-/]\d{3})*(\s?V(AC|olts?)?\b|(?=([-/][13])?[-/][56]0(\s?HZ)?\b))/gi;
/** `3 PH`, `three-phase`, the middle of `460/3/60`, or the end of `230/60/1`. */
const PHASE_PATTERN =
  /\b([13]|single|three)[- ]?(?:PH(?:ASE)?\b|Ø)|\b([13])[-/][56]0\b|\b[56]0(?:\s?HZ)?[-/]([13])\b/gi;
/** `R410A`, `R-22`, `R 407C`, `HFC-134a`, or a word such as `407c`. */
const REFRIGERANT_PATTERN =
  /\b(R|HC?FC|HFO)[-\s\u2010-\u2015]?(4\d\d ?[A-F]|\d{2,4}[A-Z]{0,2})\b|(?<![\w-])[145]\d\d[A-F](?![\w-])/gi;
/** A word that is a refrigerant, a supply or a value with its unit: `R-410A`, `208-230`, `460/3/60`, `36,000BTU`. */
const RATING_WORD_PATTERN =
  /^R-?\d{2,3}[A-F]?$|^\d{3}([-/](\d{3}|[13]|[56]0))+$|^\d[\d.,/-]*(V|VAC|VOLTS?|HZ|PH|PHASE|STAGE|HP|TONS?|BTUH?|IN)\b/i;

/** Rewrites `VOLTS 460 PH 3 Puron` as `460V 3PH R-410A`, the forms that the patterns read. */
function normalizeRatings(text: string): string {
  return replaceTradeNames(text)
    .replace(LABELLED_VOLTAGE_PATTERN, '$1V')
    .replace(LABELLED_PHASE_PATTERN, '$1PH');
}

/** A single word is a model or part number, whatever its pieces resemble, so it states nothing. */
export function readStatedFacts(typedText: string): StatedFacts {
  const text = /[\s,]/.test(typedText) ? normalizeRatings(typedText) : '';
  return {
    voltages: uniq((text.match(VOLTAGE_PATTERN) ?? []).flatMap(parseVoltages)),
    phases: uniq(
      [...text.matchAll(PHASE_PATTERN)].map((match) => (/1|single/i.test(match.slice(1).join()) ? 1 : 3)),
    ),
    refrigerants: uniq(compact((text.match(REFRIGERANT_PATTERN) ?? []).map(findRefrigerantName))),
    is50HzOnly: /\b50\s?HZ|[-/]50\b/i.test(text) && !/\b60(\s?HZ)?\b/i.test(text),
  };
}

/** Returns the words of `text` that are no rating: `Trane COM09376, R410A 230V` gives `Trane` and `COM09376`. */
export function listNonRatingWords(text: string): string[] {
  return text
    .split(/[\s;()]+|,(?!\d{3}(?!\d|[-/]|V))/)
    .filter((word) => word && !RATING_WORD_PATTERN.test(word));
}
