import { once } from 'node:events';
import { createSmtpMailTransport } from './adapters/smtpMailTransport.ts';
import { createWebhookSmsTransport } from './adapters/webhookSmsTransport.ts';
import { loadConfig } from './config.ts';
import { createLogger } from './lib/logger.ts';
import { startServer } from './server.ts';

const logger = createLogger();

try {
  const config = loadConfig(process.env);
  const server = await startServer(config, {
    logger,
    mailTransport: createSmtpMailTransport(config.smtpUrl, config.mailFrom),
    smsTransport: config.smsWebhookUrl ? createWebhookSmsTransport(config.smsWebhookUrl) : undefined,
  });
  logger.info({ host: config.host, port: server.port }, 'Server listening');
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
  logger.info('Server stopped');
} catch (error) {
  logger.fatal({ error }, (error as Error).message);
  process.exitCode = 1;
}
