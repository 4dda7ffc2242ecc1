import { normalizePartNumber } from '@coilside/domain';
import { identity } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  query?: string;
}

function buildLoosePattern(text: string): string {
  return [...normalizePartNumber(text)].join('[^a-z0-9]*');
}

/** Splits `text` so that the odd indexes hold the matches: all of `query`, or a word of it that starts a word. */
function splitByMatches(text: string, query: string): string[] {
  const wordPatterns = query.split(/\s+/).map(buildLoosePattern).filter(Boolean);
  if (wordPatterns.length === 0) return [text];
  return text.split(new RegExp(`(${buildLoosePattern(query)}|\\b(?:${wordPatterns.join('|')}))`, 'i'));
}

/** Marks the occurrences of `query` in `text`, ignoring case and punctuation. */
export function HighlightedText({ text, query = '', ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  // Tabular text is one number, which has the whole line to itself.
  const renderPlainText = textProps.tabular ? identity : joinIdentifiers;
  return (
    <AppText {...textProps}>
      {splitByMatches(text, query).map((segment, index) =>
        index % 2 === 0 ? (
          renderPlainText(segment)
        ) : (
          <AppText
            key={index}
            color="accentText"
            tabular={textProps.tabular}
            style={{ backgroundColor: colors.accentTint }}
          >
            {segment}
          </AppText>
        ),
      )}
    </AppText>
  );
}
