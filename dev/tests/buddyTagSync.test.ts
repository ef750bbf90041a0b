import { getSourceDifference } from '@shotline/core/dives/sourceDifference';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { linkBuddyName, withdrawTag } from '@/sync/dives/buddyTags';
import { hasPulledLogbook } from '@/sync/dives/divePull';
import { applySourceUpdate, dismissSourceUpdate } from '@/sync/dives/diveReviews';
import { updateDive } from '@/sync/dives/diveWrites';
import { acceptAllTags, acceptTag, linkTag, removeTag } from '@/sync/dives/tagResponses';
import { buildDiveValues, listInboxDives, logDive, readLogbook, syncDevices } from '../../app/test/logbookDevice.ts';
import { openSyncDevice, type SyncDevice } from '../../app/test/syncDevice.ts';
import { startTestServer, type TestMember } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());
let guide: TestMember, buddy: TestMember, guidePhone: SyncDevice, phone: SyncDevice, tablet: SyncDevice;

beforeEach(async () => {
  [guide, buddy] = await Promise.all([server.createMember(), server.createMember()]);
  [guidePhone, phone, tablet] = await Promise.all(
    [guide, buddy, buddy].map((member) => openSyncDevice(server.url, member)),
  );
});

/** Resolves to the guide's dive as both of the buddy's devices have it in their inbox. */
async function deliverTag() {
  await logDive(guidePhone, buildDiveValues(0), [buddy.account]);
  await syncDevices(guidePhone, phone, tablet);
  return listInboxDives(phone)[0];
}

test('accept all on 24 tags gives 24 dives in order when the buddy had logged two of them', async () => {
  for (let index = 0; index < 24; index++) await logDive(guidePhone, buildDiveValues(index), [buddy.account]);
  await guidePhone.flushOutbox('responses_lost');
  await guidePhone.restartEngine();
  await logDive(phone, buildDiveValues(3, { notes: 'Synced' }));
  await syncDevices(guidePhone, phone);
  await logDive(phone, buildDiveValues(7, { notes: 'Unsynced' }));

  await phone.restartEngine();
  expect(await acceptAllTags(phone.engine, listInboxDives(phone))).toEqual({ copiedCount: 22, linkedCount: 2 });
  expect(readLogbook(phone)).toMatchObject({ totals: { diveCount: 24 }, inboxTags: [] });
  await phone.flushOutbox('responses_lost');
  await syncDevices(phone, tablet, guidePhone);

  const listGroupIds = (device: SyncDevice) => readLogbook(device).dives.map((dive) => dive.groupId);
  expect(listGroupIds(tablet)).toEqual(listGroupIds(guidePhone));
  expect(readLogbook(tablet).dives.flatMap((dive) => dive.notes || [])).toEqual(['Unsynced', 'Synced']);
  expect((await buddy.get('/notifications')).items).toMatchObject([{ details: { count: 24 } }]);
});

test('active devices send a tag, fill the inbox and show the accept without an explicit sync', async () => {
  for (const { engine } of [guidePhone, phone]) {
    engine.setActive(true);
    onTestFinished(engine.close);
    await expect.poll(() => hasPulledLogbook(engine.store.getState())).toBe(true);
  }
  await logDive(guidePhone, buildDiveValues(0, { visibility: 'followers', notes: 'Turtle' }), [buddy.account]);
  await expect.poll(() => listInboxDives(phone)).toMatchObject([{ notes: '' }]);
  await buddy.put(`/follows/${guide.id}`);
  await expect.poll(() => listInboxDives(phone)).toMatchObject([{ notes: 'Turtle' }]);
  await acceptAllTags(phone.engine, listInboxDives(phone));
  await expect.poll(() => readLogbook(guidePhone).dives).toMatchObject([{ buddies: [{ state: 'accepted' }] }]);
});

test('accept all gives one dive for two taggers who logged the same dive separately', async () => {
  const otherPhone = await openSyncDevice(server.url, await server.createMember());
  await logDive(otherPhone, buildDiveValues(0, { durationMin: 50 }), [buddy.account]);
  await otherPhone.syncChanges();
  await deliverTag();
  await acceptAllTags(phone.engine, listInboxDives(phone));
  await phone.syncChanges();
  expect(readLogbook(phone).dives.map((dive) => dive.buddies.length)).toEqual([2]);
});

test('a double tap and a second device give one dive, and a queued edit follows its copyId', async () => {
  const source = await deliverTag();
  const [diveId, repeatedId] = await Promise.all([acceptTag(phone.engine, source), acceptTag(phone.engine, source)]);
  expect(repeatedId).toBe(diveId);
  const copyId = await acceptTag(tablet.engine, source);
  await updateDive(tablet.engine, copyId, { notes: 'Queued edit' });
  await phone.syncChanges();
  await tablet.engine.pullChanges();
  expect(readLogbook(tablet).dives).toMatchObject([{ id: diveId, notes: 'Queued edit' }]);
  await syncDevices(tablet, phone);
  expect(readLogbook(phone).dives).toMatchObject([{ id: diveId, notes: 'Queued edit' }]);
  expect(readLogbook(tablet).findDive(copyId).id).toBe(diveId);
});

test('an edit of a copy that was accepted with the clock an hour ahead is not a conflict', async () => {
  const source = await deliverTag();
  phone.clockErrorMs = 3_600_000;
  await updateDive(phone.engine, await acceptTag(phone.engine, source), { notes: 'Edited' });
  await phone.syncChanges();
  expect(readLogbook(phone).dives).toMatchObject([{ notes: 'Edited', conflict: null }]);
});

test('figures typed in the accept sheet are kept when another device had accepted first', async () => {
  const source = await deliverTag();
  await acceptTag(phone.engine, source);
  await phone.syncChanges();
  await acceptTag(tablet.engine, source, { overrides: { startBar: 210, endBar: 60 } });
  await tablet.syncChanges();
  expect((await buddy.get('/dives')).items).toMatchObject([{ startBar: 210, endBar: 60 }]);
});

test("a link that resolves to another device's copy leaves the member's own dive reachable", async () => {
  const source = await deliverTag();
  await acceptTag(phone.engine, source);
  const diveId = await logDive(tablet, buildDiveValues(0, { notes: 'Mine' }));
  await linkTag(tablet.engine, source, diveId);
  await syncDevices(phone, tablet);
  expect(readLogbook(tablet).findDive(diveId)).toMatchObject({ id: diveId, notes: 'Mine' });
});

test.each([
  ['deletes the source', (sourceId: string) => guide.delete(`/dives/${sourceId}`)],
  ['withdraws the tag', (sourceId: string) => guide.delete(`/dives/${sourceId}/buddies/${buddy.id}`)],
  ['blocks the buddy', () => guide.put(`/blocks/${buddy.id}`)],
  ['deletes the account', () => guide.delete('/me')],
])('a copy accepted offline on two devices is one ordinary dive after the tagger %s', async (_name, removeSource) => {
  const source = await deliverTag();
  const copyId = await acceptTag(phone.engine, source, { overrides: { maxDepthM: 16 } });
  await acceptTag(tablet.engine, source);
  await removeSource(source.id);
  await syncDevices(phone, tablet);
  expect(readLogbook(tablet).dives).toMatchObject([{ id: copyId, maxDepthM: 16, sourceDiveId: null, buddies: [] }]);
  expect(tablet.listOutbox()).toEqual([]);
});

test('a refused tag is shown on its synced dive until it is dismissed', async () => {
  await buddy.put(`/blocks/${guide.id}`);
  const diveId = await logDive(guidePhone, buildDiveValues(0), [buddy.account]);
  await guidePhone.syncChanges();
  const dive = readLogbook(guidePhone).findDive(diveId);
  expect(dive).toMatchObject({
    buddies: [],
    refusedTags: [{ user: { id: buddy.id }, error: { code: 'tag_not_allowed' } }],
  });
  expect(dive.sync).toBeUndefined();
  await withdrawTag(guidePhone.engine, diveId, buddy.id);
  expect(readLogbook(guidePhone).findDive(diveId).refusedTags).toBeUndefined();
  await guidePhone.syncChanges();
  expect(guidePhone.listOutbox()).toEqual([]);
});

test('a tag removed offline leaves the inbox at once, and the owner sees it as removed', async () => {
  await removeTag(phone.engine, (await deliverTag()).id);
  expect(listInboxDives(phone)).toEqual([]);
  await syncDevices(phone, tablet, guidePhone);
  expect(listInboxDives(tablet)).toEqual([]);
  expect(readLogbook(guidePhone).dives[0].buddies).toMatchObject([{ state: 'removed' }]);
});

test('linking a typed name tags the member on every dive that has it', async () => {
  for (const [index, buddyNames] of [['Zoë', 'Sam'], ['zoe'], ['Sam']].entries())
    await logDive(guidePhone, buildDiveValues(index, { buddyNames }));
  expect(await linkBuddyName(guidePhone.engine, 'ZOE', buddy.account)).toBe(2);
  await syncDevices(guidePhone, phone);
  expect(readLogbook(guidePhone).dives.map((dive) => dive.buddyNames)).toEqual([['Sam'], [], ['Sam']]);
  expect(listInboxDives(phone)).toHaveLength(2);
});

test('a typed name stays on the dive when the tag that replaces it is refused', async () => {
  await buddy.put(`/blocks/${guide.id}`);
  await logDive(guidePhone, buildDiveValues(0, { buddyNames: ['Zoë'] }));
  await linkBuddyName(guidePhone.engine, 'Zoë', buddy.account);
  expect(readLogbook(guidePhone).dives).toMatchObject([{ buddyNames: [], buddies: [{ state: 'pending' }] }]);
  await guidePhone.syncChanges();
  expect(readLogbook(guidePhone).dives).toMatchObject([{ buddyNames: ['Zoë'], buddies: [] }]);
});

test.each([
  ['applied', applySourceUpdate, 21],
  ['dismissed', dismissSourceUpdate, 18],
])('a source edit made while an accept was queued can be %s', async (_name, reviewUpdate, expectedDepthM) => {
  const source = await deliverTag();
  const copyId = await acceptTag(phone.engine, source);
  await updateDive(guidePhone.engine, source.id, { maxDepthM: 21 });
  await syncDevices(guidePhone, phone);
  expect(getSourceDifference(readLogbook(phone).findDive(copyId))).toEqual({ maxDepthM: 21 });

  await reviewUpdate(phone.engine, copyId);
  expect(getSourceDifference(readLogbook(phone).findDive(copyId))).toBeNull();
  await syncDevices(phone, tablet);
  expect(readLogbook(tablet).dives).toMatchObject([{ maxDepthM: expectedDepthM, sourceUpdate: null }]);
});
