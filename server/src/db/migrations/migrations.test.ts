import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSharedFind } from '../../../../test/support/apiRequests.ts';
import { startTestServer } from '../../../../test/support/startTestServer.ts';
import { createTestDatabase, type TestDatabase } from '../../../../test/support/testDatabase.ts';

const [EXACT_ID, ROUNDED_ID, DELETED_ID, RESHARED_ID, UNSENT_ID, PHOTO_ID, TREE_ID] = [
  1, 2, 3, 4, 5, 8, 9,
].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

async function startInstance(database: TestDatabase) {
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  return server;
}

async function startOnFixture(version: number, extraStatements = '') {
  const fixtureUrl = new URL(`../../../../test/fixtures/database-v${version}.sql`, import.meta.url);
  const database = await createEmptyDatabase();
  await database.queryRows(`${await readFile(fixtureUrl, 'utf8')} reset search_path; ${extraStatements}`);
  return startInstance(database);
}

function describeSchema(database: TestDatabase) {
  return database.queryRows(`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as definition
      from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
    union select prosrc from pg_proc where pronamespace = 'public'::regnamespace
    order by 1`);
}

describe('migrations', () => {
  it('opens a version 1 database with its account, session, Finds, photo and tombstone', async () => {
    const server = await startOnFixture(1);
    const token = 'fixture-token';
    const { finds } = await (await server.sendRequest('GET', '/finds', { token })).json();
    expect(finds).toMatchObject([
      {
        id: EXACT_ID,
        speciesId: 'quercus-robur',
        createdAt: '2025-06-01T10:00:00.000Z',
        utcOffsetMinutes: 60,
        lat: 51.478912,
        lng: -0.295573,
        accuracyM: 4.5,
        confidence: 0.82,
        label: "Gran's oak 🌳",
        notes: 'By the gate\nHollow trunk',
      },
      { id: ROUNDED_ID, speciesId: 'taxus-baccata', locationPrecision: 'km1', lat: 56.6, lng: -4.05 },
    ]);
    const photo = await (
      await server.sendRequest('GET', `/finds/${EXACT_ID}/photo`, { token })
    ).arrayBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 16, height: 12 });

    const session = { ...(await server.signIn('walker@example.org')), body: buildSharedFind() };
    expect((await server.sendRequest('PUT', `/finds/${DELETED_ID}`, session)).status).toBe(409);
    expect((await server.sendRequest('PUT', `/finds/${crypto.randomUUID()}`, session)).status).toBe(200);
    expect(await server.database.queryRows('select find_count from users')).toEqual([{ find_count: 3 }]);
  });

  it('gives revisions to version 1 rows, and drops the tombstone of a Find that was shared again', async () => {
    const server = await startOnFixture(
      1,
      `insert into find_tombstones select id, '${EXACT_ID}', '2025-01-01', '2025-01-01' from users`,
    );
    const token = 'fixture-token';
    expect(await (await server.sendRequest('GET', '/finds?since=0', { token })).json()).toMatchObject({
      changes: [
        { id: EXACT_ID, revision: 1, lat: 51.478912, photoRemoteKey: expect.any(String) },
        { id: ROUNDED_ID, revision: 2, locationPrecision: 'km1' },
        { id: DELETED_ID, revision: 3, reason: 'unshared' },
      ],
      revision: 3,
    });
    const body = buildSharedFind({ baseRevision: 3 });
    const response = await server.sendRequest('PUT', `/finds/${DELETED_ID}`, { token, body });
    expect(await response.json()).toMatchObject({ id: DELETED_ID, revision: 4 });
  });

  it('opens a version 2 database with its settings, revisions, photo, tombstones and deletion receipt', async () => {
    const server = await startOnFixture(2);
    const token = 'fixture-token';
    const timestamps = { createdAt: '2025-06-01T10:00:00.000Z', updatedAt: '2025-06-01T10:05:00.000Z' };
    const oak = { ...timestamps, speciesId: 'quercus-robur', locationPrecision: 'exact' };
    const yew = { ...timestamps, speciesId: 'taxus-baccata', locationPrecision: 'km1' };
    expect(await (await server.sendRequest('GET', '/finds?since=0', { token })).json()).toMatchObject({
      changes: [
        {
          ...oak,
          id: EXACT_ID,
          revision: 3,
          utcOffsetMinutes: 60,
          lat: 51.478912,
          lng: -0.295573,
          accuracyM: 4.5,
          confidence: 0.82,
          modelVersion: 'built-in',
          identificationMethod: 'recognition',
          label: "Gran's oak 🌳",
          notes: 'By the gate\nHollow trunk',
          site: 'Tŷ Mawr',
          photoId: PHOTO_ID,
          photoRemoteKey: '7fa9e434-4e65-4555-9568-d4b846f615bd',
          treeId: TREE_ID,
          girthCm: 239,
          heightM: 18.29,
          condition: 'declining',
          stage: 'autumnColor',
          origin: 'planted',
          certainty: 'likely',
        },
        { ...yew, id: ROUNDED_ID, revision: 4, lat: 56.6, lng: -4.05 },
        { id: DELETED_ID, revision: 6, reason: 'deleted' },
        { ...oak, id: RESHARED_ID, revision: 9, pinRemovalRevision: 9, skippedRevisions: [[7, 8]] },
        { id: UNSENT_ID, revision: 10, reason: 'unshared' },
      ],
      revision: 10,
      settings: { locationPrecision: 'exact', precisionRevision: 1, recorderName: 'A. Walker' },
    });
    const photo = await (
      await server.sendRequest('GET', `/finds/${EXACT_ID}/photo`, { token })
    ).arrayBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 16, height: 12 });
    expect((await server.sendRequest('DELETE', '/me', { token: 'deleted-token' })).status).toBe(204);

    const session = {
      ...(await server.signIn('walker@example.org')),
      body: buildSharedFind({ baseRevision: 6 }),
    };
    const response = await server.sendRequest('PUT', `/finds/${DELETED_ID}`, session);
    expect(await response.json()).toMatchObject({ id: DELETED_ID, revision: 11 });
    expect(await server.database.queryRows('select find_count from users')).toEqual([{ find_count: 4 }]);
  });

  it.each([1, 2])('gives a version %i database the schema of a new one', async (version) => {
    const upgradedServer = await startOnFixture(version);
    const newServer = await startInstance(await createEmptyDatabase());
    expect(await describeSchema(upgradedServer.database)).toEqual(await describeSchema(newServer.database));
  });

  it('lets two instances start on one empty database and share sessions', async () => {
    const database = await createEmptyDatabase();
    const [first, second] = await Promise.all([startInstance(database), startInstance(database)]);
    expect((await second.sendRequest('GET', '/finds', await first.signIn('walker@example.org'))).status).toBe(
      200,
    );
  });
});
