import { readdirSync } from 'node:fs';

// Unlike Jest, Metro tries every variant of `.ts` before any of `.tsx`, so `Map.ts` would hide `Map.android.tsx`.
it('gives each platform-specific file the extension of its default file', () => {
  const fileNames = readdirSync(__dirname, { recursive: true });
  const mismatchedNames = fileNames.filter(
    (fileName) => !fileNames.includes(fileName.replace(/\.(ios|android|native|web)(?=\.tsx?$)/, '')),
  );
  expect(mismatchedNames).toEqual([]);
});
