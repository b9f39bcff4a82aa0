import type { ApiErrorCode } from '@leafmark/domain/api';

/** `network`, `timeout` and `invalid_reply` mean that no reply from our server was read. */
type ErrorCode = ApiErrorCode | 'network' | 'timeout' | 'invalid_reply' | (string & {});

interface ApiErrorDetails {
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, { status, retryAfterMs, cause }: ApiErrorDetails = {}) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** True for a 4xx reply that repeating the request cannot change. */
export function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
