import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../apiError.ts';
import { computeSha256 } from '../secrets.ts';

/** Hashing keeps email and IP addresses out of the limiter's table. */
export function toRateLimitKey(identifier: string): string {
  return computeSha256(identifier).toString('base64url');
}

/** An IPv6 client controls a whole /64, so the prefix identifies it. */
export function getClientKey({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return toRateLimitKey(ip);
  return toRateLimitKey(ipaddr.process(ip).toByteArray().slice(0, 8).join('.'));
}

export async function enforceRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  errorCode: 'rate_limited' | 'server_busy' = 'rate_limited',
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(errorCode, `limit of ${limiter.points} requests in ${limiter.duration} s exceeded`, {
      retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
    });
  }
}

/** Like `enforceRateLimit`, but only a successful `action` counts. It holds its point while it runs. */
export async function limitSuccesses(
  limiter: RateLimiterAbstract,
  key: string,
  action: () => Promise<void>,
): Promise<void> {
  try {
    await enforceRateLimit(limiter, key);
    await action();
  } catch (error) {
    await limiter.reward(key);
    throw error;
  }
}
