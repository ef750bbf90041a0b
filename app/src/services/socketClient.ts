import type { ServerEventName, ServerEventPayloads } from '@shotline/core/realtime/events';
import { io, type Socket } from 'socket.io-client';
import type { ConnectionOptions } from './httpClient';

export interface SocketClient {
  /** Emit only while `socket.connected`: a buffered emit would duplicate the outbox's resend. */
  socket: Socket;
  /** Both subscribe functions return the function that unsubscribes. */
  subscribeToEvent<Name extends ServerEventName>(
    eventName: Name,
    listener: (payload: ServerEventPayloads[Name]) => void,
  ): () => void;
  /** `listener` runs whenever events may have been missed: on every connect, and when the server reports a loss. */
  subscribeToResync(listener: () => void): () => void;
  connect(): void;
  disconnect(): void;
}

const RECONNECT_DELAY_MS = 1000;
const RESYNC_EVENT_NAMES = ['connect', 'resync:required' satisfies ServerEventName];

export function createSocketClient(options: ConnectionOptions): SocketClient {
  let handshakeToken: string | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(options.baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: (handshakeToken = options.getToken()) }),
  });

  // socket.io does not reconnect after a middleware refusal or a disconnect by the server.
  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS * (1 + Math.random()));
  }

  socket.on('connect', () => options.onReachability(true));
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect();
  });
  socket.on('connect_error', ({ data }: Error & { data?: { status: number; code: string } }) => {
    if (!data) options.onReachability(false);
    else if (data.status !== 401) scheduleReconnect();
    else if (handshakeToken) options.onTokenRefused(handshakeToken, data.code);
  });

  function addListener(eventName: string, listener: Parameters<typeof socket.onAny>[0]): () => void {
    socket.on(eventName, listener);
    return () => void socket.off(eventName, listener);
  }

  return {
    socket,
    subscribeToEvent: addListener,
    subscribeToResync(listener) {
      const unsubscribeFunctions = RESYNC_EVENT_NAMES.map((eventName) => addListener(eventName, () => listener()));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    connect() {
      // disconnect() cancels a running reconnection delay.
      if (!socket.connected) socket.disconnect().connect();
    },
    disconnect() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
