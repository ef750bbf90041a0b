import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { SmsMessage } from '@shotline/api/lib/context';
import express from 'express';

interface SmsWebhook {
  url: string;
  acceptedMessages: SmsMessage[];
  /** Each entry refuses one request with that status. */
  refusalStatuses: number[];
  stop(): void;
}

/** Starts a receiver for SMS_WEBHOOK_URL on a free loopback port. */
export async function startSmsWebhook(): Promise<SmsWebhook> {
  const acceptedMessages: SmsMessage[] = [];
  const refusalStatuses: number[] = [];
  const server = express()
    .post('/sms', express.json(), (request, response) => {
      const refusalStatus = refusalStatuses.shift();
      if (!refusalStatus) acceptedMessages.push(request.body);
      response.sendStatus(refusalStatus ?? 200);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    acceptedMessages,
    refusalStatuses,
    stop: () => server.close().closeAllConnections(),
  };
}
