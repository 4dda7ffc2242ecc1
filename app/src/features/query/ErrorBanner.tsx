import type { ReactElement } from 'react';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components';
import { useIsOnline } from './useIsOnline';

interface ErrorBannerProps {
  error: ApiError | null;
  onRetry?: () => void;
}

/** Replaces "You're offline" once that is no longer true. The request is not resent automatically. */
const RECONNECTED_DESCRIPTION = {
  title: "That didn't go through",
  message: "You're back online. Try again.",
};

/** Shows the failure of a mutation. It renders nothing when `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!error) return null;
  const hasReconnected = error.kind === 'offline' && isOnline;
  return (
    <Banner
      {...(hasReconnected ? RECONNECTED_DESCRIPTION : describeError(error))}
      tone={error.isUnreachable ? 'warning' : 'danger'}
      icon={error.isUnreachable ? 'cloud-off' : 'error'}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
