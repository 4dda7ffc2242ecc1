import type { CrossRefResponse } from '@coilside/domain';
import { findModelDifference, formatSourceName } from '@coilside/domain/lookup';
import { differenceBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  AppText,
  HeroCard,
  IconButton,
  joinIdentifiers,
  Row,
  Stack,
  useBreakpoint,
} from '../../../components';
import type { LookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { describeSource } from '../facts/describeSource';
import { FactChips, HeroChip } from '../facts/FactChips';
import { MarkedText } from '../MarkedText';
import { useCrossRefActions } from '../useCrossRefActions';
import { type Question, reopenAnswers } from './answers';

interface EnteredModelCardProps extends Pick<LookupParams, 'params' | 'setParams'> {
  response: CrossRefResponse;
  questions: readonly Question[];
}

/** A longer model number does not fit beside the edit button of a phone at the title's size. */
const MAX_FULL_SIZE_MODEL_LENGTH = 14;
const MAX_MODEL_FONT_SCALE = 1.8;

function explainModelQuestion(markedCharacterCount: number): string {
  if (markedCharacterCount === 0) return "This isn't exactly one model. A character may be missing.";
  return `We can't find this number. Look again at the marked ${markedCharacterCount > 1 ? 'characters' : 'character'}.`;
}

/** The model number as it was entered, and the facts that need no question. */
export function EnteredModelCard({
  params,
  setParams,
  response,
  questions,
}: EnteredModelCardProps): ReactElement {
  const { editSearch } = useCrossRefActions(params);
  const { hasLargeText } = useBreakpoint();
  const { model = '', typedModel, equipmentId, serial } = params;
  const { sourceCompressor: source, equipmentModelNo } = response;
  const candidates = questions.find(({ field }) => field === 'model')?.choices ?? [];
  const markedIndexes = uniq(
    candidates.flatMap(({ value }) => findModelDifference(model, value).typedIndexes),
  );
  const knownFacts = differenceBy(response.facts, questions, ({ field }) => field).filter(
    ({ value, isChangeable }) => value !== null && isChangeable,
  );
  const description =
    candidates.length > 0
      ? explainModelQuestion(markedIndexes.length)
      : (response.status === 'not_found' && response.noMatchReason) || describeSource(response);
  const modelText = model || (source ? formatSourceName(source) : '');
  const modelVariant = modelText.length <= MAX_FULL_SIZE_MODEL_LENGTH ? 'title' : 'heading';
  const editButton = <IconButton {...editSearch} icon="edit" variant="tonal" />;

  return (
    <HeroCard padding={hasLargeText ? 'sm' : 'lg'}>
      <Row align="flex-start">
        <Stack flex gap="xs">
          <Row justify="space-between">
            <AppText variant="overline">You entered</AppText>
            {hasLargeText && editButton}
          </Row>
          <MarkedText
            variant={hasLargeText ? 'bodyStrong' : modelVariant}
            maxFontSizeMultiplier={MAX_MODEL_FONT_SCALE}
            tone="highlight"
            text={modelText}
            markedIndexes={markedIndexes}
          />
        </Stack>
        {!hasLargeText && editButton}
      </Row>
      {!!description && <AppText variant="bodySmall">{joinIdentifiers(description)}</AppText>}
      {(knownFacts.length > 0 || !!(typedModel ?? equipmentId ?? serial)) && (
        <FactChips
          params={params}
          setParams={setParams}
          facts={knownFacts}
          equipmentModelNo={equipmentModelNo}
        >
          {!!typedModel && (
            <HeroChip label="Change answers" icon="undo" onPress={() => setParams(reopenAnswers(params))} />
          )}
        </FactChips>
      )}
    </HeroCard>
  );
}
