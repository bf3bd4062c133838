import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/auth/mailer';

export interface Inbox {
  url: string;
  /** Newest last. A message is here by the time its sender is told that it was accepted. */
  messages(): Mail[];
  /** While down, it turns every connection away. */
  setDown(down: boolean): void;
  close(): Promise<void>;
}

/** A real SMTP server on loopback, which keeps what it receives and delivers nothing. */
export async function startInbox(): Promise<Inbox> {
  const messages: Mail[] = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      done(isDown ? Object.assign(new Error('Service not available'), { responseCode: 421 }) : null);
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.push({ to, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  // A sender that dies in mid-message raises an error here, which must not end the process.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages: () => [...messages],
    setDown(down) {
      isDown = down;
    },
    close: () => new Promise((closed) => smtp.close(() => closed())),
  };
}
