import type { CrossRefChoice, CrossRefField, CrossRefResponse } from '@coilside/domain';
import { parseCrossRefQuery } from '../../../features/crossref/crossRefParams';
import {
  confirmTypedModel,
  findAnswerError,
  listQuestions,
  pickAnswer,
  readDraftAnswers,
  reopenAnswers,
  submitDraftAnswers,
} from './answers';

function createChoice(value: string, answers?: Record<string, string>): CrossRefChoice {
  return { value, label: value, detail: null, answers };
}

function createQuestion(field: CrossRefField, ...choices: CrossRefChoice[]) {
  return { field, choices, prompt: '', hint: '' };
}

const MODEL_QUESTION = createQuestion(
  'model',
  createChoice('ZR34K3-TFD', { voltage: '460', phase: '3' }),
  createChoice('ZR34K3-PFV'),
);
const REFRIGERANT_QUESTION = createQuestion('refrigerant', createChoice('R-22'));
const ANSWERED_PARAMS = {
  typedModel: 'ZR34K3-?F?',
  model: 'ZR34K3-TFD',
  voltage: '460',
  phase: '3',
  refrigerant: 'R-407C',
  lra: '88',
};

it('keeps a pick out of the query until it is submitted, and then adds what it implies', () => {
  const params = pickAnswer({ model: 'ZR34K3-?F?' }, [MODEL_QUESTION], 'model', 'ZR34K3-TFD');
  expect(parseCrossRefQuery(params)).toEqual({ model: 'ZR34K3-?F?' });
  expect(submitDraftAnswers(params, [MODEL_QUESTION])).toEqual({
    typedModel: 'ZR34K3-?F?',
    model: 'ZR34K3-TFD',
    voltage: '460',
    phase: '3',
  });
});

it('loses no answer or measurement when reopened answers are submitted unchanged', () => {
  const params = reopenAnswers(ANSWERED_PARAMS);
  expect(parseCrossRefQuery(params)).toEqual({ model: 'ZR34K3-?F?', lra: 88 });
  expect(submitDraftAnswers(params, [MODEL_QUESTION])).toEqual(ANSWERED_PARAMS);
});

it("drops the old model's supply, but not the system's refrigerant, when another model is picked", () => {
  const params = pickAnswer(reopenAnswers(ANSWERED_PARAMS), [MODEL_QUESTION], 'model', 'ZR34K3-PFV');
  expect(parseCrossRefQuery(submitDraftAnswers(params, [MODEL_QUESTION]))).toEqual({
    model: 'ZR34K3-PFV',
    refrigerant: 'R-407C',
    lra: 88,
  });
});

it('reads the plate as typed until the answers are reopened', () => {
  const asTypedChoice = createChoice('ZR34K3-?F?', { asTyped: 'true' });
  const params = confirmTypedModel(reopenAnswers(ANSWERED_PARAMS), [MODEL_QUESTION], asTypedChoice);
  expect(parseCrossRefQuery(params)).toEqual({ model: 'ZR34K3-?F?', asTyped: true, lra: 88 });
  expect(readDraftAnswers(params)).toEqual({ refrigerant: 'R-407C' });
  expect(reopenAnswers(params).asTyped).toBeUndefined();
});

it('asks again for a reopened fact that the response has no question for', () => {
  const facts = [REFRIGERANT_QUESTION, createQuestion('voltage')].map((fact) => ({
    ...fact,
    isChangeable: true,
  }));
  const response = { questions: [], facts } as unknown as CrossRefResponse;
  const params = reopenAnswers({ model: 'ZR34K3-PFV', refrigerant: 'R-407C' });
  expect(listQuestions(response, params).map(({ field }) => field)).toEqual(['refrigerant']);
});

it.each([
  [REFRIGERANT_QUESTION, 'R-407C', undefined],
  [REFRIGERANT_QUESTION, 'R-410A', 'Pick one to go on'],
  [createQuestion('capacityBtuh'), '31500', undefined],
  [createQuestion('capacityBtuh'), '3', 'Enter a capacity from 100 to 5,000,000 Btu/h'],
  [createQuestion('evaporatingTempF'), '0', undefined],
  [createQuestion('evaporatingTempF'), '', 'Enter a number to go on'],
  [createQuestion('evaporatingTempF'), '-', 'Enter a number to go on'],
  [createQuestion('evaporatingTempF'), '99', 'Enter a temperature from −60 to 60 °F'],
])('validates answer %#', (question, value, expectedError) => {
  expect(findAnswerError(question, value)).toBe(expectedError);
});
