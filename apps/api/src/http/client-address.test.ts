import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { getClientAddress } from './client-address.ts';

async function resolveAddress(forwardedFor: string, trustedProxyCount: number) {
  const app = new Hono().get('/', (context) =>
    context.text(getClientAddress(context, trustedProxyCount)),
  );
  const response = await app.request(
    '/',
    { headers: { 'x-forwarded-for': forwardedFor } },
    { incoming: { socket: { remoteAddress: '127.0.0.1' } } },
  );
  return response.text();
}

test.each([
  [0, '127.0.0.1'],
  [1, '127.0.0.2'],
  [2, '127.0.0.3'],
  [5, '127.0.0.1'],
])('with %i trusted proxies the client address is %s', async (trustedProxyCount, expected) => {
  expect(await resolveAddress('127.0.0.3, 127.0.0.2', trustedProxyCount)).toBe(expected);
});

test.each([
  ['2001:db8:1:2ff:a:b:c:d', '2001:db8:1:200::'],
  ['2001:DB8:1:201::1', '2001:db8:1:200::'],
  ['::ffff:127.0.0.2', '::ffff:127.0.0.2'],
])('the IPv6 address %s counts as %s', async (address, expected) => {
  expect(await resolveAddress(address, 1)).toBe(expected);
});
