import {
  type CrossRefChoice,
  type CrossRefField,
  crossRefQuerySchema,
  type CrossRefQuestion,
  type CrossRefResponse,
} from '@coilside/domain';
import { addRetrofitRefrigerants } from '@coilside/domain/lookup';
import { difference, omit, pick, uniqBy } from 'es-toolkit';
import { parseNumberText } from '../../../components';
import { getPlateText } from '../../../features/crossref/crossRefParams';
import type { CrossRefParams } from '../../../navigation/routes';

/** A question of the response, or a fact that the user is changing. */
export type Question = Omit<CrossRefQuestion, 'options'>;
export type NumberFieldName = 'capacityBtuh' | 'evaporatingTempF';

/** These describe the compressor, so another answer to the model question discards them. */
const COMPRESSOR_ANSWER_NAMES = [
  'voltage',
  'phase',
  'modulation',
  'capacityBtuh',
  'evaporatingTempF',
  'confirmedVoltage',
  'confirmedPhase',
  'confirmedRefrigerant',
] as const;
const ANSWER_NAMES = [...COMPRESSOR_ANSWER_NAMES, 'refrigerant', 'application', 'heatPump'] as const;

export function isNumberField(field: CrossRefField): field is NumberFieldName {
  return field === 'capacityBtuh' || field === 'evaporatingTempF';
}

/** Lists the refrigerants that a system on one of the question's choices can have been retrofitted to. */
export function listRetrofitChoices({ field, choices }: Question): CrossRefChoice[] {
  if (field !== 'refrigerant') return [];
  const values = choices.map(({ value }) => value);
  return difference(addRetrofitRefrigerants(values), values).map((value) => ({
    value,
    label: value,
    detail: null,
  }));
}

function findChoice(question: Question, value: string | undefined): CrossRefChoice | undefined {
  const choices = [...question.choices, ...listRetrofitChoices(question)];
  return choices.find((choice) => choice.value === value);
}

/** Returns the message to show if `value` does not answer `question`. */
export function findAnswerError(question: Question, value = ''): string | undefined {
  const { field } = question;
  if (!isNumberField(field)) return findChoice(question, value) ? undefined : 'Pick one to go on';
  if (parseNumberText(value) === null) return 'Enter a number to go on';
  return crossRefQuerySchema.shape[field].safeParse(value).error?.issues[0]?.message;
}

/** Returns the answers that are picked but not submitted. They are no part of the query. */
export function readDraftAnswers({ draftAnswers }: CrossRefParams): CrossRefParams {
  return Object.fromEntries(new URLSearchParams(draftAnswers));
}

function writeDraftAnswers(params: CrossRefParams, answers: CrossRefParams): CrossRefParams {
  return { ...params, draftAnswers: String(new URLSearchParams(answers)) || undefined };
}

/** Lists the open questions, then each fact that "Change answers" has reopened. */
export function listQuestions({ questions, facts }: CrossRefResponse, params: CrossRefParams): Question[] {
  const answers = readDraftAnswers(params);
  const reopenedFacts = facts.filter(({ field, isChangeable }) => isChangeable && field in answers);
  return uniqBy<Question, string>([...questions, ...reopenedFacts], ({ field }) => field);
}

/** Records a pick on the screen of `questions` without submitting it. */
export function pickAnswer(
  params: CrossRefParams,
  questions: readonly Question[],
  field: CrossRefField,
  value: string,
): CrossRefParams {
  const answers = readDraftAnswers(params);
  const obsoleteNames =
    field === 'model' && value !== answers.model
      ? COMPRESSOR_ANSWER_NAMES.filter((name) => questions.every((question) => question.field !== name))
      : [];
  return writeDraftAnswers(params, { ...omit(answers, obsoleteNames), [field]: value });
}

/**
 * Adds `answers` to `params`, with the further answers that the picked choices imply, such as the phase of a
 * voltage. The user's own answer to one of `questions` wins over an implied one.
 */
export function applyAnswers(
  params: CrossRefParams,
  questions: readonly Question[],
  answers: CrossRefParams,
): CrossRefParams {
  const impliedAnswers = questions.map((question) => findChoice(question, answers[question.field])?.answers);
  const visibleAnswers = pick(
    answers,
    questions.map(({ field }) => field),
  );
  const typedModel = answers.model ? getPlateText(params) : params.typedModel;
  return Object.assign({ ...params, ...answers, typedModel }, ...impliedAnswers, visibleAnswers);
}

export function submitDraftAnswers(params: CrossRefParams, questions: readonly Question[]): CrossRefParams {
  return applyAnswers(omit(params, ['draftAnswers']), questions, readDraftAnswers(params));
}

/** Answers the model question with `asTypedChoice`. The other picks stay drafts for the questions that follow. */
export function confirmTypedModel(
  params: CrossRefParams,
  questions: readonly Question[],
  { value: model, answers }: CrossRefChoice,
): CrossRefParams {
  const otherAnswers = omit(readDraftAnswers(pickAnswer(params, questions, 'model', model)), ['model']);
  return writeDraftAnswers({ ...params, ...answers, model, typedModel: getPlateText(params) }, otherAnswers);
}

export function canReopenAnswers(params: CrossRefParams, { facts }: CrossRefResponse): boolean {
  return Boolean(params.model && (params.typedModel || facts.some(({ origin }) => origin === 'answer')));
}

/** Turns the answers back into drafts, so that the questions are asked again with them selected. */
export function reopenAnswers(params: CrossRefParams): CrossRefParams {
  const answers = pick(params, params.typedModel ? [...ANSWER_NAMES, 'model'] : ANSWER_NAMES);
  const plateParams = omit(params, [...ANSWER_NAMES, 'typedModel', 'asTyped']);
  return writeDraftAnswers(
    { ...plateParams, model: getPlateText(params) },
    { ...answers, ...readDraftAnswers(params) },
  );
}
