import { timingSafeEqual } from 'node:crypto';
import {
  accountSettingsChangeSchema,
  emailRequestSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyReply,
  verifyRequestSchema,
} from '@leafmark/domain/api';
import { Router } from 'express';
import { ApiError } from '../apiError.ts';
import type { Dependencies } from '../dependencies.ts';
import { RecipientRejectedError } from '../mail/mailer.ts';
import { authenticateUser, getBearerTokenHash } from '../middleware/authentication.ts';
import { enforceRateLimit, getClientKey, limitSuccesses, toRateLimitKey } from '../middleware/rateLimit.ts';
import { parseInput, parseJsonBody } from '../middleware/validation.ts';
import {
  computeSha256,
  generateSalt,
  generateToken,
  generateSignInCode,
  hashSignInCode,
} from '../secrets.ts';
import { createRefusalError } from './refusals.ts';

const MAX_GUESSES_PER_CODE = 5;
const SECONDS_PER_HOUR = 3600;

export function createAccountRouter({ database, mailer }: Dependencies): Router {
  const createHourlyLimiter = (keyPrefix: string, points: number) =>
    database.createRateLimiter({ keyPrefix, points, duration: SECONDS_PER_HOUR });
  const addressCodeLimiter = createHourlyLimiter('address-codes', 5);
  // The client limits allow for a school class behind one IP address.
  const clientCodeLimiter = createHourlyLimiter('client-codes', 60);
  const clientGuessLimiter = createHourlyLimiter('client-guesses', 200);
  // Unsent codes count only here, so an SMTP outage locks nobody out for longer than a minute.
  const clientAttemptLimiter = database.createRateLimiter({
    keyPrefix: 'client-attempts',
    points: 120,
    duration: 60,
  });

  /** Stores the code only once it is sent, so a failure neither voids the previous code nor grants new guesses. */
  async function issueCode(email: string): Promise<void> {
    const code = generateSignInCode();
    const salt = generateSalt();
    const codeHash = await hashSignInCode(code, salt);
    await mailer.sendSignInCode(email, code).catch((cause: unknown) => {
      throw cause instanceof RecipientRejectedError
        ? new ApiError('email_rejected', 'SMTP server rejected body.email')
        : new ApiError('mail_unavailable', 'SMTP server did not accept the message', { cause });
    });
    await database.signInCodes.saveCode(email, codeHash, salt, SIGN_IN_CODE_LIFETIME_MINUTES);
  }

  const router = Router();

  router.post('/auth/email', parseJsonBody, async (request, response) => {
    const { email } = parseInput(emailRequestSchema, request.body, 'body');
    const clientKey = getClientKey(request);
    await enforceRateLimit(clientAttemptLimiter, clientKey);
    await limitSuccesses(clientCodeLimiter, clientKey, () =>
      limitSuccesses(addressCodeLimiter, toRateLimitKey(email), () => issueCode(email)),
    );
    response.status(204).end();
  });

  router.post('/auth/verify', parseJsonBody, async (request, response) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body, 'body');
    await enforceRateLimit(clientGuessLimiter, getClientKey(request));
    const storedCode = await database.signInCodes.reserveGuess(email, MAX_GUESSES_PER_CODE);
    if (storedCode && !timingSafeEqual(await hashSignInCode(code, storedCode.salt), storedCode.codeHash)) {
      throw new ApiError('invalid_code', 'body.code is not the newest code sent to body.email');
    }
    if (!storedCode || !(await database.signInCodes.consumeCode(email, storedCode.codeHash))) {
      throw new ApiError(
        'code_expired',
        'code has expired, was used or has no guesses left; request a new one',
      );
    }
    const token = generateToken();
    const userId = await database.accounts.createSession(email, computeSha256(token));
    response.json({ token, userId, displayLabel: email } satisfies VerifyReply);
  });

  router.post('/auth/logout', async (request, response) => {
    await database.accounts.revokeSession(getBearerTokenHash(request));
    response.status(204).end();
  });

  router.patch('/me', parseJsonBody, async (request, response) => {
    const userId = await authenticateUser(request, database);
    const change = parseInput(accountSettingsChangeSchema, request.body, 'body');
    const settings = await database.settings.updateSettings(userId, change);
    if (typeof settings === 'string') throw createRefusalError(settings);
    response.json(settings);
  });

  // Never answers `unauthorized`, which a 1.0.0 client reads as a completed deletion.
  router.delete('/me', async (request, response) => {
    const tokenHash = getBearerTokenHash(request, 'session_expired');
    const session = await database.accounts.touchSession(tokenHash);
    if (session?.isActive) {
      const email = await database.accounts.deleteAccount(session.userId);
      if (email) await addressCodeLimiter.delete(toRateLimitKey(email));
    } else if (!(await database.accounts.hasDeletionReceipt(tokenHash))) {
      throw new ApiError('session_expired', 'bearer token has no active session; nothing was deleted');
    }
    response.status(204).end();
  });

  return router;
}
