import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BreakpointProvider, ToastProvider, useToast } from '../components';
import { PricesHiddenContext } from '../context/PricesHiddenContext';
import type { Services } from '../services/Services';
import { subscribeToWriteFailures } from '../state/deviceData';
import { usePreferencesStore } from '../state/preferences';
import { AppErrorFallback } from './AppErrorFallback';
import { RuntimeProvider } from './RuntimeProvider';
import { ThemeProvider } from './ThemeProvider';

function WriteFailureReporter(): null {
  const { showToast } = useToast();
  useEffect(
    () =>
      subscribeToWriteFailures((label) =>
        showToast({
          tone: 'danger',
          message: `Couldn't save ${label} on this device. Its storage may be full.`,
        }),
      ),
    [showToast],
  );
  return null;
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const arePricesHidden = usePreferencesStore((state) => state.arePricesHidden);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <BreakpointProvider>
          <PricesHiddenContext value={arePricesHidden}>
            <ToastProvider>
              <WriteFailureReporter />
              <ErrorBoundary
                FallbackComponent={AppErrorFallback}
                onError={services.crashReporter.reportError}
              >
                <RuntimeProvider services={services}>{children}</RuntimeProvider>
              </ErrorBoundary>
            </ToastProvider>
          </PricesHiddenContext>
        </BreakpointProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
