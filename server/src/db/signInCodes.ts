import { addMinutesToNow, NOW } from './expiry.ts';
import type { QueryBuilder } from './schema.ts';

export function createSignInCodeRepository(db: QueryBuilder) {
  return {
    /** Replaces the address's previous code. */
    async saveCode(email: string, codeHash: Buffer, salt: Buffer, lifetimeMinutes: number): Promise<void> {
      const code = { codeHash, salt, guessCount: 0, expiresAt: addMinutesToNow(lifetimeMinutes) };
      await db
        .insertInto('signInCodes')
        .values({ email, ...code })
        .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
        .execute();
    },

    /** Counts the guess before the caller compares it, so concurrent requests cannot exceed `maxGuesses`. */
    reserveGuess(email: string, maxGuesses: number) {
      return db
        .updateTable('signInCodes')
        .set((eb) => ({ guessCount: eb('guessCount', '+', 1) }))
        .where('email', '=', email)
        .where('guessCount', '<', maxGuesses)
        .where('expiresAt', '>', NOW)
        .returning(['codeHash', 'salt'])
        .executeTakeFirst();
    },

    /** Returns false if another request consumed or replaced the code first. */
    async consumeCode(email: string, codeHash: Buffer): Promise<boolean> {
      const { numDeletedRows } = await db
        .deleteFrom('signInCodes')
        .where('email', '=', email)
        .where('codeHash', '=', codeHash)
        .executeTakeFirst();
      return numDeletedRows > 0n;
    },
  };
}
