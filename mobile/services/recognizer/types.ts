import type { IdentifyReply } from '@leafmark/domain/api';

/**
 * - `loading`: the model is being downloaded or started.
 * - `ready`: it answers, but the web app is not stored yet and would not reopen without a connection.
 * - `readyOffline`: it answers, also after a restart with no connection.
 * - `unavailable`: the download failed, or the runtime could not start or was killed. It may recover.
 */
export type RecognizerStatus = 'loading' | 'ready' | 'readyOffline' | 'unavailable';

/** The device gave no answer. The server may still give one. */
export class RecognizerError extends Error {}

/** Runs the built-in model on the device, off the interface's thread. */
export interface Recognizer {
  /** Loads the model in the background, and again after a failure. The app calls it once its core has loaded. */
  startLoading: () => void;
  /**
   * Ranks a JPEG from `PhotoStorage.read`, as `POST /identify` does. Calls run in order and wait for the model,
   * which takes as long as its download on a first visit. Rejects with RecognizerError.
   */
  identify: (photo: Blob) => Promise<IdentifyReply>;
  getStatus: () => RecognizerStatus;
  /** Reports each change of status. Returns a function that unsubscribes `listener`. */
  subscribe: (listener: () => void) => () => void;
}
