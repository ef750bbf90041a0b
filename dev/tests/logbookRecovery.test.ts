import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { withdrawTag } from '@/sync/dives/buddyTags';
import { deleteDive, saveDive, updateDive } from '@/sync/dives/diveWrites';
import { acceptTag } from '@/sync/dives/tagResponses';
import { buildDiveValues, listInboxDives, logDive, readLogbook, syncDevices } from '../../app/test/logbookDevice.ts';
import { openSyncDevice, type SyncDevice } from '../../app/test/syncDevice.ts';
import { saveTestDive } from '../testing/diveFixtures.ts';
import { createLogbookBackup } from '../testing/logbookBackup.ts';
import { startTestServer, type TestMember } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());
let member: TestMember, buddy: TestMember, phone: SyncDevice, tablet: SyncDevice, buddyPhone: SyncDevice;

beforeEach(async () => {
  [member, buddy] = await Promise.all([server.createMember(), server.createMember()]);
  [phone, tablet, buddyPhone] = await Promise.all(
    [member, member, buddy].map((owner) => openSyncDevice(server.url, owner)),
  );
});

/** The first sync of a device queues what the server lacks, and the second sends it. */
async function recoverDevices(...devices: SyncDevice[]) {
  for (const device of devices) await syncDevices(device, device);
  await syncDevices(...devices);
}

/** The server's dives of `member`, oldest first, after checking that `phone` and `tablet` equal them. */
async function fetchConvergedDives() {
  const dives = (await member.get('/dives')).items.map(({ owner, ownerId, number, ...dive }) => dive);
  for (const device of [phone, tablet]) {
    expect(device.listOutbox()).toEqual([]);
    expect(readLogbook(device).dives).toEqual(dives);
  }
  return dives.reverse();
}

async function acceptBuddyDive() {
  const sourceId = await logDive(buddyPhone, buildDiveValues(0), [member.account]);
  await syncDevices(buddyPhone, phone);
  const copyId = await acceptTag(phone.engine, listInboxDives(phone)[0]);
  await phone.syncChanges();
  return { sourceId, copyId };
}

describe.each(['phone', 'tablet'])('after a restore, when the %s syncs first', (firstDeviceName) => {
  const recoverBothDevices = () => recoverDevices(...(firstDeviceName === 'phone' ? [phone, tablet] : [tablet, phone]));

  test('creations, edits and deletions return with their original updatedAt', async () => {
    const editedId = await logDive(phone, buildDiveValues(0));
    const deletedId = await logDive(phone, buildDiveValues(1));
    await syncDevices(phone, tablet);
    const restoreBackup = await createLogbookBackup(server.database);
    const newId = await logDive(phone, buildDiveValues(2));
    const newDeletedId = await logDive(phone, buildDiveValues(3));
    await updateDive(phone.engine, editedId, { notes: 'First edit' });
    // The tablet keeps these intermediate versions.
    await syncDevices(phone, tablet);
    for (const diveId of [editedId, newId]) await updateDive(phone.engine, diveId, { notes: 'Last edit' });
    for (const diveId of [deletedId, newDeletedId]) await deleteDive(phone.engine, diveId);
    await phone.syncChanges();
    const expectedDives = [editedId, newId].map((id) => ({
      id,
      notes: 'Last edit',
      updatedAt: readLogbook(phone).findDive(id).updatedAt,
      conflict: null,
    }));

    await restoreBackup();
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject(expectedDives);
  });

  test('a photo is uploaded again by the device that has its file', async () => {
    const restoreBackup = await createLogbookBackup(server.database);
    const photo = await phone.addPhoto();
    const diveId = await logDive(phone, buildDiveValues(0, { photos: [photo] }));
    await syncDevices(phone, tablet);
    await updateDive(tablet.engine, diveId, { notes: 'Tablet' });
    await tablet.syncChanges();

    await restoreBackup();
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject([{ notes: 'Tablet', photos: [photo], conflict: null }]);
  });

  test('a lost edit becomes a conflict version of a later edit that does not include it', async () => {
    const diveId = await logDive(phone);
    await syncDevices(phone, tablet);
    const restoreBackup = await createLogbookBackup(server.database);
    await updateDive(phone.engine, diveId, { notes: 'Phone' });
    await phone.syncChanges();

    await restoreBackup();
    await updateDive(tablet.engine, diveId, { notes: 'Tablet' });
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject([
      { notes: 'Tablet', conflict: { versions: [{ notes: 'Phone' }] } },
    ]);
  });

  test('an unreviewed conflict version returns', async () => {
    const restoreBackup = await createLogbookBackup(server.database);
    const diveId = await logDive(phone);
    await syncDevices(phone, tablet);
    await updateDive(phone.engine, diveId, { notes: 'Phone' });
    await phone.syncChanges();
    await updateDive(tablet.engine, diveId, { notes: 'Tablet' });
    await tablet.syncChanges();
    phone = await openSyncDevice(server.url, member);

    await restoreBackup();
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject([
      { notes: 'Tablet', conflict: { versions: [{ notes: 'Phone' }] } },
    ]);
  });

  test('an edit and a deletion that were queued during the outage apply to lost dives', async () => {
    const restoreBackup = await createLogbookBackup(server.database);
    const photo = await phone.addPhoto();
    const editedId = await logDive(phone, buildDiveValues(0, { photos: [photo] }), [buddy.account]);
    const deletedId = await logDive(phone, buildDiveValues(1));
    await syncDevices(phone, tablet);
    await updateDive(phone.engine, editedId, { notes: 'Queued' });
    await deleteDive(phone.engine, deletedId);

    await restoreBackup();
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject([
      { id: editedId, notes: 'Queued', photos: [photo], buddies: [{ user: { id: buddy.id } }], conflict: null },
    ]);
  });

  test('a lost copy and a second accept of its tag give one dive', async () => {
    await logDive(buddyPhone, buildDiveValues(0), [member.account]);
    await syncDevices(buddyPhone, phone, tablet);
    const restoreBackup = await createLogbookBackup(server.database);
    const copyId = await acceptTag(phone.engine, listInboxDives(phone)[0]);
    await acceptTag(tablet.engine, listInboxDives(tablet)[0]);
    await phone.syncChanges();
    await updateDive(phone.engine, copyId, { notes: 'Queued' });

    await restoreBackup();
    await recoverBothDevices();
    expect(await fetchConvergedDives()).toMatchObject([{ notes: 'Queued', buddies: [{ user: { id: buddy.id } }] }]);
  });
});

test('a lost deletion stays in effect when its device never syncs again', async () => {
  const restoreBackup = await createLogbookBackup(server.database);
  const diveId = await logDive(phone);
  await syncDevices(phone, tablet);
  await deleteDive(phone.engine, diveId);
  await phone.syncChanges();

  await restoreBackup();
  await recoverDevices(phone);
  await recoverDevices(tablet);
  expect(await fetchConvergedDives()).toEqual([]);
});

test('a lost dive stays in the logbook as pending across a restart', async () => {
  const restoreBackup = await createLogbookBackup(server.database);
  const diveId = await logDive(phone);
  await phone.syncChanges();

  await restoreBackup();
  await phone.engine.pullChanges();
  await phone.restartEngine();
  expect(readLogbook(phone).dives).toMatchObject([{ id: diveId, sync: { state: 'pending' } }]);
  await syncDevices(phone, tablet);
  expect(await fetchConvergedDives()).toMatchObject([{ id: diveId }]);
});

test('an old version that the server revises after the restore does not replace a lost edit', async () => {
  const diveId = await logDive(phone, buildDiveValues(0), [buddy.account]);
  await phone.syncChanges();
  const restoreBackup = await createLogbookBackup(server.database);
  await updateDive(phone.engine, diveId, { notes: 'Edited' });
  await phone.syncChanges();

  await restoreBackup();
  await buddy.delete(`/dives/${diveId}/buddies/me`);
  await recoverDevices(phone, tablet);
  expect(await fetchConvergedDives()).toMatchObject([
    { notes: 'Edited', buddies: [{ state: 'removed' }], conflict: null },
  ]);
});

test('a lost edit is kept when the retry of its base is clamped to a later time', async () => {
  const restoreBackup = await createLogbookBackup(server.database);
  phone.clockErrorMs = 3_600_000;
  const diveId = await logDive(phone);
  await phone.flushOutbox('responses_lost');
  await tablet.syncChanges();
  await updateDive(tablet.engine, diveId, { notes: 'Tablet' });
  await tablet.syncChanges();

  await restoreBackup();
  await recoverDevices(phone, tablet);
  expect(await fetchConvergedDives()).toMatchObject([{ conflict: { versions: [{ notes: 'Tablet' }] } }]);
});

test('a lost tag is sent again, and a lost withdrawal is repeated', async () => {
  const withdrawnId = await logDive(phone, buildDiveValues(0), [buddy.account]);
  await phone.syncChanges();
  const restoreBackup = await createLogbookBackup(server.database);
  await withdrawTag(phone.engine, withdrawnId, buddy.id);
  const taggedId = await logDive(phone, buildDiveValues(1), [buddy.account]);
  await phone.syncChanges();

  await restoreBackup();
  await recoverDevices(phone);
  expect((await buddy.get('/buddy-tags')).items).toMatchObject([{ diveId: taggedId }]);
});

test('a tag that was queued during the outage applies to a lost dive', async () => {
  const restoreBackup = await createLogbookBackup(server.database);
  const diveId = await logDive(phone);
  await phone.syncChanges();
  await saveDive(phone.engine, { diveId, values: buildDiveValues(0), taggedMembers: [buddy.account] });

  await restoreBackup();
  await recoverDevices(phone);
  expect((await buddy.get('/buddy-tags')).items).toMatchObject([{ diveId }]);
});

test('a lost copy returns with its source and inherited photo, and accepting its tag again adds no dive', async () => {
  const photo = await buddyPhone.addPhoto();
  const sourceDiveId = await logDive(buddyPhone, buildDiveValues(0, { photos: [photo] }), [member.account]);
  await syncDevices(buddyPhone, phone);
  const restoreBackup = await createLogbookBackup(server.database);
  const copyId = await acceptTag(phone.engine, listInboxDives(phone)[0]);
  await phone.syncChanges();

  await restoreBackup();
  await recoverDevices(phone, tablet);
  await acceptTag(tablet.engine, listInboxDives(tablet)[0]);
  await syncDevices(tablet, phone);
  expect(await fetchConvergedDives()).toMatchObject([
    { id: copyId, sourceDiveId, photos: [photo], buddies: [{ user: { id: buddy.id } }] },
  ]);
});

test('a pull from a server that lost nothing reads the change feed once', async () => {
  await deleteDive(phone.engine, await logDive(phone));
  await logDive(tablet);
  await syncDevices(phone, tablet, phone);
  expect(phone.requestPaths.filter((path) => path === '/dives/changes')).toHaveLength(2);
});

test('an edit that the server redirects to another copy is neither listed twice nor treated as a loss', async () => {
  const { sourceId, copyId } = await acceptBuddyDive();
  await member.delete(`/dives/${copyId}`);
  await member.post(`/dives/${sourceId}/buddies/me/accept`, { copyId: randomUUID() });
  await updateDive(phone.engine, copyId, { notes: 'Edited' });
  phone.requestPaths.length = 0;
  await phone.flushOutbox('online');
  expect(readLogbook(phone).dives).toHaveLength(1);
  await syncDevices(phone, tablet);
  expect(phone.requestPaths.filter((path) => path.startsWith('/dives'))).toEqual([
    `/dives/${copyId}`,
    '/dives/changes',
  ]);
  expect(await fetchConvergedDives()).toMatchObject([{ notes: 'Edited' }]);
});

test('an edit of a copy that has no mutationId is not ignored as a repeated creation', async () => {
  const { copyId } = await acceptBuddyDive();
  await saveTestDive(member, { mutationId: null }, copyId);
  await phone.syncChanges();
  await updateDive(phone.engine, copyId, { notes: 'Edited' });
  await syncDevices(phone, tablet);
  expect(await fetchConvergedDives()).toMatchObject([{ notes: 'Edited' }]);
});
