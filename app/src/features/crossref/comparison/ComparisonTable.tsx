import type { ComparisonRow } from '@coilside/domain';
import {
  type ComparisonGroup,
  describeCompressor,
  groupComparisonRows,
  NOT_ON_FILE_LABEL,
} from '@coilside/domain/lookup';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  HeroCard,
  Icon,
  type IconName,
  joinIdentifiers,
  Row,
  Stack,
  useBreakpoint,
  useProgressiveList,
} from '../../../components';
import { type ColorName, SPACE, type Tone, TONES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Replacement } from './useReplacement';

const STATUS_STYLES: Record<ComparisonRow['status'], { tone: Tone; icon: IconName }> = {
  different: { tone: 'info', icon: 'swap-horiz' },
  unknown: { tone: 'warning', icon: 'help' },
  same: { tone: 'success', icon: 'check' },
};

function CompressorName({
  model,
  description,
  color,
  isColumn,
}: {
  model: string;
  description: string;
  color?: ColorName;
  isColumn: boolean;
}): ReactElement {
  const { hasLargeText } = useBreakpoint();
  return (
    <Stack gap="none" style={isColumn ? styles.valueCell : styles.name}>
      <AppText variant={hasLargeText ? 'bodySmall' : 'body'} weight="bold" color={color ?? 'textHeading'}>
        {model}
      </AppText>
      {!!description && <AppText variant="bodySmall">{description}</AppText>}
    </Stack>
  );
}

function ColumnHeaders(): ReactElement {
  const { hasLargeText } = useBreakpoint();
  return (
    <HeroCard role="row" style={[styles.header, styles.columnHeaders]}>
      {!hasLargeText && <View role="columnheader" aria-label="Specification" style={styles.labelCell} />}
      <AppText
        role="columnheader"
        variant="bodySmall"
        weight="extraBold"
        color="textHeading"
        style={styles.valueCell}
      >
        {hasLargeText ? 'Old' : 'Original'}
      </AppText>
      <AppText
        role="columnheader"
        variant="bodySmall"
        weight="extraBold"
        color="accentText"
        style={styles.valueCell}
      >
        {hasLargeText ? 'New' : 'Replacement'}
      </AppText>
    </HeroCard>
  );
}

function ValueCell({
  value,
  isChanged = false,
}: {
  value: string | null;
  isChanged?: boolean;
}): ReactElement {
  const changeColor = isChanged ? 'info' : undefined;
  const color = value === null ? 'warning' : changeColor;

  return (
    <AppText role="cell" color={color} weight={color && 'bold'} style={styles.valueCell}>
      {value ?? NOT_ON_FILE_LABEL}
    </AppText>
  );
}

function RowGroup({ group: { status, heading, rows } }: { group: ComparisonGroup }): ReactElement {
  const { colors } = useTheme();
  const { tone, icon } = STATUS_STYLES[status];
  const { foreground, background } = TONES[tone];
  const { hasLargeText } = useBreakpoint();

  return (
    <View role="rowgroup">
      <Row role="row" style={[styles.groupHeading, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={16} color={foreground} />
        <AppText role="rowheader" variant="overline" color={foreground}>
          {heading}
        </AppText>
      </Row>
      {rows.map(({ label, original, replacement, advice }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Row accessible role="row" wrap={hasLargeText} align="baseline" style={styles.row}>
            <AppText
              role="rowheader"
              variant="bodySmall"
              style={hasLargeText ? styles.labelLine : styles.labelCell}
            >
              {label}
            </AppText>
            <Stack flex gap="xxs">
              <Row align="flex-start">
                <ValueCell value={original} />
                <ValueCell value={replacement} isChanged={status === 'different'} />
              </Row>
              {!!advice && (
                <AppText role="cell" variant="bodySmall" color="textSupporting">
                  {joinIdentifiers(advice)}
                </AppText>
              )}
            </Stack>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

/** The original beside the replacement: differences first, then unknown values, then equal ones. */
export function ComparisonTable({ source, match }: Pick<Replacement, 'source' | 'match'>): ReactElement {
  const { isTablet, hasLargeText } = useBreakpoint();
  // A phone's columns are narrower than a model number.
  const hasNameColumns = isTablet && !hasLargeText;
  // A third group is below the fold.
  const groups = useProgressiveList(groupComparisonRows(match.comparison), 2);
  return (
    <Card role="table" aria-label="Original and replacement" padding="none" gap="none">
      <HeroCard role="row" style={styles.header}>
        <Row role="cell" wrap gap={hasNameColumns ? 'sm' : 'xs'} justify="space-between">
          {hasNameColumns && <View style={styles.labelCell} />}
          <CompressorName
            isColumn={hasNameColumns}
            model={source.model || 'Your specs'}
            description={source.brand && describeCompressor(source)}
          />
          {!hasNameColumns && <Icon name="arrow-forward" size={18} color="textSecondary" />}
          <CompressorName
            isColumn={hasNameColumns}
            model={match.model}
            description={match.description}
            color="accentText"
          />
        </Row>
      </HeroCard>
      <ColumnHeaders />
      {groups.map((group) => (
        <RowGroup key={group.status} group={group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: 0, borderWidth: 0 },
  name: { maxWidth: '100%' },
  columnHeaders: { flexDirection: 'row', paddingTop: 0, paddingBottom: SPACE.sm },
  groupHeading: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  row: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  labelCell: { width: '27%', flexShrink: 0 },
  labelLine: { width: '100%' },
  valueCell: { flex: 1 },
});
