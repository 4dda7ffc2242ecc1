import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks the focus of the input that receives `focusHandlers`, which also call `onFocus` and `onBlur`. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus: (event) => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: (event) => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
