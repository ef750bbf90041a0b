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

export function createRealtime(io: Server): Realtime {
  return {
    emitToUser(userId, eventName, payload, exceptSocketId) {
      io.to(getUserRoom(userId))
        .except(exceptSocketId ?? [])
        .emit(eventName as string, payload);
    },
    disconnectSessions(sessionIds) {
      // An empty room list would address every socket.
      if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
    },
  };
}
