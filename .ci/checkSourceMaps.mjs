// Usage: checkSourceMaps.mjs DIRECTORY EXPECTED_SOURCE
// Fails if a source map under DIRECTORY lists a file of dev/, e2e/ or bench/. EXPECTED_SOURCE must be listed,
// so that missing or empty maps cannot pass.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

const [directory, expectedSource] = process.argv.slice(2);
const repositoryRoot = join(import.meta.dirname, '..');
const DEV_SOURCE_PATTERN = /^[./]*(dev|e2e|bench)\/|@coilside\/dev\//;

const sources = readdirSync(directory, { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .map((fileName) => join(directory, fileName))
  .flatMap((mapPath) =>
    JSON.parse(readFileSync(mapPath, 'utf8')).sources.map((source) => {
      const sourcePath = resolve(dirname(mapPath), source);
      return sourcePath.startsWith(`${repositoryRoot}/`) ? sourcePath.slice(repositoryRoot.length) : source;
    }),
  );

assert.ok(
  sources.some((source) => source.endsWith(expectedSource)),
  `No source map under ${directory} lists ${expectedSource}`,
);
const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
assert.ok(devSources.length === 0, `A bundle under ${directory} holds dev code: ${devSources.join(', ')}`);
console.log(`${directory}: ${sources.length} sources, none from dev/`);
