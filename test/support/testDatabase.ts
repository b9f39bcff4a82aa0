import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.ts';

/** Creates an empty database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `leafmark_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(databaseName);
  const client = new pg.Client(url);
  await client.connect();

  return {
    url,
    async queryRows<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
      return (await client.query<Row>(text, values)).rows;
    },
    async drop(): Promise<void> {
      await client.end();
      await dropDatabase(databaseName);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
