import type { DOMAttributes } from 'react';
import { Platform } from 'react-native';

/** Returns props that call `onPress` on Space, which react-native-web handles only for the `button` role. */
export function getSpaceKeyProps(onPress: () => void): object | undefined {
  const webProps: DOMAttributes<HTMLElement> = {
    onKeyDown: (event) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return Platform.select({ web: webProps });
}
