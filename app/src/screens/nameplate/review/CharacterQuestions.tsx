import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText, FieldMessage, Icon, Row, Stack, Touchable } from '../../../components';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import type { CharacterChoice } from './usePlateForm';

interface CharacterQuestionsProps {
  code: string;
  choices: CharacterChoice[];
  /** Marks the choices that still need a pick. */
  showsErrors: boolean;
  onPick: (index: number, character: string) => void;
}

/** Past this many, typing is faster than answering. */
const MAX_QUESTION_COUNT = 3;
/** The characters whose spoken name starts with a vowel. */
const VOWEL_SOUND_PATTERN = /[AEFHILMNORSX8]/;
const CHARACTER_NAMES: Record<string, string> = { 0: 'a zero', O: 'the letter O', I: 'the letter I' };

function listOptions(options: readonly string[]): string {
  const names = options.map(
    (option) => CHARACTER_NAMES[option] ?? `${VOWEL_SOUND_PATTERN.test(option) ? 'an' : 'a'} ${option}`,
  );
  return `${names.slice(0, -1).join(', ')} or ${names.at(-1)}`;
}

function Prompt({ text }: { text: string }): ReactElement {
  return (
    <Row>
      <Icon name="help" size={20} color="warning" />
      <AppText variant="bodyStrong" color="warning">
        {text}
      </AppText>
    </Row>
  );
}

/** Offers the readings of each uncertain character of `code`. */
export function CharacterQuestions({
  code,
  choices,
  showsErrors,
  onPick,
}: CharacterQuestionsProps): ReactElement {
  const styles = useStyles();
  const questions = sortBy(choices, [({ decidesSupply }) => !decidesSupply])
    .filter(({ options }) => options.length > 1)
    .filter(({ decidesSupply }, index) => decidesSupply || index < MAX_QUESTION_COUNT);

  function formatLead(index: number): string {
    if (choices.length === 1) return 'Is that';
    return index === 0 ? 'Is the first one' : `After ${code.slice(0, index)}, is that`;
  }

  return (
    <Stack gap="md" style={styles.panel}>
      {questions.map(({ index, options, value }) => {
        const prompt = `${formatLead(index)} ${listOptions(options)}?`;
        return (
          <Stack key={index}>
            <Prompt text={prompt} />
            <Row role="radiogroup" aria-label={prompt}>
              {options.map((option) => (
                <Touchable
                  key={option}
                  role="radio"
                  aria-checked={option === value}
                  onPress={() => onPick(index, option)}
                  style={[styles.option, option === value && styles.selected]}
                >
                  {option === value && <Icon name="check" size={20} color="onSelected" />}
                  <AppText variant="title" color={option === value ? 'onSelected' : 'textHeading'}>
                    {option}
                  </AppText>
                </Touchable>
              ))}
            </Row>
            {showsErrors && value === null && <FieldMessage error="Pick one. It decides the voltage." />}
          </Stack>
        );
      })}
      {questions.length < choices.length && <Prompt text="Hard to read. Check it against the plate." />}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { padding: SPACE.md, backgroundColor: colors.warningTint },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: CONTROL_HEIGHT.medium,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
