import sharp from 'sharp';

export const createBlankImage = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

export const BLANK_PHOTO = await createBlankImage().jpeg().toBuffer();

/** Finds no text, for the tests of every route, which would otherwise each load the OCR engine. */
export const FAKE_TEXT_RECOGNIZER = {
  recognizeText: async () => ({ width: 8, height: 8, lines: [], barcodes: [] }),
  close() {},
};
