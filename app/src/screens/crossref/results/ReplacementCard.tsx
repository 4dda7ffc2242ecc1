import { formatBtuh, formatCapacityDifference, formatPartLabel, type LocatedMatch } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, PriceText, Row, Stack, Touchable } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useAuth } from '../../../context/useAuth';
import { MatchGradeRow } from '../../../features/crossref/MatchGradeRow';
import { PickupStrip, SignInStrip } from './PickupStrip';

interface ReplacementCardProps {
  match: LocatedMatch;
  isCached: boolean;
  /** Its comparison is open beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

function CapacityDifference({ percent }: { percent: number }): ReactElement {
  return (
    <>
      {' · '}
      <AppText weight="bold" color="textSupporting">
        {percent === 0 ? 'Same' : formatCapacityDifference(percent)}
      </AppText>
      {' capacity'}
    </>
  );
}

export function ReplacementCard({
  match,
  isCached,
  isSelected,
  onPress,
}: ReplacementCardProps): ReactElement {
  const { hasTradeAccess } = useAuth();
  const { model, capacityBtuh, capacityDifferencePercent, priceCents } = match;
  const specs = compact([
    match.refrigerant,
    match.voltagePhase,
    capacityBtuh && formatBtuh(capacityBtuh),
    formatPartLabel(match),
  ]);

  return (
    <Card role="listitem" padding="none" gap="none" selected={isSelected}>
      <Touchable onPress={onPress} style={styles.target}>
        <Stack gap="xs" style={styles.body}>
          <MatchGradeRow match={match} labelLength="short" />
          <Stack gap="none">
            <Row wrap gap="none" justify="space-between">
              <AppText variant="heading" tabular>
                {model}
              </AppText>
              <PriceText variant="heading" priceCents={priceCents} />
            </Row>
            <Row align="flex-start">
              <Stack flex>
                <AppText variant="bodySmall">
                  {match.description}
                  {capacityDifferencePercent !== null && (
                    <CapacityDifference percent={capacityDifferencePercent} />
                  )}
                </AppText>
              </Stack>
              {priceCents != null && (
                <AppText variant="bodySmall">{isCached ? 'Last price' : 'Your price'}</AppText>
              )}
            </Row>
            <AppText variant="bodySmall">{specs.join(' · ')}</AppText>
          </Stack>
          <AppText>{match.changeSummary}</AppText>
        </Stack>
        {hasTradeAccess && <PickupStrip pickup={match.pickup} isCached={isCached} />}
      </Touchable>
      {!hasTradeAccess && <SignInStrip />}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { outlineOffset: -3 },
  body: { padding: SPACE.md, paddingBottom: SPACE.sm },
});
