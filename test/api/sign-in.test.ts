import { eraseDeletedAccounts } from '@fettle/api/account/deletion';
import { authSessions, mailedCodes } from '@fettle/db';
import { eq, lte } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createSignInClient } from '../support/sign-in-client.ts';
import { createUser, generateEmail } from '../support/users.ts';

const backend = await setUpRealBackend();
const { postJson, requestCode, verifyCode } = createSignInClient(backend);
const birthDate = '1990-05-01';

async function getSyncStatus(token: string) {
  return (await backend.app.request('/sync', { headers: { authorization: `Bearer ${token}` } }))
    .status;
}

test('a mailed code and a birth date return a valid token', async () => {
  const { body } = await verifyCode({ ...(await requestCode()), birthDate });

  expect(await getSyncStatus(body.token)).toBe(200);
});

test('accepts an address in uppercase and a code with a space', async () => {
  const { email, code } = await requestCode();

  const { body } = await verifyCode({
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
    birthDate,
  });

  expect(body.account).toMatchObject({ email, birthDate });
});

test('a code works only once', async () => {
  const verification = { ...(await requestCode()), birthDate };
  await verifyCode(verification);

  expect((await verifyCode(verification)).body.code).toBe('invalid_code');
});

test('only one of several concurrent uses of a code succeeds', async () => {
  const verification = { ...(await requestCode()), birthDate };

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(verification)));

  expect(responses.map(({ status }) => status).sort((first, second) => first - second)).toEqual([
    200, 400, 400,
  ]);
});

test('using a code invalidates the other codes of the address', async () => {
  const earlierVerification = await requestCode();
  await verifyCode({ ...(await requestCode(earlierVerification.email)), birthDate });

  expect((await verifyCode(earlierVerification)).body.code).toBe('invalid_code');
});

test.each(['code', 'email'] as const)('a stored code has no %s in plain text', async (field) => {
  const verification = await requestCode();

  const rows = await backend.database.select().from(mailedCodes);

  expect(JSON.stringify(rows)).not.toContain(verification[field]);
});

test.each([
  { elapsedMin: 9.5, expected: { status: 200 } },
  { elapsedMin: 10, expected: { body: { code: 'expired_code' } } },
])('a code that is $elapsedMin minutes old gets $expected', async ({ elapsedMin, expected }) => {
  const verification = await requestCode();

  backend.clock.advanceTime(elapsedMin * 60_000);

  expect(await verifyCode({ ...verification, birthDate })).toMatchObject(expected);
});

test('the daily job erases expired codes', async () => {
  await requestCode();
  backend.clock.advanceTime(10 * 60_000);

  await eraseDeletedAccounts(backend.dependencies);

  const isExpired = lte(mailedCodes.expiresAt, backend.clock.getCurrentTime());
  expect(await backend.database.$count(mailedCodes, isExpired)).toBe(0);
});

test('a sign-up without a birth date leaves the code valid', async () => {
  const verification = await requestCode();
  await verifyCode(verification);

  expect((await verifyCode({ ...verification, birthDate })).status).toBe(200);
});

test.each([
  ['on its eve in Los Angeles', '2027-03-10T07:59Z', -480, 403],
  ['at its start in Los Angeles', '2027-03-10T08:00Z', -480, 200],
  ['on its eve in Sydney', '2027-03-09T12:59Z', 660, 403],
  ['at its start in Sydney', '2027-03-09T13:00Z', 660, 200],
  ['with no time zone before it has begun everywhere', '2027-03-10T11:59Z', undefined, 403],
  ['with no time zone once it has begun everywhere', '2027-03-10T12:00Z', undefined, 200],
  ['with an offset that no time zone has', '2027-03-09T00:00Z', 1440, 400],
])(
  '18th birthday: a sign-up %s (%s, offset %s) gets status %i',
  async (_description, time, utcOffsetMin, expectedStatus) => {
    const client = createSignInClient(backend, { clock: { getCurrentTime: () => new Date(time) } });
    const verification = { ...(await client.requestCode()), birthDate: '2009-03-10', utcOffsetMin };

    expect((await client.verifyCode(verification)).status).toBe(expectedStatus);
  },
);

test('signing in again does not change the birth date', async () => {
  const { account } = await createUser(backend, { birthDate });

  const { body } = await verifyCode({
    ...(await requestCode(account.email)),
    birthDate: '1950-01-01',
  });

  expect(body.account).toEqual(account);
});

test.each([
  ['/auth/code/request', {}],
  ['/auth/code/verify', { code: '123456' }],
])('%s responds identically for known and unknown addresses', async (path, fields) => {
  const { account } = await createUser(backend);

  const knownResponse = await postJson(path, { ...fields, email: account.email });

  expect(await postJson(path, { ...fields, email: generateEmail() })).toEqual(knownResponse);
});

test('the token stored in the database is not a valid bearer token', async () => {
  const { account } = await createUser(backend);

  const [session] = await backend.database
    .select()
    .from(authSessions)
    .where(eq(authSessions.userId, account.id));

  expect(await getSyncStatus(session!.token)).toBe(401);
});

test('signing out revokes the token', async () => {
  const { api, token } = await createUser(backend);

  await api.sendRequest('POST', '/auth/sign-out');

  expect(await getSyncStatus(token)).toBe(401);
});
