import { addRetrofitRefrigerants, type CrossRefQuestion, findModelDifference } from '@coilside/domain';
import { difference } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Button, ChipGroup, OptionButton, RadioGroup, Stack } from '../../../components';
import { MarkedText } from '../MarkedText';

interface QuestionChoicesProps {
  question: CrossRefQuestion;
  typedText: string;
  /** The question is the only one, so a press answers it at once. */
  isImmediate: boolean;
  value: string | undefined;
  onChange: (value: string) => void;
}

const MAX_LARGE_BUTTON_COUNT = 3;
const MAX_LARGE_LABEL_LENGTH = 16;

function ChoiceButtons({ question, typedText, onChange }: QuestionChoicesProps): ReactElement[] {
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
        markedIndexes={findModelDifference(typedText, value).modelIndexes}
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
  const Group = options.some(({ description }) => description) ? RadioGroup : ChipGroup;
  return <Group label={question.prompt} options={options} value={value} onChange={onChange} />;
}

/** The answers to one question. A refrigerant question can reveal the retrofits of its options. */
export function QuestionChoices(props: QuestionChoicesProps): ReactElement {
  const { question, isImmediate } = props;
  const [showsRetrofits, setShowsRetrofits] = useState(false);
  const retrofits =
    question.field === 'refrigerant'
      ? difference(addRetrofitRefrigerants(question.options), question.options)
      : [];
  const retrofitChoices = showsRetrofits
    ? retrofits.map((value) => ({ value, label: value, detail: null }))
    : [];
  const Choices = isImmediate ? ChoiceButtons : ChoiceGroup;

  return (
    <Stack>
      <Choices {...props} question={{ ...question, choices: [...question.choices, ...retrofitChoices] }} />
      {retrofits.length > 0 && !showsRetrofits && (
        <Button
          variant="text"
          label="Retrofitted to another refrigerant"
          onPress={() => setShowsRetrofits(true)}
        />
      )}
    </Stack>
  );
}
