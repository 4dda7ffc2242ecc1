import { calculateCrop, type Crop, type Framing } from './frames';
import { assertPhotoSize, type Photo, PhotoRefusalError, shrinkPhoto } from './photo';

function reduceImage(image: CanvasImageSource, crop: Crop): Promise<Photo> {
  return shrinkPhoto(crop, async (size, quality) => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`Cannot create a canvas of ${size.width} x ${size.height} pixels`);
    // JPEG would make the transparent pixels of a PNG black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      image,
      crop.originX,
      crop.originY,
      crop.width,
      crop.height,
      0,
      0,
      size.width,
      size.height,
    );
    return canvas.toDataURL('image/jpeg', quality);
  });
}

export function takePhoto(video: HTMLVideoElement, framing: Framing): Promise<Photo> {
  return reduceImage(video, calculateCrop({ width: video.videoWidth, height: video.videoHeight }, framing));
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  // Safari sends no event to an input that is outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    for (const type of ['change', 'cancel']) input.addEventListener(type, () => resolve(input.files?.[0]));
    input.click();
  }).finally(() => input.remove());
}

export async function pickPhoto(): Promise<Photo | null> {
  const file = await chooseFile();
  if (!file) return null;
  assertPhotoSize({ byteCount: file.size });
  const image = new Image();
  try {
    // `load` gives the size before the pixels are decoded, so an oversized image is refused at once.
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () =>
        reject(new PhotoRefusalError('not_image', `Cannot decode a file of type "${file.type}"`));
      image.src = URL.createObjectURL(file);
    });
    const size = { width: image.naturalWidth, height: image.naturalHeight };
    assertPhotoSize(size);
    return await reduceImage(image, { ...size, originX: 0, originY: 0 });
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
