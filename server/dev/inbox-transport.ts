import { MailTransport, type MailMessage } from '../src/mail/mail-transport.js';

/** Keeps mail in memory instead of sending it. */
export class InboxTransport extends MailTransport {
  private messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {
    super();
  }

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
    return Promise.resolve();
  }

  /** Returns the mail to `email`, oldest first. */
  listMessages(email: string): MailMessage[] {
    return this.messages.filter((message) => message.to === email);
  }

  clearMessages(): void {
    this.messages = [];
  }
}
