import { create } from 'zustand';

export type FlashlightStatus = 'off' | 'starting' | 'on' | 'failed';

export const useFlashlightStatus = create<FlashlightStatus>(() => 'off');

/** True from the tap on, while the flashlight holds the camera. */
export function useIsFlashlightOn(): boolean {
  return useFlashlightStatus((status) => status === 'starting' || status === 'on');
}

export function setFlashlightStatus(status: FlashlightStatus): void {
  useFlashlightStatus.setState(status);
}
