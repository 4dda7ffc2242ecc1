// Preloaded by `npm start` and `npm run admin`, whose entry points exist only after a build.
import { existsSync } from 'node:fs';

if (!existsSync(new URL('../dist/main.js', import.meta.url))) {
  console.error(
    'The server is not built. Run "npm ci" and then "npm run build" (or "npm run build -w server").',
  );
  process.exit(1);
}
