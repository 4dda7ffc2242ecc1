import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT, REDUCED_PHOTO_SIZE } from '@coilside/domain';
import type { Size } from './frames';

/** A JPEG without metadata. `uri` is a `data:` URI, so there is no file or object URL to release. */
export interface Photo extends Size {
  uri: string;
}

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** About 300 KB in base64, which takes a few seconds to send on one bar. */
const TARGET_URI_LENGTH = (320_000 * 4) / 3;
/** Pixels on the longer side, and JPEG quality. Small print survives a low quality better than a small size. */
const ENCODINGS = [
  [REDUCED_PHOTO_SIZE, 0.8],
  [REDUCED_PHOTO_SIZE, 0.55],
  [1280, 0.5],
] as const;
const SMALLEST_ENCODING = [960, 0.4] as const;

export class PhotoRefusalError extends Error {
  constructor(
    readonly reason: 'not_image' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}

export function assertPhotoSize({
  byteCount = 0,
  width = 0,
  height = 0,
}: Partial<Size & { byteCount: number }>): void {
  if (byteCount > MAX_PHOTO_BYTE_COUNT || width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new PhotoRefusalError(
      'too_large',
      `The image has ${byteCount} bytes and ${width} x ${height} pixels`,
    );
  }
}

/** Calls `encodeImage` with ever smaller settings until its JPEG `data:` URI has the target size. */
export async function shrinkPhoto(
  imageSize: Size,
  encodeImage: (size: Size, quality: number) => Promise<string>,
): Promise<Photo> {
  async function encodePhoto(maxLength: number, quality: number): Promise<Photo> {
    const scale = Math.min(1, maxLength / Math.max(imageSize.width, imageSize.height));
    const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
    const size = { width: scaleLength(imageSize.width), height: scaleLength(imageSize.height) };
    return { ...size, uri: await encodeImage(size, quality) };
  }
  for (const [maxLength, quality] of ENCODINGS) {
    const photo = await encodePhoto(maxLength, quality);
    if (photo.uri.length <= TARGET_URI_LENGTH) return photo;
  }
  return encodePhoto(...SMALLEST_ENCODING);
}

export function convertToBytes({ uri }: Photo): Uint8Array {
  return Uint8Array.from(atob(uri.slice(JPEG_URI_PREFIX.length)), (character) => character.charCodeAt(0));
}
