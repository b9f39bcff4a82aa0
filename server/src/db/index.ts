import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';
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
import { createPool } from './pool.ts';
import type { Tables } from './schema.ts';
import { createSettingsRepository } from './settings.ts';
import { createSignInCodeRepository } from './signInCodes.ts';
import { createTombstoneRepository } from './tombstones.ts';

const REQUEST_POOL = { max: 10, queryTimeoutMs: 10_000 };
/** For migrations and for deleting an account's gigabytes of photos. A new connection cannot be a silent one. */
const BULK_POOL = { max: 3, maxUses: 1, queryTimeoutMs: 60 * 60_000 };

function createQueryBuilder(pool: Pool) {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [detachRowsPlugin, new CamelCasePlugin()],
  });
}

export function createDatabase(databaseUrl: string, logger: Logger) {
  const pool = createPool(databaseUrl, logger, REQUEST_POOL);
  const bulkPool = createPool(databaseUrl, logger, BULK_POOL);
  const db = createQueryBuilder(pool);
  const bulkDb = createQueryBuilder(bulkPool);

  return {
    accounts: createAccountRepository(db, pool, bulkDb),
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
    migrateToLatest: () => migrateToLatest(bulkDb),
    deleteExpiredRows: () => deleteExpiredRows(db),
    checkConnection: () => sql`select 1`.execute(db),
    close: () => Promise.all([pool.end(), bulkPool.end()]),
  };
}

export type Database = ReturnType<typeof createDatabase>;
