import { compact, isEqual, mapValues, pickBy, uniq, uniqBy } from 'es-toolkit';
import type { CrossRefQuery, CrossRefQuestion } from '../../../schemas';
import { preferFrequency } from '../attributes/duty';
import { formatBtuh } from '../../formatBtuh';
import { isCfc } from '../attributes/refrigerantGroups';
import type { ModelCandidate } from '../catalog/compressorCatalog';
import { getOnlyItem } from '../getOnlyItem';
import { describeCompressor, formatVoltagePhase } from '../labels';
import { readStatedFacts } from '../source/statedFacts';
import { createQuestion, QUESTION_TEXTS } from './choices';

function formatSupply({ profile }: ModelCandidate): string | null {
  return formatVoltagePhase(preferFrequency(profile.supplies));
}

function isOneFrame(candidates: readonly ModelCandidate[]): boolean {
  return uniqBy(candidates, ({ profile }) => profile.frameKey).length === 1;
}

/** A picked model replaces the typed text, so the facts that stood beside the model go with it as answers. */
function listTypedAnswers(query: CrossRefQuery): Record<string, string> {
  const { refrigerants, voltages, phases, is50HzOnly } = readStatedFacts(query.model ?? '');
  const values = {
    refrigerant: !query.refrigerant && !refrigerants.some(isCfc) && getOnlyItem(refrigerants),
    voltage: !query.voltage && !is50HzOnly && getOnlyItem(voltages),
    phase: !query.phase && getOnlyItem(phases),
  };
  return mapValues(pickBy(values, Boolean), String);
}

/** Asks which of `modelCandidates` the plate shows, by voltage when that is what tells them apart. */
export function createModelQuestion(
  query: CrossRefQuery,
  modelCandidates: readonly ModelCandidate[],
): CrossRefQuestion {
  const candidates = uniqBy(modelCandidates, ({ profile }) => profile.model);
  const isVoltageChoice =
    candidates.length > 1 &&
    isOneFrame(candidates) &&
    uniq(compact(candidates.map(formatSupply))).length === candidates.length;
  const typedAnswers = listTypedAnswers(query);
  const choices = candidates.map((candidate) => {
    const { profile, number } = candidate;
    const refrigerants = uniq(profile.ratings.map((rating) => rating.refrigerant));
    const capacities = compact(profile.ratings.map((rating) => rating.capacityBtuh));
    const details = [
      number && `Part ${number}`,
      describeCompressor(profile),
      profile.isRefrigerantConfirmed && refrigerants.length <= 2 && refrigerants.join(' or '),
      !isVoltageChoice && capacities.length === 1 && capacities.map(formatBtuh).join(),
      !isVoltageChoice && profile.hasElectricalCode && formatSupply(candidate),
    ];
    const label = (isVoltageChoice && formatSupply(candidate)) || profile.model;
    const supply = isVoltageChoice ? getOnlyItem(preferFrequency(profile.supplies)) : null;
    const answers = {
      ...typedAnswers,
      ...(supply && { voltage: supply.voltage, phase: String(supply.phase) }),
    };
    return { value: profile.model, label, detail: compact(details).join(' · '), answers };
  });
  return {
    ...createQuestion('model', choices),
    ...(isVoltageChoice && QUESTION_TEXTS.voltage),
    asTypedChoice: {
      value: query.model ?? '',
      label: 'None of these: my plate reads as typed',
      detail: null,
      answers: { asTyped: 'true' },
    },
  };
}

/** `followUps` holds the own questions of each of `candidates`. Returns those whose answer suits every candidate. */
export function listSharedQuestions(
  candidates: readonly ModelCandidate[],
  followUps: readonly CrossRefQuestion[][],
): CrossRefQuestion[] {
  return uniqBy(followUps.flat(), (question) => question.field).filter(
    (question) =>
      !question.conflict &&
      question.options.length > 0 &&
      ((isOneFrame(candidates) && (question.field === 'refrigerant' || question.field === 'application')) ||
        followUps.every((questions) => questions.some((other) => isEqual(other, question)))),
  );
}
