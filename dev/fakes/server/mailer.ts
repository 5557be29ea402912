import type { EmailMessage, Mailer } from '@putlog/server/adapters/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  readonly sentEmails: EmailMessage[];
}

export function createFakeMailer(): FakeMailer {
  const sentEmails: EmailMessage[] = [];
  return {
    sentEmails,
    sendEmail: (message) => {
      sentEmails.push(message);
      return Promise.resolve();
    },
  };
}
