export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted, so that the calling job is retried. */
  sendEmail(message: EmailMessage): Promise<void>;
}
