import type { Server } from 'socket.io';
import { toApiError } from '../lib/apiError.ts';
import type { ServerContext, Viewer } from '../lib/context.ts';
import { authenticateToken } from '../services/sessions.ts';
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
        const apiError = toApiError(error);
        next(
          Object.assign(new Error(apiError.message), { data: { status: apiError.status, ...apiError.toPayload() } }),
        );
      },
    );
  });

  io.on('connection', (socket) => {
    const viewer = socket.data as Viewer;
    void socket.join([getUserRoom(viewer.id), getSessionRoom(viewer.sessionId)]);
  });
}
