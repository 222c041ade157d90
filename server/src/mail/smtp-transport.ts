import { createTransport } from 'nodemailer';
import type { Config } from '../config/config.js';
import type { MailTransport } from './mail-transport.js';

const TIMEOUT_MS = 20_000;

export function createSmtpTransport(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM' | 'SUPPORT_EMAIL'>): MailTransport {
  const transporter = createTransport(
    { url: config.SMTP_URL, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: { name: 'Sabal', address: config.MAIL_FROM }, replyTo: config.SUPPORT_EMAIL },
  );
  return {
    sendMail: async (message) => {
      await transporter.sendMail(message);
    },
  };
}
