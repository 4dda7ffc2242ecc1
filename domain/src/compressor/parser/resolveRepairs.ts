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

/** Returns the path of `repair`, without a suffix that an edit produced: that would be a guess. */
function listReliableValues({ match }: Repair): Match[] {
  const path = listPath(match);
  const isSuffixEdited = path.find(({ edit }) => edit !== null)?.field.role === 'suffix';
  return isSuffixEdited ? path.filter(({ field }) => field.role !== 'suffix') : path;
}

/** A candidate states only what its `model` spells, since the user answers with that text. */
function decodeCandidate(repair: Repair): DecodedModel {
  return buildModel(
    repair.match.position.format,
    listReliableValues(repair).filter(({ field }) => !field.isAnnotation),
  );
}

/** Sorts equally plausible repairs by how common their electrical code is. */
function getElectricalRank({ match }: Repair): number {
  const value = findElectricalValue(match);
  const rank = value?.field.commonCodes?.indexOf(value.text) ?? -1;
  return rank === -1 ? Number.MAX_SAFE_INTEGER : rank;
}

/** Returns the intact frame when the only damage is a missing voltage character, as in `ZP235KCE-TE-951`. */
function findFrameWithoutVoltage(repairs: Repair[]): Match | null {
  if (
    !repairs.every(
      ({ match, changedFields }) =>
        match.lookalikeCount === 0 && changedFields.every(({ role }) => role !== 'frame'),
    )
  )
    return null;
  const completions = repairs
    .filter((repair) => repair.match.edit === 'insertion' && changesElectricalCode(repair))
    .flatMap(({ match }) => findElectricalValue(match) ?? []);
  const [first, second] = uniqBy(completions, ({ text }) => text.slice(-1));
  return first && second ? first.previous : null;
}

/** Decides whether `repairs`, which need equally many operations and start with `best`, are applied or asked about. */
export function resolveRepairs(best: Repair, repairs: Repair[]): RecognizedResult {
  const likelyRepairs = repairs.filter(({ cost }) => cost < best.cost + UNCOMMON_CODE_COST);
  const frame = findFrameWithoutVoltage(likelyRepairs);
  if (frame) return { status: 'decoded', decoded: decodeMatch(frame) };

  const decoded = buildModel(best.match.position.format, listReliableValues(best));
  const criticalFacts = serializeCriticalFacts(decoded);
  const isCritical = likelyRepairs.every(({ changedFields }) =>
    changedFields.some((field) => field.isCritical),
  );
  const alternatives = repairs.filter((repair) => {
    const alternative = decodeMatch(repair.match);
    if (!isCritical) return serializeCriticalFacts(alternative) !== criticalFacts;
    const electricalValue = findElectricalValue(repair.match);
    return (
      changesElectricalCode(best) &&
      alternative.frameKey === decoded.frameKey &&
      electricalValue &&
      isCommonCode(electricalValue)
    );
  });
  const offeredRepairs = [...likelyRepairs, ...alternatives].sort(
    (first, second) => first.cost - second.cost || getElectricalRank(first) - getElectricalRank(second),
  );
  const candidates = uniqBy(offeredRepairs.map(decodeCandidate), ({ modelKey }) => modelKey);
  return isCritical || alternatives.length > 0 || candidates.length > 1
    ? { status: 'ambiguous', candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) }
    : { status: 'repaired', decoded };
}
