import type { ApiErrorCode } from '@leafmark/domain/api';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, options?: ApiErrorOptions) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
