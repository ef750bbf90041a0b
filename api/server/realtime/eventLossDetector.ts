import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import type { Relay } from './relay.ts';

const HEARTBEAT_INTERVAL_MS = 1000;
const PEER_TIMEOUT_MS = 5000;

/**
 * Calls `handleLoss`, once the relay works again, when this process's sockets may have missed an event: its listener
 * failed, any process had a delivery failure, or another process stopped, possibly between a commit and its event.
 * Calls never overlap. Returns the function that stops the detector.
 */
export function startEventLossDetector(io: Server, relay: Relay, handleLoss: () => Promise<void>): () => void {
  const processId = randomUUID();
  const peers = new Map<string, { failureCount: number; heartbeatTime: number }>();
  let ownFailureCount = 0;
  let hasUnhandledLoss = false;
  let isHandlingLoss = false;

  io.on('heartbeat', (peerId: string, failureCount: number) => {
    if (failureCount !== (peers.get(peerId)?.failureCount ?? 0)) hasUnhandledLoss = true;
    peers.set(peerId, { failureCount, heartbeatTime: performance.now() });
  });

  relay.events.on('listenerFailure', () => (hasUnhandledLoss = true));

  relay.events.on('deliveryFailure', () => {
    ownFailureCount++;
    hasUnhandledLoss = true;
  });

  relay.events.on('notification', () => {
    if (!hasUnhandledLoss || isHandlingLoss) return;
    hasUnhandledLoss = false;
    isHandlingLoss = true;
    void handleLoss().finally(() => (isHandlingLoss = false));
  });

  function sendHeartbeat(): void {
    io.serverSideEmit('heartbeat', processId, ownFailureCount);
  }

  function removeExpiredPeers(): void {
    for (const [peerId, { heartbeatTime }] of peers) {
      if (performance.now() - heartbeatTime < PEER_TIMEOUT_MS) continue;
      peers.delete(peerId);
      hasUnhandledLoss = true;
    }
  }

  sendHeartbeat();
  const timer = setInterval(() => {
    removeExpiredPeers();
    sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
