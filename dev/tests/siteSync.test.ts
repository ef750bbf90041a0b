import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createSite, queueSiteCreation } from '@/sync/sites/siteWrites';
import { buildDiveValues, logDive, readLogbook } from '../../app/test/logbookDevice.ts';
import { openSyncDevice } from '../../app/test/syncDevice.ts';
import { putSite, SITE_INPUT } from '../testing/siteFixtures.ts';
import { startTestServer } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const member = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

let nextLatitude = 0;

function buildCreation(overrides = {}) {
  return {
    site: { ...SITE_INPUT, id: randomUUID(), lat: nextLatitude++, photos: [], ...overrides },
    confirmDuplicate: false,
  };
}

/** The server has the site, and the device still has its outbox entry. */
async function createWithoutAcknowledgement() {
  const device = await openSyncDevice(server.url, member);
  const creation = buildCreation();
  device.networkState = 'responses_lost';
  await createSite(device.engine, creation, true);
  device.networkState = 'online';
  expect(device.listOutbox()).toHaveLength(1);
  return { device, site: creation.site };
}

test('an offline site survives a restart and syncs with its photo before its dive', async () => {
  const device = await openSyncDevice(server.url, member);
  const { storageKey } = await device.addPhoto();
  const creation = buildCreation({ photos: [{ storageKey }] });
  await createSite(device.engine, creation, false);
  const diveId = await logDive(device, buildDiveValues(0, { siteId: creation.site.id, siteName: creation.site.name }));
  await device.restartEngine();
  await device.syncChanges();
  expect(await member.get(`/sites/${creation.site.id}`)).toMatchObject({ photos: [{ storageKey }] });
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ siteId: creation.site.id });
});

test('offline, a duplicate of a known site is reported before it is queued', async () => {
  const device = await openSyncDevice(server.url, member);
  const { site } = buildCreation();
  await createSite(device.engine, { site, confirmDuplicate: false }, true);
  await device.syncChanges();
  expect(await createSite(device.engine, buildCreation({ lat: site.lat }), false)).toMatchObject([{ id: site.id }]);
  expect(device.listOutbox()).toEqual([]);
});

test("a replay keeps a moderator's edit", async () => {
  const { device, site } = await createWithoutAcknowledgement();
  await putSite(moderator, { name: 'Corrected' }, site.id);
  await device.syncChanges();
  expect(await member.get(`/sites/${site.id}`)).toMatchObject({ name: 'Corrected', revision: 2 });
  expect(device.listOutbox()).toEqual([]);
});

test('an edit of the queued site is applied', async () => {
  const { device, site } = await createWithoutAcknowledgement();
  await queueSiteCreation(device.engine, { site: { ...site, maxDepthM: 33 }, confirmDuplicate: false });
  await device.syncChanges();
  expect(await member.get(`/sites/${site.id}`)).toMatchObject({ maxDepthM: 33 });
});

test('a replay after a merge succeeds, and its dive follows the redirect', async () => {
  const { device, site } = await createWithoutAcknowledgement();
  const diveId = await logDive(device, buildDiveValues(1, { siteId: site.id, siteName: site.name }));
  const target = await putSite(moderator, { name: 'Survivor' });
  await moderator.post(`/sites/${site.id}/merge`, { targetId: target.id });
  await device.syncChanges();
  expect(readLogbook(device).findDive(diveId)).toMatchObject({ siteId: target.id, siteName: 'Survivor' });
  expect(device.listOutbox()).toEqual([]);
});
