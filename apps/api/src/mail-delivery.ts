import type { AppDependencies, Mail } from './dependencies.ts';
import { RequestError } from './http/errors.ts';
import { waitWithTimeout } from './timeout.ts';

/** Shorter than the app's 15 s request timeout. */
const MAX_DELIVERY_WAIT_MS = 12_000;

/** Throws `mail_failed` if the mail server does not accept `mail`. */
export async function deliverMail({ mailer, logger }: AppDependencies, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    logger.error({ error }, 'mail delivery failed');
    throw new RequestError(502, 'mail_failed', 'We couldn’t send the email. Try again.');
  }
}

/** Resolves in time for a response. A slower `delivery` continues after it. */
export async function waitForDelivery(delivery: Promise<void>): Promise<void> {
  await waitWithTimeout(delivery, MAX_DELIVERY_WAIT_MS);
}
