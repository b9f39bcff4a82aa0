import type { IdentifyReply } from '@leafmark/domain/api';

/** What a runtime (a Worker on web, a WebView on phones) reports to the app. */
export type RuntimeMessage =
  | { type: 'loadProgress' | 'ready' | 'readyOffline' }
  | { type: 'reply'; reply: IdentifyReply }
  /** The photo did not decode. The runtime is still usable. */
  | { type: 'photoError'; reason: string }
  /** The runtime must be replaced. `isTransient` means that the device itself is not at fault. */
  | { type: 'failure'; reason: string; isTransient?: boolean };

export type MessageListener = (message: RuntimeMessage) => void;

export interface Runtime {
  /** Call only after `ready`, and after the previous photo's `reply` or `photoError`. */
  sendPhoto(photo: Blob): void;
  stop(): void;
}

/** Never calls `onMessage` synchronously. */
export type StartRuntime = (onMessage: MessageListener) => Runtime;
