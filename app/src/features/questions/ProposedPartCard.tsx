import type { ProposedPart } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Banner, Card, ProductRow, Stack } from '../../components';
import { SPACE } from '../../constants/theme';
import { MatchGradeBadge } from '../crossref/MatchGradeBadge';

interface ProposedPartCardProps {
  part: ProposedPart;
  isCached?: boolean;
  onPress?: () => void;
}

/** A part with its grade or the reasons against it. Staff and the technician see the same card. */
export function ProposedPartCard({ part, isCached, onPress }: ProposedPartCardProps): ReactElement {
  const { product, fit, exclusionReasons, failsRefrigerantOrSupply } = part;
  return (
    <Card divided>
      <ProductRow product={product} cached={isCached} onPress={onPress} />
      <Stack gap="xs" style={styles.grade}>
        {fit && <MatchGradeBadge grade={fit.compatibility} />}
        {!!fit?.changeSummary && <AppText>{fit.changeSummary}</AppText>}
        {!fit && (
          <Banner
            tone="danger"
            icon="block"
            title={failsRefrigerantOrSupply ? "It won't run on this system" : 'Our check ruled it out'}
            message={exclusionReasons.join('\n')}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ grade: { padding: SPACE.md } });
