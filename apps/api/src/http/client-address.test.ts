import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { getClientAddress } from './client-address.ts';

test.each([
  [0, '127.0.0.1'],
  [1, '127.0.0.2'],
  [2, '127.0.0.3'],
  [5, '127.0.0.1'],
])('with %i trusted proxies the client address is %s', async (trustedProxyCount, expected) => {
  const app = new Hono().get('/', (context) =>
    context.text(getClientAddress(context, trustedProxyCount)),
  );
  const headers = { 'x-forwarded-for': '127.0.0.3, 127.0.0.2' };

  const response = await app.request(
    '/',
    { headers },
    { incoming: { socket: { remoteAddress: '127.0.0.1' } } },
  );

  expect(await response.text()).toBe(expected);
});
