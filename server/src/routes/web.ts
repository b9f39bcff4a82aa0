import { extname, resolve } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Expo puts an MD5 in the names of bundles and assets: index-<hash>.js, logo.<hash>@2x.png. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+(\.br)?$/;
const ASSET_DIRECTORY = /^\/(_expo|assets)\//;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_NAME.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

export function createWebRouter(webDirectory: string): Router {
  const root = resolve(webDirectory);
  return Router()
    .use(
      serveCompressed(root, {
        enableBrotli: true,
        index: false,
        orderPreference: ['br'],
        serveStatic: {
          redirect: false,
          setHeaders: (response, filePath) => response.setHeader('Cache-Control', getCacheControl(filePath)),
        },
      }),
    )
    .get('/{*page}', (request, response, next) => {
      // A missing asset must be a 404: HTML in its place would be cached as a script or image.
      if (extname(request.path) || ASSET_DIRECTORY.test(request.path) || !request.accepts('html'))
        return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
    });
}
