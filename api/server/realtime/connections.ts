import type { Server } from 'socket.io';
import type { ServerContext, Viewer } from '../lib/context.ts';
import { authenticateToken } from '../services/sessions.ts';
import { registerChatHandlers } from './chatHandlers.ts';
import { reportSocketError } from './socketErrors.ts';
import { getSessionRoom, getUserRoom } from './socketServer.ts';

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
  });
}
