import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createPost, saveSharedDive } from './feedFixtures.ts';

const server = await setUpServer();

describe.each([
  ['post', createPost],
  ['dive', saveSharedDive],
])('reactions to a %s', (targetType, createTarget) => {
  async function setUpTarget(visibility = 'public') {
    const [owner, member, stranger] = await Promise.all([1, 2, 3].map(() => server.createMember()));
    const { id: targetId } = await createTarget(owner, { visibility });
    return { owner, member, stranger, targetId, path: `/${targetType}s/${targetId}` };
  }

  test('concurrent likes count and notify once, and unliking withdraws both', async () => {
    const { owner, member, targetId, path } = await setUpTarget();
    await Promise.all([1, 2, 3].map(() => member.put(`${path}/like`)));
    expect(await owner.put(`${path}/like`)).toEqual({ likeCount: 2, commentCount: 0, isLiked: true });
    expect((await owner.get('/notifications')).items).toMatchObject([
      { type: 'like', actor: { id: member.id }, targetType, targetId },
    ]);
    expect(await member.delete(`${path}/like`)).toEqual({ likeCount: 1, commentCount: 0, isLiked: false });
    expect((await owner.get('/notifications')).items).toEqual([]);
  });

  test('pages comments without gaps or repeats', async () => {
    const { member, path } = await setUpTarget();
    await Promise.all(['a', 'b', 'c'].map((text) => member.post(`${path}/comments`, { text })));
    const firstPage = await member.get(`${path}/comments?limit=2`);
    const secondPage = await member.get(`${path}/comments?limit=2&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map(({ text }) => text).sort()).toEqual(['a', 'b', 'c']);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('a replayed comment id stores and notifies once, and conflicts for another member', async () => {
    const { owner, member, stranger, targetId, path } = await setUpTarget();
    const input = { id: randomUUID(), text: ' Great viz! ' };
    const comment = await member.post(`${path}/comments`, input);
    expect(comment).toMatchObject({ text: 'Great viz!', author: { id: member.id }, [`${targetType}Id`]: targetId });
    await owner.post('/notifications/read');
    expect(await member.post(`${path}/comments`, input)).toEqual(comment);
    expect((await owner.get('/notifications')).items).toMatchObject([
      { type: 'comment', details: { excerpt: 'Great viz!' }, readAt: expect.any(String) },
    ]);
    expect((await stranger.request('POST', `${path}/comments`, input)).status).toBe(409);
  });

  test('a comment has 1 to 1,000 characters', async () => {
    const { member, path } = await setUpTarget();
    const texts = [' ', '🐢'.repeat(1000), 'a'.repeat(1001)];
    const responses = await Promise.all(texts.map((text) => member.request('POST', `${path}/comments`, { text })));
    expect(responses.map((response) => response.status)).toEqual([422, 200, 422]);
  });

  test('only the author and the owner delete a comment, which also deletes its notification', async () => {
    const { owner, member, stranger, path } = await setUpTarget();
    for (const caller of [member, owner]) {
      const { id } = await member.post(`${path}/comments`, { text: 'Hello' });
      expect((await stranger.request('DELETE', `/comments/${id}`)).status).toBe(403);
      await caller.delete(`/comments/${id}`);
    }
    expect((await owner.get(`${path}/comments`)).items).toEqual([]);
    expect((await owner.get('/notifications')).items).toEqual([]);
  });

  test('every route answers 404 to a member who may not see the target', async () => {
    const { owner, stranger, path } = await setUpTarget('followers');
    const comment = await owner.post(`${path}/comments`, { text: 'Hello' });
    const responses = await Promise.all([
      stranger.request('GET', `${path}/reactions`),
      stranger.request('PUT', `${path}/like`),
      stranger.request('DELETE', `${path}/like`),
      stranger.request('GET', `${path}/comments`),
      stranger.request('POST', `${path}/comments`, { text: 'Hello' }),
      stranger.request('DELETE', `/comments/${comment.id}`),
    ]);
    expect(responses.map((response) => response.status)).toEqual(Array(6).fill(404));
  });

  test('a block in either direction refuses likes and comments', async () => {
    const { owner, member, stranger, path } = await setUpTarget();
    await owner.put(`/blocks/${member.id}`);
    await stranger.put(`/blocks/${owner.id}`);
    for (const caller of [member, stranger]) {
      expect((await caller.request('PUT', `${path}/like`)).status).toBe(403);
      expect((await caller.request('POST', `${path}/comments`, { text: 'Hello' })).status).toBe(403);
    }
  });

  test('a block hides earlier reactions and their counts from that pair only', async () => {
    const { owner, member, stranger, path } = await setUpTarget();
    await member.put(`${path}/like`);
    await member.post(`${path}/comments`, { text: 'Hello' });
    await member.put(`/blocks/${stranger.id}`);
    expect((await stranger.get(`${path}/comments`)).items).toEqual([]);
    expect(await stranger.get(`${path}/reactions`)).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect(await owner.get(`${path}/reactions`)).toMatchObject({ likeCount: 1, commentCount: 1 });
  });

  test("account deletion removes the member's likes, comments and notifications", async () => {
    const { owner, member, path } = await setUpTarget();
    await member.put(`${path}/like`);
    await member.post(`${path}/comments`, { text: 'Hello' });
    await member.delete('/me');
    expect(await owner.get(`${path}/reactions`)).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect((await owner.get('/notifications')).items).toEqual([]);
  });
});
