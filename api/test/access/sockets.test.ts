import { EventEmitter } from 'node:events';
import { readFile } from 'node:fs/promises';
import { emitMessage, fetchThread, makeOffer, markRead, sendMessage } from '@shotline/dev/server/chatClient';
import { connectSocket, waitForEvent } from '@shotline/dev/testing/testServer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerChatHandlers } from '../../server/realtime/chatHandlers.ts';
import { setUpServer } from '../setUpServer.ts';
import { createConversation, createMessage, createOwnerDive } from './resources.ts';
import { buildStatuses, collectByRole, createMembers, mapRoles, MEMBER_ROLES, ROLES } from './roles.ts';
import { CLIENT_EVENT_SAMPLES, waitForHandledEvents } from './socketSupport.ts';

const server = await setUpServer();

/** ServerEventPayloads is a type, so its keys exist only in the source. */
async function listServerEventNames() {
  const source = await readFile(new URL('../../../core/src/realtime/events.ts', import.meta.url), 'utf8');
  return [...source.matchAll(/^ +'([\w:]+)':/gm)].map(([, eventName]) => eventName);
}

test('the matrix has every event that the server handles', () => {
  const socket = new EventEmitter();
  registerChatHandlers(socket as never, { id: '', role: 'member', sessionId: '' }, server.context);
  expect(Object.keys(CLIENT_EVENT_SAMPLES)).toEqual(socket.eventNames());
});

test('message:send is accepted only from the two members of the conversation', async () => {
  const members = await createMembers(server);
  const { conversationId } = await createMessage(members);
  const statuses = await collectByRole(ROLES, (role) =>
    connectSocket(server.url, members[role]?.token).then(
      async (socket) => {
        const ack = await emitMessage(socket, CLIENT_EVENT_SAMPLES['message:send'](conversationId));
        return 'error' in ack ? ack.error.status : 200;
      },
      (error) => error.data.status,
    ),
  );
  expect(statuses).toEqual(buildStatuses(404, { follower: 200, owner: 200 }));
  expect(await fetchThread(members.owner, conversationId)).toHaveLength(3);
});

test("message:send with the id of another member's message does not return that message", async () => {
  const members = await createMembers(server);
  const { id, conversationId } = await createMessage(members);
  const hasMessage = await collectByRole(
    MEMBER_ROLES,
    async (role) =>
      'message' in (await emitMessage(await members[role].connectSocket(), { id, conversationId, text: 'Replay' })),
  );
  expect(hasMessage).toEqual({ ...mapRoles(MEMBER_ROLES, false), owner: true });
});

test('message:read marks a message only for its recipient', async () => {
  const isRead = await collectByRole(MEMBER_ROLES, async (role) => {
    const members = await createMembers(server);
    const { conversationId } = await createMessage(members);
    const socket = await members[role].connectSocket();
    socket.emit('message:read', CLIENT_EVENT_SAMPLES['message:read'](conversationId));
    await waitForHandledEvents(socket);
    return (await fetchThread(members.owner, conversationId))[0].readAt !== null;
  });
  expect(isRead).toEqual({ ...mapRoles(MEMBER_ROLES, false), follower: true });
});

test('a block stops both events in an existing conversation', async () => {
  const members = await createMembers(server);
  const { owner, follower } = members;
  const { conversationId } = await createMessage(members);
  await owner.put(`/blocks/${follower.id}`);
  for (const member of [owner, follower]) {
    const socket = await member.connectSocket();
    socket.emit('message:read', CLIENT_EVENT_SAMPLES['message:read'](conversationId));
    expect(await emitMessage(socket, { conversationId, text: 'Hello' })).toMatchObject({ error: { status: 403 } });
  }
  expect(await fetchThread(owner, conversationId)).toMatchObject([{ readAt: null }]);
});

test('each server event reaches only the members that it concerns', async () => {
  const members = await createMembers(server);
  const { owner, follower } = members;
  const recipients = Object.fromEntries((await listServerEventNames()).map((eventName) => [eventName, new Set()]));
  const sockets = await collectByRole(MEMBER_ROLES, async (role) =>
    (await members[role].connectSocket()).onAny((eventName) => recipients[eventName]?.add(role)),
  );

  await owner.patch('/me', { agency: 'SSI' });
  await createOwnerDive(members, 'public', { sharedToFeed: true });
  const conversation = await createConversation(members);
  await markRead(sockets.owner, await sendMessage(sockets.follower, conversation.id, 'Still available?'));
  await owner.post(`/offers/${(await makeOffer(follower, conversation.id, 100)).id}/accept`);
  for (const role of MEMBER_ROLES) {
    // Events are delivered in order, so this one follows all the others.
    server.context.realtime.emitToUser(members[role].id, 'test:end' as never, {} as never);
    await waitForEvent(sockets[role], 'test:end');
  }

  const participants = new Set(['follower', 'owner']);
  expect(recipients).toEqual({
    'account:changed': new Set(['owner']),
    'logbook:changed': new Set(['buddy', 'owner']),
    'notification:new': new Set(['buddy', ...participants]),
    'notification:changed': new Set(['owner']),
    'message:ack': new Set(['follower']),
    'message:new': participants,
    'message:changed': participants,
    'message:read': participants,
    'conversation:changed': participants,
    'resync:required': new Set(),
  });
});

test('a session that is revoked during the socket handshake keeps no socket', async () => {
  const member = await server.createMember();
  const earlierDisconnection = waitForEvent(await member.connectSocket(), 'disconnect');
  const { queryOptionalRow } = server.database;
  const sessionLookup = vi.spyOn(server.database, 'queryOptionalRow').mockImplementationOnce(async (statement) => {
    const session = await queryOptionalRow(statement);
    await member.post('/auth/logout');
    await earlierDisconnection;
    return session;
  });
  onTestFinished(() => sessionLookup.mockRestore());

  const socket = await member.connectSocket();
  await expect.poll(() => socket.connected).toBe(false);
});
