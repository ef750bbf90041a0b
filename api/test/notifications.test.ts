import { waitForEvent } from '@shotline/dev/testing/testServer';
import { expect, test } from 'vitest';
import { createPost } from './feed/feedFixtures.ts';
import { setUpServer } from './setUpServer.ts';

const server = await setUpServer();

async function setUpRecipient() {
  const [recipient, actor] = await Promise.all([server.createMember(), server.createMember({ displayName: 'Ana' })]);
  const post = await createPost(recipient);
  return {
    recipient,
    actor,
    addComment: (text: string) => actor.post(`/posts/${post.id}/comments`, { text }),
    getUnreadCount: async () => (await recipient.get('/notifications/unread-count')).unreadCount,
  };
}

test('pushes the same notification that the list returns, with public actor fields only', async () => {
  const { recipient, actor, addComment } = await setUpRecipient();
  const eventPromise = waitForEvent(await recipient.connectSocket(), 'notification:new');
  await addComment('🐢'.repeat(141));
  const notification = await eventPromise;
  expect(notification).toMatchObject({ type: 'comment', readAt: null, details: { excerpt: `${'🐢'.repeat(140)}…` } });
  expect(notification.actor).toEqual({ id: actor.id, displayName: 'Ana', avatarKey: null, isPro: false });
  expect((await recipient.get('/notifications')).items).toEqual([notification]);
  expect((await actor.get('/notifications')).items).toEqual([]);
});

test("`until` leaves later notifications unread, and reading updates the member's other devices", async () => {
  const { recipient, addComment, getUnreadCount } = await setUpRecipient();
  await addComment('First');
  const [shownNotification] = (await recipient.get('/notifications')).items;
  await addComment('Second');
  expect(await getUnreadCount()).toBe(2);

  await recipient.post('/notifications/read', { until: shownNotification.createdAt });
  expect(await getUnreadCount()).toBe(1);

  const eventPromise = waitForEvent(await recipient.connectSocket(), 'notification:changed');
  await recipient.post('/notifications/read');
  await eventPromise;
  expect(await getUnreadCount()).toBe(0);
});

test('a block by the actor hides their notifications from the list and the count until it is lifted', async () => {
  const { recipient, actor, addComment, getUnreadCount } = await setUpRecipient();
  await addComment('Hello');
  await actor.put(`/blocks/${recipient.id}`);
  expect((await recipient.get('/notifications')).items).toEqual([]);
  expect(await getUnreadCount()).toBe(0);
  await actor.delete(`/blocks/${recipient.id}`);
  expect(await getUnreadCount()).toBe(1);
});
