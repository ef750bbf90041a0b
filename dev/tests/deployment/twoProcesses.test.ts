import { setTimeout } from 'node:timers/promises';
import { MAX_MESSAGE_LENGTH } from '@shotline/core/chat/schemas';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../server/apiClient.ts';
import { emitMessage, fetchThread, markRead, sendMessage } from '../../server/chatClient.ts';
import { createDeployment, type ApiProcess, type DatabaseProxy } from '../../testing/deployment.ts';
import type { ChunkAction } from '../../testing/tcpProxy.ts';
import { connectSocket, waitForEvent } from '../../testing/testServer.ts';

const deployment = await createDeployment();
const [firstProxy, secondProxy] = [await deployment.startDatabaseProxy(), await deployment.startDatabaseProxy()];
let firstProcess: ApiProcess;
let secondProcess: ApiProcess;

beforeAll(async () => {
  [firstProcess, secondProcess] = await Promise.all(
    [firstProxy, secondProxy].map(({ databaseUrl }) => deployment.startProcess({ DATABASE_URL: databaseUrl })),
  );
});

afterEach(() => [firstProxy, secondProxy].forEach((proxy) => proxy.setChunkFilter()));
afterAll(() => deployment.stop());

async function connectMember({ url, createMember }: ApiProcess) {
  const member = await createMember();
  const socket = await connectSocket(url, member.token);
  onTestFinished(() => void socket.disconnect());
  const pushedTexts: string[] = [];
  socket.on('message:new', ({ text }) => pushedTexts.push(text));
  return { ...member, socket, pushedTexts };
}

/** The sender uses the first process and the recipient the second. */
async function openConversation() {
  const sender = await connectMember(firstProcess);
  const recipient = await connectMember(secondProcess);
  const { id: conversationId } = await recipient.post('/conversations', { userId: sender.id });
  return { sender, recipient, conversationId };
}

/** Applies `action` to the next chunk in `direction` that contains `text`, and resolves then. */
function interceptChunk(proxy: DatabaseProxy, direction: 'request' | 'response', text: string, action: ChunkAction) {
  return new Promise<void>((resolve) => {
    proxy.setChunkFilter((chunk, chunkDirection) => {
      if (chunkDirection !== direction || !chunk.includes(text)) return 'forward';
      proxy.setChunkFilter();
      resolve();
      return action;
    });
  });
}

test('both processes start at once on an empty database', async () => {
  for (const { anonymous, outputLines } of [firstProcess, secondProcess]) {
    expect(outputLines.map((line) => JSON.parse(line).msg)).toEqual(['Server listening']);
    expect(await anonymous.get('/health')).toEqual({ status: 'ok' });
  }
});

test('messages and read receipts cross between processes, in order', async () => {
  const { sender, recipient, conversationId } = await openConversation();
  const texts = Array.from({ length: 30 }, (_value, index) => `Message ${index}`);
  texts[20] = '海'.repeat(MAX_MESSAGE_LENGTH);
  const messages = await Promise.all(texts.map((text) => sendMessage(sender.socket, conversationId, text)));
  await expect.poll(() => recipient.pushedTexts).toEqual(texts);

  const receipt = waitForEvent(sender.socket, 'message:read');
  await markRead(recipient.socket, messages.at(-1));
  expect(await receipt).toMatchObject({ conversationId, userId: recipient.id, sequence: texts.length });
});

test('a notification crosses between processes', async () => {
  const { sender, recipient } = await openConversation();
  const notification = waitForEvent(recipient.socket, 'notification:new');
  await sender.put(`/follows/${recipient.id}`);
  expect(await notification).toMatchObject({ actor: { id: sender.id } });
});

test("a sign-out closes that session's socket on the other process", async () => {
  const { sender, recipient } = await openConversation();
  await createApiClient(firstProcess.url, recipient.token).post('/auth/logout');
  await expect.poll(() => [recipient.socket.connected, sender.socket.connected]).toEqual([false, true]);
  expect((await recipient.request('GET', '/me')).status).toBe(401);
});

test('a revocation that is lost in the relay still closes the socket', async () => {
  const { sender, recipient } = await openConversation();
  const interception = interceptChunk(firstProxy, 'request', '"session:', 'reset');
  const resync = waitForEvent(sender.socket, 'resync:required');
  await createApiClient(firstProcess.url, recipient.token).post('/auth/logout');
  await Promise.all([interception, resync]);
  await expect.poll(() => [recipient.socket.connected, sender.socket.connected]).toEqual([false, true]);
});

test('a message whose commit confirmation is lost makes the recipient resync', async () => {
  const { sender, recipient, conversationId } = await openConversation();
  const text = 'Committed without confirmation';
  const resync = waitForEvent(recipient.socket, 'resync:required');
  void interceptChunk(firstProxy, 'response', text, 'reset');
  const ack = await emitMessage(sender.socket, { conversationId, text });
  expect(ack).toMatchObject({ error: { status: 503 } });
  expect(await emitMessage(sender.socket, { id: ack.id, conversationId, text })).toMatchObject({
    message: { sequence: 1 },
  });
  await resync;
  expect(await fetchThread(recipient, conversationId)).toMatchObject([{ text }]);
});

test('a process whose listener fails twice makes its sockets resync, then pushes each event once', async () => {
  const { sender, recipient, conversationId } = await openConversation();
  const resync = waitForEvent(recipient.socket, 'resync:required');
  const interception = interceptChunk(secondProxy, 'request', 'LISTEN "socket.io', 'reset');
  secondProxy.setConnected(false);
  secondProxy.setConnected(true);
  await Promise.all([interception, resync]);

  // The adapter's second reconnection follows the first by at most 2 s.
  await setTimeout(2500);
  const texts = ['First', 'Second'];
  for (const text of texts) await sendMessage(sender.socket, conversationId, text);
  await expect.poll(() => recipient.pushedTexts).toEqual(texts);
});

test('a process that is killed between a commit and its event makes the recipient resync', async () => {
  const { sender, recipient, conversationId } = await openConversation();
  const text = 'Committed without an event';
  const interception = interceptChunk(firstProxy, 'request', 'message:new', 'drop');
  await Promise.all([sendMessage(sender.socket, conversationId, text), interception]);
  await firstProcess.stop('SIGKILL');
  const resync = waitForEvent(recipient.socket, 'resync:required');
  firstProcess = await deployment.startProcess({ DATABASE_URL: firstProxy.databaseUrl });
  await resync;
  expect(recipient.pushedTexts).toEqual([]);
  expect(await fetchThread(recipient, conversationId)).toMatchObject([{ text }]);
});
