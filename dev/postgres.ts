import pg from 'pg';
import { applyDefaultUser } from '../server/src/db/pool.ts';

const CONNECTION_TIMEOUT_MS = 5000;

export class PostgresAccessError extends Error {}

/** Returns the URL of `databaseName` on the PostgreSQL server at DATABASE_URL, by default localhost. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(applyDefaultUser(process.env.DATABASE_URL || 'postgres://localhost'));
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenance(execute: (client: pg.Client) => Promise<unknown>): Promise<void> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: getDatabaseUrl('postgres'),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    await execute(client);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new PostgresAccessError(
      `Cannot use PostgreSQL (${message || code}). Start it on localhost, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432 for a role that may create databases.',
      { cause },
    );
  } finally {
    await client?.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runMaintenance(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  });
  return getDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenance((client) =>
    client.query(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
