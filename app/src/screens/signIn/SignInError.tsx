import type { ReactElement } from 'react';
import type { ApiError } from '../../api/ApiError';
import { Button } from '../../components';
import { ErrorBanner } from '../../features/query/ErrorBanner';

interface SignInErrorProps {
  error: ApiError | null;
  onRequestLongCode: () => void;
}

/** A stranger can use up an email's limits on six-digit codes, but those limits do not apply to a long code. */
export function SignInError({ error, onRequestLongCode }: SignInErrorProps): ReactElement {
  return (
    <>
      <ErrorBanner error={error} />
      {error?.code === 'rate_limited' && (
        <Button variant="outline" label="Email me a longer code now" onPress={onRequestLongCode} />
      )}
    </>
  );
}
