import { createTransport } from 'nodemailer';
import type { MailTransport } from '../lib/context.ts';

/** nodemailer's defaults are up to ten minutes, which exceeds the lock timeout of the sending job. */
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailTransport(smtpUrl: string, from: string): MailTransport {
  const transporter = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // The object form prevents `to` from being parsed as an address list.
      await transporter.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
