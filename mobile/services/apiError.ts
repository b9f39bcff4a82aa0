import type { ApiErrorCode, FindChange } from '@leafmark/domain/api';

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

/** A write named a stale `baseRevision`. */
export class ConflictError extends ApiError {
  /** `null` if the server has neither a record nor a tombstone. */
  readonly current: FindChange | null;

  constructor(current: FindChange | null) {
    super('revision_conflict', `baseRevision is not ${current?.revision ?? 0}`, { status: 409 });
    this.current = current;
  }
}

const NO_REPLY_CODES: readonly ErrorCode[] = ['network', 'timeout', 'invalid_reply'];
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** True for an error that our own server sent, rather than a proxy, a captive portal or the network. */
export function isServerReply(error: unknown): error is ApiError {
  return error instanceof ApiError && !NO_REPLY_CODES.includes(error.code);
}

/** True for our server's 4xx reply, which repeating the request cannot change. */
export function isRefusal(error: unknown): error is ApiError {
  const status = isServerReply(error) ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function isUnauthorized(error: unknown): boolean {
  return isServerReply(error) && error.status === 401;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
