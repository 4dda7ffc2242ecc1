import { pull } from 'es-toolkit';
import { useEffect } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';

/** One handler per open modal; the topmost is last. */
const backHandlers: (() => void)[] = [];

// In a browser without the Navigation API, Back leaves the screen together with its modals.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const handleBack = backHandlers.at(-1);
  // React Navigation also traverses the history, to follow the app's own navigation.
  const isHistoryButton = event.navigationType === 'traverse' && event.userInitiated;
  if (!handleBack || !isHistoryButton || !event.cancelable) return;
  event.preventDefault();
  handleBack();
});

/** While `isOpen`, the browser's Back calls `onBack` of the topmost modal and keeps the screen. */
export function useBrowserBack(isOpen: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useEffect(() => {
    if (!isOpen) return;
    backHandlers.push(handleBack);
    return () => void pull(backHandlers, [handleBack]);
  }, [isOpen, handleBack]);
}
