import { isCaseCode } from '@coilside/domain';
import { minBy } from 'es-toolkit';
import { prepareZXingModule, readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';

const READER_OPTIONS: ReaderOptions = {
  formats: ['QRCode', 'DataMatrix', 'Code128', 'Code39', 'UPCA', 'UPCE', 'EAN13', 'EAN8', 'ITF'],
  textMode: 'Plain',
};

let isModuleLoaded = false;

/** Returns the barcode nearest to the center of the current frame, since a nameplate has several. */
type FrameDecoder = (video: HTMLVideoElement) => Promise<string | undefined>;

function formatCode({ text, contentType, symbology, symbologyIdentifier }: ReadResult): string {
  // Only the identifier, such as `]C1`, says that `21AB1234CD` is the serial AB1234CD.
  if (contentType === 'GS1') return symbologyIdentifier + text;
  // A UPC is reported with the leading zero of its EAN-13 form, which the label does not print.
  return symbology === 'EANUPC' ? text.replace(/^0(?=\d{12}$)/, '') : text;
}

export async function createFrameDecoder(): Promise<FrameDecoder> {
  if (!isModuleLoaded) {
    // The default location is a CDN. A new `locateFile` function also discards a cached, failed download.
    const locateFile = (fileName: string): string => `/vendor/${fileName}`;
    await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
    isModuleLoaded = true;
  }
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  return async (video) => {
    const { videoWidth: width, videoHeight: height } = video;
    if (!context || width === 0) return undefined;
    Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0);
    const barcodes = await readBarcodes(context.getImageData(0, 0, width, height), READER_OPTIONS);
    const barcode = minBy(
      // A part of an ITF barcode decodes as a shorter number.
      barcodes.filter(({ format, text }) => format !== 'ITF' || isCaseCode(text)),
      ({ position: { topLeft, bottomRight } }) =>
        Math.hypot(topLeft.x + bottomRight.x - width, topLeft.y + bottomRight.y - height),
    );
    return barcode && formatCode(barcode);
  };
}
