import { createTransport } from 'nodemailer';
import type { Mailer } from './dependencies.ts';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl, { from: senderAddress });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
