import { sql } from 'kysely';
import type { QueryBuilder } from './schema.ts';

/**
 * If this instance's connections go silent, PostgreSQL ends the transaction that holds a lock and those that
 * wait for it. These are not start-up parameters, which connection poolers refuse.
 */
const SET_TIMEOUTS = sql`set local idle_in_transaction_session_timeout = '10s'; set local lock_timeout = '8s'`;

export function runWriteTransaction<Result>(
  db: QueryBuilder,
  write: (transaction: QueryBuilder) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await SET_TIMEOUTS.execute(transaction);
    return write(transaction);
  });
}
