import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, type SpaceName } from '../../constants/theme';
import { memoizeStyle } from '../memoizeStyle';

export interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the free space of the parent. */
  flex?: boolean;
}

/** A column with a gap of 8 by default. */
export function Stack({ gap = 'sm', align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  return <View {...viewProps} style={[getStackStyle(gap, align, justify, flex), style]} />;
}

const getStackStyle = memoizeStyle(
  (
    gap: SpaceName,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    flex?: boolean,
  ) => ({
    // In a browser, a gap of 0 could override the `columnGap` of another style.
    gap: SPACE[gap] || undefined,
    alignItems,
    justifyContent,
    ...(flex && { flex: 1 }),
  }),
);
