import { create } from 'zustand';

export const useIsFlashlightOn = create<boolean>(() => false);

export function setFlashlightOn(isOn: boolean): void {
  useIsFlashlightOn.setState(isOn);
}
