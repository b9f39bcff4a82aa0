import { sql } from 'kysely';
import type { QueryBuilder } from './schema.ts';

/** Expiry uses the database's clock, which all instances share. */
export const NOW = sql<Date>`now()`;

export function addMinutesToNow(minutes: number) {
  return sql<Date>`now() + make_interval(mins => ${minutes})`;
}

/** Expired sessions are kept: their rows distinguish an expired token from a deleted account. */
export async function deleteExpiredRows(db: QueryBuilder): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', NOW).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
