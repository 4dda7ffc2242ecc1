// Writes the web app's text fonts to public/vendor/fonts as WOFF2 subsets. The complete fonts total 1 MB.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import subsetFont from 'subset-font';

const INTER_WEIGHTS = ['500Medium', '700Bold', '800ExtraBold'];
/** Inclusive. The browser draws any other character in a system font. */
const TEXT_RANGES = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x1a0, 0x1b0], // Vietnamese
  [0x1ea0, 0x1ef9],
  [0x391, 0x3c9], // Greek, for units
  [0x2000, 0x2265], // Punctuation, subscripts, currencies, fractions, arrows and operators
];

const require = createRequire(import.meta.url);
const outputDirectory = join(import.meta.dirname, '../public/vendor/fonts');
const text = String.fromCodePoint(...TEXT_RANGES.flatMap(([first, last]) => range(first, last + 1)));

await mkdir(outputDirectory, { recursive: true });
for (const weight of INTER_WEIGHTS) {
  const font = await readFile(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const subset = await subsetFont(font, text, { targetFormat: 'woff2' });
  await writeFile(join(outputDirectory, `Inter_${weight}.woff2`), subset);
}
