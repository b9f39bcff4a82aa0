import { setTimeout as sleep } from 'node:timers/promises';
import type { IdentifyReply } from '@leafmark/domain/api';
import type { Candidate } from '@leafmark/domain/recognition';
import type { Recognizer } from '../../server/src/recognition/recognizer.ts';

export interface FakeResponse extends Partial<IdentifyReply> {
  /** Returned unfiltered and unsorted, so that callers' own normalization is exercised. */
  candidates?: Candidate[];
  delayMs?: number;
  error?: Error;
}

export interface FakeRecognizer extends Recognizer {
  requests: { photo: Buffer; speciesIds: readonly string[] }[];
  setResponse(response: FakeResponse): void;
}

const DEFAULT_CANDIDATES: Candidate[] = [
  { speciesId: 'quercus-robur', score: 0.82 },
  { speciesId: 'quercus-petraea', score: 0.11 },
];

export function createFakeRecognizer(initialResponse: FakeResponse = {}): FakeRecognizer {
  let response = initialResponse;
  const requests: FakeRecognizer['requests'] = [];
  return {
    requests,
    setResponse(nextResponse) {
      response = nextResponse;
    },
    getModelName: () => 'fake',
    async identify(photo, speciesIds, signal) {
      requests.push({ photo, speciesIds });
      const { candidates = DEFAULT_CANDIDATES, delayMs, error, ...fields } = response;
      if (delayMs) await sleep(delayMs, undefined, { signal });
      if (error) throw error;
      return { candidates, ...fields };
    },
    close: () => Promise.resolve(),
  };
}
