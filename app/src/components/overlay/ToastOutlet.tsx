import { memo, type ReactElement, useContext, useEffect, useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { ThemeScope } from '../../context/ThemeContext';
import { Toast } from './Toast';
import { CurrentToastContext, useToast } from './ToastProvider';

function PositionedToast({
  modalId,
  position,
}: {
  modalId?: string;
  position: ViewStyle;
}): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  if (!toast || toast.modalId !== modalId) return null;
  return (
    <View style={[styles.outlet, position]}>
      <ThemeScope surface="hero">
        <Toast {...toast} />
      </ThemeScope>
    </View>
  );
}

/** Renders the current toast at the bottom of its parent. */
export const ToastOutlet = memo(function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactElement {
  return <PositionedToast position={{ bottom: bottomInset + SPACE.md }} />;
});

/** Renders the toasts that start while it is mounted, at the top of a modal, where they cover no main button. */
export function ModalToastOutlet(): ReactElement {
  const modalId = useId();
  const { registerModal } = useToast();
  const { top: topInset } = useSafeAreaInsets();
  useEffect(() => registerModal(modalId), [registerModal, modalId]);
  return <PositionedToast modalId={modalId} position={{ top: topInset + SPACE.sm }} />;
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
