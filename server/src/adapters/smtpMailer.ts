import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 30_000;

interface SmtpOptions {
  /** An `smtp://` or `smtps://` URL, with credentials where the server needs them. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpOptions): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from },
  );
  return {
    async sendEmail(message) {
      await transport.sendMail(message);
    },
  };
}
