import type { MiddlewareHandler } from 'hono';
import type { SignedInEnv } from '../auth/guard.ts';
import { MAX_BODY_BYTES } from '../http/body-limit.ts';
import { RequestError } from '../http/errors.ts';

const MAX_ACCOUNT_UPLOAD_BYTES = 2 * MAX_BODY_BYTES;
const MAX_TOTAL_UPLOAD_BYTES = 6 * MAX_BODY_BYTES;

/** Returns the most bytes that the body of a request with `headers` can have in memory. */
function getMaxBodyBytes(headers: Headers): number {
  if (headers.has('transfer-encoding')) return MAX_BODY_BYTES;
  return Math.min(MAX_BODY_BYTES, Number(headers.get('content-length')));
}

/** Bounds the total size of the bodies in progress. Throws 429 before a body is read. */
export function limitConcurrentUploads(): MiddlewareHandler<SignedInEnv> {
  const bytesByAccountId = new Map<string, number>();
  let totalBytes = 0;

  function addBytes(accountId: string, byteCount: number): number {
    const accountBytes = (bytesByAccountId.get(accountId) ?? 0) + byteCount;
    if (accountBytes === 0) bytesByAccountId.delete(accountId);
    else bytesByAccountId.set(accountId, accountBytes);
    totalBytes += byteCount;
    return accountBytes;
  }

  return async (context, next) => {
    const accountId = context.var.account.id;
    const bodyBytes = getMaxBodyBytes(context.req.raw.headers);
    const accountBytes = addBytes(accountId, bodyBytes);
    try {
      if (accountBytes > MAX_ACCOUNT_UPLOAD_BYTES || totalBytes > MAX_TOTAL_UPLOAD_BYTES) {
        throw new RequestError(429, 'rate_limited', 'Fettle is busy. Try again in a few seconds.');
      }
      await next();
    } finally {
      addBytes(accountId, -bodyBytes);
    }
  };
}
