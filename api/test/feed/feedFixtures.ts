import { randomUUID } from 'node:crypto';
import type { TestMember } from '@shotline/dev/testing/testServer';
import { putDive } from '../dives/diveRequests.ts';

export function createPost(owner: TestMember, fields = {}) {
  return owner.put(`/posts/${randomUUID()}`, { text: 'Turtle at the house reef', visibility: 'public', ...fields });
}

/** Saves a public, shared dive. Passing `id` again replaces it. */
export function saveSharedDive(owner: TestMember, fields = {}, id?: string) {
  const updatedAt = new Date().toISOString();
  return putDive(owner, { maxDepthM: 28, visibility: 'public', sharedToFeed: true, updatedAt, ...fields }, id);
}
