import type { Quad } from '@coilside/domain';
import {
  createRectangle,
  interpolateQuad,
  mapQuad,
  measureBounds,
  measureDirection,
  measureQuad,
  type RecognizedLine,
  type RecognizedText,
  rotatePoint,
} from '@coilside/domain/nameplate';
import { medianBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { Image } from 'paddleocr';
import sharp from 'sharp';
import { reducePhoto } from '../photoFile';
import { DETECTION_SIZE, type OcrEngine } from './ocrEngine';
import { CHANNEL_COUNT, sampleQuad } from './sampleQuad';

const ORIENTATION_SAMPLE_COUNT = 4;
/** Lines that read with this mean probability are upright, so the other orientation is not tried. */
const UPRIGHT_PROBABILITY = 0.93;
/** In pixels at DETECTION_SIZE. Detection merges or misses lines that are lower. */
const MIN_DETECTED_LINE_HEIGHT = 26;
const MIN_USEFUL_ZOOM = 1.35;
/** Together they bound the time for a page of fine print, and on a slow host. The tallest lines are read first. */
const MAX_LINE_COUNT = 120;
const MAX_RECOGNITION_MS = 20_000;

/** Makes the corner `turnCount` steps clockwise the first one. */
function turnQuad(quad: Quad, turnCount: number): Quad {
  return [...quad.slice(turnCount), ...quad.slice(0, turnCount)] as Quad;
}

async function recognizeLines(engine: OcrEngine, image: Image, quads: Quad[]): Promise<RecognizedLine[]> {
  const lines: RecognizedLine[] = [];
  const deadline = performance.now() + MAX_RECOGNITION_MS;
  for (const corners of quads) {
    if (performance.now() > deadline) break;
    lines.push({ ...(await engine.recognizeLine(image, corners)), corners });
  }
  return lines;
}

/** Returns the number of quarter turns of the text: the shapes of `quads` leave two, and sample lines decide. */
async function findTurnCount(engine: OcrEngine, image: Image, quads: Quad[]): Promise<number> {
  const turnCount = sumBy(quads.map(measureQuad), ({ width, height }) => height - width) > 0 ? 1 : 0;
  // Lines of about 10 characters: shorter ones read alike both ways, and longer ones take longer.
  const samples = sortBy(quads, [
    (quad) => {
      const { width, height } = measureQuad(turnQuad(quad, turnCount));
      return Math.abs(Math.log(width / height / 5));
    },
  ]).slice(0, ORIENTATION_SAMPLE_COUNT);
  async function scoreOrientation(count: number): Promise<{ total: number; mean: number }> {
    const lines = await recognizeLines(
      engine,
      image,
      samples.map((quad) => turnQuad(quad, count)),
    );
    const characters = lines.flatMap((line) => line.characters);
    return {
      total: sumBy(characters, ({ probability }) => probability ** 3),
      mean: sumBy(characters, ({ probability }) => probability) / characters.length,
    };
  }
  const upright = await scoreOrientation(turnCount);
  if (upright.mean >= UPRIGHT_PROBABILITY) return turnCount;
  return (await scoreOrientation(turnCount + 2)).total > upright.total ? turnCount + 2 : turnCount;
}

/** Finds the lines, and then finds them again in an upright enlargement if they are turned or small. */
async function locateLines(engine: OcrEngine, image: Image): Promise<Quad[]> {
  const detectedQuads = await engine.detectLines(image);
  if (detectedQuads.length === 0) return [];
  const turnCount = await findTurnCount(engine, image, detectedQuads);
  const quads = detectedQuads.map((quad) => turnQuad(quad, turnCount));

  const lineHeight = medianBy(quads, (quad) => measureQuad(quad).height);
  const direction = measureDirection(quads);
  const { left, top, right, bottom } = measureBounds(quads.flat(), direction);
  const margin = 2 * lineHeight;
  const region = mapQuad(
    createRectangle(left - margin, top - margin, right + margin, bottom + margin),
    (point) => rotatePoint(point, direction),
  );
  const { width, height } = measureQuad(region);
  const imageScale = DETECTION_SIZE / Math.max(image.width, image.height);
  const regionScale = DETECTION_SIZE / Math.max(width, height);
  const isSmall =
    lineHeight * imageScale < MIN_DETECTED_LINE_HEIGHT && regionScale / imageScale >= MIN_USEFUL_ZOOM;
  if (turnCount % 2 === 0 && !isSmall) return quads;

  const enlargement = sampleQuad(
    image,
    region,
    Math.ceil(width * regionScale),
    Math.ceil(height * regionScale),
  );
  return (await engine.detectLines(enlargement)).map((quad) =>
    mapQuad(quad, ({ x, y }) =>
      interpolateQuad(region, { x: x / enlargement.width, y: y / enlargement.height }),
    ),
  );
}

export async function recognizePhoto(engine: OcrEngine, file: Uint8Array): Promise<RecognizedText> {
  // A small photo is enlarged: Lanczos keeps its characters sharper than the bilinear sampling of a line would.
  const decoded = await (
    await reducePhoto(file)
  )
    .raw()
    .toBuffer({ resolveWithObject: true })
    // A valid header with corrupt pixel data is an unreadable photo.
    .catch(() => null);
  if (!decoded) return { width: 1, height: 1, lines: [], barcodes: [] };

  const { width, height } = decoded.info;
  const image = new Image(width, height, CHANNEL_COUNT, decoded.data);
  const quads = sortBy(await locateLines(engine, image), [(quad) => -measureQuad(quad).height]);
  const lines = await recognizeLines(engine, image, quads.slice(0, MAX_LINE_COUNT));
  const grayImage = sharp(decoded.data, { raw: { width, height, channels: CHANNEL_COUNT } }).toColourspace(
    'b-w',
  );
  const barcodes = await engine.decodeBarcodes(await grayImage.png({ compressionLevel: 0 }).toBuffer());
  return { width, height, lines: lines.filter(({ text }) => /[A-Z\d]/.test(text)), barcodes: uniq(barcodes) };
}
