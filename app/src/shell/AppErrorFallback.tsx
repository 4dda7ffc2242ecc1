import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen } from '../components';

/** Replaces the app after a render error outside every screen. Retry starts the runtime again. */
export function AppErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  // After an error during launch, the splash screen would cover this state.
  useEffect(() => void SplashScreen.hide(), []);
  return (
    <Screen>
      <ErrorState
        title="Coilside stopped working"
        message="Your cart and saved work are safe. Try again."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
