import type { ReactElement, ReactNode } from 'react';
import type { ApiError } from '../../api/ApiError';
import { describeError, NOT_FOUND_DESCRIPTION } from '../../api/describeError';
import { EmptyState, ErrorState, OfflineBanner, SkeletonList } from '../../components';
import { useUpdateAction } from '../appUpdate/useUpdateAction';
import { type QueryResult, useCacheNotice } from './useCacheNotice';

export interface QueryStateOptions {
  /** Defaults to `SkeletonList`. */
  skeleton?: ReactNode;
  /** Replaces the content when `data` is an empty array. */
  empty?: ReactNode;
  /** Replaces the default state for a 404. */
  notFound?: ReactNode;
  /** Follows the age of a cached result, such as "Stock and prices may have changed." */
  cacheMessage?: string;
}

interface QueryStateProps<Data> extends QueryStateOptions {
  /** A disabled query shows the skeleton, so render this inside its `AccessGate` or input check. */
  query: QueryResult<Data>;
  /** While `isCached` is true, show stock in gray. */
  children(data: Data, state: { isCached: boolean }): ReactNode;
}

/** Marks a cached result with its age and Retry. It renders nothing while the result is current. */
export function CacheBanner({
  query,
  message,
}: {
  query: QueryResult<unknown>;
  message?: string;
}): ReactNode {
  const notice = useCacheNotice(query);
  if (notice === null) return null;
  return (
    <OfflineBanner
      title={notice}
      cachedAt={query.dataUpdatedAt}
      message={message}
      onRetry={() => void query.refetch()}
      retrying={query.isFetching}
    />
  );
}

function QueryContent<Data>({
  query,
  data,
  empty,
  cacheMessage,
  children,
}: QueryStateProps<Data> & { data: Data }): ReactElement {
  const isCached = useCacheNotice(query) !== null;
  const isEmpty = empty !== undefined && Array.isArray(data) && data.length === 0;
  return (
    <>
      <CacheBanner query={query} message={cacheMessage} />
      {isEmpty ? empty : children(data, { isCached })}
    </>
  );
}

function UpdateState({ error }: { error: ApiError }): ReactElement {
  const action = { ...useUpdateAction(), label: 'Get the new version' };
  return <EmptyState {...describeError(error)} icon="system-update" tone="info" action={action} />;
}

/** Renders the loading, not-found, error, offline, cached and empty states of `query`, or its content. */
export function QueryState<Data>(props: QueryStateProps<Data>): ReactNode {
  const { query, skeleton = <SkeletonList />, notFound } = props;
  const { data, error } = query;
  if (error?.status === 404 && notFound) return notFound;
  // A GET is refused with 400 when a link holds a malformed id.
  if (error?.status === 404 || error?.status === 400) {
    return <EmptyState icon="search-off" tone="neutral" {...NOT_FOUND_DESCRIPTION} />;
  }
  if (data !== undefined) return <QueryContent {...props} data={data} />;
  if (!error) return skeleton;
  if (error.needsUpdate) return <UpdateState error={error} />;
  return (
    <ErrorState
      {...describeError(error)}
      offline={error.isUnreachable}
      onRetry={() => void query.refetch()}
    />
  );
}
