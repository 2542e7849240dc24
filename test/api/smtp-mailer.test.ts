import { execFileSync } from 'node:child_process';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { createSmtpMailer } from '@fettle/api/smtp-mailer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSmtpServer } from '../support/smtp-server.ts';

const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

// The output has both the private key and the self-signed certificate.
const pem = execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});
const certificate = { key: pem, cert: pem };

function trustCertificate() {
  const defaultCertificates = getCACertificates();
  setDefaultCACertificates([certificate.cert]);
  onTestFinished(() => setDefaultCACertificates(defaultCertificates));
}

/** Sends a mail with the settings for a server on another machine. */
function sendRemoteMail(smtpUrl: string) {
  const isLocalRelay = false;
  const mailer = createSmtpMailer(smtpUrl, 'hello@example.com', isLocalRelay);
  return mailer.sendMail({ to: 'member@example.com', subject: 'Code', text: '123456' });
}

test.each([
  { protocol: 'STARTTLS', isImplicitTls: false },
  { protocol: 'TLS', isImplicitTls: true },
])('delivers a mail over $protocol', async ({ isImplicitTls }) => {
  trustCertificate();
  const onMessage = vi.fn();

  await sendRemoteMail(await startSmtpServer({ onMessage, certificate, isImplicitTls }));

  expect(onMessage).toHaveBeenCalledWith(
    expect.stringContaining('123456'),
    expect.objectContaining({ secure: true }),
  );
});

test.each([
  { protocol: 'STARTTLS', isImplicitTls: false },
  { protocol: 'TLS', isImplicitTls: true },
])('rejects an untrusted certificate over $protocol', async ({ isImplicitTls }) => {
  const smtpUrl = await startSmtpServer({ onMessage: () => {}, certificate, isImplicitTls });

  await expect(sendRemoteMail(smtpUrl)).rejects.toThrow('self-signed certificate');
});

test('rejects a server that offers no encryption', async () => {
  const smtpUrl = await startSmtpServer({ onMessage: () => {} });

  await expect(sendRemoteMail(smtpUrl)).rejects.toThrow('STARTTLS');
});
