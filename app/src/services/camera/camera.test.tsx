import { act, render } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { emitCameraReady, listCameraViews } from '../../../test/phoneCamera';
import { camera } from './camera';

const mockNative = {
  imageSize: { width: 3000, height: 4000 },
  crops: [],
  deletedUris: [],
  openObjectCount: 0,
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { delete: () => mockNative.deletedUris.push(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => {
  function createSharedObject(members) {
    mockNative.openObjectCount += 1;
    return Object.assign(members, { release: () => (mockNative.openObjectCount -= 1) });
  }
  function manipulate(source) {
    let { width, height } = typeof source === 'string' ? mockNative.imageSize : source;
    const context = createSharedObject({
      crop(crop) {
        // CropTransformer.kt throws for a rectangle that leaves the image.
        if (crop.originX + crop.width > width || crop.originY + crop.height > height)
          throw new Error('Invalid crop');
        mockNative.crops.push(crop);
        return context;
      },
      resize(size) {
        ({ width, height } = size);
        return context;
      },
      async renderAsync() {
        if (width === 0) throw new Error('Could not load the image');
        const saveAsync = async ({ compress }) => ({
          uri: 'file:///cache/ImageManipulator/1.jpg',
          base64: 'A'.repeat((width * height * compress) / 3),
        });
        return createSharedObject({ width, height, saveAsync });
      },
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

async function startCamera() {
  const [onCode, onReady] = [jest.fn(), jest.fn()];
  render(<camera.Preview isTorchOn={false} onCode={onCode} onReady={onReady} onFailure={jest.fn()} />);
  await emitCameraReady();
  listCameraViews()[0].onLayout({ nativeEvent: { layout: { width: 400, height: 600 } } });
  return { onCode, runningCamera: onReady.mock.calls[0][0] };
}

function chooseAsset(asset) {
  const assets = [
    { uri: 'file:///cache/ImagePicker/1.jpg', fileSize: 4e6, ...mockNative.imageSize, ...asset },
  ];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() =>
  Object.assign(mockNative, { imageSize: { width: 3000, height: 4000 }, crops: [], deletedUris: [] }),
);
afterEach(() => jest.useRealTimers());

// BarcodeAnalyzer.kt reports only `barcodes.first()`, and ExpoCameraZXingProvider.swift sends no bounds.
test.each([
  ['outside the frame', { origin: { x: 100, y: 40 }, size: { width: 200, height: 40 } }, []],
  ['inside the frame', { origin: { x: 100, y: 270 }, size: { width: 200, height: 40 } }, [['AB1234CD']]],
  ['without bounds', undefined, [['AB1234CD']]],
])('decides on the only barcode of an image, %s', async (_name, bounds, expectedCalls) => {
  const { onCode } = await startCamera();
  jest.useFakeTimers();
  listCameraViews()[0].onBarcodeScanned({ data: 'AB1234CD', bounds });
  act(() => jest.advanceTimersByTime(500));
  expect(onCode.mock.calls).toEqual(expectedCalls);
});

describe('a photo', () => {
  const framing = { viewSize: { width: 400, height: 500 }, frameSize: { width: 300, height: 200 } };

  test('is cropped to the frame, shrunk to about 300 KB, and leaves no file or bitmap', async () => {
    const photo = await (await startCamera()).runningCamera.takePhoto(framing);
    expect(mockNative.crops[0]).toEqual({ originX: 206, originY: 1137, width: 2588, height: 1725 });
    expect(photo).toMatchObject({ width: 1600, height: 1066 });
    expect(photo.uri.length * 0.75).toBeLessThan(320_000);
    expect(mockNative.deletedUris).toEqual(
      expect.arrayContaining(['file:///cache/Camera/1.jpg', 'file:///cache/ImageManipulator/1.jpg']),
    );
    expect(mockNative.openObjectCount).toBe(0);
  });

  // ExpoCameraView.kt sets `targetRotation` from the orientation sensor. iOS crops the picture to the view.
  test('follows a phone that is held sideways under a locked screen, on Android', async () => {
    mockNative.imageSize = { width: 4000, height: 3000 };
    const { width, height } = await (await startCamera()).runningCamera.takePhoto(framing);
    expect(height > width).toBe(Platform.OS === 'android');
  });

  test('from the library is kept whole', async () => {
    chooseAsset({});
    expect(await camera.pickPhoto()).toMatchObject({ width: 1200, height: 1600 });
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await camera.pickPhoto()).toBeNull();
  });

  test.each([
    ['too_large', { fileSize: 11e6 }],
    ['too_large', { width: 12_000, height: 9000 }],
    ['not_image', {}],
  ])('from the library is refused as %s', async (reason, asset) => {
    mockNative.imageSize = { width: 0, height: 0 };
    chooseAsset(asset);
    await expect(camera.pickPhoto()).rejects.toMatchObject({ reason });
    expect(mockNative.deletedUris).toEqual(['file:///cache/ImagePicker/1.jpg']);
  });
});
