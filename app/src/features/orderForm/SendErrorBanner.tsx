import type { ReactNode } from 'react';
import type { ApiError } from '../../api/ApiError';
import { parseOrderConflict } from '../../api/orders';
import { Banner, OfflineBanner } from '../../components';
import { CartWriteError } from '../../state/cartRequest';
import { ErrorBanner } from '../query/ErrorBanner';
import { useIsOnline } from '../query/useIsOnline';

const MESSAGES_BY_CODE: Record<string, string> = {
  curbside_unavailable: 'This store has no curbside pickup. Choose another store.',
  unknown_store: 'This store no longer takes orders. Choose another store.',
  empty_order: 'An order needs at least one part.',
};

interface SendErrorBannerProps {
  error: ApiError | CartWriteError | null;
  /** An earlier request may have reached the store, so the order cannot be called "Not sent". */
  isUnconfirmed: boolean;
  getPartNo: (productId: unknown) => string | undefined;
  onRetry: () => void;
}

/** Explains a failed send, except for the conflicts that have a sheet or notice of their own. */
export function SendErrorBanner({
  error,
  isUnconfirmed,
  getPartNo,
  onRetry,
}: SendErrorBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const conflict = parseOrderConflict(error);
  if (!error || (conflict && ('lines' in conflict || 'order' in conflict))) return null;
  const outcome = isUnconfirmed ? 'Your earlier try may have gone through' : 'Not sent';
  if (error instanceof CartWriteError) {
    return (
      <Banner tone="danger" title={outcome} message="Free up storage on this device, or call the store." />
    );
  }
  if (error.kind === 'offline' && isOnline) {
    return (
      <OfflineBanner
        title={outcome}
        message="You're back online. Retry never orders twice."
        onRetry={onRetry}
      />
    );
  }
  if (error.isUnreachable) {
    const message =
      error.kind === 'offline'
        ? `${outcome}. Try again when you have signal${isUnconfirmed ? ': it never orders twice' : ''}.`
        : "The store didn't answer. Retry is safe: it never orders twice.";
    return <OfflineBanner message={message} onRetry={onRetry} />;
  }
  const message =
    error.code === 'unknown_product'
      ? `${getPartNo(error.problem?.productId) ?? 'A part'} is no longer sold. Remove it and try again.`
      : MESSAGES_BY_CODE[error.code ?? ''];
  return message ? <Banner tone="danger" message={message} /> : <ErrorBanner error={error} />;
}
