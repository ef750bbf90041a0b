import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express from 'express';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../preview/dist', import.meta.url));

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
