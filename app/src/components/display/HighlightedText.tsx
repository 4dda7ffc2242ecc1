import { normalizePartNumber } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeProvider';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  query?: string;
}

/** Marks the first occurrence of `query` in `text`, ignoring case and punctuation. */
export function HighlightedText({ text, query = '', ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const match = new RegExp([...normalizePartNumber(query)].join('[^a-z0-9]*'), 'i').exec(text);
  if (!match?.[0]) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {text.slice(0, match.index)}
      <AppText color="accentText" style={{ backgroundColor: colors.accentTint }}>
        {match[0]}
      </AppText>
      {text.slice(match.index + match[0].length)}
    </AppText>
  );
}
