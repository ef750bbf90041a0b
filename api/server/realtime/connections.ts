import { setTimeout } from 'node:timers/promises';
import type { ServerEventName } from '@shotline/core/realtime/events';
import type { Server, Socket } from 'socket.io';
import type { ServerContext, Viewer } from '../lib/context.ts';
import { authenticateToken } from '../services/sessions.ts';
import { registerChatHandlers } from './chatHandlers.ts';
import { reportSocketError } from './socketErrors.ts';
import { getSessionRoom, getUserRoom } from './socketServer.ts';

/** Spreads the clients' catch-up requests over time. */
const RESYNC_INTERVAL_MS = 5;

/** Closes the socket unless its token is still valid. */
async function verifySession(socket: Socket, { database, logger }: ServerContext): Promise<void> {
  try {
    await authenticateToken(database, socket.handshake.auth.token);
  } catch (error) {
    if (reportSocketError(logger, error).status === 401) socket.disconnect(true);
    // A socket.io client reconnects by itself after its transport closes.
    else socket.conn.close();
  }
}

/** For this process's sockets, which may have missed an event or the revocation of their session. */
export async function resyncConnections(io: Server, context: ServerContext): Promise<void> {
  for (const socket of [...io.sockets.sockets.values()]) {
    if (!socket.connected) continue;
    await verifySession(socket, context);
    if (socket.connected) socket.emit('resync:required' satisfies ServerEventName, {});
    await setTimeout(RESYNC_INTERVAL_MS);
  }
}

/** Authenticates each socket by `auth.token`. A refusal carries `{ status, code, message }` as the error's `data`. */
export function acceptConnections(io: Server, context: ServerContext): void {
  io.use((socket, next) => {
    authenticateToken(context.database, socket.handshake.auth.token).then(
      (viewer) => {
        socket.data = viewer;
        next();
      },
      (error: unknown) => {
        const data = reportSocketError(context.logger, error);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    const viewer = socket.data as Viewer;
    void socket.join([getUserRoom(viewer.id), getSessionRoom(viewer.sessionId)]);
    registerChatHandlers(socket, viewer, context);
    // A revocation between the handshake's query and the join addressed an empty room.
    void verifySession(socket, context);
  });
}
