import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const MEDIA_SOURCES = [SELF, 'blob:', 'data:', 'https://eol.org', 'https://*.eol.org'];

export function createSecurityHeaders(publicUrl: string | undefined): RequestHandler {
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  return helmet({
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks plain http on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // Recognition and HEIC decoding run as WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        imgSrc: MEDIA_SOURCES,
        connectSrc: MEDIA_SOURCES,
        // react-native-web injects its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    // Browsers ignore these three on plain http, the last two with a console error.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}

/** The default for every reply: a cached photo or record would outlive its deletion. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
