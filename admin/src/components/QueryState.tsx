import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { CloudAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../lib/describeError';
import { retryFailedQueries } from '../lib/queries';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function LoadingState(): ReactElement {
  return (
    <div role="status" aria-label="Loading" className="space-y-3 p-5">
      {range(4).map((index) => (
        <div key={index} className="h-8 rounded-lg bg-border/60 last:w-2/3 motion-safe:animate-pulse" />
      ))}
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data> | UseInfiniteQueryResult<Data>;
  /** Replaces `children` when the data is an empty array. */
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows the loading, error, empty or loaded state of `query`, and "Show more" while a list has further pages. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactNode {
  const { data, error } = query;
  const retryButton = (
    <Button isPending={query.isFetching} onClick={retryFailedQueries}>
      Try again
    </Button>
  );
  if (data === undefined) {
    if (!error) return <LoadingState />;
    return (
      <div role="alert">
        <EmptyState icon={CloudAlert} tone="danger" title="This did not load" action={retryButton}>
          {describeError(error)}
        </EmptyState>
      </div>
    );
  }
  return (
    <>
      {error && (
        <div className="p-3">
          <Notice tone="warning" action={retryButton}>
            This may be out of date. {describeError(error)}
          </Notice>
        </div>
      )}
      {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
      {'hasNextPage' in query && query.hasNextPage && (
        <div className="border-t p-2 text-center">
          <Button
            variant="link"
            isPending={query.isFetchingNextPage}
            onClick={() => void query.fetchNextPage()}
          >
            Show more
          </Button>
        </div>
      )}
    </>
  );
}
