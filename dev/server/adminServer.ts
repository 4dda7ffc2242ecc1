import { join } from 'node:path';
import type { RequestHandler } from 'express';
import getPort from 'get-port';
import { createServer, normalizePath } from 'vite';

const ADMIN_DIRECTORY = join(import.meta.dirname, '../../admin');
const OVERLAY_PATH = normalizePath(join(import.meta.dirname, '../admin/signInOverlay.ts'));

/** Starts Vite for the web admin, with the sign-in overlay added to its page. Mount `handleRequest` at `/admin`. */
export async function startAdminServer(): Promise<{ handleRequest: RequestHandler; stop(): Promise<void> }> {
  const vite = await createServer({
    root: ADMIN_DIRECTORY,
    logLevel: 'warn',
    // The Expo proxy takes every WebSocket on the server's own port.
    server: { middlewareMode: true, ws: { port: await getPort() } },
    plugins: [
      {
        name: 'sign-in-overlay',
        transformIndexHtml: () => [
          { tag: 'script', attrs: { type: 'module', src: `/admin/@fs/${OVERLAY_PATH}` }, injectTo: 'body' },
        ],
      },
    ],
  });
  return {
    handleRequest(request, response, next) {
      // Fast Refresh needs an inline script and a WebSocket, which the production policy forbids.
      response.removeHeader('Content-Security-Policy');
      vite.middlewares(request, response, next);
    },
    stop: () => vite.close(),
  };
}
