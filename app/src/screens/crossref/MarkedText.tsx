import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components';
import { SPACE, type Tone, TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  markedIndexes: readonly number[];
  /** Without a tone, marked characters are only bold. */
  tone?: Tone;
}

/** A model number with the characters at `markedIndexes` emphasized. */
export function MarkedText({ text, markedIndexes, tone, ...textProps }: MarkedTextProps): ReactElement {
  const { colors } = useTheme();
  const isMarked = (index: number): boolean => markedIndexes.includes(index);
  const runStarts = [...text.split('').keys()].filter(
    (index) => index === 0 || isMarked(index) !== isMarked(index - 1),
  );

  return (
    <AppText tabular {...textProps}>
      {runStarts.map((start, runIndex) => {
        const run = text.slice(start, runStarts[runIndex + 1]);
        if (!isMarked(start)) return run;
        return (
          <AppText
            key={start}
            weight="extraBold"
            color={tone ? TONES[tone].foreground : 'textHeading'}
            style={tone && [styles.mark, { backgroundColor: colors[TONES[tone].background] }]}
          >
            {run}
          </AppText>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: SPACE.xxs, borderRadius: SPACE.xs },
});
