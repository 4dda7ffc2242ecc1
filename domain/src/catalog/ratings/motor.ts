import { compact, uniq } from 'es-toolkit';
import { tokenizeText } from '../terms/tokenize';
import { type CapacitorRatings, DEFAULT_CAPACITOR_VOLTS } from './capacitor';
import { checkRating, findFailedFit, type RatingFit } from './fit';
import {
  findKeyword,
  findSpecValue,
  listBareValues,
  listUnitValues,
  type RatedText,
  readValues,
  selectFirstNonEmpty,
} from './ratedText';

const TYPE_PATTERNS = {
  ecm: /\b(ecm|x13|electronically commutated|constant torque|variable speed)\b/,
  psc: /\b(psc|permanent split)\b/,
  shaded_pole: /\bshaded pole\b/,
};
const USE_PATTERNS = {
  inducer: /\b(inducer|draft|vent|ventor|combustion)\b/,
  condenser: /\b(condenser|cond|outdoor)\b/,
  blower: /\b(blower|blwr|indoor)\b/,
  evaporator: /\b(evaporator|evap|unit cooler)\b/,
};

export interface MotorRatings {
  family: 'motor';
  type?: keyof typeof TYPE_PATTERNS;
  use?: keyof typeof USE_PATTERNS;
  /** Nameplate voltages: a 240 V supply is listed as 230. */
  volts?: number[];
  phase?: number;
  /** The lowest and the highest rating, which differ for a multi-horsepower motor. */
  horsepower?: { min: number; max: number };
  /** The highest speed. */
  rpm?: number;
  capacitor?: CapacitorRatings;
}

export const MOTOR_NOUN_PATTERN = /^(mot[eo]r|mtr)$/;

const NAMEPLATE_VOLTS_BY_SUPPLY: Record<number, number> = {
  110: 115,
  115: 115,
  120: 115,
  208: 208,
  220: 230,
  230: 230,
  240: 230,
  265: 277,
  277: 277,
  460: 460,
  480: 460,
  575: 575,
};
const CAPACITOR_LABEL_PATTERN = /^((run)?capacitor(size|mfd)?|capacitance|mfd)$/;
const CAPACITOR_VOLTS = [370, 440];
/** What no rating settles, so the technician compares it with the old motor. */
export const MOTOR_CHECKS = ['frame', 'rotation', 'shaft'];
/** The speed of a two-pole motor at 60 Hz without slip. */
const MAX_SYNCHRONOUS_RPM = 3600;
const MIN_RPM = 800;

/** A motor runs a little under its synchronous speed, so 1075, 1100 and 1140 rpm all mean six poles. */
function countPoles(rpm: number): number {
  return 2 * Math.floor(MAX_SYNCHRONOUS_RPM / rpm);
}

function readMotorCapacitor(text: RatedText): CapacitorRatings | undefined {
  const [mfd] = readValues(text, 'mfd', CAPACITOR_LABEL_PATTERN);
  if (!mfd) return undefined;
  const tokens = [...tokenizeText(findSpecValue(text, CAPACITOR_LABEL_PATTERN) ?? ''), ...text.tokens];
  const volts = listUnitValues(tokens, 'volt').find((value) => CAPACITOR_VOLTS.includes(value));
  return { family: 'capacitor', kind: 'run', mfds: [mfd], volts: volts ?? DEFAULT_CAPACITOR_VOLTS };
}

function readVolts(text: RatedText, bareValues: number[]): number[] | undefined {
  const volts = selectFirstNonEmpty(
    readValues(text, 'volt', /^(volts?|voltage)$/).filter((value) => !CAPACITOR_VOLTS.includes(value)),
    bareValues.filter((value) => value in NAMEPLATE_VOLTS_BY_SUPPLY),
  );
  return volts && uniq(volts.map((value) => NAMEPLATE_VOLTS_BY_SUPPLY[value] ?? value));
}

/** Without `isNamed`, only a speed in rpm, or horsepower with a speed or a use, means a motor: `1/4 hp 1075`. */
export function readMotor(text: RatedText, isNamed: boolean): MotorRatings | null {
  const bareValues = listBareValues(text.tokens);
  const statedHorsepowers = readValues(text, 'hp', /^(hp|horsepower|power)$/);
  const statedSpeeds = readValues(text, 'rpm', /^(rpm|speed)$/).filter((value) => value > 100);
  const horsepowers = selectFirstNonEmpty(
    statedHorsepowers,
    text.tokens.includes('shaft') ? [] : bareValues.filter((value) => value < 1).slice(0, 1),
  );
  const speeds = selectFirstNonEmpty(
    statedSpeeds,
    bareValues.filter((value) => value >= MIN_RPM && value <= MAX_SYNCHRONOUS_RPM && value % 5 === 0),
  );
  const use = findKeyword(text, USE_PATTERNS);
  const volts = readVolts(text, bareValues);
  const isImplied = statedSpeeds.length > 0 || (statedHorsepowers.length > 0 && (speeds ?? use));
  if (isNamed ? !horsepowers && !speeds && !volts : !isImplied) return null;

  const capacitor = readMotorCapacitor(text);
  const type = findKeyword(text, TYPE_PATTERNS) ?? (capacitor && 'psc');
  const spelledPhase = findKeyword(text, { 1: /\bsingle phase/, 3: /\bthree phase/ } as Record<
    string,
    RegExp
  >);
  const impliedPhase = type === 'psc' || type === 'shaded_pole' || volts?.includes(115) ? 1 : undefined;
  return {
    family: 'motor',
    type,
    use,
    volts,
    phase: readValues(text, 'phase', /^(ph|phases?)$/)[0] ?? (Number(spelledPhase) || impliedPhase),
    horsepower: horsepowers && { min: Math.min(...horsepowers), max: Math.max(...horsepowers) },
    rpm: speeds && Math.max(...speeds),
    capacitor,
  };
}

/** Labels round 1/3 hp to 0.33, and 1/6 hp to 0.16 or 0.17. */
function coversHorsepower(required: { max: number }, offered: { min: number; max: number }): boolean {
  return required.max >= offered.min * 0.95 && required.max <= offered.max * 1.05;
}

/** The same type, use, voltage, phase, horsepower and pole count. */
export function compareMotors(required: MotorRatings, offered: MotorRatings): RatingFit {
  const failedFit = findFailedFit(
    checkRating(required.type, offered.type),
    checkRating(required.use, offered.use),
    checkRating(required.volts, offered.volts, (left, right) => left.some((volts) => right.includes(volts))),
    checkRating(required.phase, offered.phase),
    checkRating(required.horsepower, offered.horsepower, coversHorsepower),
    checkRating(required.rpm, offered.rpm, (left, right) => countPoles(left) === countPoles(right)),
    // The old 115/230 V motor may be wired for the voltage that the offered one lacks.
    (required.volts ?? []).every((volts) => offered.volts?.includes(volts)) || undefined,
  );
  if (failedFit) return failedFit;
  if (required.rpm === undefined || required.rpm === offered.rpm) return { fit: 'same' };
  // An ECM or a three-phase motor never replaces the usual single-phase PSC one, so it must have been asked for.
  if ((offered.type === 'ecm' && !required.type) || (offered.phase === 3 && !required.phase)) {
    return { fit: 'unconfirmed' };
  }
  const checks = [
    ...compact([!required.horsepower && 'horsepower', !required.volts && 'voltage']),
    ...MOTOR_CHECKS,
  ];
  const reason = `Same ${countPoles(required.rpm)}-pole speed also works`;
  return { fit: 'substitute', substitution: { reason, replaces: `${required.rpm} rpm`, checks } };
}
