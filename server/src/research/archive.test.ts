import { Writable } from 'node:stream';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertFinds } from '../../../test/support/insertFinds.ts';
import { createTestDatabase, type TestDatabase } from '../../../test/support/testDatabase.ts';
import { createDatabase, type Database } from '../db/index.ts';
import { createLogger } from '../logger.ts';
import { writeArchive } from './archive.ts';

const PUBLICATION = { publicUrl: 'https://leafmark.example', contactEmail: 'hello@leafmark.example' };
const FROM_OPEN_TRANSACTIONS = `from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and state <> 'idle' and pid <> pg_backend_pid()`;
let testDatabase: TestDatabase;
let database: Database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase(testDatabase.url, createLogger('fatal'));
  await database.migrateToLatest();
  await insertFinds(testDatabase, 10_000);
});
afterAll(async () => {
  await database.close();
  await testDatabase.drop();
});

/** Calls `interrupt` for each chunk once the occurrences have begun. */
function exportWithInterruption(interrupt: () => Promise<unknown>) {
  let byteCount = 0;
  const destination = new Writable({
    write(chunk, _encoding, callback) {
      byteCount += chunk.length;
      if (byteCount < 10_000) callback();
      else interrupt().then(() => callback(), callback);
    },
  });
  return database.occurrences.readSnapshot((snapshot) => writeArchive(snapshot, PUBLICATION, destination));
}

describe('writeArchive', () => {
  it('ends its transaction when the client disconnects', async () => {
    await expect(exportWithInterruption(() => Promise.reject(new Error('disconnected')))).rejects.toThrow();
    expect(await testDatabase.queryRows(`select ${FROM_OPEN_TRANSACTIONS}`)).toEqual([]);
  });

  it('fails, and leaves the pool usable, when its database connection is lost', async () => {
    const terminateConnection = () =>
      testDatabase.queryRows(`select pg_terminate_backend(pid) ${FROM_OPEN_TRANSACTIONS}`);
    await expect(exportWithInterruption(terminateConnection)).rejects.toThrow();
    expect((await database.checkConnection()).rows).toHaveLength(1);
  });
});
