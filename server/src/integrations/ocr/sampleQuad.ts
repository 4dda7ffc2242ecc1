import type { Quad } from '@coilside/domain';
import { interpolateQuad } from '@coilside/domain/nameplate';
import { clamp } from 'es-toolkit';
import { Image } from 'paddleocr';

export const CHANNEL_COUNT = 3;

/**
 * Straightens `quad` of the RGB `image` to `width` by `height` pixels, with bilinear sampling. It replaces
 * `Image.cropRotated`, which turns every tall crop on its side, a single digit included.
 */
export function sampleQuad(image: Image, quad: Quad, width: number, height: number): Image {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const rowLength = image.width * CHANNEL_COUNT;
  const blendPair = (index: number, weight: number): number =>
    (image.data[index] ?? 0) * (1 - weight) + (image.data[index + CHANNEL_COUNT] ?? 0) * weight;

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const point = interpolateQuad(quad, { x: (column + 0.5) / width, y: (row + 0.5) / height });
      const x = clamp(point.x, 0, image.width - 1);
      const y = clamp(point.y, 0, image.height - 1);
      const sourceIndex = Math.floor(y) * rowLength + Math.floor(x) * CHANNEL_COUNT;
      const [weightX, weightY] = [x - Math.floor(x), y - Math.floor(y)];
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[(row * width + column) * CHANNEL_COUNT + channel] =
          blendPair(sourceIndex + channel, weightX) * (1 - weightY) +
          blendPair(sourceIndex + rowLength + channel, weightX) * weightY;
      }
    }
  }
  return new Image(width, height, CHANNEL_COUNT, pixels);
}
