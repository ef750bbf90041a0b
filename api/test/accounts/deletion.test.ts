import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fetchThread, makeOffer, sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import sql, { raw } from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { createBusiness, grantOwnership } from '../businesses/businessFixtures.ts';
import { acceptTag, buildDiveInput, captureChanges, getStatus, putDive, putTaggedDive } from '../dives/diveRequests.ts';
import { createPost } from '../feed/feedFixtures.ts';
import { setUpServer } from '../setUpServer.ts';
import { createAccountFixtures } from './accountFixtures.ts';

const server = await setUpServer();
const { confirmPhone, requestCodes } = createAccountFixtures(server);

/** Appears in every value that the deletion must remove. */
const MARKER = 'Erasable';

/** A member with a row of every kind, and the other member involved in those rows. */
async function createMemberWithAllData() {
  const member = await server.createMember({ displayName: MARKER, email: 'erasable@example.com' });
  const other = await server.createMember({ proRole: 'instructor', reviewsEnabled: true });
  const moderator = await server.createMember({ role: 'moderator' });
  const [socket, otherSocket] = [await member.connectSocket(), await other.connectSocket()];
  const privatePhotoKeys: string[] = [];

  async function uploadPrivatePhoto() {
    const { storageKey } = await member.uploadPhoto();
    privatePhotoKeys.push(storageKey);
    return storageKey;
  }

  await confirmPhone(member, '+35679123456');
  await requestCodes({ email: member.account.email });
  const certificate = { role: 'divemaster', certNumber: MARKER, certPhotoKey: await uploadPrivatePhoto() };
  await moderator.post(`/moderation/pro-requests/${(await member.post('/pro-requests', certificate)).id}/approve`);
  await member.patch('/me', { avatarKey: await uploadPrivatePhoto(), reviewsEnabled: true });
  await uploadPrivatePhoto();
  await member.put(`/follows/${other.id}`);
  await other.put(`/follows/${member.id}`);
  await member.put(`/blocks/${(await server.createMember()).id}`);

  const diveFields = {
    visibility: 'public',
    sharedToFeed: true,
    suit: MARKER,
    photoKeys: [await uploadPrivatePhoto()],
  };
  const copy = await acceptTag(other, (await putTaggedDive(member, [other], diveFields)).id);
  const otherDive = await putTaggedDive(other, [member], { startAt: '2026-07-01T08:00:00.000Z', visibility: 'public' });
  await acceptTag(member, otherDive.id);
  await member.put(`/dives/${otherDive.id}/like`);
  await member.post(`/dives/${otherDive.id}/comments`, { text: MARKER });
  const post = await createPost(member, { text: MARKER, photoKeys: [await uploadPrivatePhoto()] });
  await other.post('/reports', { targetType: 'post', targetId: post.id, reason: 'Spam' });
  await member.post('/reports', { targetType: 'dive', targetId: otherDive.id, reason: 'Unsafe' });

  const ownListing = await createListing(member, { description: MARKER, photoKeys: [await uploadPrivatePhoto()] });
  const saleThread = await other.post('/conversations', { listingId: ownListing.id });
  await sendMessage(otherSocket, saleThread.id, 'Is it available?');
  await sendMessage(socket, saleThread.id, MARKER, await uploadPrivatePhoto());
  const reservedListing = await createListing(other);
  const purchaseThread = await member.post('/conversations', { listingId: reservedListing.id });
  await other.post(`/offers/${(await makeOffer(member, purchaseThread.id, 12_000)).id}/accept`);
  await member.put(`/saved-listings/${reservedListing.id}`);
  await member.put(`/saved-searches/${randomUUID()}`, { q: MARKER });

  const sitePhoto = await member.uploadPhoto();
  const site = await putSite(member, { photoKeys: [sitePhoto.storageKey] });
  await member.post(`/sites/${(await putSite(other)).id}/suggestions`, {
    fieldChanges: { description: MARKER, photoKeys: [await uploadPrivatePhoto()] },
  });
  const business = await createBusiness(member);
  await grantOwnership(moderator, member, business.id);
  await member.put(`/reviews/pro/${other.id}`, { stars: 4, text: 'Patient guide' });
  await other.put(`/reviews/pro/${member.id}`, { stars: 5, text: MARKER });
  await waitForJobs(server);
  return {
    member,
    other,
    socket,
    privatePhotoKeys,
    copy,
    otherDive,
    saleThread,
    reservedListing,
    site,
    sitePhoto,
    business,
  };
}

async function listTablesMatching(pattern: string) {
  const tables = await server.database.queryRows<{ tablename: string }>(
    // socket_io_attachments holds large relayed events for 30 seconds; search_words holds single words with no owner.
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('socket_io_attachments', 'search_words')`,
  );
  const tableNames: string[] = [];
  for (const { tablename } of tables) {
    if (await server.database.queryOptionalRow(sql`SELECT FROM ${raw(tablename)} item WHERE item::text ~* ${pattern}`))
      tableNames.push(tablename);
  }
  return tableNames;
}

test('the export holds every kind of data, and deletion removes all of it but the shared content', async () => {
  const { member, other, socket, copy, otherDive, ...data } = await createMemberWithAllData();

  const { exportedAt, account, ...lists } = await member.get('/me/export');
  expect(account).toMatchObject({ email: 'erasable@example.com', phone: '+35679123456' });
  expect(Object.keys(lists).filter((listName) => lists[listName].length === 0)).toEqual([]);
  expect(lists.dives.map((dive) => dive.number)).toEqual([2, 1]);
  expect(lists.messages).toMatchObject([{ text: MARKER, recipient: { id: other.id } }, { offerPriceCents: 12_000 }]);
  expect(lists.photos).toHaveLength(data.privatePhotoKeys.length + 1);
  expect(JSON.stringify(lists)).not.toMatch(/@example\.com|hash/i);

  const personalDataPattern = `${MARKER}|${member.id}|35679123456`;
  expect((await listTablesMatching(personalDataPattern)).length).toBeGreaterThan(20);
  expect(copy).toMatchObject({ photos: [{}], buddies: [{ user: { id: member.id } }] });
  const disconnection = waitForEvent(socket, 'disconnect');
  const changedDives = await captureChanges(other, () => member.delete('/me'));
  await disconnection;
  await waitForJobs(server);

  expect((await member.request('GET', '/me')).body.error.code).toBe('account_deleted');
  expect(await getStatus(other, 'GET', `/users/${member.id}`)).toBe(404);
  const { mediaStore } = server.context;
  expect(data.privatePhotoKeys.filter((key) => existsSync(mediaStore.getFilePath(key, 'full')))).toEqual([]);

  for (const { id, updatedAt } of [copy, otherDive])
    expect(changedDives.find((dive) => dive.id === id)).toMatchObject({ updatedAt, photos: [], buddies: [] });
  expect(await other.get(`/sites/${data.site.id}`)).toMatchObject({ creator: null, photos: [data.sitePhoto] });
  expect(await getStatus(other, 'GET', `/media/${data.sitePhoto.storageKey}`)).toBe(200);
  expect((await other.get(`/reviews/pro/${other.id}`)).items).toMatchObject([{ author: null, text: 'Patient guide' }]);
  expect(await other.get('/me')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await other.get(`/listings/${data.reservedListing.id}`)).toMatchObject({ status: 'available' });
  expect(await other.get(`/businesses/${data.business.id}`)).toMatchObject({ ownerId: null, verified: false });
  expect(await fetchThread(other, data.saleThread.id)).toMatchObject([{ text: 'Is it available?' }]);
  expect(await other.get('/conversations/unread-count')).toEqual({ unreadCount: 0 });
  expect(await other.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
  expect(await listTablesMatching(personalDataPattern)).toEqual([]);
});

test('a deletion that fails at its last step changes nothing', async () => {
  const member = await server.createMember();
  const listing = await createListing(member);
  await server.database.execute(sql`CREATE TABLE restricting_rows (user_id uuid REFERENCES users)`);
  await server.database.execute(sql`INSERT INTO restricting_rows VALUES (${member.id})`);
  const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();
  expect(await getStatus(member, 'DELETE', '/me')).toBeGreaterThanOrEqual(400);
  logError.mockRestore();
  await waitForJobs(server);
  expect(await member.get(`/listings/${listing.id}`)).toMatchObject({ status: 'available' });
  expect(await getStatus(member, 'GET', `/media/${listing.photos[0].storageKey}`)).toBe(200);
});

test('writes that race with a deletion leave no row and cause no 500', async () => {
  const other = await server.createMember();
  const otherDive = await putDive(other, { visibility: 'public' });
  const memberIds: string[] = [];
  for (let iteration = 0; iteration < 10; iteration++) {
    const member = await server.createMember();
    memberIds.push(member.id);
    const [deletionStatus, ...writeStatuses] = await Promise.all([
      getStatus(member, 'DELETE', '/me'),
      getStatus(member, 'PUT', `/dives/${randomUUID()}`, buildDiveInput()),
      getStatus(member, 'PUT', `/posts/${randomUUID()}`, { text: 'Late', visibility: 'public' }),
      getStatus(member, 'POST', `/dives/${otherDive.id}/comments`, { text: 'Late' }),
      getStatus(member, 'PATCH', '/me', { displayName: 'Late' }),
      getStatus(other, 'PUT', `/dives/${otherDive.id}/buddies/${member.id}`),
      getStatus(other, 'POST', '/conversations', { userId: member.id }),
      getStatus(other, 'PUT', `/follows/${member.id}`),
    ]);
    expect(deletionStatus).toBe(204);
    expect(writeStatuses).not.toContain(500);
  }
  expect(await listTablesMatching(memberIds.join('|'))).toEqual([]);
});
