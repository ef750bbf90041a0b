import { createTransport } from 'nodemailer';
import type { MailTransport } from '../lib/context.ts';

export function createSmtpMailTransport(smtpUrl: string, from: string): MailTransport {
  const transporter = createTransport(smtpUrl);
  return {
    async sendMail({ to, subject, text }) {
      // The object form prevents `to` from being parsed as an address list.
      await transporter.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
