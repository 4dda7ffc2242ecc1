import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  createCameraDevice,
  emitAppState,
  emitCameraReady,
  listCameraViews,
} from '../../../test/phoneCamera';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { setFlashlightStatus } from '../../features/camera/flashlightState';
import { useCameraAccess } from '../../features/camera/useCameraAccess';
import { ScanScreen } from '../scan/ScanScreen';
import { ToolGrid } from './ToolGrid';

function CameraStatusProbe() {
  return useCameraAccess().status && <Text>Camera status loaded</Text>;
}

async function renderTools(options?: Parameters<typeof createCameraDevice>[0]) {
  const device = createCameraDevice(options);
  await renderWithProviders(
    <>
      <ToolGrid />
      <CameraStatusProbe />
    </>,
    { device, screens: { Scan: ScanScreen } },
  );
  await screen.findByText('Camera status loaded');
  return device;
}

async function turnFlashlightOn() {
  fireEvent.press(screen.getByText('Flashlight'));
  await emitCameraReady();
  expect(listCameraViews()).toMatchObject([{ enableTorch: true, onBarcodeScanned: undefined }]);
}

beforeEach(() => setFlashlightStatus('off'));

test('prompts at the first press, not at launch, and toggles in place', async () => {
  const { requestPermission } = await renderTools({ permission: 'undetermined' });
  expect(requestPermission).not.toHaveBeenCalled();
  await turnFlashlightOn();
  fireEvent.press(screen.getByLabelText('Flashlight on'));
  expect(listCameraViews()).toEqual([]);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('turns off when the app leaves the foreground, and when Scan opens', async () => {
  await renderTools();
  await turnFlashlightOn();
  await emitAppState('background');
  await emitAppState('active');
  expect(listCameraViews()).toEqual([]);

  await turnFlashlightOn();
  fireEvent.press(screen.getByText('Scan'));
  await waitFor(() => expect(listCameraViews()).toMatchObject([{ enableTorch: false }]));
});

// CameraViewModule.swift applies `enableTorch` to a running session only when the prop's value changes.
test('enables the torch only once the session runs, and says so until then', async () => {
  await renderTools();
  fireEvent.press(screen.getByText('Flashlight'));
  await screen.findByText('Turning on…');
  expect(listCameraViews()).toMatchObject([{ enableTorch: false }]);
  await emitCameraReady();
  expect(listCameraViews()).toMatchObject([{ enableTorch: true }]);
  expect(screen.getByText('Flashlight on')).toBeTruthy();
});

test('shows a failed start, and tries again at the next press', async () => {
  await renderTools();
  fireEvent.press(screen.getByText('Flashlight'));
  await screen.findByText('Turning on…');
  await act(async () => listCameraViews()[0].onMountError({ message: 'Camera could not be started' }));
  expect(screen.getByText("It didn't turn on. Tap to try again")).toBeTruthy();
  expect(listCameraViews()).toEqual([]);
  await turnFlashlightOn();
});

test('asks again after one refused prompt', async () => {
  await renderTools({ permission: 'denied' });
  fireEvent.press(screen.getByText('Allow camera for torch'));
  await emitCameraReady();
  expect(await screen.findByText('Flashlight on')).toBeTruthy();
});

test('is disabled with a note that leads to the settings after the permission is blocked', async () => {
  const { services } = await renderTools({ permission: 'undetermined', promptResult: 'blocked' });
  fireEvent.press(screen.getByText('Flashlight'));
  expect(await screen.findByLabelText('Flashlight. Camera permission needed for torch')).toBeDisabled();
  expect(listCameraViews()).toEqual([]);
  fireEvent.press(screen.getByText('Allow camera in Settings'));
  expect(services.links.openSettings).toHaveBeenCalled();
});

test('is hidden on a device without a torch', async () => {
  await renderTools({ hasTorch: false });
  expect(screen.queryByText('Flashlight')).toBeNull();
});
