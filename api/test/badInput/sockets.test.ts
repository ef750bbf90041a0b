import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import { sendMessage } from '@shotline/dev/server/chatClient';
import { connectSocket, waitForEvent } from '@shotline/dev/testing/testServer';
import fc from 'fast-check';
import { pino } from 'pino';
import { afterEach, expect, test } from 'vitest';
import { CLIENT_EVENT_SAMPLES, waitForHandledEvents } from '../access/socketSupport.ts';
import { createTableVersionReader } from '../access/tableVersions.ts';
import { createPersonalChat } from '../chat/chatFixtures.ts';
import { setUpServer } from '../setUpServer.ts';
import { applyMutations, createMutationsArbitrary, getRunParameters, listFields } from './arbitraries.ts';

/** An event has few fields, so each gets more inputs than a field of a route. */
const RUN_MULTIPLIER = 4;

const errorLogLines: string[] = [];
const server = await setUpServer({ logger: pino({ level: 'error' }, { write: (line) => errorLogLines.push(line) }) });
const readTableVersions = await createTableVersionReader(server);

// message:read has no reply, so only the log shows its failures.
afterEach(() => expect(errorLogLines.splice(0)).toEqual([]));

test.each(Object.entries(CLIENT_EVENT_SAMPLES))(
  '%s accepts a bad payload, or refuses it without a write',
  async (eventName, createSample) => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const { socket } = sender;
    const fields = listFields({ payload: createSample(conversationId) });

    const property = fc.asyncProperty(createMutationsArbitrary(fields), async (mutations) => {
      await server.context.rateLimits.messages.delete(sender.id);
      const { payload } = applyMutations({ payload: createSample(conversationId) }, mutations, [
        conversationId,
        recipient.id,
      ]);
      const tableVersions = await readTableVersions();
      socket.emit(eventName, payload);
      if (eventName === 'message:send') {
        const { error } = await waitForEvent(socket, 'message:ack');
        if (!error) return;
        expect([400, 404, 409, 413, 422]).toContain(error.status);
      }
      await waitForHandledEvents(socket);
      expect(await readTableVersions()).toEqual(tableVersions);
    });
    await fc.assert(property, getRunParameters(fields.length * RUN_MULTIPLIER));
  },
);

test('a bad token is refused with 401', async () => {
  const property = fc.asyncProperty(createMutationsArbitrary(listFields({ token: '' })), async ([{ value }]) => {
    await expect(connectSocket(server.url, value as string)).rejects.toMatchObject({ data: { status: 401 } });
  });
  await fc.assert(property, getRunParameters(RUN_MULTIPLIER));
});

test('binary data, deep nesting and unknown events leave the socket usable', async () => {
  const {
    sender: { socket },
    conversationId,
  } = await createPersonalChat(server);
  const nestedJson = '['.repeat(100_000) + ']'.repeat(100_000);
  for (const emitPayload of [
    () => socket.emit('message:send', Buffer.alloc(200_000)),
    () => socket.emit('message:send', { conversationId, text: Buffer.alloc(200_000) }),
    // A raw EVENT packet, because the client's encoder is recursive.
    () => socket.io.engine.write(`2["message:send",{"text":${nestedJson}}]`),
  ]) {
    emitPayload();
    expect([413, 422]).toContain((await waitForEvent(socket, 'message:ack')).error.status);
  }
  for (const eventName of ['error', 'message:new', '__proto__']) socket.emit(eventName, {});
  expect(await sendMessage(socket, conversationId, 'Hello')).toMatchObject({ sequence: 1 });
});

test('a packet over the size limit closes only its own socket', async () => {
  const { sender, recipient, conversationId } = await createPersonalChat(server);
  sender.socket.emit('message:send', { conversationId, text: 'x'.repeat(MAX_JSON_BODY_BYTES) });
  await waitForEvent(sender.socket, 'disconnect');
  expect(await sendMessage(recipient.socket, conversationId, 'Hello')).toMatchObject({ sequence: 1 });
});
