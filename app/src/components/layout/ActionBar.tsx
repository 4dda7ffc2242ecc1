import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { ContentColumn } from './ContentColumn';

/** In a narrow window the controls are stacked, and scroll beyond this fraction of the window height. */
const MAX_NARROW_HEIGHT_RATIO = 0.45;

/** The `footer` of a `Screen`. It stacks `children` vertically. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();
  const { isNarrow } = useBreakpoint();
  const content = <ContentColumn>{children}</ContentColumn>;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset + SPACE.sm, SPACE.md) }]}>
      {isNarrow ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MAX_NARROW_HEIGHT_RATIO }}
        >
          {content}
        </ScrollView>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingTop: SPACE.md,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
