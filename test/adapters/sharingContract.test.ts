import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../mobile/services/apiClient.ts';
import { ConflictError } from '../../mobile/services/apiError.ts';
import { createFakeSharingServer, FAKE_SIGN_IN_CODE } from '../fakes/sharingServer.ts';
import { buildSharedFind, createPlainImage } from '../support/apiRequests.ts';
import { startTestServer } from '../support/startTestServer.ts';

const POSITION = { lat: 51.478912, lng: -0.295573, accuracyM: 4.5 };
const ROUNDED = { lat: 51.48, lng: -0.3, locationPrecision: 'km1' };
const PHOTO = new Blob([await createPlainImage().jpeg().toBuffer()], { type: 'image/jpeg' });

async function startRealServer() {
  const server = await startTestServer();
  return { api: createApiClient(server.url), getCode: server.waitForCode, close: server.close };
}

function startStandIn() {
  return { api: createFakeSharingServer().api, getCode: () => FAKE_SIGN_IN_CODE, close() {} };
}

describe.each([
  ['the server', startRealServer],
  ['the in-memory stand-in', startStandIn],
])('sharing contract of %s', (_name, startImplementation) => {
  let implementation, api, email, token, id;

  async function signIn(address) {
    await api.requestCode(address);
    return (await api.verifyCode(address, await implementation.getCode(address))).token;
  }

  const putFind = (baseRevision, fields = {}, findId = id) =>
    api.putFind(token, findId, buildSharedFind({ ...fields, baseRevision }));

  const choosePrecision = (locationPrecision, baseRevision, fields = {}) =>
    api.updateSettings(token, { locationPrecision, baseRevision, ...fields });

  async function readFeed(since = 0) {
    const page = await api.listChanges(token, since);
    if (!page.hasMore) return page;
    const rest = await readFeed(page.revision);
    return { ...rest, changes: [...page.changes, ...rest.changes] };
  }

  async function expectConflicts(baseRevision, expectedCurrent) {
    for (const write of [
      () => putFind(baseRevision),
      () => api.uploadPhoto(token, id, PHOTO, baseRevision),
      () => api.withdrawFind(token, id, 'deleted', baseRevision),
    ]) {
      const error = await write().catch((error) => error);
      expect(error).toBeInstanceOf(ConflictError);
      expect(error.current).toEqual(expectedCurrent);
    }
  }

  beforeAll(async () => {
    implementation = await startImplementation();
    ({ api } = implementation);
  });
  afterAll(() => implementation.close());
  beforeEach(async () => {
    id = randomUUID();
    email = `${randomUUID()}@example.org`;
    token = await signIn(email);
  });

  it('starts an account at revision 0 with no choices', async () => {
    expect(await api.listChanges(token, 0)).toEqual({
      changes: [],
      revision: 0,
      hasMore: false,
      settings: { precisionRevision: 0 },
    });
  });

  it('stores every field, and clears those that the next write omits', async () => {
    const fields = {
      ...POSITION,
      skippedRevisions: [
        [0, 3],
        [4, 9],
      ],
      ...{ treeId: randomUUID(), photoId: randomUUID(), girthCm: 238.76, heightM: 21.5 },
      ...{ condition: 'declining', stage: 'autumnColor', origin: 'planted', certainty: 'likely' },
      ...{ confidence: 0.1 + 0.2, modelVersion: 'model-2', identificationMethod: 'recognition' },
      ...{ site: 'Kew "Green"', label: "Gran's oak 🌳", notes: 'a\\b\nc', utcOffsetMinutes: 60 },
    };
    const expectedFind = { ...buildSharedFind(fields), id, revision: 1 };
    expect(await putFind(0, fields)).toEqual(expectedFind);
    expect((await readFeed()).changes).toEqual([expectedFind]);

    const updatedAt = '2025-07-01T00:00:00.000Z';
    const clearedFind = { ...buildSharedFind({ updatedAt }), id, revision: 2, pinRemovalRevision: 2 };
    expect(await putFind(1, { updatedAt })).toEqual(clearedFind);
    expect((await readFeed()).changes).toEqual([clearedFind]);

    const refilledFind = await putFind(2, fields);
    expect((await readFeed()).changes).toEqual([refilledFind]);
  });

  it('refuses an invalid Find without taking a revision', async () => {
    await expect(putFind(0, { girthCm: -1 })).rejects.toMatchObject({ code: 'invalid_request', status: 400 });
    expect((await readFeed()).revision).toBe(0);
  });

  it('returns timestamps in UTC, and advances updatedAt when the clock has gone back', async () => {
    await putFind(0, { updatedAt: '2030-01-01T01:00:00+01:00' });
    expect(await putFind(1, { createdAt: '2025-06-01T11:00:00+01:00' })).toMatchObject({
      createdAt: '2025-06-01T10:00:00.000Z',
      updatedAt: '2030-01-01T00:00:00.001Z',
    });
  });

  it('answers a stale write with the current record, tombstone or null', async () => {
    await expectConflicts(1, null);
    const record = await putFind(0);
    await expectConflicts(0, record);
    await expectConflicts(2, record);
    const tombstone = await api.withdrawFind(token, id, 'unshared', 1);
    await expectConflicts(0, tombstone);
    await expectConflicts(1, tombstone);
    expect(await readFeed()).toMatchObject({ changes: [tombstone], revision: 2 });
  });

  it('gives a record a new revision with its photo, which lasts until photoId changes', async () => {
    await putFind(0);
    const { photoRemoteKey, revision } = await api.uploadPhoto(token, id, PHOTO, 1);
    expect(revision).toBe(2);
    expect((await readFeed(1)).changes).toMatchObject([{ id, revision, photoRemoteKey }]);
    expect(await putFind(2, { label: 'Oak' })).toMatchObject({ photoRemoteKey });
    expect([...(await api.downloadPhoto(token, id)).subarray(0, 2)]).toEqual([0xff, 0xd8]);

    expect(await putFind(3, { photoId: randomUUID() })).not.toHaveProperty('photoRemoteKey');
    await expect(api.downloadPhoto(token, id)).rejects.toMatchObject({ code: 'not_found' });
    expect((await api.uploadPhoto(token, id, PHOTO, 4)).photoRemoteKey).not.toBe(photoRemoteKey);
  });

  it('withdraws the photo with the record, and accepts none without a record', async () => {
    await expect(api.uploadPhoto(token, id, PHOTO, 0)).rejects.toMatchObject({ code: 'not_found' });
    await putFind(0);
    await api.uploadPhoto(token, id, PHOTO, 1);
    await api.withdrawFind(token, id, 'unshared', 2);
    await expect(api.uploadPhoto(token, id, PHOTO, 3)).rejects.toMatchObject({ code: 'not_found' });
    const record = await putFind(3);
    expect(record).not.toHaveProperty('photoRemoteKey');
    await expect(api.downloadPhoto(token, id)).rejects.toMatchObject({ code: 'not_found' });
    expect((await readFeed()).changes).toEqual([record]);
  });

  it('records the last revision that removed the position', async () => {
    const removalRevisions = [];
    for (const [revision, fields] of [{}, POSITION, {}, {}, POSITION, {}].entries())
      removalRevisions.push((await putFind(revision, fields)).pinRemovalRevision);
    expect(removalRevisions).toEqual([undefined, undefined, 3, 3, 3, 6]);

    await api.withdrawFind(token, id, 'unshared', 6);
    expect((await putFind(7)).pinRemovalRevision).toBe(8);
    await api.withdrawFind(token, id, 'unshared', 8);
    expect((await putFind(9, POSITION)).pinRemovalRevision).toBeUndefined();
  });

  it('blocks a first PUT that arrives after its withdrawal', async () => {
    const tombstone = await api.withdrawFind(token, id, 'unshared', 0);
    expect(tombstone).toEqual({ id, revision: 1, reason: 'unshared' });
    await expectConflicts(0, tombstone);
  });

  it('renews a tombstone, and never changes deleted to unshared', async () => {
    await api.withdrawFind(token, id, 'unshared', 0);
    expect(await api.withdrawFind(token, id, 'deleted', 1)).toEqual({ id, revision: 2, reason: 'deleted' });
    expect(await api.withdrawFind(token, id, 'unshared', 2)).toEqual({ id, revision: 3, reason: 'deleted' });
  });

  it('lists the current version of each changed id in order of revision', async () => {
    const records = [];
    for (let index = 0; index < 5; index++) records.push(await putFind(0, {}, randomUUID()));
    const tombstone = await api.withdrawFind(token, records[1].id, 'deleted', 2);
    const editedRecord = await putFind(1, { label: 'Oak' }, records[0].id);
    expect((await readFeed()).changes).toEqual([...records.slice(2), tombstone, editedRecord]);
    expect(await readFeed(5)).toMatchObject({ changes: [tombstone, editedRecord], revision: 7 });
    for (const since of [7, 99])
      expect(await api.listChanges(token, since)).toMatchObject({ changes: [], revision: 7, hasMore: false });
  });

  it('keeps the precision of each record until the account chooses km1', async () => {
    const roundedRecord = await putFind(0, { ...POSITION, locationPrecision: 'km1' }, randomUUID());
    expect(roundedRecord).toMatchObject(ROUNDED);
    const exactRecord = await putFind(0, POSITION);
    expect(exactRecord).toMatchObject(POSITION);
    const recordWithoutPin = await putFind(0, {}, randomUUID());

    const settings = await choosePrecision('km1', 0);
    expect(settings).toEqual({ locationPrecision: 'km1', precisionRevision: 6 });
    expect(await readFeed()).toEqual({
      changes: [
        roundedRecord,
        { ...exactRecord, ...ROUNDED, accuracyM: undefined, revision: 4 },
        { ...recordWithoutPin, locationPrecision: 'km1', revision: 5 },
      ],
      revision: 6,
      hasMore: false,
      settings,
    });
  });

  it('rounds every write after the account has chosen km1', async () => {
    await choosePrecision('km1', 0);
    expect(await putFind(0, POSITION)).toEqual({ ...buildSharedFind(ROUNDED), id, revision: 2 });
    expect(await putFind(2, { ...POSITION, accuracyM: 730 })).toMatchObject({ ...ROUNDED, accuracyM: 800 });
  });

  it('ignores a choice of exact that has not seen the last choice', async () => {
    await choosePrecision('km1', 0);
    const settings = await choosePrecision('km1', 0);
    expect(await choosePrecision('exact', 1)).toEqual(settings);
    expect(await choosePrecision('exact', 2)).toEqual({ locationPrecision: 'exact', precisionRevision: 3 });
    expect(await putFind(0, POSITION)).toMatchObject({ ...POSITION, locationPrecision: 'exact' });
  });

  it('rounds the stored records on request, and leaves later ones exact', async () => {
    await putFind(0, POSITION);
    await choosePrecision('exact', 0, { roundExisting: true });
    await putFind(0, POSITION, randomUUID());
    expect((await readFeed()).changes).toMatchObject([ROUNDED, POSITION]);
  });

  it("sets, keeps and clears the recorder's name", async () => {
    const setName = async (recorderName) =>
      (await api.updateSettings(token, { baseRevision: 0, recorderName })).recorderName;
    for (const emptyName of [null, '', ' \n']) {
      expect(await setName(' Siân Ó Dálaigh ')).toBe('Siân Ó Dálaigh');
      expect(await setName(undefined)).toBe('Siân Ó Dálaigh');
      expect((await readFeed()).settings).toEqual({ precisionRevision: 0, recorderName: 'Siân Ó Dálaigh' });
      expect(await setName(emptyName)).toBeUndefined();
    }
  });

  it('keeps the revisions, ids and settings of accounts apart', async () => {
    await choosePrecision('km1', 0);
    await api.withdrawFind(token, id, 'deleted', 0);
    token = await signIn(`${randomUUID()}@example.org`);
    expect(await putFind(0, POSITION)).toMatchObject({ ...POSITION, revision: 1 });
  });

  it('confirms a deletion to every former session, and leaves a new account alone', async () => {
    const formerTokens = [token, await signIn(email)];
    await putFind(0);
    await api.deleteAccount(token);
    await expect(readFeed()).rejects.toMatchObject({ code: 'unauthorized' });

    token = await signIn(email);
    const record = await putFind(0);
    for (const formerToken of formerTokens) await api.deleteAccount(formerToken);
    expect((await readFeed()).changes).toEqual([record]);
  });

  it('confirms no deletion to an unknown or revoked token', async () => {
    const revokedToken = await signIn(email);
    for (const invalidToken of ['unknown', revokedToken]) {
      await api.logOut(invalidToken);
      await expect(api.deleteAccount(invalidToken)).rejects.toMatchObject({ code: 'session_expired' });
    }
    expect((await putFind(0)).revision).toBe(1);
  });
});
