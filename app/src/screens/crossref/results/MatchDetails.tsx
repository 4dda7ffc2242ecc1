import { formatBtuh, formatPartLabel } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, joinIdentifiers, Row } from '../../../components';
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

/** The lines under a match's grade: its changes, cautions and ratings. */
export function MatchDetails({ row: { match, reason } }: { row: MatchRow }): ReactElement {
  const { changeSummary, cautions, capacityBtuh, voltagePhase, refrigerant } = match;
  const ratings = [
    formatPartLabel(match),
    capacityBtuh && formatBtuh(capacityBtuh),
    voltagePhase,
    refrigerant,
  ];
  return (
    <>
      {reason === undefined ? (
        <AppText>{changeSummary}</AppText>
      ) : (
        // The invisible summary keeps the row's height, so the rows below stay where they are.
        <View>
          <AppText aria-hidden style={styles.invisible}>
            {changeSummary}
          </AppText>
          <AppText weight="bold" color="danger" numberOfLines={1} style={StyleSheet.absoluteFill}>
            {reason}
          </AppText>
        </View>
      )}
      <CautionList cautions={cautions} />
      <Row wrap gap="xs">
        <AppText variant="bodySmall" color="textSupporting">
          {joinIdentifiers(compact(ratings).join(' · '))}
        </AppText>
        <FlammabilityMark refrigerant={refrigerant} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ invisible: { opacity: 0 } });
