import { compact, sortBy, uniq, upperFirst } from 'es-toolkit';
import type { Caution, CrossRefMatch, MatchGrade } from '../../../schemas';
import type { Offer } from './assessment';
import { CLOSE_CAPACITY_PERCENT } from './capacity';
import { compareCompressors, describeRefrigerant } from './comparison';
import { preferFrequency } from '../attributes/duty';
import type { Finding } from './installationComparison';
import { listHeatPumpCautions, listInstallNotes } from './installNotes';
import {
  APPLICATION_LABELS,
  describeCompressor,
  formatVoltagePhase,
  joinWords,
  NOT_ON_FILE_LABEL,
} from '../labels';
import { type CompressorProfile, isIdenticalModel } from '../attributes/profile';
import { findMainRating } from '../attributes/ratings';
import type { Scenario } from '../plan/scenario';

interface Grading {
  grade: MatchGrade;
  summary: string;
  findings: Finding[];
}

export const GRADE_ORDER: readonly MatchGrade[] = ['direct', 'with_changes', 'unverified'];
const STATUS_RANKS = { different: 0, unknown: 1, same: 2 };

function listChanges(findings: readonly Finding[]): string[] {
  return uniq(compact(findings.map((finding) => finding.change)));
}

/** Drops a check whose subject a change already names. */
function listChecks(findings: readonly Finding[], changes: readonly string[]): string[] {
  const checks = uniq(compact(findings.map((finding) => finding.check)));
  return checks.filter((check) => !changes.some((change) => change.endsWith(check)));
}

function gradeSameModel(
  { original, duty }: Scenario,
  candidate: CompressorProfile,
  allFindings: Finding[],
): Grading {
  const isIdentical = isIdenticalModel(original, candidate);
  // Within one model only the suffix varies, and it selects the connections and the feet.
  const findings = allFindings.filter(
    ({ row, check }) => row.status !== 'unknown' || (check === 'tubes' && !isIdentical),
  );
  const { application } = duty;
  if (
    application &&
    ![...original.ratings, ...candidate.ratings].some((rating) => rating.application === application)
  ) {
    const summary = `Same model, but not rated for ${APPLICATION_LABELS[application].duty} in this catalog`;
    return { grade: 'unverified', summary, findings };
  }
  if (candidate.isFromDescription && !original.isFromDescription) {
    return {
      grade: 'unverified',
      summary: 'Only its description names this model: confirm it with the store',
      findings,
    };
  }
  const changes = listChanges(findings.filter(({ row }) => row.label !== 'Capacity'));
  const suffixNote =
    !isIdentical &&
    changes.length === 0 &&
    findings.some(({ check }) => check === 'tubes') &&
    'another suffix can mean other connections';
  const confirmedGrade = changes.length > 0 ? 'with_changes' : 'direct';
  return {
    grade: findings.some(({ caution }) => caution) ? 'unverified' : confirmedGrade,
    summary: compact(['Same model', suffixNote, ...changes]).join('; '),
    findings,
  };
}

function crossesHermeticLine({ type: left }: CompressorProfile, { type: right }: CompressorProfile): boolean {
  return left !== null && right !== null && (left === 'semi_hermetic') !== (right === 'semi_hermetic');
}

function gradeOtherModel(
  { original, duty }: Scenario,
  { entry, basis, capacity, isSiblingApplication }: Offer,
  findings: Finding[],
): Grading {
  const candidate = entry.profile;
  const changes = listChanges(findings);
  const ratedDuty =
    isSiblingApplication && duty.siblingApplication && APPLICATION_LABELS[duty.siblingApplication].duty;
  if (ratedDuty) changes.unshift(`rated for ${ratedDuty}, so confirm its operating range`);
  if (!capacity && basis === 'computed') changes.unshift('same displacement, so confirm the motor size');
  const checks = listChecks(findings, changes);
  if (changes.length + checks.length === 0) {
    const summary = `No changes: same tubes${duty.phase === 3 ? ' and feet' : ', feet and capacitor'}`;
    return { grade: 'direct', summary, findings };
  }
  if (original.ratings.length === 0 && basis === 'listed') {
    const summary = 'No data on the old model: check refrigerant, voltage, phase and size against its plate';
    return { grade: 'unverified', summary, findings };
  }
  const isSizeEstablished = basis === 'listed' || capacity?.method === 'same_condition';
  const isDoubtful =
    isSiblingApplication ||
    crossesHermeticLine(original, candidate) ||
    findings.some(({ caution }) => caution);
  return {
    grade: isSizeEstablished && !isDoubtful ? 'with_changes' : 'unverified',
    summary: upperFirst(compact([...changes, checks.length > 0 && `check ${joinWords(checks)}`]).join('; ')),
    findings,
  };
}

function gradeOffer(scenario: Scenario, offer: Offer): Grading {
  const candidate = offer.entry.profile;
  const findings = compareCompressors(scenario, candidate, offer.capacity);
  return offer.basis === 'same_model'
    ? gradeSameModel(scenario, candidate, findings)
    : gradeOtherModel(scenario, offer, findings);
}

function listCautions(
  { original, duty }: Scenario,
  { entry, basis }: Offer,
  findings: readonly Finding[],
): Caution[] {
  return [
    ...compact(findings.map((finding) => finding.caution)),
    ...(basis === 'same_model' ? [] : listHeatPumpCautions(entry.profile, duty)),
    ...(original.model || original.modulation
      ? []
      : [{ kind: 'modulation', text: 'For single-stage systems only' } as const]),
  ];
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
      isNoWarrantyChoice: !match.isWarrantyChoice,
      isUnverified: grading.grade === 'unverified',
      isOtherSuffix: !isIdenticalModel(original, offer.entry.profile),
      isOtherModel: offer.basis !== 'same_model',
      isNoSuccessor: !offer.listedPairs.some((pair) => pair.kind === 'successor'),
      gradeIndex: GRADE_ORDER.indexOf(grading.grade),
      isOtherFamily: !match.isSameFamily,
      isOtherType: original.type === null || offer.entry.profile.type !== original.type,
      isUnlisted: offer.basis === 'computed',
      hasWideCapacityGap: capacityGapPercent > CLOSE_CAPACITY_PERCENT,
      changeCount: grading.findings.filter(({ change, check }) => change ?? check).length,
      capacityGapPercent,
      partNo: offer.entry.partNo,
    };
  });
  return sortBy(gradedOffers, [
    'isNoWarrantyChoice',
    'isUnverified',
    'isOtherSuffix',
    'isOtherModel',
    'isNoSuccessor',
    'gradeIndex',
    'isOtherFamily',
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
