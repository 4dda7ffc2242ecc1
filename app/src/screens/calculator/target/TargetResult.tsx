import { formatQuantity, UNIT_SYMBOLS } from '@coilside/domain';
import { type Calculation, evaluateChargeTarget } from '@coilside/domain/refrigerant';
import type { ReactElement } from 'react';
import { AppText, Icon, type IconName, Row, Stack, useBreakpoint } from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { explainResult, FIELD_LABELS, OUT_OF_RANGE_MESSAGE, RESULT_TITLES } from '../calculationText';
import { NegativeResultBadge } from '../result/NegativeResultBadge';
import { Figure } from '../result/ResultFigures';
import { DIAL_SIZE, GaugeDial } from './GaugeDial';
import { describeTarget, formatTarget, type TargetNotice } from './targetText';

const NOTICE_ICONS: Record<TargetNotice['tone'], IconName> = {
  success: 'check-circle',
  warning: 'warning',
  info: 'info',
};

function describeNextStep(calculation: Calculation): TargetNotice {
  if (calculation.status !== 'incomplete') {
    return {
      tone: 'info',
      title: 'Air conditioners only',
      message: 'Enter the indoor wet bulb and the outdoor temp to get the target.',
    };
  }
  const label = FIELD_LABELS[calculation.input.kind][calculation.quantity];
  const message = `Let the system run for 15 minutes, then enter the ${label?.toLowerCase()}.`;
  return { tone: 'info', title: 'Take a steady reading', message };
}

/** The result inside a gauge, above its comparison with the target. Large text does not fit in the dial, and replaces it. */
export function TargetResult({ calculation }: { calculation: Calculation }): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const { input, points } = calculation;
  const { kind, units } = input;
  const target = evaluateChargeTarget(calculation);
  const band = target.status === 'available' ? target : null;
  const result = calculation.status === 'complete' ? calculation.result : null;
  const notice: TargetNotice =
    calculation.status === 'out_of_range'
      ? { tone: 'warning', title: OUT_OF_RANGE_MESSAGE, message: explainResult(calculation) }
      : (describeTarget(target, input) ?? describeNextStep(calculation));
  return (
    <Stack gap="none" style={styles.container}>
      {!hasLargeText && (
        <GaugeDial label={`${RESULT_TITLES[kind]} gauge`} result={result} band={band} units={units} />
      )}
      <Stack role="status" aria-label="Result" aria-live="polite">
        <Stack gap="none" align="center" style={!hasLargeText && styles.readout}>
          <Figure
            variant="display"
            maxFontSizeMultiplier={1}
            style={styles.figure}
            value={result}
            unit={UNIT_SYMBOLS[units].temperatureDifference}
          />
          {band && (
            <AppText variant="bodySmall" weight="bold" color="success">
              {formatTarget(band, units)}
            </AppText>
          )}
          {points[0] && (
            <AppText variant="bodySmall">
              Saturation {formatQuantity('temperature', points[0].temperature, units)}
            </AppText>
          )}
        </Stack>
        <NegativeResultBadge calculation={calculation} />
        <Row align="flex-start" style={styles.notice}>
          <Icon name={NOTICE_ICONS[notice.tone]} size={22} color={notice.tone} />
          <Stack flex gap="none">
            <AppText variant="bodyStrong" color={notice.tone}>
              {notice.title}
            </AppText>
            <AppText variant="bodySmall" color="textHeading">
              {notice.message}
            </AppText>
          </Stack>
        </Row>
      </Stack>
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { marginVertical: 'auto' },
  readout: { minHeight: DIAL_SIZE.height + SPACE.sm, paddingTop: 78 },
  // Small enough for five characters inside the dial.
  figure: { fontSize: 46, lineHeight: 52 },
  notice: { minHeight: 76, padding: 10, borderRadius: RADIUS.inner, backgroundColor: colors.heroInset },
}));
