// Writes the service worker that starts the web build without a network. It never handles /api.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const IMPORTED_SCRIPTS = ['installRelease.js', 'openNotification.js'];
const buildDirectory = process.env.WEB_BUILD_DIRECTORY || 'dist';

const { count, size, warnings } = await generateSW({
  swDest: join(buildDirectory, 'serviceWorker.js'),
  globDirectory: buildDirectory,
  globPatterns: ['**/*'],
  globIgnores: [
    'metadata.json',
    '**/*.{map,br,gz}',
    '**/LICENSE*',
    '_expo/static/js/web/sentry-*',
    ...IMPORTED_SCRIPTS,
    'vendor/pdfjs/cmaps/*',
    'vendor/pdfjs/images/*.svg',
    'vendor/pdfjs/wasm/*.js',
  ],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  // A file with a content hash in its name can come from the HTTP cache.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(admin|api|_expo|assets|vendor)([/?]|$)/],
  runtimeCaching: [
    // installRelease.js fills this cache for tabs that still run an earlier release.
    { urlPattern: /\/_expo\/static\/[\w./-]+$/, handler: 'CacheFirst', options: { cacheName: 'chunks' } },
    // Few PDFs need a CJK character map or an annotation icon, so those are cached on first use.
    {
      urlPattern: /\/vendor\/pdfjs\/(cmaps|images)\/[\w.-]+$/,
      handler: 'StaleWhileRevalidate',
      options: { cacheName: 'pdfjs' },
    },
  ],
  // The tab that installs the first release can load its chunks offline too.
  clientsClaim: true,
  importScripts: IMPORTED_SCRIPTS,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(`The precache is incomplete:\n${warnings.join('\n')}`);
console.log(`serviceWorker.js precaches ${count} files, ${size} bytes`);
