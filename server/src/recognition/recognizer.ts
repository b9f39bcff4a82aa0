import type { IdentifyReply } from '@leafmark/domain/api';

export interface Recognizer {
  /** Name of the model that answers requests now. */
  getModelName(): string;
  /**
   * Ranks `speciesIds` for a JPEG whose header and dimensions the caller has checked.
   * A request whose `signal` aborts while it is queued is dropped.
   */
  identify(photo: Buffer, speciesIds: readonly string[], signal?: AbortSignal): Promise<IdentifyReply>;
  close(): Promise<void>;
}

/** The inference queue cannot answer another request in time. */
export class RecognizerBusyError extends Error {}

/** The JPEG's header is valid but its pixel data does not decode. */
export class PhotoDecodeError extends Error {}
