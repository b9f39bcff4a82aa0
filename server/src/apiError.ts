import type { ApiErrorCode } from '@leafmark/domain/api';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
  /** Sent beside `error` in the reply's body. */
  replyFields?: object;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;
  readonly replyFields: object | undefined;

  constructor(code: ApiErrorCode, message: string, options?: ApiErrorOptions) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options?.retryAfterSeconds;
    this.replyFields = options?.replyFields;
  }
}
