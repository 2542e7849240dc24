import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import {
  convertIPv6BinaryToString,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

/** A provider commonly assigns one subscriber every address with a prefix of this length. */
const IPV6_PREFIX_LENGTH = 56n;
const IPV6_HOST_BIT_COUNT = 128n - IPV6_PREFIX_LENGTH;

function toSubscriberAddress(address: string): string {
  if (!isIPv6(address)) return address;
  const bits = convertIPv6ToBinary(address);
  if (isIPv4MappedIPv6(bits)) return address;
  return convertIPv6BinaryToString((bits >> IPV6_HOST_BIT_COUNT) << IPV6_HOST_BIT_COUNT);
}

/**
 * Returns the client's IPv4 address or IPv6 prefix. Each trusted proxy appends its peer's address
 * to `X-Forwarded-For`. The entries before those come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, socketAddress];
  return toSubscriberAddress(addresses.at(-1 - trustedProxyCount)?.trim() ?? socketAddress);
}
