import { useServices } from '../../context/RuntimeContext';
import { setFlashlightOn, useIsFlashlightOn } from './flashlightState';
import { useCameraAccess } from './useCameraAccess';

interface Flashlight {
  hasTorch: boolean;
  isOn: boolean;
  isDenied: boolean;
  /** Prompts for the camera permission at the first use. */
  toggleFlashlight(): Promise<void>;
}

export function useFlashlight(): Flashlight {
  const { haptics } = useServices();
  const { status, hasTorch, requestPermission } = useCameraAccess();
  const isOn = useIsFlashlightOn();
  return {
    hasTorch,
    isOn,
    isDenied: status === 'denied' || status === 'blocked',
    async toggleFlashlight() {
      haptics.playFeedback('selection');
      setFlashlightOn(!isOn && (status === 'granted' || (await requestPermission()) === 'granted'));
    },
  };
}
