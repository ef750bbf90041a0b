import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { Realtime } from '../lib/context.ts';
import { createPool } from '../lib/pool.ts';

export interface SocketServer {
  io: Server;
  realtime: Realtime;
  /** Closes the sockets and the attached HTTP server. */
  close(): Promise<void>;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer(databaseUrl: string, logger: Logger): SocketServer {
  // One listening and one publishing connection: a second publisher would reorder events.
  const pool = createPool(databaseUrl, logger, { max: 2 });
  pool.on('connect', (client) => {
    // The adapter reconnects without releasing its failed listening client, which would exhaust the pool.
    client.once('error', (error) => {
      if (client.listenerCount('notification') > 0 && !pool.ending) client.release(error);
    });
  });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ error }, 'Socket relay failed') }),
  });
  return {
    io,
    realtime: {
      emitToUser(userId, eventName, payload, exceptSocketId) {
        io.to(getUserRoom(userId))
          .except(exceptSocketId ?? [])
          .emit(eventName as string, payload);
      },
      disconnectSessions(sessionIds) {
        // An empty room list would address every socket.
        if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
      },
    },
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
