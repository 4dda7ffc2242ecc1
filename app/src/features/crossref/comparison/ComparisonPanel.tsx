import type { MatchBasis } from '@coilside/domain';
import { MATCH_BASIS_LABELS } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  BelowFold,
  Button,
  Card,
  Icon,
  joinIdentifiers,
  type IconName,
  Row,
  Section,
  Stack,
  useCurrentMinute,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CautionPanel } from '../CautionList';
import { describeSavedStatus } from '../lookup/describeSavedStatus';
import { MatchGradeBadge } from '../MatchGradeBadge';
import { ComparisonTable } from './ComparisonTable';
import type { Replacement } from './useReplacement';

const BASIS_ICONS: Record<MatchBasis, IconName> = {
  same_model: 'done-all',
  listed: 'verified',
  computed: 'rule',
};

/** The grade, the cautions, the side-by-side table and the installation notes of a replacement. */
export function ComparisonPanel({
  replacement: { params, lookup, source, match },
}: {
  replacement: Replacement;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { savedStatus, claim } = lookup;
  const isOriginal = claim?.originalPart
    ? claim.originalPart.id === match.productId
    : match.matchBasis === 'same_model';

  return (
    <Stack gap="lg">
      <Stack>
        {!!savedStatus?.notice && (
          <Banner tone="warning" icon="cloud-off" {...describeSavedStatus(savedStatus, now)} />
        )}
        <Row wrap justify="space-between">
          <MatchGradeBadge grade={match.compatibility} />
          <Row gap="xs" style={styles.basis}>
            <Icon name={BASIS_ICONS[match.matchBasis]} size={16} color="textSupporting" />
            <AppText variant="bodySmall" color="textSupporting">
              {MATCH_BASIS_LABELS[match.matchBasis].long}
            </AppText>
          </Row>
        </Row>
        <CautionPanel cautions={match.cautions} refrigerant={match.refrigerant} />
        <AppText>{joinIdentifiers(match.matchNotes)}</AppText>
        {claim && !isOriginal && (
          <Banner
            icon="verified-user"
            message="The old one is under warranty. Ask the store before you substitute."
          />
        )}
        <ComparisonTable source={source} match={match} />
        {match.comparison.some(({ original }) => original === null) && (
          <Button
            variant="outline"
            size="small"
            icon="straighten"
            label="Measure the old one"
            onPress={() => navigation.navigate('CheckFit', params)}
          />
        )}
      </Stack>
      {match.installNotes.length > 0 && (
        <BelowFold>
          <Section title="Before you install">
            <Card gap="md">
              {match.installNotes.map((note) => (
                <Row key={note} align="flex-start">
                  <Icon name="info-outline" size={20} color="info" />
                  <AppText>{note}</AppText>
                </Row>
              ))}
            </Card>
          </Section>
        </BelowFold>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ basis: { maxWidth: '100%' } });
