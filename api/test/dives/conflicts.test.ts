import { randomUUID } from 'node:crypto';
import { MAX_CONFLICT_VERSIONS } from '@shotline/core/dives/limits';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { getStamp, getStatus, putDive } from './diveRequests.ts';

const server = await setUpServer();
const member = await server.createMember();

/** An edit at `time` of the version that putDive creates. */
function buildEdit(time: string, fields: object = {}) {
  return {
    notes: `Edited at ${time}`,
    updatedAt: getStamp(time),
    baseUpdatedAt: getStamp('08:00'),
    mutationId: randomUUID(),
    ...fields,
  };
}

function listConflictNotes(dive) {
  return dive.conflict?.versions.map((version) => version.notes) ?? [];
}

function dismissVersion(diveId: string, versionId: string) {
  return member.delete(`/dives/${diveId}/conflict?versionId=${versionId}`);
}

test.each([
  ['09:00', '10:00'],
  ['10:00', '09:00'],
])('the later edit wins and the other is kept when %s arrives before %s', async (firstTime, secondTime) => {
  const { id } = await putDive(member);
  expect((await putDive(member, buildEdit(firstTime), id)).conflict).toBeNull();
  expect(await putDive(member, buildEdit(secondTime), id)).toMatchObject({
    notes: 'Edited at 10:00',
    conflict: { versions: [{ notes: 'Edited at 09:00', updatedAt: getStamp('09:00') }] },
  });
});

test.each([
  ['a', 'b'],
  ['b', 'a'],
])('the greater mutationId breaks a tie when %s arrives before %s', async (...mutationIds) => {
  const { id } = await putDive(member);
  for (const mutationId of mutationIds)
    await putDive(member, buildEdit('09:00', { mutationId, notes: mutationId }), id);
  expect(await member.get(`/dives/${id}`)).toMatchObject({ notes: 'b', conflict: { versions: [{ notes: 'a' }] } });
});

test('every losing edit is kept, and a dismissal removes one of two that have equal updatedAt', async () => {
  const { id } = await putDive(member);
  for (const mutationId of ['b', 'c', 'a'])
    await putDive(member, buildEdit('09:00', { mutationId, notes: mutationId }), id);
  expect(listConflictNotes(await putDive(member, buildEdit('10:00'), id))).toEqual(['b', 'a', 'c']);
  expect(listConflictNotes(await dismissVersion(id, 'a'))).toEqual(['b', 'c']);
});

test.each([
  ['supersedes it', { supersededMutationIds: ['loser'] }],
  ['is based on it', { baseMutationId: 'loser' }],
  ['has the same values', { notes: 'Edited at 09:00' }],
])('a losing edit replaces a conflict version when it %s', async (_name, fields) => {
  const { id } = await putDive(member);
  await putDive(member, buildEdit('09:00', { mutationId: 'loser' }), id);
  await putDive(member, buildEdit('11:00'), id);
  const { conflict } = await putDive(member, buildEdit('10:00', fields), id);
  expect(conflict.versions).toMatchObject([{ updatedAt: getStamp('10:00') }]);
});

test('refuses an edit that would exceed MAX_CONFLICT_VERSIONS until a version is dismissed', async () => {
  const { id } = await putDive(member);
  for (let index = 0; index <= MAX_CONFLICT_VERSIONS; index++)
    await putDive(member, buildEdit('09:00', { notes: `Version ${index}` }), id);
  const dive = await member.get(`/dives/${id}`);
  const edit = buildEdit('10:00');
  await expect(putDive(member, edit, id)).rejects.toThrow('too_many_conflicts');
  expect(await member.get(`/dives/${id}`)).toEqual(dive);
  await dismissVersion(id, dive.conflict.versions[0].id);
  expect(await putDive(member, edit, id)).toMatchObject({ notes: edit.notes });
});

test('dismissing a conflict version keeps the photos of the others', async () => {
  const { id } = await putDive(member);
  const photos = await Promise.all([0, 1, 2].map(() => member.uploadPhoto()));
  const photoKeys = photos.map((photo) => photo.storageKey);
  await putDive(member, buildEdit('11:00'), id);
  await putDive(member, buildEdit('09:00', { mutationId: 'first', photoKeys: photoKeys.slice(0, 2) }), id);
  await putDive(member, buildEdit('10:00', { photoKeys: photoKeys.slice(1) }), id);
  expect((await dismissVersion(id, 'first')).conflict).toMatchObject({
    versions: [{ photoKeys: photoKeys.slice(1) }],
    photos: photos.slice(1),
  });
});

test('a dive deleted at 10:00 stays deleted when a 09:00 edit arrives, and an 11:00 edit restores it', async () => {
  const { id } = await putDive(member);
  await member.delete(`/dives/${id}?updatedAt=${getStamp('10:00')}`);
  expect(await putDive(member, buildEdit('09:00'), id)).toMatchObject({ id, deletedAt: getStamp('10:00') });
  expect(await getStatus(member, 'GET', `/dives/${id}`)).toBe(404);
  await putDive(member, buildEdit('11:00'), id);
  expect(await member.delete(`/dives/${id}?updatedAt=${getStamp('10:00')}`)).toMatchObject({
    notes: 'Edited at 11:00',
    deletedAt: null,
  });
});

test('clamps a future updatedAt, and its replay does not undo a later edit', async () => {
  const futureEdit = { updatedAt: '2999-01-01T00:00:00Z', mutationId: randomUUID() };
  const { id, updatedAt } = await putDive(member, futureEdit);
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  const laterStamp = { updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString(), baseUpdatedAt: updatedAt };
  const laterDive = await putDive(member, buildEdit('09:00', laterStamp), id);
  expect(laterDive).toMatchObject({ notes: 'Edited at 09:00', conflict: null });
  expect(await putDive(member, futureEdit, id)).toEqual(laterDive);
});

test("an edit does not conflict with the same device's unacknowledged edit", async () => {
  const { id } = await putDive(member);
  const firstEdit = buildEdit('09:00');
  await putDive(member, firstEdit, id);
  const dive = await putDive(member, buildEdit('10:00', { supersededMutationIds: [firstEdit.mutationId] }), id);
  expect(dive).toMatchObject({ notes: 'Edited at 10:00', conflict: null });
});

test('a conflict version references its photos until it is dismissed, and a replay does not restore it', async () => {
  const { id } = await putDive(member);
  const photo = await member.uploadPhoto();
  const listReferences = () =>
    server.database.queryRows(sql`SELECT parent_type FROM photos WHERE storage_key = ${photo.storageKey}`);
  const losingEdit = buildEdit('09:00', { photoKeys: [photo.storageKey] });
  await putDive(member, buildEdit('10:00'), id);
  expect(await putDive(member, losingEdit, id)).toMatchObject({ photos: [], conflict: { photos: [photo] } });
  expect(await listReferences()).toEqual([{ parentType: 'dive_conflict' }]);

  expect((await dismissVersion(id, randomUUID())).conflict).not.toBeNull();
  await dismissVersion(id, losingEdit.mutationId);
  expect(await putDive(member, losingEdit, id)).toMatchObject({ conflict: null, updatedAt: getStamp('10:00') });
  expect(await listReferences()).toEqual([]);
});

test('of two members who create the same id at once, one owns it', async () => {
  const otherMember = await server.createMember();
  const diveId = randomUUID();
  const results = await Promise.allSettled([putDive(member, {}, diveId), putDive(otherMember, {}, diveId)]);
  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(results.find((result) => result.status === 'rejected').reason.message).toContain('answered 404');
});
