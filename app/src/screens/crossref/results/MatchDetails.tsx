import { formatBtuh, formatPartLabel } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, joinIdentifiers, Row, Stack } from '../../../components';
import { CautionList } from '../../../features/crossref/CautionList';
import { FlammabilityMark } from '../../../features/crossref/FlammabilityMark';
import { MatchGradeBadge } from '../../../features/crossref/MatchGradeBadge';
import type { MatchRow } from './mergeRows';

export interface MatchItemProps {
  row: MatchRow;
  /** Price and stock are not confirmed by the server, and so are gray. */
  isSaved: boolean;
  /** False when the viewer may not see stock, or the stores are not known. */
  showsStock: boolean;
  /** Its comparison is open beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

export function MatchBadge({ row: { match, status } }: { row: MatchRow }): ReactElement {
  if (status === 'ruled_out') return <Badge tone="danger" icon="block" label="Ruled out" />;
  return <MatchGradeBadge grade={match.compatibility} />;
}

interface MatchDetailsProps {
  row: MatchRow;
  /** The parent column has a `minHeight`, and the ratings get only the space that its other lines leave. */
  isHeightLocked: boolean;
}

/** The lines under a match's grade: its changes, cautions and ratings. */
export function MatchDetails({ row: { match, reason }, isHeightLocked }: MatchDetailsProps): ReactElement {
  const { changeSummary, cautions, capacityBtuh, voltagePhase, refrigerant } = match;
  const isRuledOut = reason !== undefined;
  const ratings = [
    formatPartLabel(match),
    capacityBtuh && formatBtuh(capacityBtuh),
    voltagePhase,
    refrigerant,
  ];
  return (
    <>
      <Row gap="xs" align="flex-start">
        <Stack flex>
          {/* The invisible summary keeps the row's height, so the rows below stay where they are. */}
          <AppText aria-hidden={isRuledOut} style={isRuledOut && styles.invisible}>
            {joinIdentifiers(changeSummary)}
          </AppText>
          {isRuledOut && (
            <AppText weight="bold" color="danger" numberOfLines={1} style={StyleSheet.absoluteFill}>
              {reason}
            </AppText>
          )}
        </Stack>
        <FlammabilityMark refrigerant={refrigerant} />
      </Row>
      <CautionList cautions={cautions} />
      <View style={isHeightLocked && styles.remainingSpace}>
        <AppText variant="bodySmall" color="textSupporting">
          {joinIdentifiers(compact(ratings).join(' · '))}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  remainingSpace: { height: 0, flexGrow: 1, overflow: 'hidden' },
});
