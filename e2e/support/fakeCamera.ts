import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Nameplate, renderNameplate } from '@coilside/dev/sampleData/renderNameplate';
import { type Page, test } from '@playwright/test';
import bwip from 'bwip-js/node';
import { PNG } from 'pngjs';
import sharp from 'sharp';

/** The size that the app asks for. Chromium would crop a taller frame. */
const FULL_HD_SIZE = { width: 1920, height: 1080 };

/** Writes a one-frame YUV4MPEG2 video with the PNG `file` in gray at its center. */
async function writeImageVideo(
  filePath: string,
  file: Buffer,
  { width, height } = { width: 640, height: 480 },
) {
  const image = PNG.sync.read(file);
  const planes = Buffer.alloc(width * height * 1.5, 128).fill(255, 0, width * height);
  const left = Math.floor((width - image.width) / 2);
  const top = Math.floor((height - image.height) / 2);
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      planes[(top + y) * width + left + x] = image.data[(y * image.width + x) * 4]!;
    }
  }
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(filePath, Buffer.concat([Buffer.from(header), planes]));
}

/** `symbology` is a bwip-js `bcid`. */
async function writeBarcodeVideo(filePath: string, symbology: string, text: string) {
  await writeImageVideo(
    filePath,
    await bwip.toBuffer({ bcid: symbology, text, scale: 2, backgroundcolor: 'FFFFFF' }),
  );
}

/** The plate fills the framing guide of a phone. */
async function writePlateVideo(filePath: string, plate: Nameplate) {
  const image = sharp(await renderNameplate(plate, { width: 1400, height: 1900 })).resize({
    height: FULL_HD_SIZE.height,
  });
  await writeImageVideo(filePath, await image.toBuffer(), FULL_HD_SIZE);
}

/** Presses the button `label`, and gives `buffer` to the file dialog that it opens. */
export async function chooseFile(page: Page, label: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: label }).click(),
  ]);
  await fileChooser.setFiles({ name: 'plate.png', mimeType: 'image/png', buffer });
}

/** `test` with a fake camera. Change its image while the camera is stopped: Chromium reads the file at each start. */
export const cameraTest = test.extend<
  {
    showBarcode: (symbology: string, text: string) => Promise<void>;
    showPlate: (plate: Nameplate) => Promise<void>;
  },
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
    ({ launchOptions, videoPath }, use) => {
      const cameraArgs = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      return use({ ...launchOptions, args: [...launchOptions.args!, ...cameraArgs] });
    },
    { scope: 'worker' },
  ],
  showBarcode: ({ videoPath }, use) =>
    use((symbology, text) => writeBarcodeVideo(videoPath, symbology, text)),
  showPlate: ({ videoPath }, use) => use((plate) => writePlateVideo(videoPath, plate)),
});
