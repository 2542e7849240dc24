import { pino } from 'pino';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpRealBackend } from '../../support/backends.ts';
import { createGym } from '../../support/social.ts';

const backend = await setUpRealBackend({ logger: pino({ enabled: false }) });
const { owner, member } = await createGym(backend);

afterEach(() => vi.restoreAllMocks());

function sendReport() {
  return member.social.sendReport({
    subjectType: 'person',
    subjectId: owner.id,
    reason: 'other',
    comment: '',
  });
}

test('a report whose mail is refused gets mail_failed', async () => {
  vi.spyOn(backend.mailer, 'sendMail').mockRejectedValue(new Error('550'));

  await expect(sendReport()).rejects.toMatchObject({ code: 'mail_failed' });
});

test('a report whose mail is slow is answered after 12 seconds', async () => {
  const sendMail = vi.spyOn(backend.mailer, 'sendMail').mockReturnValue(new Promise(() => {}));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });

  const response = sendReport();
  await vi.waitUntil(() => sendMail.mock.calls.length > 0, { timeout: 5000, interval: 1 });
  vi.advanceTimersByTime(12_000);
  vi.useRealTimers();

  await expect(response).resolves.toEqual({});
});
