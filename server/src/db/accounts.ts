import { MAX_SHARED_FINDS } from '@leafmark/domain/api';
import type { Pool } from 'pg';
import { addMinutesToNow, NOW } from './expiry.ts';
import type { QueryBuilder } from './schema.ts';
import { runWriteTransaction } from './transaction.ts';

const MINUTES_PER_DAY = 24 * 60;
const SESSION_IDLE_TIMEOUT_MINUTES = 90 * MINUTES_PER_DAY;

/** A prepared statement, because every signed-in request runs it. */
const SELECT_SESSION = {
  name: 'select-session',
  text: `
    select user_id as "userId", date_part('epoch', expires_at - now()) / 60 as "remainingMinutes"
    from sessions where token_hash = $1`,
};

export function createAccountRepository(db: QueryBuilder, pool: Pool, bulkDb: QueryBuilder) {
  return {
    /** Creates the account on its first sign-in. Returns the user's id. */
    async createSession(email: string, tokenHash: Buffer): Promise<string> {
      const { id: userId } = await db
        .insertInto('users')
        .values({ email, maxFinds: MAX_SHARED_FINDS })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('sessions')
        .values({ tokenHash, userId, expiresAt: addMinutesToNow(SESSION_IDLE_TIMEOUT_MINUTES) })
        .execute();
      return userId;
    },

    /** Looks a session up and extends an active one, with at most one write a day. */
    async touchSession(tokenHash: Buffer): Promise<{ userId: string; isActive: boolean } | undefined> {
      const { rows } = await pool.query<{ userId: string; remainingMinutes: number }>({
        ...SELECT_SESSION,
        values: [tokenHash],
      });
      const [session] = rows;
      if (!session) return undefined;
      const isActive = session.remainingMinutes > 0;
      if (isActive && session.remainingMinutes < SESSION_IDLE_TIMEOUT_MINUTES - MINUTES_PER_DAY) {
        await db
          .updateTable('sessions')
          .set({ expiresAt: addMinutesToNow(SESSION_IDLE_TIMEOUT_MINUTES) })
          .where('tokenHash', '=', tokenHash)
          .where('expiresAt', '>', NOW)
          .execute();
      }
      return { userId: session.userId, isActive };
    },

    async revokeSession(tokenHash: Buffer): Promise<void> {
      // Not now(): a concurrent touchSession that began earlier would see that as active and extend it.
      await db
        .updateTable('sessions')
        .set({ expiresAt: new Date(0) })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },

    /**
     * Cascades to sessions, Finds, photos and tombstones, and keeps the hashes of the session tokens as a
     * receipt. Returns the deleted account's address.
     */
    deleteAccount(userId: string): Promise<string | undefined> {
      return runWriteTransaction(bulkDb, async (transaction) => {
        // The lock blocks a concurrent sign-in, whose token would get no receipt.
        const user = await transaction
          .selectFrom('users')
          .select('email')
          .where('id', '=', userId)
          .forUpdate()
          .executeTakeFirst();
        if (!user) return undefined;
        await transaction
          .insertInto('deletionReceipts')
          .columns(['tokenHash'])
          .expression(transaction.selectFrom('sessions').select('tokenHash').where('userId', '=', userId))
          .execute();
        await transaction.deleteFrom('users').where('id', '=', userId).execute();
        await transaction.deleteFrom('signInCodes').where('email', '=', user.email).execute();
        return user.email;
      });
    },

    async hasDeletionReceipt(tokenHash: Buffer): Promise<boolean> {
      const receipt = await db
        .selectFrom('deletionReceipts')
        .select('tokenHash')
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      return receipt !== undefined;
    },
  };
}
