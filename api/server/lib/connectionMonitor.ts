import { Socket } from 'node:net';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createPool } from './pool.ts';
import { runRepeatedly } from './runRepeatedly.ts';

interface ConnectionMonitor {
  /** The `stream` option of each pool that the monitor covers. */
  createStream(): Socket;
  /** Destroys the connections that are still open. */
  stop(): Promise<void>;
}

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 4000;

function failSocket(socket: Socket): void {
  socket.destroy(new Error(`The database did not respond within ${PROBE_TIMEOUT_MS} ms`));
}

/**
 * Detects a database link that drops traffic without closing its connections, which TCP reports only after minutes.
 * From an unanswered probe until the next answered one, open and new connections fail at once.
 */
export function startConnectionMonitor(databaseUrl: string, logger: Logger): ConnectionMonitor {
  const openSockets = new Set<Socket>();
  const stopController = new AbortController();
  const probePool = createPool(databaseUrl, logger, { max: 1, stream: createTrackedSocket });
  let isUnresponsive = false;

  function createTrackedSocket(): Socket {
    const socket = new Socket();
    openSockets.add(socket);
    return socket.once('close', () => openSockets.delete(socket));
  }

  async function probeDatabase(): Promise<void> {
    // A refusal counts as a response, because other statements then fail promptly too.
    const response = Promise.allSettled([probePool.query('')]);
    // setImmediate lets a response that arrived while the event loop was blocked win the race.
    const timeout = setTimeout(PROBE_TIMEOUT_MS, null, { ref: false }).then(() => setImmediate(null));
    isUnresponsive = (await Promise.race([response, timeout])) === null;
    if (isUnresponsive) openSockets.forEach(failSocket);
  }

  const probeLoop = runRepeatedly(probeDatabase, PROBE_INTERVAL_MS, stopController.signal, logger);

  return {
    createStream() {
      const socket = createTrackedSocket();
      // pg calls connect() in this tick, which would reopen a socket that is already destroyed.
      if (isUnresponsive) process.nextTick(failSocket, socket);
      return socket;
    },
    async stop() {
      stopController.abort();
      await probeLoop;
      await probePool.end();
      for (const socket of openSockets) socket.destroy();
    },
  };
}
