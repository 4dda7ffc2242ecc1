import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../../constants/theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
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
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
    />
  );
}
