import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { setFlashlightStatus, useFlashlightStatus, useIsFlashlightOn } from './flashlightState';
import { useCameraAccess } from './useCameraAccess';

/** A camera that another app holds can wait without ever reporting an error. */
const START_TIMEOUT_MS = 10_000;

function TorchCamera(): ReactElement {
  const { camera } = useServices();
  const { refreshAccess } = useCameraAccess();
  const { showToast } = useToast();
  const isStarting = useFlashlightStatus() === 'starting';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setFlashlightStatus('off');
    });
    return () => subscription.remove();
  }, []);

  function reportFailure(
    message = "The flashlight didn't turn on. Close other apps that use the camera.",
  ): void {
    refreshAccess();
    setFlashlightStatus('failed');
    showToast({ tone: 'danger', message });
  }

  const reportTimeout = useEffectEvent(() => reportFailure());
  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  async function handleReady(): Promise<void> {
    setFlashlightStatus('on');
    if (!(await camera.hasTorch())) reportFailure('This device has no flashlight.');
  }

  return (
    <View aria-hidden style={styles.hidden}>
      <camera.Preview isTorchOn onReady={() => void handleReady()} onFailure={() => reportFailure()} />
    </View>
  );
}

/** The torch needs a running camera. This one is outside the screens, so the light survives navigation. */
export function FlashlightHost(): ReactElement | null {
  return useIsFlashlightOn() ? <TorchCamera /> : null;
}

const styles = StyleSheet.create({
  // A view that is never drawn gets no preview surface on Android, so neither size nor opacity is 0.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
