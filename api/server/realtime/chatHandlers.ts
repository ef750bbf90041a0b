import { messageInputSchema, readInputSchema } from '@shotline/core/chat/schemas';
import type { MessageAck } from '@shotline/core/chat/types';
import type { Socket } from 'socket.io';
import type { ServerContext, Viewer } from '../lib/context.ts';
import { parseBody } from '../lib/input.ts';
import { consumeRateLimit } from '../lib/rateLimits.ts';
import { markMessagesRead, sendMessage } from '../services/chat/messages.ts';
import { reportSocketError } from './socketErrors.ts';

/** The payload's `id` as the client wrote it, so that the client can match a refusal of an invalid payload. */
function getPayloadId(payload: unknown): string | null {
  const id = (payload as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? id : null;
}

export function registerChatHandlers(socket: Socket, viewer: Viewer, context: ServerContext): void {
  const { rateLimits, logger } = context;
  let previousOperation: Promise<unknown> = Promise.resolve();

  /** Keeps a socket's events in order and on one database connection. The rate limits bound the queue. */
  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  async function handleSend(payload: unknown): Promise<MessageAck> {
    const id = getPayloadId(payload);
    try {
      await consumeRateLimit(rateLimits.messages, viewer.id);
      const input = parseBody(messageInputSchema, payload);
      return { id: id ?? input.id, message: await runInOrder(() => sendMessage(context, viewer.id, input, socket.id)) };
    } catch (error) {
      return { id, error: reportSocketError(logger, error) };
    }
  }

  async function handleRead(payload: unknown): Promise<void> {
    try {
      await consumeRateLimit(rateLimits.writes, viewer.id);
      const input = parseBody(readInputSchema, payload);
      await runInOrder(() => markMessagesRead(context, viewer.id, input));
    } catch (error) {
      reportSocketError(logger, error);
    }
  }

  socket.on('message:send', async (payload: unknown) => socket.emit('message:ack', await handleSend(payload)));
  socket.on('message:read', handleRead);
}
