import { formatCount } from '@fettle/domain/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../auth/hashes.ts';
import type { AppDependencies } from '../dependencies.ts';
import { RequestError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request against `key`. Throws 429 `rate_limited` above the limit. */
export type RateLimiter = (key: string) => Promise<void>;

export function createRateLimiter(
  { database, authSecret }: AppDependencies,
  limit: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  return async (key) => {
    try {
      // `key` is an email address, a network address or a user id, so only its hash is stored.
      await limiter.consume(computeHmac(authSecret, key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const delay = formatCount(Math.ceil(rejection.msBeforeNext / 60_000), 'minute');
      throw new RequestError(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`);
    }
  };
}
