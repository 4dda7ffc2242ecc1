import {
  type ComparisonGroup,
  type ComparisonRow,
  describeCompressor,
  groupComparisonRows,
  NOT_ON_FILE_LABEL,
} from '@coilside/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  HeroCard,
  Icon,
  type IconName,
  ProductIllustration,
  Row,
  Stack,
  useBreakpoint,
} from '../../../components';
import { type ColorName, SPACE, type Tone, TONES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Replacement } from './useReplacement';

const STATUS_STYLES: Record<ComparisonRow['status'], { tone: Tone; icon: IconName }> = {
  different: { tone: 'info', icon: 'swap-horiz' },
  unknown: { tone: 'warning', icon: 'help' },
  same: { tone: 'success', icon: 'check' },
};

interface ColumnHeaderProps {
  title: string;
  titleColor?: ColorName;
  model: string;
  description?: string;
}

function ColumnHeader({ title, titleColor, model, description }: ColumnHeaderProps): ReactElement {
  const { isTablet } = useBreakpoint();

  return (
    <Stack role="columnheader" flex={isTablet} gap="xxs" style={styles.columnHeader}>
      <AppText variant="overline" color={titleColor}>
        {title}
      </AppText>
      <AppText variant="bodyStrong">{model}</AppText>
      {!!description && <AppText variant="bodySmall">{description}</AppText>}
    </Stack>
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
                  {advice}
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
  const { isTablet } = useBreakpoint();

  return (
    <Card role="table" aria-label="Original and replacement" padding="none" gap="none">
      <HeroCard role="row" style={styles.header}>
        {/* On a phone this column gives way to long model numbers, so that they never break. */}
        <View
          role="columnheader"
          aria-label="Specification"
          style={isTablet ? styles.labelCell : styles.headerSpacer}
        >
          {isTablet && <ProductIllustration name="compressor" size={58} />}
        </View>
        <ColumnHeader
          title="Original"
          model={source.model || 'Your specs'}
          description={source.brand && describeCompressor(source)}
        />
        <ColumnHeader
          title="Replacement"
          titleColor="accentText"
          model={match.model}
          description={match.description}
        />
      </HeroCard>
      {groupComparisonRows(match.comparison).map((group) => (
        <RowGroup key={group.status} group={group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 0,
    borderWidth: 0,
  },
  columnHeader: { minWidth: '33%', maxWidth: '100%' },
  headerSpacer: { flexGrow: 1, maxWidth: '29.5%', marginRight: -SPACE.sm },
  groupHeading: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  row: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  labelCell: { width: '27%', flexShrink: 0 },
  labelLine: { width: '100%' },
  valueCell: { flex: 1 },
});
