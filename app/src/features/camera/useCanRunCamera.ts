import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsFlashlightOn } from './flashlightState';

/** False until the app leaves the foreground. iOS's `inactive`, as under a system prompt, is foreground. */
function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/** True while the screen is in view, and the flashlight's camera is unmounted. */
export function useCanRunCamera(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const isFlashlightOn = useIsFlashlightOn();
  return isFocused && !isInBackground && !isFlashlightOn;
}
