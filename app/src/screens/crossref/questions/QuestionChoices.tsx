import { findModelDifference } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { Badge, Button, ChipGroup, FieldMessage, OptionButton, RadioGroup, Stack } from '../../../components';
import { MarkedText } from '../MarkedText';
import { isNumberField, listRetrofitChoices, type Question } from './answers';
import { NumberAnswerField } from './NumberAnswerField';

interface QuestionChoicesProps {
  question: Question;
  plateText: string;
  /** The question is the only one, so a press answers it at once. */
  isImmediate: boolean;
  value: string | undefined;
  error: string | undefined;
  onChange: (value: string) => void;
}

const MAX_LARGE_BUTTON_COUNT = 3;
const MAX_LARGE_LABEL_LENGTH = 16;

function ChoiceButtons({
  question,
  plateText,
  value: previousValue,
  onChange,
}: QuestionChoicesProps): ReactElement[] {
  const { field, choices } = question;
  const isLarge =
    choices.length <= MAX_LARGE_BUTTON_COUNT &&
    choices.every(({ label }) => label.length <= MAX_LARGE_LABEL_LENGTH);

  return choices.map(({ value, label, detail }) => {
    const [headline = label, ...suffixes] = label.split(' · ');
    const markedModel = field === 'model' && (
      <MarkedText
        variant="heading"
        tone="accent"
        text={value}
        markedIndexes={findModelDifference(plateText, value).modelIndexes}
      />
    );
    const isLabeledByModel = field === 'model' && label === value;

    return (
      <OptionButton
        key={value}
        size={isLarge && !isLabeledByModel ? 'large' : 'medium'}
        label={isLabeledByModel ? markedModel : headline}
        suffix={suffixes.join(' · ')}
        description={detail ?? undefined}
        onPress={() => onChange(value)}
      >
        {!isLabeledByModel && markedModel}
        {value === previousValue && <Badge tone="info" icon="check" label="Your last answer" />}
      </OptionButton>
    );
  });
}

function ChoiceGroup({ question, value, onChange }: QuestionChoicesProps): ReactElement {
  const options = question.choices.map((choice) => ({
    value: choice.value,
    label: choice.label,
    description:
      question.field === 'model' && choice.label !== choice.value
        ? choice.value
        : (choice.detail ?? undefined),
  }));
  const hasDescriptions = !isNumberField(question.field) && options.some(({ description }) => description);
  const Group = hasDescriptions ? RadioGroup : ChipGroup;
  return <Group label={question.prompt} options={options} value={value} onChange={onChange} />;
}

/** The answers to one question. A refrigerant question can reveal the retrofits of its choices. */
export function QuestionChoices(props: QuestionChoicesProps): ReactElement {
  const { question, isImmediate, value, error, onChange } = props;
  const retrofitChoices = listRetrofitChoices(question);
  const [showsRetrofits, setShowsRetrofits] = useState(
    retrofitChoices.some((choice) => choice.value === value),
  );
  const choices = showsRetrofits ? [...question.choices, ...retrofitChoices] : question.choices;
  const Choices = isImmediate ? ChoiceButtons : ChoiceGroup;

  return (
    <Stack>
      {choices.length > 0 && <Choices {...props} question={{ ...question, choices }} />}
      {isNumberField(question.field) ? (
        <NumberAnswerField field={question.field} value={value ?? ''} error={error} onChangeText={onChange} />
      ) : (
        <FieldMessage error={error} />
      )}
      {retrofitChoices.length > 0 && !showsRetrofits && (
        <Button
          variant="text"
          label="Retrofitted to another refrigerant"
          onPress={() => setShowsRetrofits(true)}
        />
      )}
    </Stack>
  );
}
