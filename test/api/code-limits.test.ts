import { pino } from 'pino';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createSignInClient, type SignInClient } from '../support/sign-in-client.ts';
import { generateEmail } from '../support/users.ts';

const backend = await setUpRealBackend({ logger: pino({ enabled: false }) });
const birthDate = '1990-05-01';

/** Has a new client address for each request. */
const rotatingClient = createSignInClient(backend, { getClientAddress: () => crypto.randomUUID() });

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** Returns the number of requests that were accepted. */
async function requestCodes(client: SignInClient, email: string, requestCount: number) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const { status } = await client.postJson('/auth/code/request', { email });
    if (status === 200) acceptedCount += 1;
  }
  return acceptedCount;
}

/** Makes concurrent wrong attempts. Returns the number that were compared with a code. */
async function guessCodes(client: SignInClient, email: string, attemptCount: number) {
  const code = backend.mailer.findLatestCode(email) === '000000' ? '111111' : '000000';
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => client.verifyCode({ email, code })),
  );
  return responses.filter(({ body }) => body.code === 'invalid_code').length;
}

describe('wrong attempts', () => {
  test.each([
    { attemptCount: 4, expected: { status: 200 } },
    { attemptCount: 5, expected: { body: { code: 'expired_code' } } },
  ])(
    'after $attemptCount by the owner the code gets $expected',
    async ({ attemptCount, expected }) => {
      const owner = createSignInClient(backend);
      const { email, code } = await owner.requestCode();

      await guessCodes(owner, email, attemptCount);

      expect(await owner.verifyCode({ email, code, birthDate })).toMatchObject(expected);
    },
  );

  test('those of other clients do not cancel the owner’s code', async () => {
    const owner = createSignInClient(backend);
    const { email, code } = await owner.requestCode();

    await guessCodes(rotatingClient, email, 20);

    expect((await owner.verifyCode({ email, code, birthDate })).status).toBe(200);
  });

  test('all other clients together get five for a code', async () => {
    const { email } = await createSignInClient(backend).requestCode();

    expect(await guessCodes(rotatingClient, email, 20)).toBe(5);
  });

  test('after those five, the right code and a wrong one get the same response', async () => {
    const { email, code } = await createSignInClient(backend).requestCode();
    await guessCodes(rotatingClient, email, 5);

    const response = await rotatingClient.verifyCode({ email, code });

    expect(response).toEqual(await rotatingClient.verifyCode({ email, code: '000000' }));
  });
});

describe('code requests', () => {
  test('a code works after the phone has changed networks', async () => {
    const verification = await rotatingClient.requestCode();

    expect((await rotatingClient.verifyCode({ ...verification, birthDate })).status).toBe(200);
  });

  test('those of another client do not cancel the owner’s code', async () => {
    const owner = createSignInClient(backend);
    const { email, code } = await owner.requestCode();

    await requestCodes(createSignInClient(backend), email, 6);

    expect((await owner.verifyCode({ email, code, birthDate })).status).toBe(200);
  });

  test('those of another client do not use up the owner’s five in 15 minutes', async () => {
    const email = generateEmail();

    await requestCodes(createSignInClient(backend), email, 101);

    expect(await requestCodes(createSignInClient(backend), email, 6)).toBe(5);
  });

  test('one client gets 15 codes a day for an email address', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const client = createSignInClient(backend);
    const email = generateEmail();
    const acceptedCounts = [];

    for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
      acceptedCounts.push(await requestCodes(client, email, 5));
      vi.advanceTimersByTime(15 * 60_000);
    }

    expect(acceptedCounts).toEqual([5, 5, 5, 0]);
  });

  test('all clients together get 100 codes a day for an email address', async () => {
    const email = generateEmail();
    await requestCodes(rotatingClient, email, 100);

    const { body } = await rotatingClient.postJson('/auth/code/request', { email });

    expect(body.message).toBe('Too many attempts. Try again in 24 hours.');
  });

  test('200 members sign up from one client address', async () => {
    const gym = createSignInClient(backend);
    async function signUp() {
      const verification = await gym.requestCode();
      await gym.verifyCode(verification);
      return (await gym.verifyCode({ ...verification, birthDate })).status;
    }

    const statuses = await Promise.all(Array.from({ length: 200 }, signUp));

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('one client gets 600 codes in 15 minutes', async () => {
    const client = createSignInClient(backend);
    let acceptedCount = 0;

    for (let index = 0; index < 601; index++) {
      acceptedCount += await requestCodes(client, generateEmail(), 1);
    }

    expect(acceptedCount).toBe(600);
  });
});

describe('mail delivery', () => {
  async function failDeliveries(client: SignInClient, email: string, requestCount: number) {
    const sendMail = vi.spyOn(backend.mailer, 'sendMail').mockRejectedValue(new Error('451'));
    await requestCodes(client, email, requestCount);
    sendMail.mockRestore();
  }

  test('a failure is reported', async () => {
    vi.spyOn(backend.mailer, 'sendMail').mockRejectedValue(new Error('451'));

    const response = await rotatingClient.postJson('/auth/code/request', {
      email: generateEmail(),
    });

    expect(response).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
  });

  test('failures do not count against the limit', async () => {
    const client = createSignInClient(backend);
    const email = generateEmail();

    await failDeliveries(client, email, 5);

    expect(await requestCodes(client, email, 5)).toBe(5);
  });

  test('failures leave an earlier code valid', async () => {
    const client = createSignInClient(backend);
    const { email, code } = await client.requestCode();

    await failDeliveries(client, email, 5);

    expect((await client.verifyCode({ email, code, birthDate })).status).toBe(200);
  });

  /** Requests a code whose mail is accepted only on `acceptMail`, and lets 12 seconds pass. */
  async function requestSlowMail(email: string) {
    const { promise: acceptance, resolve: acceptMail } = Promise.withResolvers<void>();
    const sendMail = vi.spyOn(backend.mailer, 'sendMail').mockImplementation(async (mail) => {
      backend.mailer.sentMails.push(mail);
      await acceptance;
    });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    const response = rotatingClient.postJson('/auth/code/request', { email });
    await vi.waitUntil(() => sendMail.mock.calls.length > 0, { timeout: 5000 });
    vi.advanceTimersByTime(12_000);
    vi.useRealTimers();
    return { response: await response, acceptMail };
  }

  test('a slow one is answered after 12 seconds', async () => {
    const { response } = await requestSlowMail(generateEmail());

    expect(response.status).toBe(200);
  });

  test('the code of a slow one works once the mail is accepted', async () => {
    const email = generateEmail();
    const { acceptMail } = await requestSlowMail(email);
    const verification = { email, code: backend.mailer.findLatestCode(email), birthDate };

    acceptMail();

    await expect
      .poll(() => rotatingClient.verifyCode(verification), { timeout: 10_000 })
      .toMatchObject({ status: 200 });
  });
});
