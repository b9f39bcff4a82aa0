import type { IdentifyReply } from '@leafmark/domain/api';
import { RecognizerError, type RecognizerStatus } from '../../mobile/services/recognizer/types.ts';

/** The device's recognizer. It is unavailable until `setReply` is called. */
export function createFakeDeviceRecognizer() {
  const listeners = new Set<() => void>();
  const photos: Blob[] = [];
  let status: RecognizerStatus = 'unavailable';
  let reply: IdentifyReply | Promise<IdentifyReply> | undefined;

  function setStatus(nextStatus: RecognizerStatus) {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  return {
    photos,
    setStatus,
    /** A promise delays the answer, and `undefined` stands for a killed runtime. */
    setReply(nextReply: typeof reply) {
      reply = nextReply;
      setStatus(reply ? 'readyOffline' : 'unavailable');
    },
    startLoading() {},
    async identify(photo: Blob) {
      photos.push(photo);
      if (!reply) throw new RecognizerError('Recognition runtime cannot start on this device');
      return reply;
    },
    getStatus: () => status,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
