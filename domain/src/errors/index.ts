import type { FindEditErrors } from '../finds/edits.ts';

/** Apart from the edit rules, so that the app's first screen can describe errors without loading them. */
export class FindEditError extends Error {
  override readonly name = 'FindEditError';
  readonly errors: FindEditErrors;

  constructor(errors: FindEditErrors) {
    super(`Invalid edit fields: ${Object.keys(errors).join(', ')}`);
    this.errors = errors;
  }
}
