import type { Tombstone, WithdrawalReason } from '@leafmark/domain/api';
import { lockFind, takeRevision, type WriteRefusal } from './revisions.ts';
import type { QueryBuilder } from './schema.ts';
import { runWriteTransaction } from './transaction.ts';

interface Withdrawal {
  reason?: WithdrawalReason;
  baseRevision?: number;
  /** Without `baseRevision`, a record newer than this is kept. */
  updatedAt?: string;
}

/**
 * The tombstone of an id that was never stored only has to outlive a PUT in flight. Evicting the oldest
 * bounds their number without refusing a withdrawal.
 */
async function evictTombstonesWithoutRecord(transaction: QueryBuilder, ownerId: string, maxCount: number) {
  const newestExcessRevision = transaction
    .selectFrom('findTombstones')
    .select('revision')
    .where((eb) => eb.and({ ownerId, hadRecord: false }))
    .orderBy('revision', 'desc')
    .offset(maxCount)
    .limit(1);
  await transaction
    .deleteFrom('findTombstones')
    .where((eb) => eb.and({ ownerId, hadRecord: false }))
    .where('revision', '<=', newestExcessRevision)
    .execute();
}

export function createTombstoneRepository(db: QueryBuilder) {
  return {
    /** Replaces the record and its photo, or an earlier tombstone, with a new tombstone. */
    withdrawFind(ownerId: string, findId: string, withdrawal: Withdrawal): Promise<Tombstone | WriteRefusal> {
      const { baseRevision, updatedAt } = withdrawal;
      return runWriteTransaction(db, async (transaction) => {
        const state = await lockFind(transaction, ownerId, findId, baseRevision);
        if (typeof state === 'string') return state;
        const { account, record, tombstone } = state;
        if (baseRevision === undefined && updatedAt && record && record.updatedAt > new Date(updatedAt))
          return 'modified';

        const revision = await takeRevision(transaction, ownerId);
        const reason = tombstone?.reason === 'deleted' ? 'deleted' : (withdrawal.reason ?? 'unshared');
        await transaction
          .deleteFrom('finds')
          .where((eb) => eb.and({ ownerId, id: findId }))
          .execute();
        await transaction
          .insertInto('findTombstones')
          .values({ ownerId, findId, revision, reason, hadRecord: record !== undefined })
          .onConflict((conflict) => conflict.columns(['ownerId', 'findId']).doUpdateSet({ revision, reason }))
          .execute();
        if (!record && !tombstone) await evictTombstonesWithoutRecord(transaction, ownerId, account.maxFinds);
        return { id: findId, revision, reason };
      });
    },
  };
}
