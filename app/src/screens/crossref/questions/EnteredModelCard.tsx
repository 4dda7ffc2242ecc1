import {
  findModelDifference,
  formatSourceDuty,
  formatSourceName,
  type SourceCompressor,
} from '@coilside/domain';
import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Action, AppText, HeroCard, IconButton, Row, Stack } from '../../../components';
import { MarkedText } from '../MarkedText';

interface EnteredModelCardProps {
  typedText: string;
  /** The models that `typedText` may mean; empty once it is identified. */
  candidates: readonly string[];
  source: SourceCompressor | undefined;
  editAction: Action;
}

function explainDoubt(doubtfulCharacterCount: number): string {
  if (doubtfulCharacterCount === 0) return "This isn't exactly one model. A character may be missing.";
  return `We can't find this number. Look again at the marked ${doubtfulCharacterCount > 1 ? 'characters' : 'character'}.`;
}

export function EnteredModelCard({
  typedText,
  candidates,
  source,
  editAction,
}: EnteredModelCardProps): ReactElement {
  const doubtfulIndexes = uniq(
    candidates.flatMap((model) => findModelDifference(typedText, model).typedIndexes),
  );

  return (
    <HeroCard padding="lg">
      <Row align="flex-start">
        <Stack flex gap="xs">
          <AppText variant="overline">You entered</AppText>
          <MarkedText
            variant="title"
            tone="highlight"
            text={typedText || (source ? formatSourceName(source) : '')}
            markedIndexes={doubtfulIndexes}
          />
          <AppText variant="bodySmall">
            {source && candidates.length === 0
              ? compact([source.brand && source.description, formatSourceDuty(source)]).join(' · ')
              : explainDoubt(doubtfulIndexes.length)}
          </AppText>
        </Stack>
        <IconButton {...editAction} icon="edit" variant="tonal" />
      </Row>
    </HeroCard>
  );
}
