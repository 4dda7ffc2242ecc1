import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** The web app may connect only to its own origin and, when `sentryDsn` is set, to that DSN's origin. */
export function createSecurityHeaders(sentryDsn: string | undefined): RequestHandler {
  const options = {
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      // The defaults hold upgrade-insecure-requests, which breaks plain HTTP on a LAN address.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode decoder and the PDF renderer compile WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and expo-font insert style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A saved document is read through an object URL.
        connectSrc: ["'self'", 'blob:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  } as const;
  const setHttpsHeaders = helmet(options);
  // Browsers ignore these two headers on an insecure origin, and log an error for each.
  const setHttpHeaders = helmet({ ...options, crossOriginOpenerPolicy: false, originAgentCluster: false });
  return (request, response, next) =>
    (request.secure ? setHttpsHeaders : setHttpHeaders)(request, response, next);
}
