import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@leafmark/domain/limits';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildSharedFind,
  createNoiseImage,
  createPlainImage,
  createSignedInClient,
  readError,
  type SignedInClient,
} from '../../../test/support/apiRequests.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

const POSITION = { lat: 51.478912, lng: -0.295573, accuracyM: 4.5 };
const [VERSION_1, VERSION_2, VERSION_3] = [1, 2, 3].map((day) => `2025-07-0${day}T00:00:00.000Z`);
let server: TestServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
  client = await createSignedInClient(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.database.queryRows(
    'delete from finds; delete from find_tombstones; update users set revision = 0',
  );
});

async function downloadPhoto(id: string) {
  return Buffer.from(await (await client.sendRequest('GET', `/finds/${id}/photo`)).arrayBuffer());
}

describe('PUT /finds/:id', () => {
  it('stores one record when the request is repeated', async () => {
    const id = randomUUID();
    const fields = {
      ...POSITION,
      confidence: 0.82,
      label: "'); drop table finds; --",
      notes: '<b>\n',
      utcOffsetMinutes: 60,
    };
    const replies = await Promise.all([client.saveFind(fields, id), client.saveFind(fields, id)]);
    const expectedFind = { id, ...buildSharedFind(fields) };
    expect(replies).toMatchObject([expectedFind, expectedFind]);
    expect(await client.listFinds()).toEqual({ finds: [{ ...expectedFind, revision: 2 }], nextCursor: null });
  });

  it('keeps the newer version and returns it to a late request', async () => {
    const find = await client.saveFind({ label: 'new', updatedAt: VERSION_2 });
    expect(await client.saveFind({ label: 'old', updatedAt: VERSION_1 }, find.id)).toEqual(find);
  });

  it('orders the versions of a device whose clock is in the future', async () => {
    const { id } = await client.saveFind({ label: 'first', updatedAt: '2099-01-01T00:00:00.000Z' });
    await client.saveFind({ label: 'second', updatedAt: '2099-01-01T00:00:00.001Z' }, id);
    expect(
      await client.saveFind({ label: 'first', updatedAt: '2099-01-01T00:00:00.000Z' }, id),
    ).toMatchObject({ label: 'second' });
  });

  it('clears omitted fields and keeps the photo', async () => {
    const { id, photoRemoteKey } = await client.saveFindWithPhoto({ ...POSITION, label: 'Oak' });
    expect(await client.saveFind({ updatedAt: VERSION_2 }, id)).toEqual({
      id,
      photoRemoteKey,
      revision: 3,
      pinRemovalRevision: 3,
      ...buildSharedFind({ updatedAt: VERSION_2 }),
    });
  });

  it('rounds at km1, and a late exact copy of that version changes nothing', async () => {
    const { id } = await client.saveFind(POSITION);
    await client.saveFind({ ...POSITION, locationPrecision: 'km1' }, id);
    await client.saveFind(POSITION, id);
    expect(await server.database.queryRows('select lat, lng, accuracy_m from finds')).toEqual([
      { lat: 51.48, lng: -0.3, accuracy_m: null },
    ]);
  });

  it('accepts NUL, lone surrogates and 60 astral characters', async () => {
    const find = await client.saveFind({ label: '🌳'.repeat(60), notes: 'a\0b\ud83c' });
    expect(find).toMatchObject({ label: '🌳'.repeat(60), notes: 'ab\ufffd' });
  });

  it.each([
    [{ label: 'x'.repeat(61) }, 'body.label: must be at most 60'],
    [{ notes: 'x'.repeat(501) }, 'body.notes: must be at most 500'],
    [{ speciesId: 'unknown' }, 'body.speciesId: must be an id in the catalogue'],
    [{ lat: 91, lng: 0 }, 'body.lat: Too big'],
    [{ lat: 51 }, 'lat and lng must be sent together'],
    [{ createdAt: '2025-02-30T00:00:00Z' }, 'body.createdAt'],
    [{ updatedAt: '0000-01-01T00:00:00Z' }, 'body.updatedAt'],
    [{ updatedAt: '2999-12-31T23:00:00-05:00' }, 'body.updatedAt'],
    [{ locationPrecision: undefined }, 'body.locationPrecision'],
  ])('refuses invalid body %# and names the cause', async (fields, expectedMessage) => {
    const error = await readError(await client.putFind(randomUUID(), fields));
    expect(error.status).toBe(400);
    expect(error.message).toContain(expectedMessage);
  });

  it('refuses a malformed id, a body that is no JSON object and an oversize body', async () => {
    expect((await client.putFind('1')).status).toBe(400);
    expect((await client.sendRequest('PUT', `/finds/${randomUUID()}`, 'text')).status).toBe(400);
    expect(await readError(await client.putFind(randomUUID(), { notes: 'x'.repeat(20_000) }))).toMatchObject({
      status: 413,
      code: 'request_too_large',
    });
  });

  it('enforces the quota under concurrency, and still accepts edits and deletions', async () => {
    const limitedClient = await createSignedInClient(server);
    await server.database.queryRows('update users set max_finds = 3 where id = $1', [limitedClient.userId]);
    const { id } = await limitedClient.saveFind();
    const responses = await Promise.all(Array.from({ length: 5 }, () => limitedClient.putFind(randomUUID())));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 403, 403, 403]);
    expect((await limitedClient.putFind(id, { updatedAt: VERSION_2 })).status).toBe(200);
    await limitedClient.sendRequest('DELETE', `/finds/${id}`);
    expect((await limitedClient.putFind(randomUUID())).status).toBe(200);
  });
});

describe('DELETE /finds/:id', () => {
  it('removes the record and photo, and succeeds again', async () => {
    const { id } = await client.saveFindWithPhoto();
    expect((await client.sendRequest('DELETE', `/finds/${id}`)).status).toBe(204);
    expect((await client.sendRequest('DELETE', `/finds/${id}`)).status).toBe(204);
    expect(await server.database.queryRows('select from finds union all select from find_photos')).toEqual(
      [],
    );
    expect((await client.putFind(id)).status).toBe(409);
    expect((await client.postPhoto(id, await createPlainImage().jpeg().toBuffer())).status).toBe(404);
  });

  it('refuses a first PUT that arrives after its DELETE, whatever its version', async () => {
    const id = randomUUID();
    await client.sendRequest('DELETE', `/finds/${id}?updatedAt=${VERSION_2}`);
    expect(await readError(await client.putFind(id, { updatedAt: VERSION_1 }))).toMatchObject({
      status: 409,
      code: 'find_deleted',
    });
    expect((await client.putFind(id, { updatedAt: VERSION_3 })).status).toBe(409);
  });

  it('keeps a Find that was shared again before a late DELETE arrived', async () => {
    const find = await client.saveFindWithPhoto({ updatedAt: VERSION_2 });
    const sendDelete = (version: string) =>
      client.sendRequest('DELETE', `/finds/${find.id}?updatedAt=${version}`);
    expect(await readError(await sendDelete(VERSION_1))).toMatchObject({
      status: 409,
      code: 'find_modified',
    });
    expect((await client.listFinds()).finds).toEqual([find]);
    expect((await sendDelete(VERSION_2)).status).toBe(204);
    expect((await client.listFinds()).finds).toEqual([]);
  });

  it('leaves nothing when PUT and DELETE race', async () => {
    const responses = await Promise.all(
      Array.from({ length: 40 }, () => randomUUID()).flatMap((id) => [
        client.putFind(id, { updatedAt: VERSION_1 }),
        client.sendRequest('DELETE', `/finds/${id}?updatedAt=${VERSION_1}`),
      ]),
    );
    expect(responses.filter(({ status }) => ![200, 204, 409].includes(status))).toEqual([]);
    expect((await client.listFinds()).finds).toEqual([]);
  });
});

describe('photos', () => {
  it('stores upright pixels without metadata or trailing data', async () => {
    const { id } = await client.saveFind();
    const photo = await createPlainImage(64, 48)
      .withExif({ IFD0: { Artist: 'private' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 28/1 44/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(photo.includes('private')).toBe(true);
    await client.postPhoto(id, Buffer.concat([photo, Buffer.from('private')]));

    const storedPhoto = await downloadPhoto(id);
    const { width, height, exif } = await sharp(storedPhoto).metadata();
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
    expect(storedPhoto.includes('private')).toBe(false);
  });

  it('keeps the key and the size limit when a detailed photo replaces the first', async () => {
    const { id, photoRemoteKey } = await client.saveFindWithPhoto();
    const response = await client.postPhoto(
      id,
      await createNoiseImage(1024, 1024).jpeg({ quality: 40 }).toBuffer(),
    );
    expect(await response.json()).toEqual({ photoRemoteKey, revision: 3 });
    const storedPhoto = await downloadPhoto(id);
    expect(storedPhoto.length).toBeGreaterThan(MAX_PHOTO_BYTES / 2);
    expect(storedPhoto.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  it('accepts a JPEG that decodes with a warning, as browsers do', async () => {
    const { id } = await client.saveFind();
    const photo = await createPlainImage().jpeg().toBuffer();
    const scanIndex = photo.indexOf(Buffer.from([0xff, 0xda]));
    const parts = [photo.subarray(0, scanIndex), Buffer.from([1, 2, 3]), photo.subarray(scanIndex)];
    expect((await client.postPhoto(id, Buffer.concat(parts))).status).toBe(200);
  });

  it('refuses a truncated JPEG and keeps the stored photo', async () => {
    const { id } = await client.saveFindWithPhoto();
    const expectedPhoto = await downloadPhoto(id);
    const photo = await createNoiseImage(256, 256).jpeg().toBuffer();
    expect(await readError(await client.postPhoto(id, photo.subarray(0, 5000)))).toMatchObject({
      status: 422,
      code: 'photo_corrupt',
    });
    expect(await downloadPhoto(id)).toEqual(expectedPhoto);
  });
});

describe('ownership', () => {
  it.each([
    'GET /finds',
    'PUT /finds/ID',
    'DELETE /finds/ID',
    'POST /finds/ID/photo',
    'GET /finds/ID/photo',
    'PATCH /me',
    'DELETE /me',
  ])('%s requires a session', async (route) => {
    const [method = '', path = ''] = route.replace('ID', randomUUID()).split(' ');
    for (const token of [undefined, 'unknown', server.researchToken]) {
      expect((await server.sendRequest(method, path, { token })).status).toBe(401);
    }
  });

  it("lets no user read, overwrite or delete another's Find", async () => {
    const find = await client.saveFindWithPhoto({ label: 'mine' });
    const otherClient = await createSignedInClient(server);
    expect((await otherClient.listFinds()).finds).toEqual([]);
    expect((await otherClient.sendRequest('GET', `/finds/${find.id}/photo`)).status).toBe(404);
    expect((await otherClient.postPhoto(find.id, await downloadPhoto(find.id))).status).toBe(404);
    const otherFind = await otherClient.saveFind({ label: 'theirs', updatedAt: VERSION_3 }, find.id);
    expect(otherFind.photoRemoteKey).toBeUndefined();
    await otherClient.sendRequest('DELETE', `/finds/${find.id}`);
    expect((await client.listFinds()).finds).toEqual([find]);
    expect((await client.putFind(find.id, { updatedAt: VERSION_2 })).status).toBe(200);
  });
});

describe('GET /finds', () => {
  it('pages through every Find, also when the Find at the cursor is deleted', async () => {
    const finds = await Promise.all(Array.from({ length: 205 }, () => client.saveFind()));
    const firstPage = await client.listFinds();
    await client.sendRequest('DELETE', `/finds/${firstPage.nextCursor}`);
    const secondPage = await client.listFinds(firstPage.nextCursor);
    expect(secondPage.nextCursor).toBeNull();
    expect([...firstPage.finds, ...secondPage.finds].map(({ id }) => id)).toEqual(
      finds.map(({ id }) => id).sort(),
    );
  });
});
