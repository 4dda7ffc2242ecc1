import {
  formatBtuh,
  formatCapacityDifference,
  type LocatedMatch,
  normalizePartNumber,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, PriceText, Row, Stack, Touchable } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useAuth } from '../../../context/useAuth';
import { MatchGradeRow } from '../MatchGradeRow';
import { PickupStrip, SignInStrip } from './PickupStrip';

interface ReplacementCardProps {
  match: LocatedMatch;
  isCached: boolean;
  /** Its comparison is open beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

export function ReplacementCard({
  match,
  isCached,
  isSelected,
  onPress,
}: ReplacementCardProps): ReactElement {
  const { hasTradeAccess } = useAuth();
  const { model, partNo, capacityBtuh, capacityDifferencePercent, priceCents } = match;
  const specs = compact([
    match.refrigerant,
    match.voltagePhase,
    capacityBtuh && formatBtuh(capacityBtuh),
    normalizePartNumber(partNo) !== normalizePartNumber(model) && `Part ${partNo}`,
  ]);

  return (
    <Card role="listitem" padding="none" gap="none" selected={isSelected}>
      <Touchable onPress={onPress} style={styles.target}>
        <Stack gap="xs" style={styles.body}>
          <MatchGradeRow match={match} labelLength="short" />
          <Row align="flex-start">
            <Stack flex gap="none">
              <AppText variant="heading" tabular>
                {model}
              </AppText>
              <AppText variant="bodySmall">
                {match.description}
                {capacityDifferencePercent !== null && (
                  <>
                    {' · '}
                    <AppText weight="bold" color="textSupporting">
                      {capacityDifferencePercent === 0
                        ? 'Same'
                        : formatCapacityDifference(capacityDifferencePercent)}
                    </AppText>
                    {' capacity'}
                  </>
                )}
              </AppText>
            </Stack>
            <Stack gap="none" align="flex-end">
              <PriceText variant="heading" priceCents={priceCents} />
              {priceCents != null && (
                <AppText variant="caption">{isCached ? 'Last price' : 'Your price'}</AppText>
              )}
            </Stack>
          </Row>
          <AppText variant="bodySmall" style={styles.specs}>
            {specs.join(' · ')}
          </AppText>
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
  body: { padding: SPACING.md, paddingBottom: SPACING.sm },
  specs: { marginTop: -SPACING.xs },
});
