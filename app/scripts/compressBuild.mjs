// Writes the Brotli and gzip variants that the server sends in place of each compressible file of the web build.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|m?js|css|json|svg|ttf|wasm)$/;
const buildDirectory = process.env.WEB_BUILD_DIRECTORY || 'dist';

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

const fileNames = await readdir(buildDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map((fileName) => compressFile(join(buildDirectory, fileName))),
);
