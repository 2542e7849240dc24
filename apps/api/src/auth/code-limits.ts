import { secondsInDay } from 'date-fns/constants';
import type { AppDependencies } from '../dependencies.ts';
import { createRefundableLimiter, type RefundableLimiter } from '../http/rate-limit.ts';
import type { CodeRequest } from './code-store.ts';

const SHORT_WINDOW_SECONDS = 15 * 60;

interface CodeLimits {
  countRequest: (request: CodeRequest) => Promise<void>;
  /** Reverses `countRequest` for the email address, after a mail that was not sent. */
  refundRequest: (request: CodeRequest) => Promise<void>;
  countAttempt: (request: CodeRequest) => Promise<void>;
}

function buildPairKey({ email, clientAddress }: CodeRequest): string {
  return `${email} ${clientAddress}`;
}

/** The rate limits of mailed codes. Every purpose counts against the same limits. */
export function createCodeLimits(dependencies: AppDependencies): CodeLimits {
  function createLimiter(
    name: string,
    maxRequestCount: number,
    windowSeconds: number,
  ): RefundableLimiter {
    return createRefundableLimiter(dependencies, { name, maxRequestCount, windowSeconds });
  }

  // 200 members of a gym can share one client address, and each can need several tries.
  const clientRequests = createLimiter('code-request-address', 600, SHORT_WINDOW_SECONDS);
  const clientAttempts = createLimiter('code-attempt-address', 1800, SHORT_WINDOW_SECONDS);
  // A pair is an email address and a client address. One client cannot exhaust `emailRequests`.
  const pairRequests = createLimiter('code-request-pair', 5, SHORT_WINDOW_SECONDS);
  const dailyPairRequests = createLimiter('code-request-pair-day', 15, secondsInDay);
  // A code allows 10 wrong attempts, so this bounds all clients to 1,000 guesses a day.
  const emailRequests = createLimiter('code-request-email-day', 100, secondsInDay);

  return {
    async countRequest(request) {
      // A request that one limiter rejects does not reach the later ones.
      await clientRequests.countRequest(request.clientAddress);
      await pairRequests.countRequest(buildPairKey(request));
      await dailyPairRequests.countRequest(buildPairKey(request));
      await emailRequests.countRequest(request.email);
    },

    async refundRequest(request) {
      await pairRequests.refundRequest(buildPairKey(request));
      await dailyPairRequests.refundRequest(buildPairKey(request));
      await emailRequests.refundRequest(request.email);
    },

    countAttempt: (request) => clientAttempts.countRequest(request.clientAddress),
  };
}
