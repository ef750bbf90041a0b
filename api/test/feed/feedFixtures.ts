import { randomUUID } from 'node:crypto';
import type { TestMember } from '@shotline/dev/testing/testServer';

export function createPost(owner: TestMember, fields = {}) {
  return owner.put(`/posts/${randomUUID()}`, { text: 'Turtle at the house reef', visibility: 'public', ...fields });
}

/** Saves a public, shared dive. Passing `id` again replaces it. */
export function saveSharedDive(owner: TestMember, fields = {}, id: string = randomUUID()) {
  return owner.put(`/dives/${id}`, {
    startAt: '2026-10-12T11:10:00Z',
    utcOffsetMin: 180,
    maxDepthM: 28,
    durationMin: 47,
    gas: 'air',
    visibility: 'public',
    sharedToFeed: true,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}
