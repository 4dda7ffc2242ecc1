import { formatSourceDuty, formatSourceName } from '@coilside/domain';
import { omit } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { useCrossRefQuery } from '../../../api/crossref';
import { ActionBar, Button, EmptyState, Screen, SkeletonCards } from '../../../components';
import { parseCrossRefQuery } from '../../../features/crossref/crossRefParams';
import { QueryState } from '../../../features/query/QueryState';
import type { CrossRefParams, RootScreenProps } from '../../../navigation/routes';
import { addRecentLookup } from '../../../state/recentLookups';
import { type Answers, QuestionsView } from '../questions/QuestionsView';
import { useCrossRefActions } from '../useCrossRefActions';
import { ResultsView } from './ResultsView';
import { SourceHeader } from './SourceHeader';

const EMPTY_PARAMS: CrossRefParams = {};

/** Shows the questions until all are answered, then the replacements. The answers are route params. */
export function CrossRefResultsScreen({
  navigation,
  route,
}: RootScreenProps<'CrossRefResults'>): ReactElement {
  const params = route.params ?? EMPTY_PARAMS;
  const request = parseCrossRefQuery(params);
  const query = useCrossRefQuery(request);
  const { editSearch, searchBySpecs, callStore } = useCrossRefActions(params);
  const response = query.data;
  const source = response?.status === 'resolved' ? response.sourceCompressor : undefined;

  useEffect(() => {
    if (!source) return;
    addRecentLookup({
      kind: 'crossref',
      query: formatSourceName(source),
      subtitle: formatSourceDuty(source),
      // The same compressor model may next be looked up for another unit, with another warranty.
      params: omit(params, ['serial', 'serialModel']),
    });
  }, [source, params]);

  function applyAnswers(answers: Answers): void {
    navigation.setParams(
      answers.model ? { ...answers, typedModel: params.typedModel ?? params.model } : answers,
    );
  }

  if (response?.status === 'needs_input') {
    return (
      <QuestionsView
        key={JSON.stringify(request)}
        params={params}
        response={response}
        onAnswer={applyAnswers}
      />
    );
  }
  if (response && source) {
    return (
      <ResultsView
        key={JSON.stringify(request)}
        params={params}
        query={query}
        response={response}
        source={source}
        onParamsChange={(changes) => navigation.setParams(changes)}
      />
    );
  }

  const notFound = (
    <EmptyState
      icon="search-off"
      title="Compressor not found"
      message={response?.noMatchReason ?? 'Enter the model number again, or search by specs.'}
      action={searchBySpecs}
    >
      <Button variant="text" {...editSearch} />
    </EmptyState>
  );

  return (
    <Screen
      header={<SourceHeader params={params} />}
      footer={
        !query.isLoading && (
          <ActionBar>
            <Button variant="outline" {...callStore} />
          </ActionBar>
        )
      }
    >
      {request ? (
        <QueryState
          query={query}
          skeleton={<SkeletonCards label="Finding replacements" />}
          notFound={notFound}
        >
          {() => notFound}
        </QueryState>
      ) : (
        notFound
      )}
    </Screen>
  );
}
