import { type ReactElement, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { setFlashlightOn, useIsFlashlightOn } from './flashlightState';
import { useCameraAccess } from './useCameraAccess';

function TorchCamera(): ReactElement {
  const { camera } = useServices();
  const { refreshAccess } = useCameraAccess();
  const { showToast } = useToast();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setFlashlightOn(false);
    });
    return () => subscription.remove();
  }, []);

  function reportFailure(message: string): void {
    refreshAccess();
    setFlashlightOn(false);
    showToast({ tone: 'danger', message });
  }

  async function verifyTorch(): Promise<void> {
    if (!(await camera.hasTorch())) reportFailure('This device has no flashlight.');
  }

  return (
    <View aria-hidden style={styles.hidden}>
      <camera.Preview
        isTorchOn
        onReady={() => void verifyTorch()}
        onFailure={() =>
          reportFailure("The flashlight didn't turn on. Close other apps that use the camera.")
        }
      />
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
