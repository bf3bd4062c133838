import { createTransport, type NodemailerError } from 'nodemailer';
import { SECOND } from '../../src/utils/time';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. A rejection is fit for the log. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** Short enough that a phone, which waits ten seconds, still hears that sending failed. */
const TIMEOUT = 8 * SECOND;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(
    {
      url,
      dnsTimeout: TIMEOUT,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(mail) {
      // A mail server's own words often quote the recipient, so only its codes are passed on.
      await transport.sendMail(mail).catch(({ code, command, responseCode }: NodemailerError) => {
        throw new Error(`SMTP failed: ${JSON.stringify({ code, command, responseCode })}`);
      });
    },
    close: () => transport.close(),
  };
}
