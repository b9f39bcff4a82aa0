import type { QueryBuilder } from './schema.ts';

export type WriteRefusal =
  'ownerMissing' | 'revisionConflict' | 'recordMissing' | 'quotaExceeded' | 'deleted' | 'modified';

/**
 * Every write to an account takes this lock first and holds it until it commits, so revisions are assigned
 * in commit order on any number of instances, and the change feed never skips one.
 */
export function lockAccount(transaction: QueryBuilder, userId: string) {
  return transaction
    .selectFrom('users')
    .select(['revision', 'precisionRevision', 'maxFinds'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Requires the account's lock. */
export async function takeRevision(transaction: QueryBuilder, userId: string): Promise<number> {
  const { revision } = await transaction
    .updateTable('users')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', userId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Locks the account and returns the state of `findId`, unless `baseRevision` is present and stale. */
export async function lockFind(
  transaction: QueryBuilder,
  ownerId: string,
  findId: string,
  baseRevision: number | undefined,
) {
  const account = await lockAccount(transaction, ownerId);
  if (!account) return 'ownerMissing';
  const record = await transaction
    .selectFrom('finds')
    .select(['revision', 'updatedAt'])
    .where((eb) => eb.and({ ownerId, id: findId }))
    .executeTakeFirst();
  const tombstone = await transaction
    .selectFrom('findTombstones')
    .select(['revision', 'reason'])
    .where((eb) => eb.and({ ownerId, findId }))
    .executeTakeFirst();
  const currentRevision = (record ?? tombstone)?.revision ?? 0;
  if (baseRevision !== undefined && baseRevision !== currentRevision) return 'revisionConflict';
  return { account, record, tombstone };
}
