import { pino, type Level, type Logger } from 'pino';

/** Omits properties such as a PostgreSQL error's `detail`, which can hold row values. */
function serializeError(error: Error & { code?: string }): object {
  return { name: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: Level | 'silent' = 'info'): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
