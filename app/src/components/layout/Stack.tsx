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
  return (
    <View
      {...viewProps}
      style={[{ gap: SPACE[gap], alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
    />
  );
}
