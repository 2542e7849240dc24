import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createUser } from '../support/users.ts';

const backend = await setUpRealBackend();
const NESTED_ARRAY = '['.repeat(200_000) + ']'.repeat(200_000);
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"name":"\\u0000","code":{},"email":[]}',
  NESTED_ARRAY,
  `{"changes":${NESTED_ARRAY},"name":${NESTED_ARRAY}}`,
];
const MALFORMED_IDS = ['not-a-uuid', '%00', crypto.randomUUID()];

const routeNames = new Set(
  backend.app.routes
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`),
);

async function createRequestSender() {
  const { token } = await createUser(backend, { profile: { role: 'trainer' } });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return async (method: string, path: string, body?: string) =>
    backend.app.request(path, { method, headers, body });
}

test.each([...routeNames])(
  '%s never responds with 5xx to a malformed body or id',
  async (routeName) => {
    const [method, pathPattern] = routeName.split(' ') as [string, string];
    const sendRequest = await createRequestSender();
    const paths = new Set(MALFORMED_IDS.map((id) => pathPattern.replaceAll(/:\w+|\*/g, id)));

    const statuses = [];
    for (const path of paths) {
      for (const body of method === 'GET' ? [undefined] : MALFORMED_BODIES) {
        statuses.push((await sendRequest(method, path, body)).status);
      }
    }

    expect(Math.max(...statuses)).toBeLessThan(500);
  },
);

test.each(['-1', 'abc', '1e30', '1.5'])(
  'GET /sync responds with 400 to the cursor %s',
  async (cursor) => {
    const sendRequest = await createRequestSender();

    expect((await sendRequest('GET', `/sync?cursor=${cursor}`)).status).toBe(400);
  },
);

test('a body above 4 MiB is refused with the limit in the message', async () => {
  const sendRequest = await createRequestSender();

  const response = await sendRequest('PUT', '/sync', ' '.repeat(4 * 1024 * 1024 + 1));

  expect(await response.json()).toEqual({
    code: 'body_too_large',
    message: 'The body exceeds 4194304 bytes.',
  });
});
