import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Each trusted proxy appends its peer's address to `X-Forwarded-For`. The entries before those
 * come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, socketAddress];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
}
