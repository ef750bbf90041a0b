import { createHash } from 'node:crypto';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from '../../lib/databaseErrors.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';

/** A fixed-length key that keeps email addresses, phone numbers and IP addresses out of rate_limits. */
export function buildLimitKey(...parts: (string | null | undefined)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** Throws 429 when `key` has no point left. Otherwise consumes nothing. */
export async function assertPointsRemain(limiter: RateLimiterAbstract, key: string): Promise<void> {
  const state = await limiter.get(key).catch(rethrowDatabaseError);
  if (state?.remainingPoints === 0) await consumeRateLimit(limiter, key);
}

/** Consumes one point and returns whether it was available. For a limit that the response must not reveal. */
export async function tryConsumePoint(limiter: RateLimiterAbstract, key: string): Promise<boolean> {
  const { consumedPoints } = await limiter.penalty(key).catch(rethrowDatabaseError);
  return consumedPoints <= limiter.points;
}

export async function refundPoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  await limiter.reward(key).catch(rethrowDatabaseError);
}
