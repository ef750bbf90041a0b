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

describe('restoration', () => {
  async function upholdReport(targetType: string, targetId: string) {
    return decideReport(await submitReport(targetType, targetId));
  }

  function restoreTarget({ id }: { id: string }, member = moderator) {
    return member.request('POST', `/moderation/upheld-reports/${id}/restore`, { reason: 'Misread' });
  }

  async function listUpheldReports() {
    const { items } = await moderator.get('/moderation/upheld-reports?limit=100');
    return items.filter((item) => item.reporterId === reporter.id);
  }

  test('the list has one report for each restricted target, newest first, with its text and no photos', async () => {
    const post = await createPost(author, { text: 'Rude', photoKeys: [(await author.uploadPhoto()).storageKey] });
    await submitReport('post', post.id, 'Insults');
    await moderator.post(`/moderation/reports/${(await submitReport('post', post.id)).id}/approve`, {
      reason: 'Rule 2',
    });
    await decideReport(await submitReport('post', (await createPost(author)).id), 'reject');
    await upholdReport('site', (await putSite(author)).id);
    const deletedPost = await createPost(author);
    await upholdReport('post', deletedPost.id);
    await author.delete(`/posts/${deletedPost.id}`);
    await upholdReport('user', author.id);
    const latestReport = await upholdReport('user', author.id);
    expect(await listUpheldReports()).toMatchObject([
      { id: latestReport.id },
      { targetId: post.id, content: { text: 'Rude' }, photos: [], moderator: { id: moderator.id }, note: 'Rule 2' },
    ]);
  });

  test('is recorded beside the first decision, erases the snapshot, and conflicts when repeated', async () => {
    const secondModerator = await server.createMember({ role: 'moderator' });
    const post = await createPost(author);
    const report = await upholdReport('post', post.id);
    await restoreTarget(report, secondModerator);
    expect(
      await server.database.queryRows(sql`
        SELECT queue, moderator_id, decision.reason, content FROM moderation_decisions decision
        JOIN reports ON id = item_id WHERE id = ${report.id} ORDER BY queue`),
    ).toEqual([
      { queue: 'reports', moderatorId: moderator.id, reason: null, content: null },
      { queue: 'upheld-reports', moderatorId: secondModerator.id, reason: 'Misread', content: null },
    ]);
    expect(await listUpheldReports()).toEqual([]);

    await upholdReport('post', post.id);
    expect((await restoreTarget(report)).status).toBe(409);
    expect(await getStatus(reporter, 'GET', `/posts/${post.id}`)).toBe(404);
  });

  test.each([
    ['post', () => createPost(author)],
    ['dive', () => saveSharedDive(author)],
  ])('returns a %s to the feed with its likes', async (targetType, createTarget) => {
    const { id } = await createTarget();
    await reporter.put(`/${targetType}s/${id}/like`);
    await restoreTarget(await upholdReport(targetType, id));
    expect((await reporter.get('/feed')).items).toMatchObject([{ likeCount: 1 }]);
    expect(await author.get(`/${targetType}s/${id}`)).toMatchObject({ isHidden: false });
  });

  test('returns a comment and its count', async () => {
    const post = await createPost(reporter);
    const comment = await author.post(`/posts/${post.id}/comments`, { text: 'Fine' });
    await restoreTarget(await upholdReport('comment', comment.id));
    expect((await reporter.get(`/posts/${post.id}/comments`)).items).toEqual([comment]);
    expect((await reporter.get('/feed')).items).toMatchObject([{ commentCount: 1 }]);
  });

  test('returns a listing and announces it in its chats', async () => {
    const listing = await createListing(author);
    const conversation = await reporter.post('/conversations', { listingId: listing.id });
    await restoreTarget(await upholdReport('listing', listing.id));
    expect(await getStatus(reporter, 'GET', listing.path)).toBe(200);
    expect((await fetchThread(reporter, conversation.id)).map(({ event }) => event.status)).toEqual([
      'removed',
      'available',
    ]);
  });

  test('returns a message and its photo', async () => {
    const { storageKey } = await author.uploadPhoto();
    const message = await sendAuthorMessage(storageKey);
    await restoreTarget(await upholdReport('message', message.id));
    expect(await fetchThread(reporter, message.conversationId)).toEqual([message]);
    expect(await getStatus(reporter, 'GET', `/media/${storageKey}`)).toBe(200);
  });

  test.each([
    ['unchanged', [], { ratingAvg: 3, ratingCount: 2 }],
    ['deleted', ['DELETE'], { ratingAvg: 5, ratingCount: 1 }],
    ['deleted and written again', ['DELETE', 'PUT'], { ratingAvg: 3.5, ratingCount: 2 }],
  ])('recomputes the average for a review that was %s while hidden', async (_title, methods, expectedRating) => {
    const reviewPath = `/reviews/pro/${author.id}`;
    await reporter.put(reviewPath, { stars: 5, text: 'Great' });
    const report = await upholdReport('review', (await stranger.put(reviewPath, { stars: 1, text: 'Late' })).id);
    for (const method of methods) await stranger.request(method, reviewPath, { stars: 2, text: 'A bit late' });
    await restoreTarget(report);
    expect(await reporter.get(`/users/${author.id}`)).toMatchObject(expectedRating);
    expect((await reporter.get(reviewPath)).items).toHaveLength(expectedRating.ratingCount);
  });

  test('leaves hidden the review of an author who has since become the owner of the business', async () => {
    const { id } = await createBusiness(stranger);
    const review = await author.put(`/reviews/business/${id}`, { stars: 5, text: 'The best' });
    const report = await upholdReport('review', review.id);
    const claim = await author.post(`/businesses/${id}/claims`);
    await moderator.post(`/moderation/business-claims/${claim.id}/approve`);
    expect((await restoreTarget(report)).status).toBe(200);
    expect(await reporter.get(`/businesses/${id}`)).toMatchObject({ ratingCount: 0 });
  });

  test('lifts a suspension, and leaves hidden a listing that was hidden during it', async () => {
    const [listing, hiddenListing] = [await createListing(author), await createListing(author)];
    const listingReport = await submitReport('listing', hiddenListing.id);
    const memberReport = await upholdReport('user', author.id);
    await decideReport(listingReport);
    expect(await getStatus(reporter, 'GET', listing.path)).toBe(404);
    await restoreTarget(memberReport);
    expect(await getStatus(reporter, 'GET', listing.path)).toBe(200);
    expect(await getStatus(reporter, 'GET', hiddenListing.path)).toBe(404);
  });

  test('a moderator cannot restore their own content', async () => {
    const owner = await server.createMember({ role: 'moderator' });
    const report = await upholdReport('post', (await createPost(owner)).id);
    expect((await restoreTarget(report, owner)).status).toBe(403);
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
