import type { SmsTransport } from '../lib/context.ts';

const WEBHOOK_TIMEOUT_MS = 10_000;

/** Posts `{ to, text }` as JSON to `webhookUrl`. */
export function createWebhookSmsTransport(webhookUrl: string): SmsTransport {
  return {
    async sendSms(message) {
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS_WEBHOOK_URL answered status ${response.status}`);
    },
  };
}
