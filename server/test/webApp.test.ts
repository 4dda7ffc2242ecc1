import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { createWebApp } from '../src/middleware/webApp';
import { setUpTestServer } from './support/testServer';

const BUNDLE_PATH = '/_expo/index-0123456789abcdef0123456789abcdef.js';
const INDEX_HTML = '<!DOCTYPE html><title>Coilside</title>';

const directory = await mkdtemp(join(tmpdir(), 'coilside-web-'));
afterAll(() => rm(directory, { recursive: true }));
await mkdir(join(directory, '_expo'));
await writeFile(join(directory, 'index.html'), INDEX_HTML);
await writeFile(join(directory, 'service-worker.js'), '// worker');
await writeFile(join(directory, BUNDLE_PATH), '// bundle');
await writeFile(join(directory, `${BUNDLE_PATH}.gz`), gzipSync('// bundle'));

const server = await setUpTestServer({
  webApp: createWebApp(directory),
  environment: { EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/7' },
});
const client = supertest(server.origin);

test.each(['/', '/orders/12', '/crossref?model=ZP31.K5E'])('serves index.html for the page URL %s', (url) =>
  client.get(url).expect(200, INDEX_HTML).expect('Cache-Control', 'no-cache'),
);

test('serves a hashed file precompressed and immutable', () =>
  client
    .get(BUNDLE_PATH)
    .expect(200, '// bundle')
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', /immutable/));

test('makes the browser revalidate the service worker', () =>
  client.get('/service-worker.js').expect(200).expect('Cache-Control', 'no-cache'));

test.each(['/_expo/missing.js', '/assets/missing', '/missing.png', '/api/missing'])(
  'returns 404 for %s',
  (url) => client.get(url).accept('text/html').expect(404),
);

test('returns 404 for a POST to a page URL', () => client.post('/orders').expect(404));

test('allows no inline script and only the Sentry origin, and works over plain HTTP', async () => {
  const { headers } = await client.get('/');
  const directives = headers['content-security-policy'].split(';');
  expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(directives).toContain("connect-src 'self' blob: https://sentry.example.com");
  expect(directives).not.toContain('upgrade-insecure-requests');
  expect(headers).not.toHaveProperty('cross-origin-opener-policy');
});
