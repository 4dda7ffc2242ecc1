import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useBrowserBack } from './useBrowserBack';

export interface ModalWindowProps {
  visible: boolean;
  /** The accessible name. */
  label: string;
  /** Called for Escape, and for Back on Android and in a browser. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** React Native's `Modal`, transparent and as large as the window. */
export function ModalWindow({ label, ...modalProps }: ModalWindowProps): ReactElement {
  useBrowserBack(modalProps.visible, modalProps.onRequestClose);
  return (
    <Modal
      {...modalProps}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present a modal while another one fades out, and React Native does not retry.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
    />
  );
}
