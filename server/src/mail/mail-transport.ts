/** Mail is plain text, so user text in it is never markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Call it from a job handler only, so that an SMTP failure is retried. */
export abstract class MailTransport {
  abstract sendMail(message: MailMessage): Promise<void>;
}
