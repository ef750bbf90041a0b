import { randomUUID } from 'node:crypto';
import { REPORT_TARGET_TYPES } from '@shotline/core/moderation/reports';
import { fetchThread, sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { waitForEvent, type TestMember } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBusiness } from '../businesses/businessFixtures.ts';
import { getStatus } from '../dives/diveRequests.ts';
import { createPost, saveSharedDive } from '../feed/feedFixtures.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const moderator = await server.createMember({ role: 'moderator' });
const stranger = await server.createMember();
let author: TestMember;
let reporter: TestMember;

beforeEach(async () => {
  author = await server.createMember({ displayName: 'Ana', proRole: 'instructor', reviewsEnabled: true });
  reporter = await server.createMember();
  await reporter.put(`/follows/${author.id}`);
});

function submitReport(targetType: string, targetId: string, reason = 'Spam') {
  return reporter.post('/reports', { targetType, targetId, reason });
}

function decideReport({ id }: { id: string }, action = 'approve') {
  return moderator.post(`/moderation/reports/${id}/${action}`);
}

async function findQueuedReport({ id }: { id: string }) {
  return (await moderator.get('/moderation/reports?limit=100')).items.find((item) => item.id === id);
}

async function sendAuthorMessage(photoKey?: string) {
  const conversation = await author.post('/conversations', { userId: reporter.id });
  return sendMessage(await author.connectSocket(), conversation.id, 'Wire the money first', photoKey);
}

describe('submitting', () => {
  async function getReportStatus(member: TestMember, targetType: string, targetId: string) {
    return (await member.request('POST', '/reports', { targetType, targetId, reason: 'Spam' })).status;
  }

  test.each(REPORT_TARGET_TYPES)('an absent %s answers 404', async (targetType) => {
    expect(await getReportStatus(reporter, targetType, randomUUID())).toBe(404);
  });

  test('a target that the reporter may not see answers 404, for a moderator too', async () => {
    const post = await createPost(author, { visibility: 'followers' });
    const targets = {
      post,
      dive: await saveSharedDive(author, { visibility: 'followers' }),
      comment: await author.post(`/posts/${post.id}/comments`, { text: 'Hello' }),
      message: await sendAuthorMessage(),
      listing: await createListing(author),
      review: await reporter.put(`/reviews/pro/${author.id}`, { stars: 1, text: 'Late' }),
    };
    await author.delete(targets.listing.path);
    await author.patch('/me', { reviewsEnabled: false });
    for (const [targetType, { id }] of Object.entries(targets))
      for (const member of [stranger, moderator])
        expect(await getReportStatus(member, targetType, id), targetType).toBe(404);
  });

  test('a member can report someone who blocked them, but not themselves', async () => {
    await author.put(`/blocks/${reporter.id}`);
    expect(await getReportStatus(reporter, 'user', author.id)).toBe(200);
    expect(await getReportStatus(reporter, 'user', reporter.id)).toBe(422);
  });

  test('a replay returns the open report, and another reason adds one', async () => {
    const report = await submitReport('user', author.id);
    expect(await submitReport('user', author.id)).toEqual(report);
    expect((await submitReport('user', author.id, 'Threats')).id).not.toBe(report.id);
  });
});

describe('the snapshot', () => {
  test('keeps the reported text and opens only the reported photos, until the report closes', async () => {
    const [reportedPhoto, laterPhoto] = [await author.uploadPhoto(), await author.uploadPhoto()];
    const post = await createPost(author, {
      text: 'Rude',
      visibility: 'followers',
      photoKeys: [reportedPhoto.storageKey],
    });
    const photoPath = `/media/${reportedPhoto.storageKey}`;
    expect(await getStatus(moderator, 'GET', photoPath)).toBe(404);

    const report = await submitReport('post', post.id);
    await author.put(`/posts/${post.id}`, {
      text: 'Polite',
      visibility: 'private',
      photoKeys: [laterPhoto.storageKey],
    });
    expect(await findQueuedReport(report)).toMatchObject({
      reporter: { id: reporter.id },
      author: { id: author.id },
      content: { text: 'Rude' },
      photos: [reportedPhoto],
      isTargetDeleted: false,
    });
    expect(await getStatus(moderator, 'GET', photoPath)).toBe(200);
    expect(await getStatus(stranger, 'GET', photoPath)).toBe(404);
    expect(await getStatus(moderator, 'GET', `/media/${laterPhoto.storageKey}`)).toBe(404);

    await decideReport(report, 'reject');
    expect(await getStatus(moderator, 'GET', photoPath)).toBe(404);
  });

  test('omits the notes of a private dive that a tagged buddy reports', async () => {
    const dive = await saveSharedDive(author, { visibility: 'private', sharedToFeed: false, notes: 'Secret' });
    await author.put(`/dives/${dive.id}/buddies/${reporter.id}`);
    expect((await submitReport('dive', dive.id)).content.text).toBeNull();
  });

  test('omits the photos that a public copy inherited from a private dive', async () => {
    const { storageKey } = await stranger.uploadPhoto();
    const source = await saveSharedDive(stranger, {
      visibility: 'private',
      sharedToFeed: false,
      photoKeys: [storageKey],
    });
    await stranger.put(`/dives/${source.id}/buddies/${author.id}`);
    const copy = await author.post(`/dives/${source.id}/buddies/me/accept`, {
      copyId: randomUUID(),
      overrides: { visibility: 'public' },
    });
    expect(copy.photos).toHaveLength(1);
    expect((await submitReport('dive', copy.id)).photos).toEqual([]);
    expect(await getStatus(moderator, 'GET', `/media/${storageKey}`)).toBe(404);
  });

  test("outlives the reporter's account and is deleted with the author's", async () => {
    const report = await submitReport('post', (await createPost(author)).id);
    await reporter.delete('/me');
    expect(await findQueuedReport(report)).toMatchObject({ reporter: null });
    await author.delete('/me');
    expect(await findQueuedReport(report)).toBeUndefined();
  });
});

describe('approval', () => {
  test.each([
    ['post', (id: string) => author.put(`/posts/${id}`, { text: 'Spam', visibility: 'public' })],
    ['dive', (id: string) => saveSharedDive(author, {}, id)],
  ])('hides a %s from everyone but its owner, also after an edit', async (targetType, saveTarget) => {
    const { id } = await saveTarget(randomUUID());
    await decideReport(await submitReport(targetType, id));
    await saveTarget(id);
    expect(await getStatus(reporter, 'GET', `/${targetType}s/${id}`)).toBe(404);
    expect((await reporter.get('/feed')).items).toEqual([]);
    expect(await author.get(`/${targetType}s/${id}`)).toMatchObject({ isHidden: true });
  });

  test('hides a comment, its count and its notification', async () => {
    const post = await createPost(reporter);
    const comment = await author.post(`/posts/${post.id}/comments`, { text: 'Rude' });
    await decideReport(await submitReport('comment', comment.id));
    expect((await reporter.get(`/posts/${post.id}/comments`)).items).toEqual([]);
    expect((await reporter.get('/feed')).items).toMatchObject([{ commentCount: 0 }]);
    expect((await reporter.get('/notifications')).items).toEqual([]);
  });

  test('hides a listing', async () => {
    const listing = await createListing(author);
    const report = await submitReport('listing', listing.id);
    expect(report).toMatchObject({ content: { title: listing.title }, photos: listing.photos });
    await decideReport(report);
    expect(await getStatus(reporter, 'GET', listing.path)).toBe(404);
  });

  test('hides a message and its photo', async () => {
    const { storageKey } = await author.uploadPhoto();
    const message = await sendAuthorMessage(storageKey);
    const report = await submitReport('message', message.id);
    expect(report.content.text).toBe(message.text);
    expect(await getStatus(moderator, 'GET', `/media/${storageKey}`)).toBe(200);
    await decideReport(report);
    expect(await fetchThread(reporter, message.conversationId)).toMatchObject([{ text: null }]);
    expect(await getStatus(reporter, 'GET', `/media/${storageKey}`)).toBe(404);
  });

  test('hides a review and recomputes the average', async () => {
    await reporter.put(`/reviews/pro/${author.id}`, { stars: 5, text: 'Great' });
    const review = await stranger.put(`/reviews/pro/${author.id}`, { stars: 1, text: 'Rude' });
    const report = await submitReport('review', review.id);
    expect(report.content).toMatchObject({ title: 'Ana', text: 'Rude', stars: 1 });
    await decideReport(report);
    expect(await reporter.get(`/users/${author.id}`)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('suspends a member, closes their sockets, and closes and records every report on them', async () => {
    const reports = [await submitReport('user', author.id), await submitReport('user', author.id, 'Threats')];
    const disconnectPromise = waitForEvent(await author.connectSocket(), 'disconnect');
    await decideReport(reports[0]);
    await disconnectPromise;
    expect(await getStatus(author, 'GET', '/me')).toBe(401);
    expect(await findQueuedReport(reports[1])).toBeUndefined();
    expect(
      await server.database.queryRows(
        sql`SELECT moderator_id FROM moderation_decisions WHERE item_id = ANY(${reports.map(({ id }) => id)})`,
      ),
    ).toEqual(Array(2).fill({ moderatorId: moderator.id }));
  });

  test.each([
    ['site', 'sites', () => putSite(author)],
    ['business', 'businesses', () => createBusiness(author)],
    ['species', 'species', async () => (await author.get('/species')).items[0]],
  ])('closes one report on a %s and changes nothing else', async (targetType, resourceName, getTarget) => {
    const { id } = await getTarget();
    const expectedTarget = await reporter.get(`/${resourceName}/${id}`);
    const otherReport = await submitReport(targetType, id, 'Wrong name');
    expect(await decideReport(await submitReport(targetType, id))).toMatchObject({ state: 'closed' });
    expect(await reporter.get(`/${resourceName}/${id}`)).toEqual(expectedTarget);
    expect(await findQueuedReport(otherReport)).toEqual(otherReport);
  });

  test('closes the reports whose target was deleted', async () => {
    const post = await createPost(author);
    const targets = {
      comment: await author.post(`/posts/${post.id}/comments`, { text: 'Rude' }),
      post,
      dive: await saveSharedDive(author),
      listing: await createListing(author),
    };
    for (const [targetType, { id }] of Object.entries(targets)) {
      const report = await submitReport(targetType, id);
      await author.delete(`/${targetType}s/${id}?updatedAt=${new Date().toISOString()}`);
      expect(await findQueuedReport(report)).toMatchObject({ isTargetDeleted: true });
      expect(await decideReport(report)).toMatchObject({ state: 'closed' });
    }
  });
});

test('rejection keeps the content, and a second decision conflicts', async () => {
  const post = await createPost(author);
  const report = await submitReport('post', post.id);
  await decideReport(report, 'reject');
  expect((await moderator.request('POST', `/moderation/reports/${report.id}/approve`)).status).toBe(409);
  expect(await reporter.get(`/posts/${post.id}`)).toEqual(post);
});

test('a moderator cannot dismiss a report on their own content', async () => {
  const report = await submitReport('post', (await createPost(moderator)).id);
  expect((await moderator.request('POST', `/moderation/reports/${report.id}/reject`)).status).toBe(403);
});
