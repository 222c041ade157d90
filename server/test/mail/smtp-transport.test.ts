import { describe, expect, it, onTestFinished } from 'vitest';
import type { MailMessage } from '../../src/mail/mail-transport.js';
import { createSmtpTransport } from '../../src/mail/smtp-transport.js';
import { startSmtpServer } from '../support/smtp-server.js';

async function sendThroughSmtp(message: MailMessage) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const config = { SMTP_URL: smtpServer.url, MAIL_FROM: 'no-reply@example.com', SUPPORT_EMAIL: 'help@example.com' };
  await createSmtpTransport(config).sendMail(message);
  return smtpServer.messages;
}

describe('SMTP transport', () => {
  it('delivers a message from the configured sender', async () => {
    const messages = await sendThroughSmtp({ to: 'ana@example.com', subject: 'Subject', text: 'Body' });

    expect(messages).toEqual([
      { recipients: ['ana@example.com'], source: expect.stringContaining('From: Sabal <no-reply@example.com>') },
    ]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const messages = await sendThroughSmtp({
      to: 'ana@example.com',
      subject: 'Hi\r\nBcc: other@example.com',
      text: '',
    });

    expect(messages).toEqual([{ recipients: ['ana@example.com'], source: expect.not.stringMatching(/^Bcc:/m) }]);
  });
});
