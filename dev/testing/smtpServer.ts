import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  /** Headers and body, as transmitted. */
  source: string;
}

export interface TestSmtpServer {
  port: number;
  receivedMail: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that accepts and keeps every message. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const receivedMail: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      readText(stream).then((source) => {
        receivedMail.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
        callback();
      }, callback);
    },
  });
  // A client that resets its connection raises this event.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    receivedMail,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
