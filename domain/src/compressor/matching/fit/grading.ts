import { compact, uniq, upperFirst } from 'es-toolkit';
import type { MatchGrade } from '../../../schemas';
import { type CompressorProfile, isIdenticalModel, isSameBody } from '../attributes/profile';
import { APPLICATION_LABELS, joinWords } from '../labels';
import type { Scenario } from '../plan/scenario';
import type { Offer } from './assessment';
import { compareCompressors } from './comparison';
import type { Finding } from './installationComparison';

export interface Grading {
  grade: MatchGrade;
  summary: string;
  findings: Finding[];
}

function listChanges(findings: readonly Finding[]): string[] {
  return uniq(compact(findings.map((finding) => finding.change)));
}

/** Omits what a change already names: beside "different tubes", there is no "check tubes". */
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

function isOnlyOneSemiHermetic(
  { type: left }: CompressorProfile,
  { type: right }: CompressorProfile,
): boolean {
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
  const isSizedByBody = !capacity || capacity.method === 'estimated_original';
  if (basis === 'computed' && isSizedByBody && isSameBody(original, candidate))
    changes.unshift('same body, so confirm the motor size');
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
    isOnlyOneSemiHermetic(original, candidate) ||
    findings.some(({ caution }) => caution);
  return {
    grade: isSizeEstablished && !isDoubtful ? 'with_changes' : 'unverified',
    summary: upperFirst(compact([...changes, checks.length > 0 && `check ${joinWords(checks)}`]).join('; ')),
    findings,
  };
}

export function gradeOffer(scenario: Scenario, offer: Offer): Grading {
  const candidate = offer.entry.profile;
  const findings = compareCompressors(scenario, candidate, offer.capacity);
  return offer.basis === 'same_model'
    ? gradeSameModel(scenario, candidate, findings)
    : gradeOtherModel(scenario, offer, findings);
}
