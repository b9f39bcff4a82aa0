import * as z from 'zod/mini';

export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  email_rejected: 400,
  unauthorized: 401,
  session_expired: 401,
  quota_exceeded: 403,
  not_found: 404,
  find_deleted: 409,
  find_modified: 409,
  revision_conflict: 409,
  request_too_large: 413,
  photo_too_large: 413,
  photo_not_jpeg: 415,
  photo_corrupt: 422,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** `code` is an open string so that an installed app can parse the errors of a newer server. */
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
