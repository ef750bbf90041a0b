import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../lib/pool.ts';

interface RelayEvents {
  /** Any notification arrived, including this process's own: the relay works. */
  notification: [];
  /** This process misses the other processes' events until it listens again. */
  listenerFailure: [];
  /** An event may not have reached every process. */
  deliveryFailure: [];
}

/** Carries socket events between API processes through LISTEN and NOTIFY, at most once. */
export interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  events: EventEmitter<RelayEvents>;
  /** Call it after the socket.io server has closed the adapter. */
  close(): Promise<void>;
}

export function createRelay(databaseUrl: string, logger: Logger, stream: pg.PoolConfig['stream']): Relay {
  const events = new EventEmitter<RelayEvents>();
  // A second publisher would reorder events.
  const publisherPool = createPool(databaseUrl, logger, { max: 1, stream });
  // The adapter reconnects twice after a failed LISTEN, and a second listener would duplicate events.
  const listenerPool = createPool(databaseUrl, logger, { max: 1, stream });

  async function connectListener(): Promise<pg.PoolClient> {
    const client = listenerPool.ending ? undefined : await listenerPool.connect();
    if (!client || listenerPool.ending) {
      client?.release();
      // A closed adapter would retry a rejection forever, which keeps the process alive.
      return new Promise(() => {});
    }
    client.on('notification', () => events.emit('notification'));
    client.once('end', () => {
      // The adapter reconnects without releasing the failed client.
      client.release(true);
      events.emit('listenerFailure');
    });
    return client;
  }

  function createFailureHandler(eventName: keyof RelayEvents): (error: unknown) => never {
    return (error) => {
      events.emit(eventName);
      throw error;
    };
  }

  const adapterPool = {
    connect: () => connectListener().catch(createFailureHandler('listenerFailure')),
    query: (text: string, values?: unknown[]) =>
      publisherPool.query(text, values).catch(createFailureHandler('deliveryFailure')),
  } as pg.Pool;

  return {
    adapter: createAdapter(adapterPool, { errorHandler: (error) => logger.warn({ error }, 'Socket relay failed') }),
    events,
    async close() {
      // Not awaited: the adapter never releases a listener whose LISTEN was running when it closed.
      void listenerPool.end();
      await publisherPool.end();
    },
  };
}
