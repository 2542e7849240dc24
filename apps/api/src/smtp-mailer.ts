import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from './config.ts';
import type { Mailer } from './dependencies.ts';

/** For each step. A server that does not respond at all fails before the request is answered. */
const SMTP_TIMEOUT_MS = 10_000;

/** Requires TLS, except for a relay on the same machine. */
export function createSmtpMailer(
  smtpUrl: string,
  senderAddress: string,
  isLocalRelay: boolean = isLoopbackUrl(smtpUrl),
): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      requireTLS: !isLocalRelay,
      ignoreTLS: isLocalRelay,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: senderAddress },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
