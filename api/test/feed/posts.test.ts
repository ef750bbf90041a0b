import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createPost } from './feedFixtures.ts';

const server = await setUpServer();
const owner = await server.createMember({ displayName: 'Ana' });
const follower = await server.createMember();
const stranger = await server.createMember();
await follower.put(`/follows/${owner.id}`);

test('creates, replays, edits and deletes a post', async () => {
  const photos = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  const path = `/posts/${randomUUID()}`;
  const input = { text: ' <b>Mantas</b> \n', visibility: 'public', photoKeys: photos.map((photo) => photo.storageKey) };
  const post = await owner.put(path, input);
  expect(post).toMatchObject({ text: '<b>Mantas</b>', photos, owner: { id: owner.id, displayName: 'Ana' } });
  expect(await owner.put(path, input)).toEqual(post);

  await owner.put(path, { text: 'Edited', visibility: 'followers', photoKeys: null });
  expect(await follower.get(path)).toEqual({ ...post, text: 'Edited', visibility: 'followers', photos: [] });

  await owner.delete(path);
  expect((await owner.request('GET', path)).status).toBe(404);
});

test.each([
  ['public', [200, 200, 200]],
  ['followers', [200, 200, 404]],
  ['private', [200, 404, 404]],
])('a %s post and its photo answer %j to owner, follower and stranger', async (visibility, expectedStatuses) => {
  const { storageKey } = await owner.uploadPhoto();
  const { id } = await createPost(owner, { text: '', visibility, photoKeys: [storageKey] });
  for (const path of [`/posts/${id}`, `/media/${storageKey}`]) {
    const responses = await Promise.all([owner, follower, stranger].map((viewer) => viewer.request('GET', path)));
    expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
  }
});

test.each([
  ['public', 403],
  ['private', 404],
])("writing another member's %s post answers %i and changes nothing", async (visibility, expectedStatus) => {
  const post = await createPost(owner, { visibility });
  const path = `/posts/${post.id}`;
  expect((await stranger.request('PUT', path, { text: 'Mine', visibility: 'public' })).status).toBe(expectedStatus);
  expect((await stranger.request('DELETE', path)).status).toBe(expectedStatus);
  expect(await owner.get(path)).toEqual(post);
});

test.each([
  ['blank text without a photo', { text: ' \n' }, 'text', 'post_empty'],
  ['text over the limit', { text: 'a'.repeat(10_001) }, 'text', 'too_long'],
  ['NUL', { text: 'a\0' }, 'text', 'invalid_characters'],
  ['text of the wrong type', { text: 5 }, 'text', 'invalid'],
  ['an unknown visibility', { visibility: 'friends' }, 'visibility', 'invalid'],
  ['11 photos', { photoKeys: Array.from({ length: 11 }, () => randomUUID()) }, 'photoKeys', 'too_many'],
  [
    "another member's photo",
    { photoKeys: [(await stranger.uploadPhoto()).storageKey] },
    'photoKeys',
    'photo_unavailable',
  ],
])('refuses %s and stores nothing', async (_description, fields, fieldName, expectedCode) => {
  const path = `/posts/${randomUUID()}`;
  const response = await owner.request('PUT', path, { text: 'Hello', visibility: 'public', ...fields });
  expect(response).toMatchObject({ status: 422, body: { error: { fields: { [fieldName]: { code: expectedCode } } } } });
  expect((await owner.request('GET', path)).status).toBe(404);
});
