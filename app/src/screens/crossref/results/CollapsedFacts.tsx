import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Action,
  AppText,
  Button,
  HeroCard,
  Icon,
  joinIdentifiers,
  joinUnits,
  Row,
  useBreakpoint,
} from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { listChipFacts } from '../facts/FactChips';
import { countMeasurements } from '../fit/measurements';
import type { ResultsViewProps } from './resultsViewProps';
import { SourceFacts } from './SourceFacts';

/** `SourceFacts` for a short window: one summary, which a tap expands into the chips, beside the screen's `action`. */
export function CollapsedFacts({
  action,
  ...viewProps
}: ResultsViewProps & { action: Action }): ReactElement {
  const { hasLargeText } = useBreakpoint();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) {
    return (
      <>
        <SourceFacts {...viewProps} placement="body" />
        <Button size="small" {...action} />
      </>
    );
  }

  const { params } = viewProps.lookupParams;
  const { facts, equipmentModelNo } = viewProps.lookup.response;
  const unitName = equipmentModelNo ?? params.serial;
  const measurementCount = countMeasurements(params);
  const summary = compact([
    unitName && `From unit ${unitName}`,
    ...listChipFacts(facts).map(({ label }) => label),
    measurementCount > 0 && `${measurementCount} measured`,
  ]).join(' · ');

  return (
    <Row wrap align="stretch">
      <HeroCard
        padding="sm"
        gap="none"
        aria-label={`What we match on: ${summary}`}
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
        style={styles.summary}
      >
        <AppText variant="bodySmall" weight="bold" color="textHeading">
          {joinIdentifiers(joinUnits(summary))}
        </AppText>
        <Icon name="expand-more" size={18} />
      </HeroCard>
      <Button
        size="small"
        label={action.label}
        onPress={action.onPress}
        style={hasLargeText ? styles.wideAction : styles.narrowAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minWidth: '50%',
    minHeight: CONTROL_HEIGHT.small,
  },
  narrowAction: { maxWidth: 76, paddingHorizontal: SPACE.sm },
  wideAction: { width: '100%' },
});
