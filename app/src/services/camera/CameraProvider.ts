import type { ComponentType } from 'react';
import type { Framing } from './frames';
import type { Photo } from './photo';

/**
 * `denied` can be requested again; `blocked` changes only in the system's or browser's settings.
 * `missing`: the device has no camera. `insecure`: the page's origin is not a secure context.
 */
export type CameraStatus = 'undetermined' | 'granted' | 'denied' | 'blocked' | 'missing' | 'insecure';

/** `decoder`: a browser could not download the barcode decoder. */
export type CameraFailure = 'camera' | 'decoder';

export interface RunningCamera {
  takePhoto(framing: Framing): Promise<Photo>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in the scan frame. Adding or removing it restarts the camera on Android. */
  onCode?: (code: string) => void;
  /** Called when the camera has started. `CameraProvider.hasTorch` can change at this point. */
  onReady: (camera: RunningCamera) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface CameraProvider {
  /** Never prompts. */
  getStatus(): Promise<CameraStatus>;
  requestPermission(): Promise<CameraStatus>;
  /** Never prompts. */
  hasTorch(): Promise<boolean>;
  /** Opens the photo library. Resolves to null if the user cancels, and can reject with PhotoRefusalError. */
  pickPhoto(): Promise<Photo | null>;
  /** Fills its parent, and runs the rear camera while it is mounted. Mount at most one at a time. */
  Preview: ComponentType<CameraPreviewProps>;
}
