import { fetchThread, sendMessage } from '@shotline/dev/server/chatClient';
import { startTestServer } from '@shotline/dev/testing/testServer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openSyncDevice } from '../../../test/syncDevice';
import { getCollection } from '../localStore';
import { discardMessage, listMessageEntries, queueMessage, retryMessage } from './messageOutbox';
import { markConversationRead } from './readReceipts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createChat() {
  const [sender, recipient] = await Promise.all([server.createMember(), server.createMember()]);
  const conversationId = (await sender.post('/conversations', { userId: recipient.id })).id;
  const device = await openSyncDevice(server.url, sender);

  /** Each call is an app start on the same storage. */
  async function openEngine() {
    await device.restartEngine();
    const { engine } = device;
    onTestFinished(engine.close);
    return {
      ...engine,
      queueText: (text) => queueMessage(engine, conversationId, { text }),
      listEntries: () => listMessageEntries(getCollection(engine.store.getState(), 'outbox'), conversationId),
    };
  }

  const listTexts = async () => (await fetchThread(recipient, conversationId)).map(({ text }) => text);
  return { sender, recipient, conversationId, device, openEngine, listTexts };
}

test.each(['timeout', 'disconnect'])(
  'three queued messages, a restart, an acknowledgement lost by a %s and a fourth message arrive once each, in order',
  async (cause) => {
    const { recipient, openEngine, listTexts } = await createChat();
    const pushedTexts = [];
    (await recipient.connectSocket()).on('message:new', ({ text }) => pushedTexts.push(text));
    const offlineEngine = await openEngine();
    await Promise.all(['1', '2', '3'].map(offlineEngine.queueText));
    await offlineEngine.flushOutbox();
    expect(offlineEngine.listEntries().map(({ state }) => state)).toEqual(['pending', 'pending', 'pending']);

    const engine = await openEngine();
    const { socket, subscribeToEvent } = engine.socketClient;
    let isAckLost = false;
    vi.spyOn(engine.socketClient, 'subscribeToEvent').mockImplementation((eventName, listener) =>
      subscribeToEvent(eventName, (ack) => {
        if (isAckLost || ack.message?.text !== '2') return listener(ack);
        isAckLost = true;
        if (cause === 'disconnect') socket.io.engine.close();
        void engine.queueText('4');
      }),
    );
    engine.setActive(true);

    await expect.poll(() => pushedTexts).toEqual(['1', '2', '3', '4']);
    await expect.poll(engine.listEntries).toEqual([]);
    expect(await listTexts()).toEqual(['1', '2', '3', '4']);
  },
);

test('a photo queued offline is uploaded and arrives before the text that follows it', async () => {
  const { recipient, conversationId, device, openEngine } = await createChat();
  const photo = await device.addPhoto();
  await queueMessage(device.engine, conversationId, { photo });
  const engine = await openEngine();
  await engine.queueText('The valve');
  engine.setActive(true);
  await expect
    .poll(() => fetchThread(recipient, conversationId))
    .toMatchObject([{ photos: [photo] }, { text: 'The valve' }]);
});

test("a blocked sender's messages fail, and can be retried or discarded", async () => {
  const { sender, recipient, openEngine, listTexts } = await createChat();
  await recipient.put(`/blocks/${sender.id}`);
  const engine = await openEngine();
  engine.setActive(true);
  await Promise.all(['1', '2'].map(engine.queueText));
  await expect
    .poll(() => engine.listEntries().map(({ error }) => error?.code))
    .toEqual(['chat_blocked', 'chat_blocked']);

  await recipient.delete(`/blocks/${sender.id}`);
  const [firstEntry, secondEntry] = engine.listEntries();
  await retryMessage(engine, secondEntry);
  await discardMessage(engine, firstEntry);
  await expect.poll(engine.listEntries).toEqual([]);
  expect(await listTexts()).toEqual(['2']);
});

test('rate-limited messages stay pending and are sent in order after the delay', async () => {
  const { sender, openEngine, listTexts } = await createChat();
  const engine = await openEngine();
  const firstAck = new Promise((resolve) => engine.socketClient.subscribeToEvent('message:ack', resolve));
  await Promise.all(['1', '2'].map(engine.queueText));
  await server.context.rateLimits.messages.block(sender.id, 3);
  engine.setActive(true);
  expect(await firstAck).toMatchObject({ error: { status: 429 } });
  await expect.poll(listTexts).toEqual(['1', '2']);
});

test('a thread read offline is marked read on the next connect', async () => {
  const { sender, recipient, conversationId, openEngine } = await createChat();
  const { sequence } = await sendMessage(await recipient.connectSocket(), conversationId, 'Hello');
  await markConversationRead(await openEngine(), { conversationId, sequence });
  expect(await sender.get('/conversations/unread-count')).toEqual({ unreadCount: 1 });
  (await openEngine()).setActive(true);
  await expect.poll(() => sender.get('/conversations/unread-count')).toEqual({ unreadCount: 0 });
});
