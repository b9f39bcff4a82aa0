import type { IdentifyReply } from '@leafmark/domain/api';
import { createObservable } from '../createObservable';
import type { StoreServices } from '../storeServices';
import type { Runtime, RuntimeMessage, StartRuntime } from './protocol';
import { RecognizerError, type Recognizer, type RecognizerStatus } from './types';

/** A busy runtime that is silent for this long has stalled, or was killed without an event. */
export const SILENCE_TIMEOUT_MS = 60_000;
/** A device that cannot run the model would otherwise load it again for every photo. */
export const MAX_CONSECUTIVE_FAILURES = 3;

interface PendingRequest {
  photo: Blob;
  resolve: (reply: IdentifyReply) => void;
  reject: (error: RecognizerError) => void;
}

export function createRecognizer(
  startRuntime: StartRuntime,
  { clock, connectivity, logError }: Pick<StoreServices, 'clock' | 'connectivity' | 'logError'>,
): Recognizer {
  const {
    getValue: getStatus,
    setValue: setStatus,
    subscribe,
  } = createObservable<RecognizerStatus>('loading');
  /** Once the model has loaded, the first is in progress. */
  const requests: PendingRequest[] = [];
  let runtime: Runtime | undefined;
  let failureCount = 0;
  let hasStartedLoading = false;
  let cancelTimeout: (() => void) | undefined;

  function handleFailure(reason: string, isTransient = false): void {
    const error = new RecognizerError(`Recognition runtime failed: ${reason}`);
    cancelTimeout?.();
    runtime?.stop();
    runtime = undefined;
    if (!isTransient) failureCount += 1;
    logError(error);
    for (const { reject } of requests.splice(0)) reject(error);
    setStatus('unavailable');
  }

  function restartTimeout(): void {
    cancelTimeout?.();
    // Transient: a stalled download causes it, and so does a phone that suspends the app.
    cancelTimeout = clock.setTimer(
      () => handleFailure(`no message for ${SILENCE_TIMEOUT_MS} ms`, true),
      SILENCE_TIMEOUT_MS,
    );
  }

  function sendNextPhoto(): void {
    if (!requests[0]) return cancelTimeout?.();
    restartTimeout();
    runtime?.sendPhoto(requests[0].photo);
  }

  function handleMessage(message: RuntimeMessage): void {
    switch (message.type) {
      case 'loadProgress':
        return restartTimeout();
      case 'ready':
        sendNextPhoto();
        return setStatus('ready');
      case 'readyOffline':
        return setStatus('readyOffline');
      case 'reply':
        failureCount = 0;
        requests.shift()?.resolve(message.reply);
        return sendNextPhoto();
      case 'photoError':
        requests.shift()?.reject(new RecognizerError(`Photo is unreadable: ${message.reason}`));
        return sendNextPhoto();
      case 'failure': {
        // Phones routinely reclaim the idle WebView of an app in the background.
        const isIdle = getStatus() !== 'loading' && requests.length === 0;
        return handleFailure(message.reason, message.isTransient || isIdle);
      }
    }
  }

  function ensureRuntime(): void {
    if (runtime || failureCount >= MAX_CONSECUTIVE_FAILURES) return;
    try {
      const startedRuntime = startRuntime((message) => {
        if (runtime === startedRuntime) handleMessage(message);
      });
      runtime = startedRuntime;
    } catch (error) {
      return handleFailure(String(error));
    }
    restartTimeout();
    setStatus('loading');
  }

  return {
    startLoading() {
      if (hasStartedLoading) return;
      hasStartedLoading = true;
      connectivity.onChange((isOnline) => isOnline && ensureRuntime());
      connectivity.onForeground(ensureRuntime);
      ensureRuntime();
    },
    identify: (photo) =>
      new Promise((resolve, reject) => {
        ensureRuntime();
        if (!runtime) return reject(new RecognizerError('Recognition runtime cannot start on this device'));
        requests.push({ photo, resolve, reject });
        if (getStatus() !== 'loading' && requests.length === 1) sendNextPhoto();
      }),
    getStatus,
    subscribe,
  };
}
