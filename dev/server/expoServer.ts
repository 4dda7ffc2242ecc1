import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { retry } from 'es-toolkit';
import { execa } from 'execa';
import type { RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const DEV_DIRECTORY = join(import.meta.dirname, '..');
const APP_DIRECTORY = join(DEV_DIRECTORY, '../app');

/** Expo refuses a public directory outside its project, so the dev project gets a copy of the app's. */
async function copyPublicDirectory(): Promise<void> {
  await execa('npm', ['run', 'prepare:public', '--if-present'], { cwd: APP_DIRECTORY });
  const source = join(APP_DIRECTORY, 'public');
  const destination = join(DEV_DIRECTORY, 'public');
  await rm(destination, { recursive: true, force: true });
  if (existsSync(source)) await cp(source, destination, { recursive: true });
}

/** Requests the web bundle once, so that the first page load does not wait for Metro. */
async function buildWebBundle(origin: string, signal: AbortSignal): Promise<void> {
  const page = await retry(() => fetch(`${origin}/?platform=web`, { signal }), { delay: 250, signal });
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, origin), { signal })).arrayBuffer();
}

interface ExpoOptions {
  port: number;
  apiPort: number;
  signal: AbortSignal;
  onReady(): void;
}

/** Runs Expo's dev server until `signal` aborts. Rejects when it exits for any other reason. */
export async function runExpoServer({ port, apiPort, signal, onReady }: ExpoOptions): Promise<void> {
  // Metro's own port serves no API, so its URL is not shown.
  function* omitMetroUrl(line: unknown): Generator<unknown> {
    if (!String(line).includes(`localhost:${port}`)) yield line;
  }

  try {
    await copyPublicDirectory();
    const expo = execa('expo', ['start', '--offline', '--port', String(port)], {
      cwd: DEV_DIRECTORY,
      preferLocal: true,
      env: { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
      stdio: ['ignore', [omitMetroUrl, 'inherit'], 'inherit'],
      buffer: false,
      cancelSignal: signal,
    });
    await Promise.race([expo, buildWebBundle(`http://127.0.0.1:${port}`, signal)]);
    onReady();
    await expo;
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/** Forwards pages, bundles and Fast Refresh to Expo, so that the app and the API share one origin. */
export function createExpoProxy(port: number): RequestHandler {
  return createProxyMiddleware({
    target: `http://127.0.0.1:${port}`,
    ws: true,
    // Fast Refresh evaluates modules, which the production policy forbids.
    on: {
      proxyRes: (_proxyResponse, _request, response) => response.removeHeader('Content-Security-Policy'),
    },
  });
}
