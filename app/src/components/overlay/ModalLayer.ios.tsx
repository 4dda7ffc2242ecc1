import { omit } from 'es-toolkit';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';

/** The native container of each open layer, by the layer's id. */
const useContainerStore = create<Record<string, 'modal' | 'overlay'>>(() => ({}));

/** Returns the function that unregisters the layer. */
function registerLayer(layerId: string): () => void {
  const isFirstLayer = Object.keys(useContainerStore.getState()).length === 0;
  // iOS hides the keyboard for a new modal, but would leave it above an overlay.
  if (!isFirstLayer) Keyboard.dismiss();
  useContainerStore.setState({ [layerId]: isFirstLayer ? 'modal' : 'overlay' });
  return () => useContainerStore.setState((containers) => omit(containers, [layerId]), true);
}

/**
 * Only the first open layer is a `Modal`; each further one is an overlay, which has no view controller.
 * iOS does not present a second `Modal` beside the first. If one closes together with another inside it, its
 * transparent view controller stays and takes every touch (https://github.com/react/react-native/issues/54856).
 * An overlay also covers system dialogs such as the share sheet, so open those only from the first layer.
 */
export function ModalLayer(props: ModalWindowProps): ReactNode {
  const { visible, children } = props;
  const layerId = useId();
  const container = useContainerStore((containers) => containers[layerId]);

  useLayoutEffect(() => (visible ? registerLayer(layerId) : undefined), [visible, layerId]);

  if (!visible || !container) return null;
  if (container === 'modal') return <ModalWindow {...props} />;
  return (
    <FullWindowOverlay>
      {/* As in `Modal`, a touch must not bubble to a control that contains this layer. */}
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
