import { formatMeasurements } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, HeroCard, useBreakpoint } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeSource } from '../facts/describeSource';
import { FactChips, HeroChip } from '../facts/FactChips';
import { countMeasurements } from '../fit/measurements';
import { canReopenAnswers, reopenAnswers } from '../questions/answers';
import type { ResultsViewProps } from './resultsViewProps';

const MIN_TALL_WINDOW_HEIGHT = 760;

/**
 * Returns the window's greatest height at its current width. A browser's keyboard reduces the height, which would
 * move the facts and so close the `FactSheet` whose field has the focus.
 */
function useMaxWindowHeight(): number {
  const { width, height } = useWindowDimensions();
  const [maxSize, setMaxSize] = useState({ width, height });
  if (width !== maxSize.width || height > maxSize.height) setMaxSize({ width, height });
  return maxSize.height;
}

/** Returns true if the window has room for the facts and the first three matches together. */
export function useIsTallWindow(): boolean {
  const { hasLargeText } = useBreakpoint();
  return useMaxWindowHeight() >= MIN_TALL_WINDOW_HEIGHT && !hasLargeText;
}

/**
 * Everything that decides the matches. Render it in both places: it appears in the `header` of a tall window, and
 * otherwise in the `body`, where it scrolls away.
 */
export function SourceFacts({
  lookupParams: { params, setParams },
  lookup: { request, response },
  placement,
}: ResultsViewProps & { placement: 'header' | 'body' }): ReactElement | null {
  const navigation = useAppNavigation();
  const isPinned = useIsTallWindow();
  if (isPinned !== (placement === 'header')) return null;

  const description = describeSource(response);
  const measurementCount = countMeasurements(params);
  const content = (
    <>
      {!!description && <AppText variant="bodySmall">{description}</AppText>}
      <FactChips
        params={params}
        setParams={setParams}
        facts={response.facts}
        equipmentModelNo={response.equipmentModelNo}
      >
        {request && measurementCount > 0 && (
          <HeroChip
            label={`${measurementCount} measured`}
            aria-label={`${measurementCount} measured: ${formatMeasurements(request)}`}
            icon="straighten"
            onPress={() => navigation.navigate('CheckFit', params)}
          />
        )}
        {canReopenAnswers(params, response) && (
          <HeroChip label="Change answers" icon="undo" onPress={() => setParams(reopenAnswers(params))} />
        )}
      </FactChips>
    </>
  );
  return isPinned ? content : <HeroCard>{content}</HeroCard>;
}
