import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from './apiError.ts';
import { rethrowDatabaseError } from './databaseErrors.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

/** Shared limits are counted in PostgreSQL across all processes; the others in each process's memory. */
const RATE_LIMIT_RULES = {
  writes: { points: 1200, duration: MINUTE_SECONDS, isShared: false },
  messages: { points: 120, duration: MINUTE_SECONDS, isShared: false },
  registrations: { points: 100, duration: HOUR_SECONDS, isShared: true },
  passwordFailures: { points: 10, duration: 15 * MINUTE_SECONDS, isShared: true },
  codeRequests: { points: 5, duration: HOUR_SECONDS, isShared: true },
  codeFailures: { points: 20, duration: 24 * HOUR_SECONDS, isShared: true },
};

export type RateLimits = Record<keyof typeof RATE_LIMIT_RULES, RateLimiterAbstract>;

export function createRateLimits(pool: pg.Pool): RateLimits {
  const entries = Object.entries(RATE_LIMIT_RULES).map(([keyPrefix, { isShared, ...rule }]) => [
    keyPrefix,
    isShared
      ? new RateLimiterPostgres({
          ...rule,
          keyPrefix,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        })
      : new RateLimiterMemory({ ...rule, keyPrefix }),
  ]);
  return Object.fromEntries(entries) as RateLimits;
}

/** Consumes one point for `key`; throws 429 when none is left. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection as Error);
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(429, 'rate_limited', `Rate limit ${limiter.keyPrefix} exceeded`, { retryAfterSeconds });
  }
}
