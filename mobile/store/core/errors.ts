import { FindEditError } from '@leafmark/domain/errors';
import { ApiError } from '../../services/apiError';

const STORE_ERROR_MESSAGES = {
  storageFailed: 'Leafmark could not save that. Your device may be out of space: free some and try again.',
  findMissing: 'This find has been deleted.',
  emailInvalid: 'Enter an email address, like name@example.com.',
  codeInvalid: 'Enter the six digits from the email.',
  exportFailed: 'The file could not be made. Your device may be out of space: free some and try again.',
  fileUnreadable:
    'That file could not be opened. Check that it has finished downloading and that your device has free space.',
  backupForeign: 'That file is not a Leafmark backup. Nothing has been changed.',
  backupDamaged:
    'That backup is damaged or incomplete, and none of its finds can be read. Nothing has been changed.',
  backupTooNew: 'That backup was made by a newer Leafmark. Update the app, then try again.',
  restoreIncomplete:
    'The restore stopped part way. Your device may be out of space: free some and restore again to finish.',
};

const UNREACHABLE_MESSAGE = 'Leafmark’s server could not be reached. Check your connection and try again.';
const API_ERROR_MESSAGES: Record<string, string> = {
  network: UNREACHABLE_MESSAGE,
  timeout: UNREACHABLE_MESSAGE,
  invalid_reply: UNREACHABLE_MESSAGE,
  invalid_code: 'That code is not right. Check the email and try again.',
  code_expired: 'That code can no longer be used. Send a new one.',
  email_rejected: 'Email cannot be sent to that address. Check it and try again.',
  rate_limited: 'There have been too many attempts. Try again in an hour.',
  mail_unavailable: 'The email could not be sent just now. Try again in a few minutes.',
};

export class StoreError extends Error {
  override readonly name = 'StoreError';
  readonly code: keyof typeof STORE_ERROR_MESSAGES;

  constructor(code: StoreError['code'], cause?: unknown) {
    super(`Store operation failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StoreError('storageFailed', cause);
}

/** Returns the message to show the user for a thunk's rejection. */
export function describeError(error: unknown): string {
  if (error instanceof StoreError) return STORE_ERROR_MESSAGES[error.code];
  if (error instanceof FindEditError) return Object.values(error.errors).join(' ');
  if (error instanceof ApiError) {
    return API_ERROR_MESSAGES[error.code] ?? 'Leafmark’s server had a problem. Try again in a few minutes.';
  }
  return 'Something went wrong. Please try again.';
}
