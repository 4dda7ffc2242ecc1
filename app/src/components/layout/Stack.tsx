import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, type SpaceName } from '../../constants/theme';

export interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the free space of the parent. */
  flex?: boolean;
}

/** A column with a gap of 8 by default. */
export function Stack({ gap = 'sm', align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  // In a browser, an inline gap of 0 would override the `columnGap` of a style sheet.
  const gapSize = SPACE[gap] || undefined;
  return (
    <View
      {...viewProps}
      style={[{ gap: gapSize, alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
    />
  );
}
