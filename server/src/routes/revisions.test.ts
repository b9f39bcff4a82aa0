// The rules that the in-memory stand-in shares are in test/adapters/sharingContract.test.ts.
import { randomUUID } from 'node:crypto';
import { changePageSchema } from '@leafmark/domain/api';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildSharedFind, createSignedInClient, readError } from '../../../test/support/apiRequests.ts';
import { insertFinds } from '../../../test/support/insertFinds.ts';
import { startTestServer } from '../../../test/support/startTestServer.ts';

const POSITION = { lat: 51.478912, lng: -0.295573 };
const KM1_CHOICE = { locationPrecision: 'km1', baseRevision: 0 };
let server, secondServer, client;

beforeAll(async () => {
  server = await startTestServer();
  secondServer = await startTestServer({ database: server.database });
});
afterAll(async () => {
  await secondServer.close();
  await server.close();
});
beforeEach(async () => {
  client = await createSignedInClient(server);
});

async function listChanges(since, token = client.token) {
  const response = await server.sendRequest('GET', `/finds?since=${since}`, { token });
  return changePageSchema.parse(await response.json());
}

function putOnAlternateInstance(index, id, fields = {}) {
  const body = buildSharedFind({ baseRevision: 0, ...fields });
  return [server, secondServer][index % 2].sendRequest('PUT', `/finds/${id}`, { token: client.token, body });
}

describe('concurrent writes on two instances', () => {
  it('reach a polling reader in order, with no revision skipped', async () => {
    const writeCount = 60;
    const writes = Array.from({ length: writeCount }, (_, index) =>
      index % 5
        ? putOnAlternateInstance(index, randomUUID())
        : client.sendRequest('DELETE', `/finds/${randomUUID()}?baseRevision=0&reason=deleted`),
    );
    const revisions = [];
    for (let since = 0; since < writeCount;) {
      const page = await listChanges(since);
      revisions.push(...page.changes.map(({ revision }) => revision));
      since = page.revision;
    }
    await Promise.all(writes);
    expect(revisions).toEqual(Array.from({ length: writeCount }, (_, index) => index + 1));
  });

  it('let exactly one write replace a revision', async () => {
    const id = randomUUID();
    for (const baseRevision of [0, 1]) {
      const responses = await Promise.all(
        Array.from({ length: 8 }, (_, index) => putOnAlternateInstance(index, id, { baseRevision })),
      );
      expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    }
  });

  it('leave no exact position when they race a choice of km1', async () => {
    await Promise.all(
      Array.from({ length: 41 }, (_, index) =>
        index === 10
          ? client.sendRequest('PATCH', '/me', KM1_CHOICE)
          : putOnAlternateInstance(index, randomUUID(), POSITION),
      ),
    );
    expect((await listChanges(0)).changes).toMatchObject(Array(40).fill({ lat: 51.48, lng: -0.3 }));
  });
});

it('pages the change feed by 500', async () => {
  await insertFinds(server.database, 1000, 1000);
  const [{ email }] = await server.database.queryRows('select email from users where find_count = 1000');
  const { token } = await server.signIn(email);
  expect(await listChanges(0, token)).toMatchObject({
    changes: { length: 500 },
    revision: 500,
    hasMore: true,
  });
  const lastPage = await listChanges(500, token);
  expect(lastPage).toMatchObject({ changes: { length: 500 }, revision: 1000, hasMore: false });
  expect(lastPage.changes[0].revision).toBe(501);
});

it('rounds ties as devices do, not as SQL does', async () => {
  // Both doubles lie just short of the tie, and PostgreSQL's numeric would give 51.01 and -1.01.
  const fields = { lat: 51.004999999999995, lng: -1.005, baseRevision: 0 };
  await client.saveFind(fields);
  await client.sendRequest('PATCH', '/me', KM1_CHOICE);
  await client.saveFind(fields);
  expect((await listChanges(0)).changes).toMatchObject(Array(2).fill({ lat: 51, lng: -1 }));
});

it('keeps updatedAt readable at the last valid timestamp', async () => {
  const updatedAt = '2999-12-31T23:59:59.999Z';
  const { id } = await client.saveFind({ updatedAt, baseRevision: 0 });
  expect(await client.saveFind({ baseRevision: 1 }, id)).toMatchObject({ updatedAt, revision: 2 });
});

it('bounds the tombstones of ids never stored, and keeps those of records', async () => {
  await server.database.queryRows('update users set max_finds = 2 where id = $1', [client.userId]);
  const ids = [(await client.saveFind()).id, ...Array.from({ length: 4 }, () => randomUUID())];
  for (const [index, id] of ids.entries()) {
    const path = `/finds/${id}?baseRevision=${index === 0 ? 1 : 0}&reason=deleted`;
    expect((await client.sendRequest('DELETE', path)).status).toBe(200);
  }
  expect((await listChanges(0)).changes.map(({ id }) => id)).toEqual([ids[0], ids[3], ids[4]]);
});

it.each([
  ['GET', '/finds?since=', 'query.since'],
  ['GET', '/finds?since=-1', 'query.since'],
  ['GET', '/finds?since=99999999999999999999', 'query.since'],
  ['DELETE', '/finds/ID?baseRevision=1.5&reason=deleted', 'query.baseRevision'],
  ['DELETE', '/finds/ID?baseRevision=0&reason=lost', 'query.reason'],
  ['DELETE', '/finds/ID?reason=deleted', 'baseRevision and reason must be sent together'],
  ['POST', '/finds/ID/photo?baseRevision=undefined', 'query.baseRevision'],
])('refuses %s %s and names the cause', async (method, path, expectedMessage) => {
  const error = await readError(await client.sendRequest(method, path.replace('ID', randomUUID())));
  expect(error).toMatchObject({ status: 400, message: expect.stringContaining(expectedMessage) });
});

describe('requests without baseRevision', () => {
  const updatedAt = '2025-07-01T00:00:00.000Z';

  it('take revisions, and keep the fields and photo that 1.0.0 does not know', async () => {
    const fields = {
      ...{ treeId: randomUUID(), photoId: randomUUID(), girthCm: 240, heightM: 20, site: 'Kew' },
      ...{ condition: 'dead', stage: 'bare', origin: 'wild', certainty: 'certain' },
      ...{ modelVersion: 'model-2', identificationMethod: 'key', skippedRevisions: [[0, 3]] },
    };
    const { id, photoRemoteKey } = await client.saveFindWithPhoto({
      ...fields,
      ...POSITION,
      baseRevision: 0,
    });
    await client.saveFind({ updatedAt }, id);
    expect((await listChanges(2)).changes).toEqual([
      { ...buildSharedFind(fields), id, updatedAt, photoRemoteKey, revision: 3, pinRemovalRevision: 3 },
    ]);
    await client.sendRequest('DELETE', `/finds/${id}`);
    expect((await listChanges(3)).changes).toEqual([{ id, revision: 4, reason: 'unshared' }]);
  });

  it('cannot make a rounded record exact, or add an exact one to a km1 account', async () => {
    const expectedPosition = { lat: 51.48, lng: -0.3, locationPrecision: 'km1' };
    const { id } = await client.saveFind({ ...POSITION, locationPrecision: 'km1' });
    expect(await client.saveFind({ ...POSITION, updatedAt }, id)).toMatchObject({
      ...expectedPosition,
      updatedAt,
    });
    await client.sendRequest('PATCH', '/me', KM1_CHOICE);
    expect(await client.saveFind(POSITION)).toMatchObject(expectedPosition);
  });
});
