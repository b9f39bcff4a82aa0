import type { Response } from 'express';

/** Returns a signal that aborts when the response closes, which is early if the client disconnects. */
export function createDisconnectSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}
