import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createCameraDevice, emitAppState, listCameraViews } from '../../../test/phoneCamera';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { setFlashlightOn } from '../../features/camera/flashlightState';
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
  await waitFor(() =>
    expect(listCameraViews()).toMatchObject([{ enableTorch: true, onBarcodeScanned: undefined }]),
  );
}

beforeEach(() => setFlashlightOn(false));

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

test('is disabled with a note after the permission is denied', async () => {
  await renderTools({ permission: 'undetermined', promptResult: 'blocked' });
  fireEvent.press(screen.getByText('Flashlight'));
  expect(await screen.findByLabelText('Flashlight. Camera permission needed for torch')).toBeDisabled();
  expect(listCameraViews()).toEqual([]);
});

test('is hidden on a device without a torch', async () => {
  await renderTools({ hasTorch: false });
  expect(screen.queryByText('Flashlight')).toBeNull();
});
