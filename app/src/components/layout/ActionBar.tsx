import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { ContentColumn } from './ContentColumn';

/** The `footer` of a `Screen`. It stacks `children` vertically. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset + SPACE.sm, SPACE.md) }]}>
      <ContentColumn>{children}</ContentColumn>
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
