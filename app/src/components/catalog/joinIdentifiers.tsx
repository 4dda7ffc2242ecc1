import type { ReactElement, ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

/** Such as "6 PM", "45/5 µF" or "31,000 Btu/h". */
const MEASUREMENT_PATTERN = /\S*\d (?:[AP]M|mi|µF|°[FC]|Btu\/h)\b\S*/;
/** Such as "CAP-455R", "R-134a" or "(972) 555-0142", with its punctuation and any `joinUnits` unit. */
const CODE_PATTERN = /(?:\(\d{3}\) )?\S*[A-Z\d][-/][A-Z\d]\S*(?:\u00A0\S+)?/;
const IDENTIFIER_PATTERN = new RegExp(`(${MEASUREMENT_PATTERN.source}|${CODE_PATTERN.source})`);
const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200B';
const WEB_STYLE = { display: 'inline-block', maxWidth: '100%' } as unknown as TextStyle;

/** An inline block moves to the next line as a whole, and wraps inside only if it is wider than a line. */
function renderInlineBlock(text: ReactNode, key?: number): ReactElement {
  return (
    <Text key={key} style={WEB_STYLE}>
      {text}
    </Text>
  );
}

/**
 * Returns `text`, for use inside an `AppText`, with no line break allowed inside a part number, phone number,
 * measurement or time. Any node other than a string is returned unchanged.
 */
export function joinIdentifiers(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !IDENTIFIER_PATTERN.test(text)) return text;
  return text.split(IDENTIFIER_PATTERN).map((part, index) => {
    const isIdentifier = index % 2 === 1;
    if (!isIdentifier) return part;
    if (Platform.OS === 'web') return renderInlineBlock(part, index);
    return part.replace(/[-/]/g, `$&${WORD_JOINER}`).replace(/ /g, '\u00A0');
  });
}

/** Returns `email`, for use inside an `AppText`, with a line break allowed before its "@" and each dot. */
export function addEmailBreaks(email: string): ReactNode {
  const segments = email.split(/(?=[@.])/);
  return Platform.OS === 'web'
    ? renderInlineBlock(segments.map(renderInlineBlock))
    : segments.join(ZERO_WIDTH_SPACE);
}
