import type { Substitution } from '../../schemas/search';
import { CAPACITOR_NOUN_PATTERN, type CapacitorRatings, compareCapacitors, readCapacitor } from './capacitor';
import { compareContactors, CONTACTOR_NOUN_PATTERN, type ContactorRatings, readContactor } from './contactor';
import type { RatingFit } from './fit';
import { compareMotors, MOTOR_CHECKS, MOTOR_NOUN_PATTERN, type MotorRatings, readMotor } from './motor';
import { type DescribedPart, namesPart, type RatedText, tokenizePart } from './ratedText';

/** The ratings that decide whether one everyday part replaces another. An unstated rating is undefined. */
export type PartRatings = CapacitorRatings | ContactorRatings | MotorRatings;

/** The words of an ERP description that has no noun, such as `45/5 MFD 440V DUAL RND`. */
const CAPACITOR_ONLY_PATTERN = /^(\d.*|,|dual|run|start|round|rnd|oval|ovl|hz)$/;

const RATING_TERM_PATTERNS: Record<PartRatings['family'], RegExp[]> = {
  capacitor: [CAPACITOR_NOUN_PATTERN, /^[\d.+]+(#mfd|#volt)?$/, /^(run|start|dual|motor|mfd|uf)$/],
  contactor: [
    CONTACTOR_NOUN_PATTERN,
    /^[\d.]+(#amp|#pole|#volt)?$/,
    /^(coil|pole|single|double|one|two|three|definite|purpose)$/,
  ],
  motor: [
    MOTOR_NOUN_PATTERN,
    /#(hp|phase|rpm|volt)$|^[\d.]{3,}$/,
    /^(psc|ecm|fan|cond|condenser|outdoor|blower|indoor|evap|evaporator|phase|single|three)$/,
  ],
};

function readNamedPart(text: RatedText): PartRatings | null {
  const motor = namesPart(text, MOTOR_NOUN_PATTERN) ? readMotor(text, true) : null;
  // "Capacitor start motor, 1 hp" is a motor, and "Motor run capacitor, 5 µF, 230 V" is not.
  if (namesPart(text, CONTACTOR_NOUN_PATTERN) && !motor?.rpm) return readContactor(text, true);
  if (namesPart(text, CAPACITOR_NOUN_PATTERN) && !motor?.rpm && !motor?.horsepower)
    return readCapacitor(text, true);
  return motor;
}

/** Reads a product's specs and, for what they lack, its description. Returns null for any other kind of part. */
export function readPartRatings(part: DescribedPart): PartRatings | null {
  const text = tokenizePart(part);
  // CONT also abbreviates "control", so it names a contactor only beside poles and amps.
  if (text.tokens[0] === 'cont') return readContactor(text, false);
  const hasNoNoun =
    text.categoryWords.length === 0 && text.tokens.every((token) => CAPACITOR_ONLY_PATTERN.test(token));
  return readNamedPart(text) ?? (hasNoNoun ? readCapacitor(text, false) : null);
}

/** Like `readPartRatings`, for a query, which need not name the part: `45/5 370v`, `2p30a`, `1/4 hp 1075`. */
export function readRequiredRatings(query: DescribedPart): PartRatings | null {
  const text = tokenizePart(query);
  return (
    readNamedPart(text) ?? readMotor(text, false) ?? readContactor(text, false) ?? readCapacitor(text, false)
  );
}

/** Tells whether `readRequiredRatings` accounts for a query's term, as it does for `370#volt` but not for `oval`. */
export function isRatingTerm({ family }: PartRatings, term: string): boolean {
  return RATING_TERM_PATTERNS[family].some((pattern) => pattern.test(term));
}

export function compareRatings(required: PartRatings, offered: PartRatings): RatingFit {
  if (required.family === 'capacitor' && offered.family === 'capacitor')
    return compareCapacitors(required, offered);
  if (required.family === 'contactor' && offered.family === 'contactor')
    return compareContactors(required, offered);
  if (required.family === 'motor' && offered.family === 'motor') return compareMotors(required, offered);
  return { fit: 'violation' };
}

/** Tells whether a part states enough to name its substitutes. A query may leave ratings open; a part may not. */
export function hasDecisiveRatings(ratings: PartRatings): boolean {
  if (ratings.family === 'capacitor') return ratings.volts !== undefined;
  if (ratings.family === 'contactor')
    return [ratings.poleCount, ratings.amps, ratings.coilVolts].every(Boolean);
  return [
    ratings.use,
    ratings.volts,
    ratings.horsepower,
    ratings.rpm,
    ratings.type ?? ratings.phase === 3,
  ].every(Boolean);
}

/** Describes another part that has the same ratings. */
export function describeEquivalence({ family }: PartRatings): Substitution {
  return { reason: 'Same ratings', replaces: null, checks: family === 'motor' ? MOTOR_CHECKS : [] };
}
