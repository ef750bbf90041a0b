import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setReviewHidden } from '../../server/services/reviews/reviewMaintenance.ts';
import { setUpServer } from '../setUpServer.ts';
import { createBusiness, grantOwnership } from './businessFixtures.ts';

const REVIEW_INPUT = { stars: 4, text: 'Good briefing' };

const server = await setUpServer();
const reader = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

async function createTarget(targetType: string) {
  const author = await server.createMember();
  const owner = await server.createMember({ proRole: 'instructor', reviewsEnabled: true });
  const { id } = targetType === 'pro' ? owner : await createBusiness(owner);
  if (targetType === 'business') await grantOwnership(moderator, owner, id);
  async function getRating(viewer = reader) {
    const { ratingAvg, ratingCount } = await viewer.get(`/${targetType === 'pro' ? 'users' : 'businesses'}/${id}`);
    return [ratingAvg, ratingCount];
  }
  return { author, owner, getRating, path: `/reviews/${targetType}/${id}` };
}

describe.each(['pro', 'business'])('reviews of a %s', (targetType) => {
  test('a second review edits the first, and every change updates the average', async () => {
    const { author, owner, path, getRating } = await createTarget(targetType);
    const review = await author.put(path, { ...REVIEW_INPUT, diveDate: '2024-05-01' });
    expect(review).toMatchObject({ ...REVIEW_INPUT, diveDate: '2024-05-01', author: { id: author.id }, reply: null });
    expect(await getRating()).toEqual([4, 1]);
    expect(await author.put(path, { stars: 2, text: '' })).toMatchObject({ id: review.id, diveDate: null });
    expect((await owner.get('/notifications')).items.filter(({ type }) => type === 'review')).toMatchObject([
      { details: { stars: 2 } },
    ]);
    await reader.put(path, { stars: 5, text: 'Superb' });
    expect(await author.get(`${path}/summary`)).toMatchObject({
      ratingAvg: 3.5,
      starCounts: [0, 1, 0, 0, 1],
      ownReview: { id: review.id },
    });
    await author.delete(path);
    await author.delete(path);
    expect(await getRating()).toEqual([5, 1]);
    await reader.delete(path);
    expect(await getRating()).toEqual([null, 0]);
  });

  test('the average is right under concurrent writes', async () => {
    const { path, getRating } = await createTarget(targetType);
    const authors = await Promise.all(Array.from({ length: 12 }, () => server.createMember()));
    for (let round = 0; round < 3; round++) {
      await Promise.all(
        authors.flatMap((author, index) => [
          author.put(path, { stars: ((index + round) % 5) + 1, text: 'First' }),
          index % 3 === round ? author.delete(path) : author.put(path, { stars: (index % 2) + 4, text: 'Second' }),
        ]),
      );
      const firstPage = await reader.get(`${path}?limit=5`);
      const reviews = [...firstPage.items, ...(await reader.get(`${path}?cursor=${firstPage.nextCursor}`)).items];
      const expectedAverage = reviews.reduce((sum, review) => sum + review.stars, 0) / reviews.length;
      expect(new Set(reviews.map((review) => review.authorId)).size).toBe(reviews.length);
      expect(await getRating()).toEqual([expect.closeTo(expectedAverage, 8), reviews.length]);
    }
  });

  test('the PRO or owner cannot write one', async () => {
    const { owner, path } = await createTarget(targetType);
    expect(await owner.request('PUT', path, REVIEW_INPUT)).toMatchObject({
      status: 403,
      body: { error: { code: 'review_own_target' } },
    });
  });

  test('a block prevents and hides them in both directions', async () => {
    const { author, owner, path } = await createTarget(targetType);
    await author.put(path, REVIEW_INPUT);
    for (const [blocker, blocked] of [
      [owner, author],
      [author, owner],
    ]) {
      await blocker.put(`/blocks/${blocked.id}`);
      expect((await author.request('PUT', path, REVIEW_INPUT)).status).toBe(403);
      expect((await owner.get(path)).items).toEqual([]);
      expect((await reader.get(path)).items).toHaveLength(1);
      await blocker.delete(`/blocks/${blocked.id}`);
    }
  });

  test('a hidden review is left out, also after it is deleted and posted again', async () => {
    const { author, path, getRating } = await createTarget(targetType);
    const { id } = await author.put(path, REVIEW_INPUT);
    await server.database.runTransaction((transaction) =>
      setReviewHidden(transaction, server.context.realtime, id, true),
    );
    expect(await getRating()).toEqual([null, 0]);
    await author.delete(path);
    expect((await author.put(path, REVIEW_INPUT)).hidden).toBe(true);
    expect(await getRating()).toEqual([null, 0]);
    expect((await reader.get(path)).items).toEqual([]);
  });

  test("a deleted author's review is anonymous and still counts", async () => {
    const { author, path, getRating } = await createTarget(targetType);
    await author.put(path, REVIEW_INPUT);
    await author.delete('/me');
    expect((await reader.get(path)).items).toMatchObject([{ ...REVIEW_INPUT, author: null, authorId: null }]);
    expect(await getRating()).toEqual([4, 1]);
  });
});

test('turning reviews off hides them and the rating from others, and keeps them for the PRO', async () => {
  const { author, owner, path, getRating } = await createTarget('pro');
  await author.put(path, REVIEW_INPUT);
  await owner.patch('/me', { reviewsEnabled: false });
  expect((await reader.request('GET', path)).status).toBe(404);
  expect((await reader.request('GET', `${path}/summary`)).status).toBe(404);
  expect((await reader.request('PUT', path, REVIEW_INPUT)).body.error.code).toBe('reviews_disabled');
  expect(await getRating()).toEqual([null, 0]);
  expect((await owner.get(path)).items).toHaveLength(1);
  await owner.patch('/me', { reviewsEnabled: true });
  expect(await getRating()).toEqual([4, 1]);
});

test('a member who is not a PRO, and an absent target, cannot be reviewed', async () => {
  expect((await reader.request('PUT', `/reviews/pro/${moderator.id}`, REVIEW_INPUT)).status).toBe(403);
  expect((await reader.request('PUT', `/reviews/business/${randomUUID()}`, REVIEW_INPUT)).status).toBe(404);
  expect((await reader.request('PUT', `/reviews/site/${randomUUID()}`, REVIEW_INPUT)).status).toBe(404);
});

test.each([
  ['stars', 0],
  ['stars', 6],
  ['stars', 4.5],
  ['text', 'a'.repeat(2001)],
  ['diveDate', '2024-02-31'],
  ['diveDate', '2999-01-01'],
])('refuses invalid %s (case %#)', async (fieldName, value) => {
  const { author, path } = await createTarget('pro');
  const response = await author.request('PUT', path, { ...REVIEW_INPUT, [fieldName]: value });
  expect([response.status, Object.keys(response.body.error.fields)]).toEqual([422, [fieldName]]);
});

test('only the business owner replies, and the author is notified once', async () => {
  const { author, owner, path } = await createTarget('business');
  const replyPath = `/review-replies/${(await author.put(path, REVIEW_INPUT)).id}`;
  for (const member of [author, moderator])
    expect((await member.request('PUT', replyPath, { text: 'Hi' })).status).toBe(403);
  await owner.put(replyPath, { text: 'Thanks' });
  await owner.put(replyPath, { text: 'Thank you' });
  expect((await author.put(path, REVIEW_INPUT)).reply).toBe('Thank you');
  expect((await author.get('/notifications')).items).toMatchObject([
    { type: 'review_reply', details: { title: 'Reef Runners' } },
  ]);
  await owner.delete(replyPath);
  expect((await reader.get(path)).items).toMatchObject([{ reply: null }]);
});
