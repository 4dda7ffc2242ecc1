import type { NameplateReading } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Card, Chip, Icon, IconButton, Row, Stack, useBreakpoint } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { CharacterQuestions } from './CharacterQuestions';
import { FIELD_TEXTS } from './fields';
import type { CharacterChoice, CodeField, PlateForm } from './usePlateForm';

interface CodeCardProps {
  field: CodeField;
  reading: NameplateReading | undefined;
  form: PlateForm;
  showsErrors?: boolean;
  onEdit: (field: CodeField) => void;
}

/** A longer code needs the smaller type to fit one line of a phone. */
const MAX_FIGURE_LENGTH = 11;
const MAX_CODE_FONT_SCALE = 1.6;
/** A long code, large text and a narrow window each take one step down this list. */
const CODE_VARIANTS = ['figure', 'title', 'heading', 'bodyStrong'] as const;

/** A model or serial in large type, with its uncertain characters and other readings. */
export function CodeCard({ field, reading, form, showsErrors = false, onEdit }: CodeCardProps): ReactElement {
  const styles = useStyles();
  const code = form.values[field];
  const choices = form.choices[field];
  const { hasLargeText, isNarrow } = useBreakpoint();
  const isLong = code.length > MAX_FIGURE_LENGTH;
  const codeVariant = CODE_VARIANTS[[isLong, hasLargeText, isNarrow].filter(Boolean).length];
  const { label } = FIELD_TEXTS[field];
  const candidates = (field === 'model' && reading?.model.candidates) || [];
  const findChoice = (index: number): CharacterChoice | undefined =>
    choices.find((choice) => choice.index === index);
  const isPickable = (candidate: string): boolean =>
    candidate.length === code.length &&
    [...candidate].every(
      (character, index) => character === code[index] || findChoice(index)?.options.includes(character),
    );
  const otherCandidates = candidates.filter((candidate) => !isPickable(candidate));
  const editButton = <IconButton icon="edit" label={`Edit ${field}`} onPress={() => onEdit(field)} />;

  return (
    <Card padding="none" gap="none">
      <Row style={styles.section}>
        <Stack flex gap="xxs">
          <Row justify="space-between">
            <AppText variant="bodySmall">{label}</AppText>
            {hasLargeText && editButton}
          </Row>
          <Row wrap gap="none" accessible role="img" aria-label={`${label} ${code}`}>
            {[...code].map((character, index) => (
              <AppText
                key={index}
                variant={codeVariant}
                maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
                color={findChoice(index) && 'warning'}
                style={findChoice(index) && styles.uncertain}
              >
                {character}
              </AppText>
            ))}
          </Row>
          {reading?.model.isConfident && code === candidates[0] && (
            <Row gap="xs">
              <Icon name="check-circle" size={18} color="success" />
              <AppText variant="bodySmall" color="success">
                Agrees with the printed volts and phase
              </AppText>
            </Row>
          )}
        </Stack>
        {!hasLargeText && editButton}
      </Row>
      {choices.length > 0 && (
        <CharacterQuestions
          code={code}
          choices={choices}
          showsErrors={showsErrors}
          onPick={(index, character) => form.pickCharacter(field, index, character)}
        />
      )}
      {otherCandidates.length > 0 && (
        <Row wrap style={styles.section}>
          <AppText variant="bodySmall">Or is it</AppText>
          {otherCandidates.map((candidate) => (
            <Chip key={candidate} label={candidate} onPress={() => form.setValue(field, candidate)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { paddingVertical: 10, paddingLeft: SPACE.md },
  uncertain: {
    overflow: 'hidden',
    marginHorizontal: SPACE.xxs,
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.inner,
    borderWidth: BORDER_WIDTH.focused,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
