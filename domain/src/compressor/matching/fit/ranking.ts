import { compact, sortBy, uniq } from 'es-toolkit';
import type { Caution, CrossRefMatch, MatchGrade } from '../../../schemas';
import { preferFrequency } from '../attributes/duty';
import { isIdenticalModel, isSameBody } from '../attributes/profile';
import { findMainRating } from '../attributes/ratings';
import { describeCompressor, formatVoltagePhase, NOT_ON_FILE_LABEL } from '../labels';
import type { Scenario } from '../plan/scenario';
import type { Offer } from './assessment';
import { CLOSE_CAPACITY_PERCENT } from './capacity';
import { describeRefrigerant } from './comparison';
import { gradeOffer, type Grading } from './grading';
import type { Finding } from './installationComparison';
import { listHeatPumpCautions, listInstallNotes } from './installNotes';

export const GRADE_ORDER: readonly MatchGrade[] = ['direct', 'with_changes', 'unverified'];
const STATUS_RANKS = { different: 0, unknown: 1, same: 2 };

function listCautions(
  { original, duty }: Scenario,
  { entry, basis }: Offer,
  findings: readonly Finding[],
): Caution[] {
  return compact<Caution | false | undefined>([
    entry.mayBeSoldOut && { kind: 'discontinued', text: 'Discontinued: ask if one is left' },
    ...findings.map((finding) => finding.caution),
    ...(basis === 'same_model' ? [] : listHeatPumpCautions(entry.profile, duty)),
    !original.model && !original.modulation && { kind: 'modulation', text: 'For single-stage systems only' },
  ]);
}

function createMatch(
  scenario: Scenario,
  offer: Offer,
  { grade, summary, findings }: Grading,
  isUnderWarranty: boolean,
): CrossRefMatch {
  const { original, duty } = scenario;
  const { entry, capacity } = offer;
  const candidate = entry.profile;
  const rows = findings.map((finding) => finding.row);
  const listedNotes = offer.listedPairs.map((pair) => pair.matchNotes.replace(/\.$/, ''));
  return {
    productId: entry.productId,
    partNo: entry.partNo,
    brand: candidate.brand,
    model: candidate.model,
    description: describeCompressor(candidate),
    capacityBtuh:
      capacity && capacity.method !== 'other_refrigerant'
        ? capacity.replacementBtuh
        : (findMainRating(candidate.ratings, duty.refrigerant, duty.application)?.capacityBtuh ?? null),
    capacityDifferencePercent: capacity?.differencePercent ?? null,
    voltagePhase:
      formatVoltagePhase(preferFrequency(candidate.supplies, duty.frequencyHz)) ?? NOT_ON_FILE_LABEL,
    refrigerant: describeRefrigerant(candidate, duty) || NOT_ON_FILE_LABEL,
    compatibility: grade,
    matchBasis: offer.basis,
    isSameFamily:
      offer.basis === 'same_model' ||
      (original.familyKey !== null && original.familyKey === candidate.familyKey),
    isWarrantyChoice: isUnderWarranty && offer.basis !== 'computed',
    rank: 0,
    cautions: listCautions(scenario, offer, findings),
    changeSummary: summary,
    matchNotes: uniq(compact([...listedNotes, summary])).join('. '),
    comparison: rows.sort((left, right) => STATUS_RANKS[left.status] - STATUS_RANKS[right.status]),
    installNotes: listInstallNotes(original, candidate, duty),
  };
}

/** Downgrades a match for the compressor that is listed for `listedNumber`, since nothing is known about the old one. */
function markIndirectMatch(match: CrossRefMatch, listedNumber: string, listedModel: string): CrossRefMatch {
  const isListed = match.matchBasis === 'same_model';
  const note = `${isListed ? `Listed for ${listedNumber}` : `Matched to ${listedModel}`}: check it against the old plate`;
  const changeSummary = isListed ? note : `${note}. ${match.changeSummary}`;
  return {
    ...match,
    compatibility: 'unverified',
    matchBasis: isListed ? 'listed' : 'computed',
    changeSummary,
    matchNotes: match.matchNotes.slice(0, -match.changeSummary.length) + changeSummary,
  };
}

/** Grades `offers` and returns them as matches, the best fit first. */
export function rankOffers(
  scenario: Scenario,
  offers: readonly Offer[],
  isUnderWarranty = false,
): CrossRefMatch[] {
  const { original, listedNumber } = scenario;
  const gradedOffers = offers.map((offer) => {
    const grading = gradeOffer(scenario, offer);
    const match = createMatch(scenario, offer, grading, isUnderWarranty);
    const capacityGapPercent = Math.abs(offer.capacity?.differencePercent ?? 0);
    return {
      match,
      mayBeSoldOut: offer.entry.mayBeSoldOut ?? false,
      isNoWarrantyChoice: !match.isWarrantyChoice,
      isUnverified: grading.grade === 'unverified',
      isOtherSuffix: !isIdenticalModel(original, offer.entry.profile),
      isOtherModel: offer.basis !== 'same_model',
      isNoSuccessor: !offer.listedPairs.some((pair) => pair.kind === 'successor'),
      gradeIndex: GRADE_ORDER.indexOf(grading.grade),
      isOtherFamily: !match.isSameFamily,
      isOtherBody: !isSameBody(original, offer.entry.profile),
      isOtherType: original.type === null || offer.entry.profile.type !== original.type,
      isUnlisted: offer.basis === 'computed',
      hasWideCapacityGap: capacityGapPercent > CLOSE_CAPACITY_PERCENT,
      changeCount: grading.findings.filter(({ change, check }) => change ?? check).length,
      capacityGapPercent,
      partNo: offer.entry.partNo,
    };
  });
  return sortBy(gradedOffers, [
    'mayBeSoldOut',
    'isNoWarrantyChoice',
    'isUnverified',
    'isOtherSuffix',
    'isOtherModel',
    'isNoSuccessor',
    'gradeIndex',
    'isOtherFamily',
    'isOtherBody',
    'isOtherType',
    'isUnlisted',
    'hasWideCapacityGap',
    'changeCount',
    'capacityGapPercent',
    'partNo',
  ]).map(({ match }, rank) =>
    Object.assign(listedNumber ? markIndirectMatch(match, listedNumber, original.model) : match, { rank }),
  );
}
