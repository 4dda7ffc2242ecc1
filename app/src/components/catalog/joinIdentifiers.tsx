import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

/** Such as "CAP-455R", "1042-2" or "(972) 555-0142", with any unit that `joinUnits` attached. */
const IDENTIFIER_PATTERN = /((?:\(\d{3}\) ?)?\b[A-Z\d]+(?:[-/][A-Z\d]+)+\b(?:\u00A0[A-Za-zµ°]+)?[.,:]?)/;
const WORD_JOINER = '\u2060';
// An inline block moves to the next line as a whole, and wraps inside only if it is wider than a line.
const WEB_STYLE = { display: 'inline-block', maxWidth: '100%' } as unknown as TextStyle;

/** Returns `text`, for use inside an `AppText`, with no line break allowed inside a part or phone number. */
export function joinIdentifiers(text: string): ReactNode {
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
