import type { CrossRefChoice, CrossRefQuestion } from '../../../schemas';
import { FACT_ORIGIN_LABELS, joinWords } from '../labels';
import type { SearchPlan } from '../plan/searchPlan';
import type { Conflict, StatedField, Statement } from '../plan/statements';
import { createPhaseChoice, createQuestion, createRefrigerantChoice, createVoltageChoice } from './choices';

const FIELDS: Record<StatedField, { confirmation: string; createChoice(value: string): CrossRefChoice }> = {
  voltage: { confirmation: 'confirmedVoltage', createChoice: createVoltageChoice },
  phase: {
    confirmation: 'confirmedPhase',
    createChoice: (value) => createPhaseChoice(value === '1' ? 1 : 3),
  },
  refrigerant: { confirmation: 'confirmedRefrigerant', createChoice: createRefrigerantChoice },
};

/**
 * Asks which side of `conflict` is right. Each choice carries its confirmation, so the question does not return.
 * `options` omits the answer that was already sent, since repeating it without that confirmation changes nothing.
 */
export function createConflictQuestion(
  { source, equipment }: SearchPlan,
  { field, statements }: Conflict,
): CrossRefQuestion {
  const { confirmation, createChoice } = FIELDS[field];
  const { model, hasElectricalCode } = source.plate;
  const subjects: Record<Statement['origin'], string> = {
    model:
      field === 'refrigerant'
        ? `${model} is built for`
        : `${hasElectricalCode ? model : 'The model you typed'} is`,
    text: statements[0].origin === 'text' ? 'You typed' : 'you typed',
    equipment: `unit ${equipment?.partNo} is on file as`,
    answer: 'you gave',
  };
  const describeStatement = ({ origin, values }: Statement): string => {
    const labels = joinWords(
      values.map((value) => createChoice(value).label),
      'or',
    );
    return `${subjects[origin]} ${field === 'phase' ? labels.toLowerCase() : labels}`;
  };
  const choices = statements.flatMap(({ origin, values }) =>
    values.map((value) => ({
      ...createChoice(value),
      detail: FACT_ORIGIN_LABELS[origin],
      answers: { [confirmation]: value },
    })),
  );
  return {
    ...createQuestion(field, choices),
    options: statements.flatMap(({ origin, values }) => (origin === 'answer' ? [] : values)),
    conflict: `${statements.map(describeStatement).join(', but ')}.`,
  };
}
