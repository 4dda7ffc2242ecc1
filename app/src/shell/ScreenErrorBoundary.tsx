import { reloadAppAsync } from 'expo';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button, ErrorState, Screen } from '../components';
import { useServices } from '../context/RuntimeContext';
import { ScreenHeader } from '../features/header/ScreenHeader';
import { useIsOnline } from '../features/query/useIsOnline';
import { openTab, useAppNavigation } from '../navigation/useAppNavigation';

/** Expo rejects an `import()` with this error when its chunk does not load. */
function isChunkLoadError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AsyncRequireError';
}

function ScreenErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const stateProps = isChunkLoadError(error)
    ? {
        offline: !isOnline,
        message: 'This screen has to download first. Check your signal, then try again.',
        // A new release may have replaced the chunk.
        onRetry: () => (isOnline ? void reloadAppAsync() : resetErrorBoundary()),
      }
    : {
        title: 'This screen stopped working',
        message: 'Your cart and saved work are safe. Try again, or go back.',
        onRetry: () => resetErrorBoundary(),
      };

  function openHome(): void {
    openTab(navigation, 'Home');
    resetErrorBoundary();
  }

  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader />}>
      <ErrorState {...stateProps}>
        <Button variant="text" label="Go to Home" onPress={openHome} />
      </ErrorState>
    </Screen>
  );
}

/** Confines a render error to one screen and reports it. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ScreenErrorFallback}
      onError={(error, info) => {
        if (!isChunkLoadError(error)) crashReporter.reportError(error, info);
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
