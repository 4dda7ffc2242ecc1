import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { minBy } from 'es-toolkit';

let isModuleLoaded = false;

/** Returns the barcode nearest to the center of the current frame, since a nameplate has several. */
type FrameDecoder = (video: HTMLVideoElement) => Promise<string | undefined>;

export async function createFrameDecoder(): Promise<FrameDecoder> {
  if (!isModuleLoaded) {
    // The default location is a CDN. A new `locateFile` function also discards a cached, failed download.
    const locateFile = (fileName: string): string => `/vendor/${fileName}`;
    await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
    isModuleLoaded = true;
  }
  const detector = new BarcodeDetector({
    formats: ['qr_code', 'upc_a', 'ean_13', 'code_128', 'code_39', 'data_matrix'],
  });
  return async (video) => {
    const barcode = minBy(await detector.detect(video), ({ boundingBox: { x, y, width, height } }) =>
      Math.hypot(x + (width - video.videoWidth) / 2, y + (height - video.videoHeight) / 2),
    );
    // A UPC-A is reported with the leading zero of its EAN-13 form, which the label does not print.
    const isRetailCode = barcode?.format === 'ean_13' || barcode?.format === 'upc_a';
    return isRetailCode ? barcode.rawValue.replace(/^0(?=\d{12}$)/, '') : barcode?.rawValue;
  };
}
