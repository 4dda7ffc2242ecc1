import {
  calculateRemainingFraction,
  type Coverage,
  formatCalendarDate,
  formatCount,
  formatRemainingTerm,
  isCoverageActive,
  isLifetimeCoverage,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, ProgressBar, Row, Stack } from '../../components';
import { SPACE } from '../../constants/theme';

/** A row of a divided `Card`. `today` is a calendar date. */
export function CoverageRow({ coverage, today }: { coverage: Coverage; today: string }): ReactElement {
  const { part, termYears, endDate } = coverage;
  const isActive = isCoverageActive(coverage, today);
  const isLifetime = isLifetimeCoverage(coverage);
  return (
    <Stack role="group" aria-label={`${part} coverage`} style={styles.row}>
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong">
          {part}
          {termYears > 0 && !isLifetime && (
            <AppText variant="bodySmall">{`  ${formatCount(termYears, 'year')}`}</AppText>
          )}
        </AppText>
        {isActive ? (
          <Badge tone="success" icon="check-circle" label="Active" />
        ) : (
          <Badge tone="danger" icon="cancel" label="Expired" />
        )}
      </Row>
      <ProgressBar label="Term left" value={calculateRemainingFraction(coverage, today)} anchor="end" />
      <Row wrap justify="space-between">
        <AppText variant="bodySmall">
          {isLifetime ? 'No end date' : `${isActive ? 'Ends' : 'Ended'} ${formatCalendarDate(endDate)}`}
        </AppText>
        <AppText variant="bodySmall" weight="bold" color="success">
          {formatRemainingTerm(coverage, today)}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
