import { createSmtpMailTransport } from './adapters/smtpMailTransport.ts';
import { createWebhookSmsTransport } from './adapters/webhookSmsTransport.ts';
import { loadConfig } from './config.ts';
import { createLogger } from './lib/logger.ts';
import { SHUTDOWN_TIMEOUT_MS, startServer } from './server.ts';

const logger = createLogger();

function exitAfterShutdownTimeout(): never {
  logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}

try {
  const config = loadConfig(process.env);
  const server = await startServer(config, {
    logger,
    mailTransport: createSmtpMailTransport(config.smtpUrl, config.mailFrom),
    smsTransport: config.smsWebhookUrl ? createWebhookSmsTransport(config.smsWebhookUrl) : undefined,
  });
  // The listeners stay registered, because npm forwards a signal that its process group also receives.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ host: config.host, port: server.port }, 'Server listening');
  await stopSignal;
  logger.info('Server stopping');
  setTimeout(exitAfterShutdownTimeout, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
  logger.info('Server stopped');
} catch (error) {
  logger.fatal({ error }, (error as Error).message);
  process.exitCode = 1;
}
