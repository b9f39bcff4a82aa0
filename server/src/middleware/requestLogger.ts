import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, headers, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route = (request.route as IRoute | undefined)?.path;
      if (!route) return;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
