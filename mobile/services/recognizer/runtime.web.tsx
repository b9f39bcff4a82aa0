import { RECOGNIZER_WORKER_PATH } from '../../workers/paths';
import type { RuntimeMessage, StartRuntime } from './protocol';

export const startRuntime: StartRuntime = (onMessage) => {
  const worker = new Worker(`/${RECOGNIZER_WORKER_PATH}`);
  worker.onmessage = ({ data }: MessageEvent<RuntimeMessage>) => {
    if (data.type !== 'readyOffline') return onMessage(data);
    // The worker has stored the model. The app itself is stored once the service worker is active.
    if ('serviceWorker' in navigator) void navigator.serviceWorker.ready.then(() => onMessage(data));
  };
  worker.onerror = (event) => {
    event.preventDefault();
    // The event has no message if the script could not be fetched.
    onMessage({
      type: 'failure',
      reason: event.message || `${RECOGNIZER_WORKER_PATH} did not load`,
      isTransient: !event.message,
    });
  };
  return { sendPhoto: (photo) => worker.postMessage(photo), stop: () => worker.terminate() };
};

/** A Worker needs no view. */
export function RuntimeView() {
  return null;
}
