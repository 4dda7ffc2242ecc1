import { formatTenths } from '@coilside/domain';
import type { Calculation } from '@coilside/domain/refrigerant';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps, Icon, Row, Stack } from '../../../components';
import { type TextVariant, TYPOGRAPHY } from '../../../constants/theme';
import { listResultFigures, OUT_OF_RANGE_MESSAGE } from '../calculationText';

/** `single` is for one figure, and `paired` for the dew and bubble figures of a blend. */
const TEXT_VARIANTS = {
  large: { single: 'display', paired: 'figure', message: 'title' },
  medium: { single: 'figure', paired: 'title', message: 'heading' },
  small: { single: 'title', paired: 'title', message: 'heading' },
} satisfies Record<string, Record<string, TextVariant>>;

interface FigureProps extends Pick<AppTextProps, 'style' | 'maxFontSizeMultiplier'> {
  variant: TextVariant;
  /** Null shows a placeholder. */
  value: number | null;
  unit: string;
}

export function Figure({ variant, value, unit, ...valueProps }: FigureProps): ReactElement {
  const color = value === null ? 'textSecondary' : undefined;
  return (
    <Row gap="none" align="baseline">
      <AppText {...valueProps} variant={variant} color={color} tabular={value !== null}>
        {value === null ? '––' : formatTenths(value)}
      </AppText>
      <AppText
        variant={variant === 'display' ? 'title' : 'bodyStrong'}
        color={color}
        style={styles.unit}
      >{` ${unit}`}</AppText>
    </Row>
  );
}

export interface ResultFiguresProps {
  calculation: Calculation;
  size: keyof typeof TEXT_VARIANTS;
}

export function ResultFigures({ calculation, size }: ResultFiguresProps): ReactElement {
  const variants = TEXT_VARIANTS[size];
  // A partly typed number is often out of range, so each state takes the same height.
  const minHeight = TYPOGRAPHY[variants.single].lineHeight;
  if (calculation.status === 'out_of_range') {
    return (
      <Row style={{ minHeight }}>
        <Icon name="warning" color="warning" />
        <AppText variant={variants.message}>{OUT_OF_RANGE_MESSAGE}</AppText>
      </Row>
    );
  }
  const figures = listResultFigures(calculation);
  const variant = figures.length > 1 ? variants.paired : variants.single;
  return (
    <Row wrap align="flex-start" style={{ minHeight }}>
      {figures.map(({ label, value, unit, vacuumText }, index) => (
        <Stack key={index} gap="none" style={size !== 'small' && styles.column}>
          {!!label && <AppText variant="bodySmall">{label}</AppText>}
          {value === null && calculation.status === 'complete' ? (
            <AppText variant="bodyStrong" color="warning">
              {OUT_OF_RANGE_MESSAGE}
            </AppText>
          ) : (
            <Figure variant={variant} value={value} unit={unit} />
          )}
          {!!vacuumText && (
            <AppText variant="bodySmall" weight="bold" color="info">
              {vacuumText}
            </AppText>
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0 },
  column: { minWidth: '45%' },
});
