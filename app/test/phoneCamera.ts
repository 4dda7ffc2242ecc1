import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import * as Device from 'expo-device';
import { AppState, type AppStateStatus } from 'react-native';
import { camera } from '../src/services/camera/camera';
import { createTestDevice, type TestDeviceOptions } from './testDevice';

jest.mock('expo-camera', () => ({
  // As in the library, it is a class whose instance takes the pictures.
  CameraView: class extends jest.requireActual('react').Component {
    async takePictureAsync() {
      return { uri: 'file:///cache/Camera/1.jpg' };
    }
    render() {
      return null;
    }
  },
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-device', () => ({ __esModule: true, DeviceType: { PHONE: 1, TABLET: 2 } }));

const PERMISSIONS = {
  undetermined: { status: 'undetermined', canAskAgain: true },
  granted: { status: 'granted', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

interface PhoneOptions extends TestDeviceOptions {
  permission?: keyof typeof PERMISSIONS;
  /** The user's response to the permission prompt. */
  promptResult?: keyof typeof PERMISSIONS;
  hasTorch?: boolean;
  hasCamera?: boolean;
}

/** Creates a test device with the real camera service on mocked Expo modules. */
export function createCameraDevice(options: PhoneOptions = {}) {
  const { permission = 'granted', promptResult = 'granted', hasTorch = true, hasCamera = true } = options;
  let response = PERMISSIONS[permission];
  const requestPermission = jest.fn(async () => (response = PERMISSIONS[promptResult]));
  jest.mocked(AppState.addEventListener).mockClear();
  Object.assign(Camera, {
    getCameraPermissionsAsync: async () => response,
    requestCameraPermissionsAsync: requestPermission,
  });
  Object.assign(jest.requireMock('expo-device'), {
    isDevice: hasCamera,
    deviceType: hasTorch ? Device.DeviceType.PHONE : Device.DeviceType.TABLET,
    modelName: hasTorch ? 'iPhone 15' : 'iPad Air (5th generation)',
    hasPlatformFeatureAsync: async (feature: string) =>
      ({ 'android.hardware.camera.any': hasCamera, 'android.hardware.camera.flash': hasTorch })[feature],
  });
  const device = createTestDevice(options);
  device.services.camera = camera;
  return { ...device, requestPermission };
}

/** Returns the props of each mounted `CameraView`. */
export function listCameraViews() {
  return screen.UNSAFE_queryAllByType(CameraView).map(({ props }) => props);
}

/** Waits for the camera to mount, and then reports that its session runs. */
export async function emitCameraReady() {
  await waitFor(() => expect(listCameraViews()).toHaveLength(1));
  await act(async () => listCameraViews()[0].onCameraReady());
}

export function emitAppState(state: AppStateStatus) {
  const calls = [...jest.mocked(AppState.addEventListener).mock.calls];
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}
