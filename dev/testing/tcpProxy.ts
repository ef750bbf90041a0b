import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';

/** `drop` discards this chunk and all later traffic of its connection, and tells neither side. */
export type ChunkAction = 'forward' | 'drop' | 'reset';

export type ChunkFilter = (chunk: Buffer, direction: 'request' | 'response') => ChunkAction;

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are refused. */
  setConnected(isConnected: boolean): void;
  /**
   * While true, open and new connections carry nothing. They never resume: afterwards the target sees them close,
   * and the client side stays silent.
   */
  setDropping(isDropping: boolean): void;
  /** Without a filter, every chunk is forwarded. */
  setChunkFilter(filter?: ChunkFilter): void;
  stop(): Promise<void>;
}

interface ProxiedConnection {
  client: Socket;
  target: Socket;
  isDropped: boolean;
}

/** Forwards a free loopback port to `destination`: a loopback port, or a function that is called for each connection. */
export async function startTcpProxy(destination: number | (() => NetConnectOpts)): Promise<TcpProxy> {
  const connections = new Set<ProxiedConnection>();
  let isConnected = true;
  let isDropping = false;
  let chunkFilter: ChunkFilter | undefined;

  function closeConnection(connection: ProxiedConnection): void {
    connections.delete(connection);
    connection.client.destroy();
    connection.target.destroy();
  }

  function forwardTraffic(connection: ProxiedConnection, source: Socket, sink: Socket): void {
    source.on('data', (chunk) => {
      if (connection.isDropped) return;
      const action = chunkFilter?.(chunk, source === connection.client ? 'request' : 'response') ?? 'forward';
      if (action === 'forward') sink.write(chunk);
      else if (action === 'drop') connection.isDropped = true;
      else closeConnection(connection);
    });
    source.on('end', () => connection.isDropped || sink.end());
    source.on('error', () => connection.isDropped || closeConnection(connection));
    source.on('close', () => sink.destroyed && connections.delete(connection));
  }

  const socketOptions = { noDelay: true, allowHalfOpen: true };
  const server = createServer(socketOptions, (client) => {
    if (!isConnected) return void client.resetAndDestroy();
    const address = typeof destination === 'number' ? { host: '127.0.0.1', port: destination } : destination();
    const connection = { client, target: connect({ ...address, ...socketOptions }), isDropped: isDropping };
    connections.add(connection);
    forwardTraffic(connection, client, connection.target);
    forwardTraffic(connection, connection.target, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(nextIsConnected: boolean): void {
    isConnected = nextIsConnected;
    if (!isConnected) connections.forEach(closeConnection);
  }

  return {
    port: (server.address() as AddressInfo).port,
    setConnected,
    setDropping(nextIsDropping) {
      isDropping = nextIsDropping;
      for (const connection of connections) {
        if (isDropping) connection.isDropped = true;
        else if (connection.isDropped) connection.target.destroy();
      }
    },
    setChunkFilter(filter) {
      chunkFilter = filter;
    },
    async stop() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}
