import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeProvider';
import { useBottomInset } from '../hooks/useBottomInset';
import { ContentColumn } from './ContentColumn';

/** The `footer` of a `Screen`. It stacks `children` vertically. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset + SPACING.sm, SPACING.md) }]}>
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
