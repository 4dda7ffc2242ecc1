import { useEffect } from 'react';

/** Makes the browser ask before it reloads or closes the page while `hasUnsavedInput` is true. */
export function useUnloadPrompt(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const controller = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
    return () => controller.abort();
  }, [hasUnsavedInput]);
}
