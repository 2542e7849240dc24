import type { Mail, Mailer } from '@fettle/api';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  onMail?: (mail: Mail) => void;

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
  }

  /** Returns the six-digit code in the last mail to `email`, or to anyone if it is omitted. */
  findLatestCode(email?: string): string | null {
    const mail = this.sentMails.findLast(({ to }) => email === undefined || to === email);
    return mail?.text.match(/\b\d{6}\b/)?.[0] ?? null;
  }
}
