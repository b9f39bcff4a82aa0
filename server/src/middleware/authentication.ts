import type { Request } from 'express';
import { ApiError } from '../apiError.ts';
import type { Database } from '../db/index.ts';
import { computeSha256 } from '../secrets.ts';

export function getBearerTokenHash(
  request: Request,
  errorCode: 'unauthorized' | 'session_expired' = 'unauthorized',
): Buffer {
  const token = /^Bearer +(\S.*)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError(errorCode, 'Authorization header must hold a bearer token');
  return computeSha256(token);
}

/** Returns the id of the request's user. */
export async function authenticateUser(request: Request, database: Database): Promise<string> {
  const session = await database.accounts.touchSession(getBearerTokenHash(request));
  if (!session) throw new ApiError('unauthorized', 'bearer token belongs to no account');
  if (!session.isActive) throw new ApiError('session_expired', 'session has expired or was revoked');
  return session.userId;
}
