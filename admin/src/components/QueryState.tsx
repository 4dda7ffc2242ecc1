import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { CloudAlert, Compass } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { ApiError } from '../lib/api';
import { describeError } from '../lib/describeError';
import { retryFailedQueries } from '../lib/queries';
import { Button, ButtonLink, ShowMoreButton } from './Button';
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

export function NotFoundState(): ReactElement {
  return (
    <EmptyState
      icon={Compass}
      title="Nothing is at this address"
      action={<ButtonLink to="/">Go to Overview</ButtonLink>}
    />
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
    // A GET is refused with 400 when a link holds a malformed id.
    if (error instanceof ApiError && (error.status === 404 || error.status === 400)) return <NotFoundState />;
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
        <ShowMoreButton isPending={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
          Show more
        </ShowMoreButton>
      )}
    </>
  );
}
