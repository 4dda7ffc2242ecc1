import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { selectViewerScope, useSessionStore } from '../state/session';

/** Lets the first screen's own requests go first. */
const START_DELAY_MS = 1_500;
const RETRY_INTERVAL_MS = 5 * 60_000;

/** Refreshes the offline compressor catalog after launch, a sign-in, a reconnect and a return to the foreground. */
export function useOfflineCatalogRefresh(): void {
  const { offlineCatalog } = useRuntime();
  const viewerScope = useSessionStore(selectViewerScope);

  useEffect(() => {
    function refreshIfActive(): void {
      if (onlineManager.isOnline() && focusManager.isFocused()) void offlineCatalog.refreshFiles();
    }

    const timeoutId = setTimeout(refreshIfActive, START_DELAY_MS);
    const intervalId = setInterval(refreshIfActive, RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(refreshIfActive);
    const unsubscribeFromFocus = focusManager.subscribe(refreshIfActive);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [offlineCatalog, viewerScope]);
}
