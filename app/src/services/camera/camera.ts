import { Camera, type PermissionResponse } from 'expo-camera';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { convertPermission } from '../convertPermission';
import { CameraPreview } from './CameraPreview';
import type { CameraProvider, CameraStatus } from './CameraProvider';
import { pickPhoto } from './phonePhotos';

// Expo does not expose AVCaptureDevice.hasTorch. Every iPhone has a torch; of the iPads, only these do.
const IPAD_WITH_TORCH_PATTERN = /^iPad (Pro|mini \((6th|7th|A\d))/i;

async function hasCamera(): Promise<boolean> {
  return Platform.OS === 'android'
    ? Device.hasPlatformFeatureAsync('android.hardware.camera.any')
    : Device.isDevice;
}

async function resolveStatus(readPermission: () => Promise<PermissionResponse>): Promise<CameraStatus> {
  return (await hasCamera()) ? convertPermission(await readPermission()) : 'missing';
}

export const camera: CameraProvider = {
  getStatus: () => resolveStatus(Camera.getCameraPermissionsAsync),
  requestPermission: () => resolveStatus(Camera.requestCameraPermissionsAsync),
  async hasTorch() {
    if (Platform.OS === 'android') return Device.hasPlatformFeatureAsync('android.hardware.camera.flash');
    const isPhone = Device.deviceType === Device.DeviceType.PHONE;
    return Device.isDevice && (isPhone || IPAD_WITH_TORCH_PATTERN.test(Device.modelName ?? ''));
  },
  pickPhoto,
  Preview: CameraPreview,
};
