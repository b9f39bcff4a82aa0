import { SPECIES } from '@leafmark/domain/catalogue';
import { MAX_PHOTO_BYTES } from '@leafmark/domain/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeRecognizer } from '../../../test/fakes/fakeRecognizer.ts';
import {
  buildIdentifyForm,
  buildPhotoForm,
  createPlainImage,
  readError,
} from '../../../test/support/apiRequests.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';
import { PhotoDecodeError, RecognizerBusyError } from '../recognition/recognizer.ts';

const PHOTO = await createPlainImage(1024, 768).jpeg().toBuffer();
const recognizer = createFakeRecognizer();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ recognizer });
});
afterAll(() => server.close());
beforeEach(() => {
  recognizer.setResponse({});
  recognizer.requests.length = 0;
});

function postIdentify(body: unknown = buildIdentifyForm(PHOTO), instance = server) {
  return instance.sendRequest('POST', '/identify', { body });
}

function overwriteDimensions(photo: Buffer, edgePx: number) {
  const copy = Buffer.from(photo);
  const frameOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(edgePx, frameOffset + 5);
  copy.writeUInt16BE(edgePx, frameOffset + 7);
  return copy;
}

describe('POST /identify', async () => {
  it('returns the best five of the listed species without sign-in, and logs nothing', async () => {
    const candidates = SPECIES.slice(0, 8).map(({ id }, index) => ({ speciesId: id, score: index / 10 }));
    recognizer.setResponse({ candidates });
    const response = await postIdentify(buildIdentifyForm(PHOTO, SPECIES.slice(0, 7)));
    expect(await response.json()).toEqual({ candidates: candidates.slice(2, 7).reverse() });
    expect(recognizer.requests[0]?.photo).toEqual(PHOTO);
    expect(server.logLines).toEqual([]);
  });

  it('accepts a photo of exactly the byte limit', async () => {
    expect((await postIdentify(buildIdentifyForm(Buffer.concat([PHOTO], MAX_PHOTO_BYTES)))).status).toBe(200);
  });

  it.each([
    ['a PNG', await createPlainImage().png().toBuffer(), 415, 'must be a JPEG'],
    ['an empty file', Buffer.alloc(0), 415, 'must be a JPEG'],
    ['a truncated header', PHOTO.subarray(0, 40), 422, 'corrupt'],
    ['one byte too many', Buffer.concat([PHOTO], MAX_PHOTO_BYTES + 1), 413, '409600 bytes'],
    ['one pixel too many', await createPlainImage(10, 1025).jpeg().toBuffer(), 413, '10 x 1025 px'],
    ['a header that declares gigapixels', overwriteDimensions(PHOTO, 60_000), 413, '60000 x 60000 px'],
  ])('refuses %s before inference', async (_name, photo, expectedStatus, expectedMessage) => {
    const error = await readError(await postIdentify(buildIdentifyForm(photo)));
    expect(error.message).toContain(expectedMessage);
    expect(error.status).toBe(expectedStatus);
    expect(recognizer.requests).toEqual([]);
  });

  it.each([
    [{}, 'file part named "photo"'],
    [buildPhotoForm(PHOTO), 'body.species'],
    [buildPhotoForm(PHOTO, { species: '[' }), 'body.species: must be JSON'],
    [buildIdentifyForm(PHOTO, []), 'at least one species'],
  ])('names the missing or invalid part of body %#', async (body, expectedMessage) => {
    const error = await readError(await postIdentify(body));
    expect(error.status).toBe(400);
    expect(error.message).toContain(expectedMessage);
  });

  it('refuses a malformed multipart body', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=absent' };
    expect((await server.sendRequest('POST', '/identify', { body: 'text', headers })).status).toBe(400);
  });

  it.each([
    [new PhotoDecodeError('detail'), 422, null],
    [new RecognizerBusyError('detail'), 503, '5'],
    [new Error('detail'), 500, null],
  ])('maps recognizer error %# without exposing it', async (error, expectedStatus, expectedRetryAfter) => {
    recognizer.setResponse({ error });
    const response = await postIdentify();
    expect([response.status, response.headers.get('Retry-After')]).toEqual([
      expectedStatus,
      expectedRetryAfter,
    ]);
    expect(await response.text()).not.toContain('detail');
  });

  it('aborts the inference of a client that disconnects', async () => {
    recognizer.setResponse({ delayMs: 60_000 });
    const identifySpy = vi.spyOn(recognizer, 'identify');
    const controller = new AbortController();
    const request = server.sendRequest('POST', '/identify', {
      body: buildIdentifyForm(PHOTO),
      signal: controller.signal,
    });
    const isAborted = () => identifySpy.mock.lastCall?.[2]?.aborted;
    await expect.poll(isAborted, { timeout: 20_000 }).toBe(false);
    controller.abort();
    await expect(request).rejects.toThrow();
    await expect.poll(isAborted, { timeout: 20_000 }).toBe(true);
  });

  it('answers 503 with Retry-After past the rate limit', async () => {
    const instance = await startTestServer({
      database: server.database,
      environment: { IDENTIFY_RATE_LIMIT_PER_MINUTE: '1' },
    });
    onTestFinished(instance.close);
    expect((await postIdentify(undefined, instance)).status).toBe(200);
    const response = await postIdentify(undefined, instance);
    expect(response.status).toBe(503);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });
});
