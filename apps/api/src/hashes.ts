import { createHmac, hash } from 'node:crypto';

/** A keyed hash, for a `value` that could be found by enumerating unkeyed hashes. */
export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

export function hashSessionToken(sessionToken: string): string {
  return hash('sha256', sessionToken, 'base64url');
}
