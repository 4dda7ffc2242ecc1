import { pickPhoto } from './browserPhotos';
import { openCameraTrack, readTorchCapability } from './browserStream';
import { CameraPreview } from './CameraPreview';
import type { CameraProvider, CameraStatus } from './CameraProvider';

const STATUS_BY_ERROR_NAME: Record<string, CameraStatus> = {
  NotAllowedError: 'denied',
  NotSupportedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
};

// The Permissions API still reports `prompt` after a one-time grant or a dismissed prompt.
let lastRequestStatus: CameraStatus = 'undetermined';

async function hasCamera(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput');
}

async function getStatus(): Promise<CameraStatus> {
  if (!isSecureContext) return 'insecure';
  // Firefox before version 132 rejects this permission name.
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  if (permission?.state === 'denied') return 'blocked';
  if (!(await hasCamera())) return 'missing';
  return permission?.state === 'granted' ? 'granted' : lastRequestStatus;
}

export const camera: CameraProvider = {
  getStatus,
  // A browser prompts at the first stream request.
  async requestPermission() {
    try {
      (await openCameraTrack()).stop();
      lastRequestStatus = 'granted';
    } catch (error) {
      // Any other error, such as a busy camera, means that the permission was granted. `Preview` reports that error.
      lastRequestStatus = STATUS_BY_ERROR_NAME[(error as Error).name] ?? 'granted';
    }
    return getStatus();
  },
  hasTorch: async () => isSecureContext && readTorchCapability() && hasCamera(),
  pickPhoto,
  Preview: CameraPreview,
};
