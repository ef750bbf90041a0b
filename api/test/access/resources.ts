import { randomUUID } from 'node:crypto';
import { sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import type { TestMember } from '@shotline/dev/testing/testServer';
import { createBusiness, grantOwnership } from '../businesses/businessFixtures.ts';
import { putTaggedDive } from '../dives/diveRequests.ts';
import { createPost } from '../feed/feedFixtures.ts';
import { MEMBER_ROLES, PRIVATE_TEXT, type MemberRole, type Members } from './roles.ts';

/** The roles that may open a post of each visibility. A block hides only non-public content. */
export const POST_VIEWERS: Record<string, readonly MemberRole[]> = {
  public: MEMBER_ROLES,
  followers: ['follower', 'owner'],
  private: ['owner'],
};

/** A tagged buddy may open a dive of any visibility. */
export const DIVE_VIEWERS: typeof POST_VIEWERS = {
  public: MEMBER_ROLES,
  followers: ['follower', 'buddy', 'owner'],
  private: ['buddy', 'owner'],
};

function getText(visibility: string) {
  return visibility === 'private' ? PRIVATE_TEXT : 'Calm sea';
}

export function createUnusedId() {
  return { id: randomUUID() };
}

export async function uploadPhotoKey(member: TestMember) {
  return (await member.uploadPhoto()).storageKey;
}

export function createOwnerDive({ owner, buddy }: Members, visibility = 'followers', fields = {}) {
  return putTaggedDive(owner, [buddy], {
    visibility,
    notes: getText(visibility),
    buddyNames: [PRIVATE_TEXT],
    ...fields,
  });
}

export function createOwnerPost({ owner }: Members, visibility = 'followers', fields = {}) {
  return createPost(owner, { visibility, text: getText(visibility), ...fields });
}

/** A comment by `follower` on a followers-only dive. */
export async function createComment(members: Members) {
  return members.follower.post(`/dives/${(await createOwnerDive(members)).id}/comments`, { text: 'Great dive' });
}

export function createOwnerListing({ owner }: Members) {
  return createListing(owner);
}

/** A product conversation in which `follower` is the buyer. */
export async function createConversation(members: Members) {
  return members.follower.post('/conversations', { listingId: (await createOwnerListing(members)).id });
}

/** A message from `owner` in the personal conversation with `follower`. */
export async function createMessage({ owner, follower }: Members, photoKey?: string) {
  const conversation = await owner.post('/conversations', { userId: follower.id });
  const socket = await owner.connectSocket();
  return sendMessage(socket, conversation.id, 'Hello', photoKey).finally(() => socket.close());
}

export function createOwnerSite({ owner }: Members) {
  return putSite(owner);
}

/** A suggestion by `follower` for a site that `owner` created. */
export async function createSuggestion(members: Members, fieldChanges: object = { maxDepthM: 25 }) {
  return members.follower.post(`/sites/${(await createOwnerSite(members)).id}/suggestions`, { fieldChanges });
}

export function createSpecies({ moderator }: Members, fields = {}) {
  const id = randomUUID();
  return moderator.put(`/species/${id}`, { commonName: 'Goby', scientificName: `Gobius ${id}`, ...fields });
}

export async function createOwnerBusiness({ owner, stranger, moderator }: Members) {
  const business = await createBusiness(stranger);
  await grantOwnership(moderator, owner, business.id);
  return business;
}

/** A review by `follower` of a business that `owner` owns. */
export async function createReview(members: Members) {
  const business = await createOwnerBusiness(members);
  return members.follower.put(`/reviews/business/${business.id}`, { stars: 4, text: 'Good boat' });
}

export function submitProRequest(member: TestMember, certPhotoKey: string) {
  return member.post('/pro-requests', { role: 'instructor', certNumber: '12345', certPhotoKey });
}
