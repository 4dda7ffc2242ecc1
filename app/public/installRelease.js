// Runs in the service worker. By default a new release waits until the last tab closes, which a counter PC may
// never do. This activates it at once: the next page load gets it, and open tabs keep their own lazy chunks.

/** The runtime cache that scripts/generateServiceWorker.mjs reads chunks from. */
const CHUNK_CACHE_NAME = 'chunks';
const MAX_CHUNK_COUNT = 24;
const VENDOR_VERSIONS_URL = '/vendor/versions.json';

/** Copies the chunks out of the precache, since activation deletes them and the server no longer has them. */
async function retainChunks() {
  const precacheName = (await caches.keys()).find((name) => name.includes('precache'));
  const [precache, chunkCache] = await Promise.all([
    caches.open(precacheName),
    caches.open(CHUNK_CACHE_NAME),
  ]);
  for (const request of await precache.keys()) {
    if (request.url.includes('/_expo/static/')) await chunkCache.put(request, await precache.match(request));
  }
  for (const request of (await chunkCache.keys()).slice(0, -MAX_CHUNK_COUNT))
    await chunkCache.delete(request);
}

async function installRelease() {
  if (!self.registration.active) return;
  const [activeVersions, newVersions] = await Promise.all([
    caches.match(VENDOR_VERSIONS_URL, { ignoreSearch: true }),
    fetch(VENDOR_VERSIONS_URL),
  ]);
  // Vendor URLs hold no hash, so a release that changes those files must wait for the open tabs.
  if ((await activeVersions?.text()) !== (await newVersions.text())) return;
  await retainChunks();
  void self.skipWaiting();
}

self.addEventListener('install', (event) => event.waitUntil(installRelease()));

// An API request then does not wait for the browser to start this worker, which it stops when idle.
self.addEventListener('install', (event) =>
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' }),
);
