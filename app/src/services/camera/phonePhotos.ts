import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { attempt, mapValues } from 'es-toolkit';
import { Dimensions, Platform } from 'react-native';
import { calculateCrop, type Framing, type Size } from './frames';
import { assertPhotoSize, JPEG_URI_PREFIX, type Photo, PhotoRefusalError, shrinkPhoto } from './photo';

/** The camera, the picker and the manipulator each leave a copy in the cache directory, some with a location. */
function deleteCacheFile(uri: string): void {
  attempt(() => new File(uri).delete());
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Android rotates a picture to the phone's orientation, even when the screen's rotation is locked. */
function alignFraming(framing: Framing, imageSize: Size): Framing {
  const isRotated =
    Platform.OS === 'android' && isLandscape(imageSize) !== isLandscape(Dimensions.get('screen'));
  return isRotated ? mapValues(framing, ({ width, height }) => ({ width: height, height: width })) : framing;
}

async function reduceImageFile(uri: string, framing?: Framing): Promise<Photo> {
  const sourceContext = ImageManipulator.manipulate(uri);
  // The garbage collector does not see the size of a native bitmap, so each is released explicitly.
  const nativeObjects: Pick<ImageRef, 'release'>[] = [sourceContext];
  try {
    // Unlike the sizes that the camera and the picker report, this one has the EXIF orientation applied.
    const source = await sourceContext.renderAsync().catch((error: unknown) => {
      throw new PhotoRefusalError('not_image', `Cannot decode ${uri}: ${String(error)}`);
    });
    nativeObjects.push(source);
    const crop = framing
      ? calculateCrop(source, alignFraming(framing, source))
      : { originX: 0, originY: 0, width: source.width, height: source.height };
    return await shrinkPhoto(crop, async (size, compress) => {
      const context = ImageManipulator.manipulate(source);
      const image = await context.crop(crop).resize(size).renderAsync();
      nativeObjects.push(context, image);
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      deleteCacheFile(result.uri);
      return JPEG_URI_PREFIX + result.base64;
    });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export async function takePhoto(cameraView: CameraView, framing: Framing): Promise<Photo> {
  const { uri } = await cameraView.takePictureAsync({ quality: 0.9 });
  return reduceImageFile(uri, framing).finally(() => deleteCacheFile(uri));
}

/** The system's picker runs outside the app, so it needs no permission. */
export async function pickPhoto(): Promise<Photo | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!asset) return null;
  try {
    assertPhotoSize({ byteCount: asset.fileSize, width: asset.width, height: asset.height });
    return await reduceImageFile(asset.uri);
  } finally {
    deleteCacheFile(asset.uri);
  }
}
