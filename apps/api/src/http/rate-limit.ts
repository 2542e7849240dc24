import { formatCount } from '@fettle/domain/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppDependencies } from '../dependencies.ts';
import { computeHmac } from '../hashes.ts';
import { RequestError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request against `key`. Throws 429 `rate_limited` above the limit. */
export type RateLimiter = (key: string) => Promise<void>;

export interface RefundableLimiter {
  countRequest: RateLimiter;
  /** Reverses one call of `countRequest`. */
  refundRequest: (key: string) => Promise<void>;
}

function formatDelay(delayMs: number): string {
  return delayMs > millisecondsInHour
    ? formatCount(Math.ceil(delayMs / millisecondsInHour), 'hour')
    : formatCount(Math.ceil(delayMs / millisecondsInMinute), 'minute');
}

export function createRefundableLimiter(
  { database, authSecret }: AppDependencies,
  limit: RateLimit,
): RefundableLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  return {
    async countRequest(key) {
      try {
        // `key` is an email address, a network address or a user id, so only its hash is stored.
        await limiter.consume(computeHmac(authSecret, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const delay = formatDelay(rejection.msBeforeNext);
        throw new RequestError(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`);
      }
    },

    async refundRequest(key) {
      await limiter.reward(computeHmac(authSecret, key));
    },
  };
}

export function createRateLimiter(dependencies: AppDependencies, limit: RateLimit): RateLimiter {
  return createRefundableLimiter(dependencies, limit).countRequest;
}
