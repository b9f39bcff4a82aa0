import { type Migration, Migrator } from 'kysely';
import type { QueryBuilder } from '../schema.ts';
import * as initial from './0001Initial.ts';
import * as revisions from './0002Revisions.ts';

/** Append only: a released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = { '0001_initial': initial, '0002_revisions': revisions };

/** Kysely holds an advisory lock, so several instances may start at once. */
export async function migrateToLatest(db: QueryBuilder): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Could not migrate the database at DATABASE_URL', { cause: error });
}
