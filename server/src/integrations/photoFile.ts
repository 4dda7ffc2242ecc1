import {
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_PIXEL_COUNT,
  PHOTO_CONTENT_TYPES,
  REDUCED_PHOTO_SIZE,
} from '@coilside/domain';
import { fileTypeFromBuffer } from 'file-type';
import type { ResizeOptions, Sharp } from 'sharp';
import { ApiError } from '../ApiError';

/** Imports sharp on demand, since most server processes handle no photo for hours. */
async function openImage(file: Uint8Array): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // `assertPhoto` checks the pixel count, with a message that names the size.
  return sharp(file, { autoOrient: true, failOn: 'none', limitInputPixels: false });
}

function rejectCorruptImage(): never {
  throw new ApiError(415, 'unsupported_image', 'The body must be a JPEG, PNG or WebP image, but is corrupt');
}

/** Rejects unless `file` is a supported image within the pixel limit. It reads only the header. */
export async function assertPhoto(file: Buffer): Promise<void> {
  const contentType = (await fileTypeFromBuffer(file).catch(rejectCorruptImage))?.mime;
  if (!PHOTO_CONTENT_TYPES.includes(contentType ?? '')) {
    const received = contentType ?? `${file.length} bytes of another kind`;
    throw new ApiError(
      415,
      'unsupported_image',
      `The body must be a JPEG, PNG or WebP image, received ${received}`,
    );
  }
  const { width, height } = await (await openImage(file)).metadata().catch(rejectCorruptImage);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    const detail = `The image must have at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width} x ${height}`;
    throw new ApiError(413, 'image_too_large', detail);
  }
}

/** Returns a pipeline that yields `file` upright, in RGB and within REDUCED_PHOTO_SIZE. It must pass `assertPhoto`. */
export async function reducePhoto(file: Uint8Array, options: ResizeOptions = {}): Promise<Sharp> {
  return (await openImage(file))
    .resize(REDUCED_PHOTO_SIZE, REDUCED_PHOTO_SIZE, { fit: 'inside', ...options })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

/** Encodes only the pixels of `file` as a new JPEG, which leaves out the location and all other metadata. */
export async function stripPhoto(file: Buffer): Promise<Buffer> {
  return (await reducePhoto(file, { withoutEnlargement: true })).jpeg().toBuffer().catch(rejectCorruptImage);
}
