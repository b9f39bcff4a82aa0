import { API_ERROR_STATUSES } from '@leafmark/domain/api';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../apiError.ts';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark a client's fault with a 4xx `status`.
  if (error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500) {
    return new ApiError(error.status === 413 ? 'request_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'internal server error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    // Express closes the connection, so a partial body cannot pass for a complete one.
    if (response.headersSent) return next(error);
    const { code, message, retryAfterSeconds, replyFields, cause } = toApiError(error);
    const status = API_ERROR_STATUSES[code];
    if (status >= 500 && cause) logger.error({ err: cause }, message);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message }, ...replyFields });
  };
}
