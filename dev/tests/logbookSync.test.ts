import { randomUUID } from 'node:crypto';
import { createSession } from '@shotline/api/repositories/sessions';
import { getDiveNumber } from '@shotline/core/dives/numbering';
import { millisecondsInDay } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { saveDiveDraft } from '@/sync/dives/diveDrafts';
import { getFirstSyncProgress, hasPulledLogbook } from '@/sync/dives/divePull';
import { dismissConflict, getOfferedConflictValues, restoreConflict } from '@/sync/dives/diveReviews';
import { deleteDive, retryDive, saveDive, updateDive } from '@/sync/dives/diveWrites';
import { maintainLocalPhotos } from '@/sync/localPhotos';
import { buildDiveValues, logDive, readLogbook, syncDevices } from '../../app/test/logbookDevice.ts';
import { createMemoryRecordStore, openSyncDevice, type SyncDevice } from '../../app/test/syncDevice.ts';
import { startTestServer, type TestMember } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());
let member: TestMember, phone: SyncDevice, tablet: SyncDevice;

beforeEach(async () => {
  member = await server.createMember();
  [phone, tablet] = await Promise.all([0, 1].map(() => openSyncDevice(server.url, member)));
});

test('a dive saved offline is pending across a restart, then reaches a second device', async () => {
  const diveId = await logDive(phone);
  await phone.flushOutbox('offline');
  await phone.restartEngine();
  expect(readLogbook(phone).dives).toMatchObject([{ id: diveId, sync: { state: 'pending' } }]);
  expect(readLogbook(phone).totals).toEqual({ diveCount: 1, bottomTimeMin: 45, maxDepthM: 18 });
  await syncDevices(phone, tablet);
  expect(readLogbook(phone).dives[0].sync).toBeUndefined();
  expect(readLogbook(tablet).dives).toEqual(readLogbook(phone).dives);
});

test('a draft is outside the logbook and the outbox until it is saved as a dive', async () => {
  const diveId = randomUUID();
  const emptyLogbook = readLogbook(phone);
  await saveDiveDraft(phone.engine, diveId, { maxDepthM: '18,' });
  expect(readLogbook(phone)).toBe(emptyLogbook);
  expect(phone.listOutbox()).toEqual([]);
  await saveDive(phone.engine, { diveId, values: buildDiveValues(0) });
  expect(phone.engine.store.getState().diveDrafts.size).toBe(0);
});

test('a refused dive is failed with its values kept, delays no other dive, and syncs once corrected', async () => {
  const diveId = await logDive(phone, buildDiveValues(0, { maxDepthM: 400 }));
  await logDive(phone, buildDiveValues(1));
  await phone.syncChanges();
  expect(readLogbook(phone).findDive(diveId)).toMatchObject({
    maxDepthM: 400,
    sync: { state: 'failed', error: { code: 'validation_failed' } },
  });
  expect((await member.get('/dives')).items).toHaveLength(1);
  await updateDive(phone.engine, diveId, { maxDepthM: 40 });
  await phone.syncChanges();
  expect((await member.get(`/dives/${diveId}`)).maxDepthM).toBe(40);
});

/** Syncs a public dive to both devices without its refused photo, whose file is then readable again. */
async function logDiveWithRefusedPhoto() {
  const photo = await phone.addPhoto();
  const file = phone.photoFiles.get(photo.storageKey);
  phone.photoFiles.set(photo.storageKey, new Blob(['not an image']));
  const diveId = await logDive(phone, buildDiveValues(0, { photos: [photo], visibility: 'public' }));
  await syncDevices(phone, tablet);
  phone.photoFiles.set(photo.storageKey, file);
  return { diveId, photo };
}

test('a dive syncs without a refused photo, keeps it on the device, and attaches it after a retry', async () => {
  const { diveId, photo } = await logDiveWithRefusedPhoto();
  expect((await member.get(`/dives/${diveId}`)).photos).toEqual([]);
  expect(readLogbook(phone).findDive(diveId)).toMatchObject({ photos: [photo], sync: { state: 'failed' } });

  await retryDive(phone.engine, diveId);
  await phone.syncChanges();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ photos: [photo], conflict: null });
  expect(phone.listOutbox()).toEqual([]);
});

test('photo maintenance keeps the file of a refused photo', async () => {
  const { diveId, photo } = await logDiveWithRefusedPhoto();
  await updateDive(tablet.engine, diveId, { notes: 'Tablet' });
  await syncDevices(tablet, phone);
  phone.clockErrorMs = 15 * millisecondsInDay;
  await maintainLocalPhotos(phone.engine, []);
  phone.clockErrorMs = 0;

  await retryDive(phone.engine, diveId);
  await phone.syncChanges();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({ photos: [photo], notes: 'Tablet' });
});

test.each([
  ['a deletion', deleteDive, []],
  [
    'a visibility change',
    (engine, diveId) => updateDive(engine, diveId, { visibility: 'private' }),
    [{ visibility: 'private' }],
  ],
])('attaching a late photo does not undo %s on another device', async (_name, changeDive, expectedDives) => {
  const { diveId } = await logDiveWithRefusedPhoto();
  await retryDive(phone.engine, diveId);
  await changeDive(tablet.engine, diveId);
  await syncDevices(tablet, phone);
  expect((await member.get('/dives')).items).toMatchObject(expectedDives);
});

test('24 dives with photos persist across a revoked token, a restart and another account on the device', async () => {
  const recordStore = createMemoryRecordStore();
  const device = await openSyncDevice(server.url, member, recordStore);
  for (let index = 0; index < 24; index++)
    await logDive(device, buildDiveValues(index, { photos: [await device.addPhoto()] }));
  await member.post('/auth/logout');
  await device.flushOutbox('online');

  const otherMember = await server.createMember();
  const otherSession = await openSyncDevice(server.url, otherMember, recordStore);
  await otherSession.syncChanges();
  expect(readLogbook(otherSession).dives).toEqual([]);
  expect((await otherMember.get('/dives')).items).toEqual([]);

  await device.restartEngine();
  expect(readLogbook(device).dives.map((dive) => dive.sync.state)).toEqual(Array(24).fill('pending'));
  device.token = tablet.token = await createSession(server.database, member.id);
  await syncDevices(device, tablet);
  expect(readLogbook(tablet).dives.map((dive) => dive.photos.length)).toEqual(Array(24).fill(1));
});

test.each([
  ['restored', restoreConflict, 'Phone'],
  ['dismissed', dismissConflict, 'Tablet'],
])('an edit that lost a conflict can be %s for all devices', async (_name, resolveConflict, expectedNotes) => {
  const diveId = await logDive(phone);
  await syncDevices(phone, tablet);
  const baseDive = readLogbook(tablet).findDive(diveId);
  await updateDive(phone.engine, diveId, { notes: 'Phone' });
  // The tablet pulls the phone's edit while its editor is open on baseDive.
  await syncDevices(phone, tablet);
  await saveDive(tablet.engine, { diveId, values: { ...baseDive, notes: 'Tablet' }, baseDive });
  await syncDevices(tablet, phone);
  expect(readLogbook(phone).dives).toMatchObject([{ notes: 'Tablet', conflict: { versions: [{ notes: 'Phone' }] } }]);

  await resolveConflict(phone.engine, readLogbook(phone).findDive(diveId));
  expect(readLogbook(phone).dives).toMatchObject([{ notes: expectedNotes, conflict: null }]);
  await syncDevices(phone, tablet);
  expect(readLogbook(tablet).dives).toMatchObject([{ notes: expectedNotes, conflict: null }]);
});

test('three losing edits are offered in turn while offline, and a repeated dismissal skips none', async () => {
  const diveId = await logDive(phone);
  const devices = [phone, tablet, ...(await Promise.all([0, 1].map(() => openSyncDevice(server.url, member))))];
  await syncDevices(...devices);
  const photo = await tablet.addPhoto();
  for (const [index, device] of devices.entries()) {
    await updateDive(device.engine, diveId, { notes: `Device ${index}`, photos: device === tablet ? [photo] : [] });
    await device.syncChanges();
  }
  await phone.syncChanges();
  const readDive = () => readLogbook(phone).findDive(diveId);

  const displayedDive = readDive();
  expect(getOfferedConflictValues(displayedDive)).toMatchObject({ notes: 'Device 0', photos: [] });
  await Promise.all([0, 1].map(() => dismissConflict(phone.engine, displayedDive)));
  expect(getOfferedConflictValues(readDive())).toMatchObject({ notes: 'Device 1', photos: [photo] });
  await restoreConflict(phone.engine, readDive());
  expect(getOfferedConflictValues(readDive())).toMatchObject({ notes: 'Device 2' });
  await phone.syncChanges();
  expect(await member.get(`/dives/${diveId}`)).toMatchObject({
    notes: 'Device 1',
    photos: [photo],
    conflict: { versions: [{ notes: 'Device 2' }] },
  });
});

test.each(['offline', 'responses_lost'] as const)(
  'a dive that was saved with network state %s and then deleted leaves nothing',
  async (networkState) => {
    const diveId = await logDive(phone, buildDiveValues(0), [(await server.createMember()).account]);
    await phone.flushOutbox(networkState);
    await deleteDive(phone.engine, diveId);
    await phone.syncChanges();
    expect([phone.listOutbox(), readLogbook(phone).dives, (await member.get('/dives')).items]).toEqual([[], [], []]);
  },
);

test('a first sync of 5,000 dives takes 10 requests and reports progress', async () => {
  await server.database.execute(sql`
    INSERT INTO dives (id, owner_id, start_at, utc_offset_min, max_depth_m, duration_min)
    SELECT gen_random_uuid(), ${member.id}, '2000-01-01'::timestamptz + day_index * interval '1 day', 0, 18, 45
    FROM generate_series(1, 5000) day_index`);
  const progressValues = new Set();
  phone.engine.store.subscribe((state) => progressValues.add(getFirstSyncProgress(state)));
  await phone.syncChanges();
  expect(phone.requestPaths.filter((path) => /dives|buddy-tags/.test(path))).toHaveLength(10);
  expect([...progressValues]).toContainEqual({ loadedCount: 2500, totalCount: 5000 });
  expect(hasPulledLogbook(phone.engine.store.getState())).toBe(true);

  const [newestDive] = readLogbook(phone).dives;
  await logDive(phone, buildDiveValues(0, { startAt: '1999-01-01T00:00:00.000Z' }));
  expect(readLogbook(phone).dives[0]).toBe(newestDive);
  expect(getDiveNumber(readLogbook(phone).dives, newestDive, 0)).toBe(5001);
});
