import {
  type CrossRefChoice,
  type CrossRefFact,
  type CrossRefField,
  crossRefQuerySchema,
  type CrossRefQuestion,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Select } from '../../components/form/controls';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { useEditForm } from '../../lib/useEditForm';

interface AnswerProps {
  /** Receives the query parameters to merge into the lookup. */
  onAnswer(answers: Record<string, string>): void;
}

const NUMBER_FIELD_LABELS = {
  capacityBtuh: 'Capacity in Btu/h',
  evaporatingTempF: 'Evaporating temperature in °F',
};

function buildAnswers(field: CrossRefField, { value, answers }: CrossRefChoice): Record<string, string> {
  return { [field]: value, ...answers };
}

function NumberAnswerForm({
  field,
  onAnswer,
}: AnswerProps & { field: keyof typeof NUMBER_FIELD_LABELS }): ReactElement {
  const form = useEditForm({
    schema: z.object({
      value: z
        .string()
        .min(1, 'Enter a number')
        .transform((text): unknown => text.replaceAll(',', ''))
        .pipe(crossRefQuerySchema.shape[field]),
    }),
    defaultValues: { value: '' },
    isGuarded: false,
    save: async ({ value }) => onAnswer({ [field]: String(value) }),
  });
  return (
    <Form form={form}>
      <div className="flex items-start gap-2">
        <TextField name="value" label={NUMBER_FIELD_LABELS[field]} />
        <Button type="submit" className="mt-6">
          Continue
        </Button>
      </div>
    </Form>
  );
}

export function QuestionCard({
  question,
  onAnswer,
}: AnswerProps & { question: CrossRefQuestion }): ReactElement {
  const { field, prompt, conflict, choices, asTypedChoice } = question;
  return (
    <Card
      title={prompt}
      description={conflict ?? 'Technicians are asked this too.'}
      actions={
        field === 'capacityBtuh' && (
          <ButtonLink variant="link" to="/imports/new?kind=ratings">
            Import its ratings
          </ButtonLink>
        )
      }
    >
      <div className="flex flex-col gap-3">
        <div className="flex flex-wrap gap-2 empty:hidden">
          {compact([...choices, asTypedChoice]).map((choice) => (
            <Chip
              key={choice.label}
              title={choice.detail ?? undefined}
              onClick={() => onAnswer(buildAnswers(field, choice))}
            >
              {choice.label}
            </Chip>
          ))}
        </div>
        {(field === 'capacityBtuh' || field === 'evaporatingTempF') && (
          <NumberAnswerForm field={field} onAnswer={onAnswer} />
        )}
      </div>
    </Card>
  );
}

/** Changes the answers that the matches depend on. */
export function FactSelects({ facts, onAnswer }: AnswerProps & { facts: CrossRefFact[] }): ReactNode {
  const answeredFacts = facts.filter(
    ({ origin, isChangeable, choices, value }) =>
      origin === 'answer' && isChangeable && choices.some((choice) => choice.value === value),
  );
  if (answeredFacts.length === 0) return null;
  return (
    <div className="flex flex-wrap items-center gap-2">
      <p className="font-bold text-heading">Shown for</p>
      {answeredFacts.map(({ field, prompt, value, choices }) => (
        <Select
          key={field}
          aria-label={prompt}
          value={value ?? ''}
          onChange={({ target }) => {
            const choice = choices[target.selectedIndex];
            if (choice) onAnswer(buildAnswers(field, choice));
          }}
        >
          {choices.map((choice) => (
            <option key={choice.label} value={choice.value}>
              {choice.label}
            </option>
          ))}
        </Select>
      ))}
    </div>
  );
}
