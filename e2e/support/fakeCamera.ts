import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwip from 'bwip-js/node';
import { PNG } from 'pngjs';
import { buildLaunchOptions } from './chromium';
import { test } from './fixtures';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const LUMA_LENGTH = FRAME_WIDTH * FRAME_HEIGHT;

/** Writes a one-frame YUV4MPEG2 video of a barcode. `symbology` is a bwip-js `bcid`. */
async function writeBarcodeVideo(filePath: string, symbology: string, text: string) {
  const image = PNG.sync.read(
    await bwip.toBuffer({ bcid: symbology, text, scale: 2, backgroundcolor: 'FFFFFF' }),
  );
  const planes = Buffer.alloc(LUMA_LENGTH * 1.5, 128).fill(255, 0, LUMA_LENGTH);
  const left = Math.floor((FRAME_WIDTH - image.width) / 2);
  const top = Math.floor((FRAME_HEIGHT - image.height) / 2);
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      planes[(top + y) * FRAME_WIDTH + left + x] = image.data[(y * image.width + x) * 4]!;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(filePath, Buffer.concat([Buffer.from(header), planes]));
}

/** `test` with a fake camera. Call `showBarcode` while the camera is stopped: Chromium reads the file at each start. */
export const cameraTest = test.extend<
  { showBarcode: (symbology: string, text: string) => Promise<void> },
  { videoPath: string }
>({
  videoPath: [
    async ({ browserName }, use) => {
      const directory = await mkdtemp(join(tmpdir(), `coilside-${browserName}-camera-`));
      const videoPath = join(directory, 'barcode.y4m');
      await writeBarcodeVideo(videoPath, 'qrcode', 'initial frame');
      await use(videoPath);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ videoPath }, use) =>
      use(
        buildLaunchOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      ),
    { scope: 'worker' },
  ],
  showBarcode: ({ videoPath }, use) =>
    use((symbology, text) => writeBarcodeVideo(videoPath, symbology, text)),
});
