import { useServices } from '../../context/RuntimeContext';
import type { CameraStatus } from '../../services/camera/CameraProvider';
import {
  type FlashlightStatus,
  setFlashlightStatus,
  useFlashlightStatus,
  useIsFlashlightOn,
} from './flashlightState';
import { useCameraAccess } from './useCameraAccess';

interface Flashlight {
  hasTorch: boolean;
  status: FlashlightStatus;
  cameraStatus: CameraStatus | undefined;
  /** Prompts for the camera permission unless it is granted. */
  toggleFlashlight(): Promise<void>;
}

export function useFlashlight(): Flashlight {
  const { haptics } = useServices();
  const { status: cameraStatus, hasTorch, requestPermission } = useCameraAccess();
  const isOn = useIsFlashlightOn();
  return {
    hasTorch,
    status: useFlashlightStatus(),
    cameraStatus,
    async toggleFlashlight() {
      haptics.playFeedback('selection');
      const turnsOn = !isOn && (cameraStatus === 'granted' || (await requestPermission()) === 'granted');
      setFlashlightStatus(turnsOn ? 'starting' : 'off');
    },
  };
}
