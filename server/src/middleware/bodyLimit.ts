import type { RequestHandler } from 'express';
import { ApiError } from '../apiError.ts';

/** Above any valid body: a photo with its text parts. */
export const MAX_BODY_BYTES = 1024 * 1024;
/** Closing with unread data resets the connection, which can discard a reply that the client has not read. */
const LINGER_MS = 1000;

/** Refuses a body as soon as it is known to exceed `maxBytes`. The parsers alone would read all of it first. */
export function limitBody(
  parseBody: RequestHandler,
  maxBytes: number,
  errorCode: 'request_too_large' | 'photo_too_large',
): RequestHandler {
  return (request, response, next) => {
    let isFinished = false;
    function finishParsing(error?: unknown): void {
      if (isFinished) return;
      isFinished = true;
      next(error);
    }
    const refuseBody = () =>
      finishParsing(new ApiError(errorCode, `body exceeds the limit of ${maxBytes} bytes`));

    if (Number(request.headers['content-length']) > maxBytes) return refuseBody();
    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBytes) refuseBody();
    });
    return parseBody(request, response, finishParsing);
  };
}

/** After an early reply Node reads the rest of the body. That is allowed only for one of a valid size. */
export const abandonOversizeBody: RequestHandler = (request, response, next) => {
  if (request.headers['transfer-encoding'] || Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    response.once('finish', () => {
      setTimeout(() => {
        if (!request.complete) request.socket.destroy();
      }, LINGER_MS).unref();
    });
  }
  next();
};
