import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { updateDive } from '@/sync/dives/diveWrites';
import { discardQueuedSite, queueSiteCreation } from '@/sync/sites/siteWrites';
import { buildDiveValues, logDive, readLogbook } from '../../app/test/logbookDevice.ts';
import { openSyncDevice } from '../../app/test/syncDevice.ts';
import { putSite } from '../testing/siteFixtures.ts';
import { startTestServer } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const member = await server.createMember();
const existingSite = await putSite(member);

/** Syncs, and then edits, a dive at a site that was created offline and is refused as a possible duplicate. */
async function syncDiveAtRefusedSite() {
  const device = await openSyncDevice(server.url, member);
  const site = { ...existingSite, id: randomUUID(), name: 'Coral Gardens' };
  await queueSiteCreation(device.engine, { site, confirmDuplicate: false });
  const diveId = await logDive(device, buildDiveValues(0, { siteId: site.id, siteName: site.name }));
  await device.syncChanges();
  await updateDive(device.engine, diveId, { notes: 'Edited' });
  await device.syncChanges();
  await device.restartEngine();
  return { device, site, diveId };
}

test('a dive at a refused site syncs under its siteName, and the device remembers the site', async () => {
  const { device, site, diveId } = await syncDiveAtRefusedSite();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ siteId: null, siteName: site.name, notes: 'Edited' });
  expect(readLogbook(device).findDive(diveId).siteId).toBe(site.id);
  expect(readLogbook(device).findDive(diveId).sync).toBeUndefined();
});

test('confirming the site attaches its dives', async () => {
  const { device, site, diveId } = await syncDiveAtRefusedSite();
  await queueSiteCreation(device.engine, { site, confirmDuplicate: true });
  await device.syncChanges();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ siteId: site.id, notes: 'Edited', conflict: null });
  expect(device.listOutbox()).toEqual([]);
});

test('choosing the existing site moves the dives to it', async () => {
  const { device, site, diveId } = await syncDiveAtRefusedSite();
  const replacement = { siteId: existingSite.id, siteName: existingSite.name };
  await discardQueuedSite(device.engine, site.id, replacement);
  await device.syncChanges();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ ...replacement, conflict: null });
  expect(device.listOutbox()).toEqual([]);
});
