import { createApp } from '@fettle/api';
import { authSessions, verifications } from '@fettle/db';
import { addCalendarDays, toLocalDate } from '@fettle/domain/common';
import { subYears } from 'date-fns';
import { eq, like } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createUser, generateEmail } from '../support/users.ts';

const backend = await setUpRealBackend({ logger: pino({ enabled: false }) });
const birthDate = '1990-05-01';

async function postJson(path: string, body: unknown, app = backend.app) {
  const headers = { 'content-type': 'application/json' };
  const response = await app.request(path, { method: 'POST', headers, body: JSON.stringify(body) });
  return { status: response.status, body: await response.json() };
}

async function requestCode(email = generateEmail()) {
  await postJson('/auth/code/request', { email });
  return { email, code: backend.mailer.findLatestCode(email)! };
}

function verifyCode(body: object) {
  return postJson('/auth/code/verify', body);
}

async function getSyncStatus(token: string) {
  return (await backend.app.request('/sync', { headers: { authorization: `Bearer ${token}` } }))
    .status;
}

async function selectVerification(email: string) {
  const [row] = await backend.database
    .select()
    .from(verifications)
    .where(like(verifications.identifier, `%${email}`));
  return row!;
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

test('a code is not stored in plain text', async () => {
  const { email, code } = await requestCode();

  expect((await selectVerification(email)).value).not.toContain(code);
});

test('a code is valid for 10 minutes', async () => {
  const { createdAt, expiresAt } = await selectVerification((await requestCode()).email);

  expect((expiresAt.getTime() - createdAt.getTime()) / 60_000).toBeCloseTo(10, 1);
});

test('an expired code is refused', async () => {
  const { email, code } = await requestCode();
  const { id } = await selectVerification(email);
  await backend.database
    .update(verifications)
    .set({ expiresAt: new Date(0) })
    .where(eq(verifications.id, id));

  expect((await verifyCode({ email, code, birthDate })).body.code).toBe('expired_code');
});

test('the right code is refused after five wrong attempts', async () => {
  const { email, code } = await requestCode();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await verifyCode({ email, code: code === '000000' ? '111111' : '000000' });
  }

  expect((await verifyCode({ email, code, birthDate })).body.code).toBe('expired_code');
});

test('a sign-up without a birth date leaves the code valid', async () => {
  const verification = await requestCode();
  await verifyCode(verification);

  expect((await verifyCode({ ...verification, birthDate })).status).toBe(200);
});

test.each([
  { daysUntilBirthday: 1, expectedStatus: 403 },
  { daysUntilBirthday: 0, expectedStatus: 200 },
])(
  'a sign-up $daysUntilBirthday days before the 18th birthday gets status $expectedStatus',
  async ({ daysUntilBirthday, expectedStatus }) => {
    const date = addCalendarDays(toLocalDate(subYears(new Date(), 18)), daysUntilBirthday);

    expect((await verifyCode({ ...(await requestCode()), birthDate: date })).status).toBe(
      expectedStatus,
    );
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

test('the sixth code request for one email address is rate limited', async () => {
  const email = generateEmail();
  for (let requestIndex = 0; requestIndex < 5; requestIndex++) await requestCode(email);

  expect((await postJson('/auth/code/request', { email })).status).toBe(429);
});

test('the 61st code request from one client address is rate limited', async () => {
  const app = createApp({ ...backend.dependencies, getClientAddress: () => '127.0.0.1' });
  for (let requestIndex = 0; requestIndex < 60; requestIndex++) {
    await postJson('/auth/code/request', { email: generateEmail() }, app);
  }

  expect((await postJson('/auth/code/request', { email: generateEmail() }, app)).status).toBe(429);
});

test('a failed mail delivery is reported', async () => {
  const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };
  const app = createApp({ ...backend.dependencies, mailer });

  expect((await postJson('/auth/code/request', { email: generateEmail() }, app)).body.code).toBe(
    'mail_failed',
  );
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
