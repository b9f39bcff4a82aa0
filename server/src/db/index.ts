import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { type IRateLimiterOptions, RateLimiterPostgres } from 'rate-limiter-flexible';
import { createAccountRepository } from './accounts.ts';
import { createChangeRepository } from './changes.ts';
import { detachRowsPlugin } from './detachRowsPlugin.ts';
import { deleteExpiredRows } from './expiry.ts';
import { createFindRepository } from './finds.ts';
import { migrateToLatest } from './migrations/index.ts';
import { createOccurrenceRepository } from './occurrences.ts';
import { createPhotoRepository } from './photos.ts';
import type { Tables } from './schema.ts';
import { createSettingsRepository } from './settings.ts';
import { createSignInCodeRepository } from './signInCodes.ts';
import { createTombstoneRepository } from './tombstones.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

/** libpq defaults to the operating system's user, but pg reads only USER, which services often lack. */
export function applyDefaultUser(databaseUrl: string): string {
  const url = URL.parse(databaseUrl);
  if (!url || url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

export function createDatabase(databaseUrl: string, logger: Logger) {
  const types = new pg.TypeOverrides();
  // Revisions and timestamps in milliseconds stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    types,
    connectionString: applyDefaultUser(databaseUrl),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits on its client, and on the pool too if idle. Unhandled, either ends the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => undefined);

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [detachRowsPlugin, new CamelCasePlugin()],
  });

  return {
    accounts: createAccountRepository(db, pool),
    signInCodes: createSignInCodeRepository(db),
    finds: createFindRepository(db, pool),
    tombstones: createTombstoneRepository(db),
    changes: createChangeRepository(pool),
    settings: createSettingsRepository(db),
    photos: createPhotoRepository(db),
    occurrences: createOccurrenceRepository(db),
    createRateLimiter: (options: IRateLimiterOptions) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    migrateToLatest: () => migrateToLatest(db),
    deleteExpiredRows: () => deleteExpiredRows(db),
    checkConnection: () => sql`select 1`.execute(db),
    close: () => db.destroy(),
  };
}

export type Database = ReturnType<typeof createDatabase>;
