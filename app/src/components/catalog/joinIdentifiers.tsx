import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

/** Such as "CAP-455R", "R-134a", "(972) 555-0142" or "6 PM", with its punctuation and any `joinUnits` unit. */
const IDENTIFIER_PATTERN = /((?:\(\d{3}\) )?\S*[A-Z\d][-/][A-Z\d]\S*(?:\u00A0\S+)?|\S*\d [AP]M\b\S*)/;
const WORD_JOINER = '\u2060';
// An inline block moves to the next line as a whole, and wraps inside only if it is wider than a line.
const WEB_STYLE = { display: 'inline-block', maxWidth: '100%' } as unknown as TextStyle;

/**
 * Returns `text`, for use inside an `AppText`, with no line break allowed inside a part number, phone number or
 * time. Any node other than a string is returned unchanged.
 */
export function joinIdentifiers(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !IDENTIFIER_PATTERN.test(text)) return text;
  return text.split(IDENTIFIER_PATTERN).map((part, index) => {
    const isIdentifier = index % 2 === 1;
    if (!isIdentifier) return part;
    if (Platform.OS !== 'web') return part.replace(/[-/]/g, `$&${WORD_JOINER}`).replace(' ', '\u00A0');
    return (
      <Text key={index} style={WEB_STYLE}>
        {part}
      </Text>
    );
  });
}
