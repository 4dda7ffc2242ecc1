import { compact } from 'es-toolkit';
import { listTokenValues } from '../terms/measurements';
import { checkRating, findFailedFit, isNoLower, type RatingFit } from './fit';
import {
  findKeyword,
  findSpecValue,
  listBareValues,
  type RatedText,
  readValues,
  selectFirstNonEmpty,
} from './ratedText';

export interface ContactorRatings {
  family: 'contactor';
  poleCount?: number;
  /** Full load amps. */
  amps?: number;
  /** As `getNominalCoilVolts` returns it. */
  coilVolts?: number;
}

export const CONTACTOR_NOUN_PATTERN = /^(contact[eo]r|contctr|cntctr|cntr)$/;

const COIL_LABEL_PATTERN = /^coil(volts?|voltage)?$/;
const COIL_CLASSES = [
  { nominalVolts: 24, minVolts: 24, maxVolts: 30 },
  { nominalVolts: 120, minVolts: 110, maxVolts: 130 },
  { nominalVolts: 240, minVolts: 200, maxVolts: 250 },
  { nominalVolts: 480, minVolts: 440, maxVolts: 480 },
];
/** A higher voltage on a label, usually 600 V, is the rating of the contacts. */
const MAX_COIL_VOLTS = 480;

/** Coils within one class replace each other: 208, 230 and 240 V all give 240. */
export function getNominalCoilVolts(volts: number): number {
  return (
    COIL_CLASSES.find(({ minVolts, maxVolts }) => volts >= minVolts && volts <= maxVolts)?.nominalVolts ??
    volts
  );
}

/** Returns the voltage that stands beside the word "coil", else the lowest one. */
function readCoilVolts(text: RatedText): number | undefined {
  if (findSpecValue(text, COIL_LABEL_PATTERN)) return readValues(text, 'volt', COIL_LABEL_PATTERN)[0];
  const line = text.tokens.join(' ');
  const coilTokens = /(?:(\d+#volt) (?:ac )?)?coil(?: (?:voltage )?(\d+#volt))?/.exec(line)?.slice(1) ?? [];
  const isCoilVoltage = (value: number): boolean => value <= MAX_COIL_VOLTS;
  const volts = selectFirstNonEmpty(
    listTokenValues(compact(coilTokens)).filter(isCoilVoltage),
    readValues(text, 'volt', /^(volts?|voltage)$/).filter(isCoilVoltage),
    listBareValues(text.tokens).filter((value) => [24, 120, 208, 240].includes(value)),
  );
  return volts && Math.min(...volts);
}

function readPoleCount(text: RatedText): number | undefined {
  const spelledCount = findKeyword(text, {
    1: /\b(single|one) pole|\bspst\b/,
    2: /\b(double|two) pole|\bdpst\b/,
    3: /\bthree pole/,
  } as Record<string, RegExp>);
  const [poles = Number(spelledCount)] = readValues(text, 'pole', /^(poles?|(number|no)ofpoles)$/);
  // A "1.5-pole" contactor switches one pole and shunts the other.
  return Math.floor(poles) || undefined;
}

/** Without `isNamed`, only poles together with amps mean a contactor: `2p 30a`. */
export function readContactor(text: RatedText, isNamed: boolean): ContactorRatings | null {
  const poleCount = readPoleCount(text);
  // A label also gives the resistive and the locked rotor amps, which are higher.
  const statedAmps = selectFirstNonEmpty(
    readValues(text, 'amp', /^(amps?|amperage|fla|fullloadamps)$/),
    listBareValues(text.tokens).filter(
      (value) => isNamed && [20, 25, 30, 40, 50, 60, 75, 90].includes(value),
    ),
  );
  const amps = statedAmps && Math.min(...statedAmps);
  const coilVolts = readCoilVolts(text);
  if (isNamed ? !poleCount && !amps && !coilVolts : !poleCount || !amps) return null;
  return { family: 'contactor', poleCount, amps, coilVolts: coilVolts && getNominalCoilVolts(coilVolts) };
}

/** The same coil and poles, and amps no lower. */
export function compareContactors(required: ContactorRatings, offered: ContactorRatings): RatingFit {
  const failedFit = findFailedFit(
    checkRating(required.poleCount, offered.poleCount),
    checkRating(required.coilVolts, offered.coilVolts),
    checkRating(required.amps, offered.amps, isNoLower),
  );
  if (failedFit) return failedFit;
  if (required.amps === undefined || required.amps === offered.amps) return { fit: 'same' };
  const checks = compact([!required.coilVolts && 'coil voltage', !required.poleCount && 'poles']);
  return {
    fit: 'substitute',
    substitution: { reason: 'Higher amps also work', replaces: `${required.amps} A`, checks },
  };
}
