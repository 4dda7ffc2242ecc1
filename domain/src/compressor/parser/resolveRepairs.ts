import { uniqBy } from 'es-toolkit';
import type { DecodedModel, ModelParseResult } from '../decodedModel';
import { buildModel, decodeMatch } from './buildModel';
import { UNCOMMON_CODE_COST, isCommonCode, type Repair } from './repairs';
import { listPath, type Match } from './search';

export type RecognizedResult = Exclude<ModelParseResult, { status: 'unrecognized' }>;

export const MAX_CANDIDATE_COUNT = 12;

function serializeCriticalFacts({ supplies, refrigerants, nominalRating }: DecodedModel): string {
  return JSON.stringify([supplies, refrigerants, nominalRating]);
}

function findElectricalValue(match: Match): Match | undefined {
  return listPath(match).find(({ field }) => field.role === 'electrical');
}

function changesElectricalCode({ changedFields }: Repair): boolean {
  return changedFields.some(({ role }) => role === 'electrical');
}

function listReliableValues({ match, isSuffixGuessed }: Repair): Match[] {
  return listPath(match).filter(({ field }) => !isSuffixGuessed || field.role !== 'suffix');
}

/** A candidate states only what its `model` spells, since the user answers with that text. */
function decodeCandidate(repair: Repair): DecodedModel {
  return buildModel(
    repair.match.position.format,
    listReliableValues(repair).filter(({ field }) => !field.isAnnotation),
  );
}

/** Returns the intact frame when the only error is a missing voltage character, as in `ZP235KCE-TE-951`. */
function findFrameWithoutVoltage(repairs: Repair[]): Match | null {
  if (
    !repairs.every(
      ({ match, changedFields }) =>
        match.lookalikeCount === 0 && changedFields.every(({ role }) => role !== 'frame'),
    )
  )
    return null;
  if (uniqBy(repairs, ({ match }) => decodeMatch(match).frameKey).length > 1) return null;
  const completions = repairs
    .filter((repair) => repair.match.edit === 'insertion' && changesElectricalCode(repair))
    .flatMap(({ match }) => findElectricalValue(match) ?? []);
  // Two completions with different voltage characters (TE5, TED) show that the voltage is what is missing.
  const [first, second] = uniqBy(completions, ({ text }) => text.slice(-1));
  return first && second ? first.previous : null;
}

/** Tells whether a less likely repair belongs among the answers to a question about `best`. */
function isPlausibleAnswer(repair: Repair, best: Repair): boolean {
  if (changesElectricalCode(best) && changesElectricalCode(repair)) {
    const electricalValue = findElectricalValue(repair.match);
    return electricalValue !== undefined && isCommonCode(electricalValue);
  }
  // Substitutions are left out: for `ZP3IK5E` they would offer every size from ZP31K5E to ZP39K5E.
  return repair.match.edit !== 'substitution' && listPath(repair.match).every(isCommonCode);
}

/** Tells whether the model of `match` differs from `decoded`, the cheapest repair, enough that the user must choose. */
function preventsSilentRepair({ match }: Repair, decoded: DecodedModel): boolean {
  const alternative = decodeMatch(match);
  return (
    serializeCriticalFacts(alternative) !== serializeCriticalFacts(decoded) ||
    (match.edit === 'transposition' &&
      alternative.modelKey !== decoded.modelKey &&
      listPath(match).every(isCommonCode))
  );
}

/** Decides whether `best`, the cheapest of `repairs`, is applied or asked about. */
export function resolveRepairs(best: Repair, repairs: Repair[]): RecognizedResult {
  const likelyRepairs = repairs.filter(({ cost }) => cost < best.cost + UNCOMMON_CODE_COST);
  const frame = findFrameWithoutVoltage(repairs);
  if (frame) return { status: 'decoded', decoded: decodeMatch(frame) };

  const decoded = buildModel(best.match.position.format, listReliableValues(best));

  const isCritical = likelyRepairs.every(({ changedFields }) =>
    changedFields.some((field) => field.isCritical),
  );
  const alternatives = repairs.filter((repair) =>
    isCritical ? isPlausibleAnswer(repair, best) : preventsSilentRepair(repair, decoded),
  );
  const offeredRepairs = [...likelyRepairs, ...alternatives].sort(
    (first, second) => first.cost - second.cost || first.rank - second.rank,
  );
  const candidates = uniqBy(offeredRepairs.map(decodeCandidate), ({ modelKey }) => modelKey);
  return isCritical || alternatives.length > 0 || candidates.length > 1
    ? { status: 'ambiguous', candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) }
    : { status: 'repaired', decoded };
}
