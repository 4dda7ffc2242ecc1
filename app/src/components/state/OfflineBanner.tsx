import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { useCurrentMinute } from '../hooks/useCurrentMinute';

interface OfflineBannerProps {
  /** The fetch time of the displayed result, in epoch milliseconds. */
  cachedAt?: number;
  /** The consequence, such as "Stock and prices may have changed." */
  message?: string;
  title?: string;
  onRetry?: () => void;
  retrying?: boolean;
}

/** Returns text such as "2 hours ago". */
export function formatAge(timestamp: number, now: Date): string {
  return differenceInMinutes(now, timestamp) < 1
    ? 'a moment ago'
    : `${formatDistanceStrict(timestamp, now)} ago`;
}

export function OfflineBanner({
  cachedAt,
  message,
  title = "You're offline",
  onRetry,
  retrying,
}: OfflineBannerProps): ReactElement {
  const now = useCurrentMinute();
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={title}
      message={
        cachedAt ? (
          <>
            Showing the result saved <AppText weight="bold">{formatAge(cachedAt, now)}</AppText>. {message}
          </>
        ) : (
          message
        )
      }
      action={onRetry && { label: 'Retry', loading: retrying, onPress: onRetry }}
    />
  );
}
