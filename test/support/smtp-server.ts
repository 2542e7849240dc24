import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface SmtpOptions {
  /** The message is accepted when the result has settled. */
  onMessage: (message: string, session: { secure: boolean }) => unknown;
  /** Without it, the server offers no encryption. */
  certificate?: { key: string; cert: string };
  isImplicitTls?: boolean;
}

/** Starts an SMTP server on a loopback port for the current test. Returns its URL. */
export async function startSmtpServer({ onMessage, certificate, isImplicitTls }: SmtpOptions) {
  const smtpServer = new SMTPServer({
    ...certificate,
    secure: isImplicitTls,
    authOptional: true,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, acceptMessage) =>
      void text(stream)
        .then((message) => onMessage(message, session))
        .then(() => acceptMessage()),
  });
  // A client that rejects the certificate resets the connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return `${isImplicitTls ? 'smtps' : 'smtp'}://127.0.0.1:${listener.address().port}`;
}
