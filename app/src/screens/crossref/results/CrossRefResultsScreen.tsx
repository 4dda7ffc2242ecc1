import type { SourceCompressor } from '@coilside/domain';
import { formatSourceDuty, formatSourceName } from '@coilside/domain/lookup';
import { type ReactElement, useEffect } from 'react';
import { omitUnitParams } from '../../../features/crossref/crossRefParams';
import { useLookup } from '../../../features/crossref/lookup/useLookup';
import { useLookupParams } from '../../../features/crossref/lookup/useLookupParams';
import type { CrossRefParams, RootScreenProps } from '../../../navigation/routes';
import { addRecentLookup } from '../../../state/recentLookups';
import { listQuestions, submitDraftAnswers } from '../questions/answers';
import { QuestionsView } from '../questions/QuestionsView';
import { NoMatchView } from './NoMatchView';
import { NoResponseView } from './NoResponseView';
import { ResultsView } from './ResultsView';
import { useLookupReport } from './useLookupReport';
import { useMatchRows } from './useMatchRows';

function useRecordLookup(params: CrossRefParams, source: SourceCompressor | undefined): void {
  const query = source && formatSourceName(source);
  const subtitle = source && formatSourceDuty(source);
  useEffect(() => {
    // The same model may next be looked up for another unit, with other specs and another warranty.
    if (query) addRecentLookup({ kind: 'crossref', query, subtitle, params: omitUnitParams(params) });
  }, [query, subtitle, params]);
}

/** Shows the questions until all are answered, then the replacements. */
export function CrossRefResultsScreen({ route }: RootScreenProps<'CrossRefResults'>): ReactElement {
  const lookupParams = useLookupParams(route.params, { restoresAnswers: true });
  const { params, setParams } = lookupParams;
  const lookup = useLookup(params);
  const matchRows = useMatchRows(lookup);
  const { request, response } = lookup;
  const questions = response ? listQuestions(response, params) : [];
  const hasUnaskedDrafts = !!response && !!params.draftAnswers && questions.length === 0;
  const source =
    response?.status === 'resolved' && !params.draftAnswers ? response.sourceCompressor : undefined;
  const requestKey = JSON.stringify(request);

  useRecordLookup(params, source);
  useLookupReport(params, lookup);
  // A changed fact can settle the last open question. The picks made so far then count as they are.
  useEffect(() => {
    if (hasUnaskedDrafts) setParams(submitDraftAnswers(params, []));
  });

  if (response && questions.length > 0) {
    return (
      <QuestionsView key={requestKey} lookupParams={lookupParams} response={response} questions={questions} />
    );
  }
  if (!response || !source) return <NoResponseView lookupParams={lookupParams} lookup={lookup} />;

  const resolvedLookup = { ...lookup, response, source };
  // Rows that the device showed stay, disabled, when the server rules out all of them.
  if (response.matchCount === 0 && matchRows.rows.length === 0)
    return <NoMatchView lookupParams={lookupParams} lookup={resolvedLookup} />;
  return (
    <ResultsView key={requestKey} matchRows={matchRows} lookupParams={lookupParams} lookup={resolvedLookup} />
  );
}
