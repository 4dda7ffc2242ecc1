import { type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A browser moves the focus to a button when the finger lands on it, which is at most this long before its press. */
const MAX_PRESS_DURATION_MS = 600;

export interface TextReplacement {
  inputProps: Pick<TextInputProps, 'selection' | 'onBlur' | 'onChange' | 'onSelectionChange'> & {
    ref: RefObject<TextInput | null>;
  };
  /** Selects the text if the user was typing, so that the next key replaces it. It never opens the keyboard. */
  selectText(): void;
}

/** Lets the user type the next search right after adding a part, without a tap on the field. */
export function useTextReplacement(text: string): TextReplacement {
  const ref = useRef<TextInput>(null);
  const blurTimeMsRef = useRef(-Infinity);
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const releaseSelection = (): void => setSelection(undefined);
  return {
    inputProps: {
      ref,
      selection,
      onBlur: () => void (blurTimeMsRef.current = performance.now()),
      onChange: releaseSelection,
      onSelectionChange: releaseSelection,
    },
    selectText() {
      const wasFocused = performance.now() - blurTimeMsRef.current < MAX_PRESS_DURATION_MS;
      if (!ref.current || !(ref.current.isFocused() || wasFocused)) return;
      ref.current.focus();
      setSelection({ start: 0, end: text.length });
    },
  };
}
