// Copies the files that the web app loads by URL into public/vendor, so that it needs no CDN.
import { cp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { ZXING_WASM_VERSION } from 'zxing-wasm/reader';

const PDFJS_PATHS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
  'LICENSE',
];

const require = createRequire(import.meta.url);
const vendorDirectory = join(import.meta.dirname, '../public/vendor');
const pdfjsDirectory = dirname(require.resolve('pdfjs-dist/package.json'));
const zxingPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

await rm(vendorDirectory, { recursive: true, force: true });
await cp(zxingPath, join(vendorDirectory, basename(zxingPath)));
for (const path of PDFJS_PATHS) {
  await cp(join(pdfjsDirectory, path), join(vendorDirectory, 'pdfjs', basename(path)), { recursive: true });
}
// public/installRelease.js compares these between releases.
const versions = { pdfjs: require('pdfjs-dist/package.json').version, zxing: ZXING_WASM_VERSION };
await writeFile(join(vendorDirectory, 'versions.json'), JSON.stringify(versions));
