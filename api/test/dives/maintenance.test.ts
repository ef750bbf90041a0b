import { putSite } from '@shotline/dev/testing/siteFixtures';
import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { buildDiveTotalsSubquery } from '../../server/repositories/dives/diveCounts.ts';
import { setDiveHidden } from '../../server/services/dives/diveMaintenance.ts';
import { setUpServer } from '../setUpServer.ts';
import {
  acceptTag,
  captureChanges,
  getStamp,
  getStatus,
  listIds,
  listNotifications,
  putDive,
  putTaggedDive,
} from './diveRequests.ts';

const server = await setUpServer();
const moderator = await server.createMember({ role: 'moderator' });
let owner, buddy;

beforeEach(async () => {
  [owner, buddy] = await Promise.all([server.createMember(), server.createMember()]);
});

test('a site merge reaches the change feed without a new updatedAt, and redirects a late write', async () => {
  const [oldSite, newSite] = [await putSite(owner, { name: 'Old Reef' }), await putSite(owner, { name: 'New Reef' })];
  const { id, updatedAt } = await putDive(buddy, { siteId: oldSite.id, visibility: 'public' });
  const expectedSite = { siteId: newSite.id, siteName: 'New Reef' };
  expect(
    await captureChanges(buddy, () => moderator.post(`/sites/${oldSite.id}/merge`, { targetId: newSite.id })),
  ).toMatchObject([{ id, updatedAt, ...expectedSite }]);
  expect(await putDive(buddy, { siteId: oldSite.id, siteName: 'Old Reef' })).toMatchObject(expectedSite);
  expect(await listIds(owner, `/sites/${oldSite.id}/dives`)).toEqual([id]);
  expect(await listIds(buddy, `/sites/${newSite.id}/dives`)).toHaveLength(2);
});

test('no dive or copy made during a site merge stays at the merged site', async () => {
  const [oldSite, newSite] = [
    await putSite(owner, { name: 'North Wall' }),
    await putSite(owner, { name: 'South Wall' }),
  ];
  const sources = await Promise.all([1, 2, 3].map(() => putTaggedDive(owner, [buddy], { siteId: oldSite.id })));
  await Promise.all([
    ...sources.flatMap((source) => [acceptTag(buddy, source.id), putDive(buddy, { siteId: oldSite.id })]),
    moderator.post(`/sites/${oldSite.id}/merge`, { targetId: newSite.id }),
  ]);
  expect((await buddy.get('/dives')).items.map((dive) => dive.siteId)).toEqual(Array(6).fill(newSite.id));
});

test("a dive follows its site's new name, and keeps it as typed text when the site is deleted", async () => {
  const site = await putSite(owner, { name: 'Typo Reef' });
  await putDive(owner, { siteId: site.id });
  expect(await captureChanges(owner, () => putSite(owner, { name: 'Turtle Reef' }, site.id))).toMatchObject([
    { siteName: 'Turtle Reef' },
  ]);
  expect(await captureChanges(owner, () => owner.delete(`/sites/${site.id}`))).toMatchObject([
    { siteId: null, siteName: 'Turtle Reef' },
  ]);
});

test('a species merge joins sightings in a dive and its copy, and redirects a late write', async () => {
  const [oldId, newId] = await listIds(owner, '/species');
  await acceptTag(buddy, (await putTaggedDive(owner, [buddy], { speciesIds: [oldId, newId] })).id);
  expect(
    await captureChanges(buddy, () => moderator.post(`/species/${oldId}/merge`, { targetId: newId })),
  ).toMatchObject([{ speciesIds: [newId] }]);
  expect((await putDive(owner, { speciesIds: [oldId] })).speciesIds).toEqual([newId]);
});

test("a member's new name reaches the dives of their buddies", async () => {
  await acceptTag(buddy, (await putTaggedDive(owner, [buddy])).id);
  const renameOwner = () => owner.patch('/me', { displayName: 'Ana Ribeiro' }).then(() => waitForJobs(server));
  expect(await captureChanges(buddy, renameOwner)).toMatchObject([
    { buddies: [{ user: { displayName: 'Ana Ribeiro' } }] },
  ]);
});

test('a hidden dive stays in its logbook only, also after an edit', async () => {
  const { id } = await putTaggedDive(owner, [buddy], { visibility: 'public' });
  await server.database.runTransaction((transaction) => setDiveHidden(transaction, server.context.realtime, id, true));
  expect((await putDive(owner, { visibility: 'public', updatedAt: getStamp('09:00') }, id)).isHidden).toBe(true);
  expect(await getStatus(buddy, 'GET', `/dives/${id}`)).toBe(404);
  expect((await buddy.get('/buddy-tags')).items).toEqual([]);
  expect(await listNotifications(buddy, 'buddy_tag')).toEqual([]);
  expect(await getStatus(owner, 'PUT', `/dives/${id}/buddies/${moderator.id}`)).toBe(403);
});

test('totals count only the live dives that the viewer may see', async () => {
  await putDive(owner, { visibility: 'public' });
  await putDive(owner, { maxDepthM: 40, durationMin: 20 });
  await owner.delete(`/dives/${(await putDive(owner, { visibility: 'public', maxDepthM: 60 })).id}`);
  const getTotals = async (viewer) =>
    (await server.database.queryRow(sql`SELECT ${buildDiveTotalsSubquery(viewer.id, sql`${owner.id}`)} AS totals`))
      .totals;
  expect(await getTotals(buddy)).toEqual({ diveCount: 1, bottomTimeMin: 45, maxDepthM: 18 });
  expect(await getTotals(owner)).toEqual({ diveCount: 2, bottomTimeMin: 65, maxDepthM: 40 });
});
