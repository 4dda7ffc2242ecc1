import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False until the app leaves the foreground. iOS's `inactive`, as under a system prompt, is foreground. */
export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}
