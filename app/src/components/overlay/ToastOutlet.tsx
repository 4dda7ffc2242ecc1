import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { ThemeScope } from '../../context/ThemeProvider';
import { Toast } from './Toast';
import { CurrentToastContext } from './ToastProvider';

/** Renders the current toast at the bottom of its parent. */
export function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  if (!toast) return null;
  return (
    <View style={[styles.outlet, { bottom: bottomInset + SPACING.md }]}>
      <ThemeScope surface="hero">
        <Toast {...toast} />
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
