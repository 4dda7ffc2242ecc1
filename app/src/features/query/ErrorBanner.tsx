import type { ReactElement } from 'react';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components';

interface ErrorBannerProps {
  error: ApiError | null;
  onRetry?: () => void;
}

/** Shows the failure of a mutation. It renders nothing when `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      {...describeError(error)}
      tone={error.isUnreachable ? 'warning' : 'danger'}
      icon={error.isUnreachable ? 'cloud-off' : 'error'}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
