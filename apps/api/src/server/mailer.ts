import { SECOND_MS } from '@study/shared';
import type { Config } from '#lib/config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: 'mail' | 'terminal';
  /** Rejects if the mail server did not take the message. */
  send: (mail: Mail) => Promise<void>;
}

// Somebody is waiting at the sign-in screen.
const TIMEOUT_MS = 10 * SECOND_MS;

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  if (!SMTP_URL) {
    return {
      delivery: 'terminal',
      send: ({ to, subject }) => Promise.resolve(console.log(`For ${to}: ${subject}`)),
    };
  }
  return {
    delivery: 'mail',
    send: async (mail) => {
      const { createTransport } = await import('nodemailer');
      await createTransport({
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      }).sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
