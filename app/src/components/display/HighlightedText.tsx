import { normalizePartNumber } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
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
  return (
    <AppText {...textProps}>
      {splitByMatches(text, query).map((segment, index) =>
        index % 2 === 0 ? (
          segment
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
