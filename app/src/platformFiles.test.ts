import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const fileNames = readdirSync(__dirname, { recursive: true });

// Unlike Jest, Metro tries every variant of `.ts` before any of `.tsx`, so `Map.ts` would hide `Map.android.tsx`.
it('gives each platform-specific file the extension of its default file', () => {
  const mismatchedNames = fileNames.filter(
    (fileName) => !fileNames.includes(fileName.replace(/\.(ios|android|native|web)(?=\.tsx?$)/, '')),
  );
  expect(mismatchedNames).toEqual([]);
});

it('lists each directory with code for one phone platform among the Android roots of Jest', () => {
  const configText = readFileSync(path.join(__dirname, '../jest.config.js'), 'utf8');
  const isAndroidRoot = (directory) =>
    directory !== '.' && (configText.includes(`'${directory}'`) || isAndroidRoot(path.dirname(directory)));
  const platformFileNames = fileNames
    .filter((fileName) => /\.tsx?$/.test(fileName) && fileName !== path.basename(__filename))
    .filter((fileName) =>
      /[.'](ios|android)[.']|\b(ios|android):/.test(
        fileName + readFileSync(path.join(__dirname, fileName), 'utf8'),
      ),
    );
  expect(platformFileNames).toContain('screens/stores/map/StoreMap.android.tsx');
  expect(platformFileNames.filter((fileName) => !isAndroidRoot(path.dirname(fileName)))).toEqual([]);
});
