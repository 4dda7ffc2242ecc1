import { type RequestHandler, Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo and Vite put a hash of the content in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{16,32}[.@][^/]+$/;
const FILE_URL_PATTERN = /^\/(_expo|assets|vendor)(\/|$)|\.[a-z][a-z0-9]*$/;

const rewritePageUrl: RequestHandler = (request, _response, next) => {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  if (isRead && !FILE_URL_PATTERN.test(request.path) && request.accepts('html')) request.url = '/index.html';
  next();
};

/** Serves the web build in `directory`, precompressed where possible, with index.html for every page URL. */
export function createWebApp(directory: string): RequestHandler {
  return Router().use(
    rewritePageUrl,
    expressStaticGzip(directory, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        index: false,
        redirect: false,
        setHeaders(response, filePath) {
          const isHashed = HASHED_FILE_PATTERN.test(filePath);
          response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      },
    }),
  );
}
