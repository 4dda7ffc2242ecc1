import type { ReactElement } from 'react';
import { AppText, Card, Icon, Row, Section, Stack } from '../../../components';
import { MatchGradeRow } from '../MatchGradeRow';
import { ComparisonTable } from './ComparisonTable';
import type { Replacement } from './useReplacement';

/** The grade, the side-by-side table and the installation notes of a replacement. */
export function ComparisonPanel({
  replacement: { source, match },
}: {
  replacement: Replacement;
}): ReactElement {
  return (
    <Stack gap="lg">
      <Stack>
        <MatchGradeRow match={match} labelLength="long" />
        <AppText>{match.matchNotes}</AppText>
        <ComparisonTable source={source} match={match} />
      </Stack>
      {match.installNotes.length > 0 && (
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
      )}
    </Stack>
  );
}
