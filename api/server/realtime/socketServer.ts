import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import { Server } from 'socket.io';
import type { Realtime } from '../lib/context.ts';
import type { Relay } from './relay.ts';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer({ adapter }: Relay): Server {
  return new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_JSON_BODY_BYTES, adapter });
}

/** The adapter reaches this process's sockets only after it has published, so they are served first and directly. */
export function createRealtime(io: Server): Realtime {
  return {
    emitToUser(userId, eventName, payload, exceptSocketId) {
      const room = getUserRoom(userId);
      const recipients = io.to(room).except(exceptSocketId ?? []);
      const localSocketIds = [...(io.sockets.adapter.rooms.get(room) ?? [])];
      if (localSocketIds.length > 0) recipients.local.emit(eventName as string, payload);
      recipients.except(localSocketIds).emit(eventName as string, payload);
    },
    disconnectSessions(sessionIds) {
      // An empty room list would address every socket.
      if (sessionIds.length === 0) return;
      const sessionSockets = io.in(sessionIds.map(getSessionRoom));
      sessionSockets.local.disconnectSockets(true);
      sessionSockets.disconnectSockets(true);
    },
  };
}
