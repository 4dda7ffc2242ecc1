import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

/** Node.js takes longer to resolve the hundreds of files of these libraries than most admin commands take to run. */
const BUNDLED_PACKAGES = [
  '@coilside/domain',
  '@date-fns/tz',
  'date-fns',
  'es-toolkit',
  'kysely',
  'zod',
  'zod-openapi',
];

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/integrations/ocr/ocrWorker.ts', 'src/jobs/importWorker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
