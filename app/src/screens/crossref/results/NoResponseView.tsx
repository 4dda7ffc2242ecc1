import type { ReactElement } from 'react';
import { ActionBar, Button, EmptyState, Screen, SkeletonCards } from '../../../components';
import { omitUnitParams } from '../../../features/crossref/crossRefParams';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';
import type { LookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { QueryState } from '../../../features/query/QueryState';
import { useContactStore, useCrossRefActions } from '../useCrossRefActions';
import { ResultsHeader } from './ResultsHeader';

interface NoResponseViewProps {
  lookupParams: LookupParams;
  lookup: Lookup;
}

function CallStoreBar(): ReactElement {
  const { callStore } = useContactStore();
  return (
    <ActionBar>
      <Button variant="outline" {...callStore} />
    </ActionBar>
  );
}

function LookupFailure({ lookupParams: { params, setParams }, lookup }: NoResponseViewProps): ReactElement {
  const { editSearch, searchBySpecs } = useCrossRefActions(params);
  const unknownUnit = (
    <EmptyState
      icon="search-off"
      title="That unit is not in the catalog"
      message="You can still look up its compressor."
      action={{ label: 'Go on without the unit', onPress: () => setParams(omitUnitParams(params)) }}
    />
  );
  if (lookup.query.error) {
    return (
      <QueryState query={lookup.query} notFound={unknownUnit}>
        {() => null}
      </QueryState>
    );
  }
  return (
    <EmptyState
      icon="search-off"
      title="Compressor not found"
      message={lookup.response?.noMatchReason ?? 'Enter the model number again, or search by specs.'}
      action={searchBySpecs}
    >
      <Button variant="text" {...editSearch} />
    </EmptyState>
  );
}

/** A lookup that is loading, has failed or names no compressor. */
export function NoResponseView(props: NoResponseViewProps): ReactElement {
  const { params } = props.lookupParams;
  const { isLoading } = props.lookup;
  return (
    <Screen
      header={<ResultsHeader params={params} title={params.model || 'Your specs'} />}
      footer={!isLoading && <CallStoreBar />}
    >
      {isLoading ? <SkeletonCards label="Finding replacements" /> : <LookupFailure {...props} />}
    </Screen>
  );
}
