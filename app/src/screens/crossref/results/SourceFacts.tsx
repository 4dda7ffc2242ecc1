import { formatMeasurements } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, HeroCard, useBreakpoint } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeSource } from '../facts/describeSource';
import { FactChips, HeroChip } from '../facts/FactChips';
import { countMeasurements } from '../fit/measurements';
import { canReopenAnswers, reopenAnswers } from '../questions/answers';
import type { ResultsViewProps } from './resultsViewProps';

/** In a shorter window, pinned facts would leave too little height for the list. */
const MIN_PINNED_WINDOW_HEIGHT = 760;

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
  const { hasLargeText } = useBreakpoint();
  const isPinned = useWindowDimensions().height >= MIN_PINNED_WINDOW_HEIGHT && !hasLargeText;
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
