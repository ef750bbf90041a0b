import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are refused. */
  setConnected(isConnected: boolean): void;
  stop(): Promise<void>;
}

/** Forwards a free loopback port to `targetPort` on loopback. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const clientSockets = new Set<Socket>();
  let isConnected = true;
  const server = createServer({ noDelay: true }, (client) => {
    if (!isConnected) return void client.resetAndDestroy();
    const target = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    clientSockets.add(client);
    client.pipe(target).pipe(client);
    target.on('error', () => client.destroy());
    client.on('error', () => target.destroy());
    client.on('close', () => {
      clientSockets.delete(client);
      target.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(nextIsConnected: boolean): void {
    isConnected = nextIsConnected;
    if (!isConnected) for (const socket of clientSockets) socket.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    setConnected,
    async stop() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}
