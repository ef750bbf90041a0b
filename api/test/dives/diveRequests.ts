import { DIVE_FIELDS, saveTestDive } from '@shotline/dev/testing/diveFixtures';
import { randomUUID } from 'node:crypto';
import type { MemberClient } from '@shotline/dev/server/apiClient';

/** A timestamp on a fixed past day, for `updatedAt` values whose order matters. */
export function getStamp(time: string) {
  return `2026-08-10T${time}:00.000Z`;
}

export function buildDiveInput(fields: object = {}) {
  return { ...DIVE_FIELDS, updatedAt: getStamp('08:00'), ...fields };
}

export function putDive(member: MemberClient, fields: object = {}, diveId?: string) {
  return saveTestDive(member, buildDiveInput(fields), diveId);
}

/** Creates a dive with a pending tag for each of `buddies`. */
export async function putTaggedDive(owner: MemberClient, buddies: MemberClient[], fields: object = {}) {
  let dive = await putDive(owner, fields);
  for (const buddy of buddies) dive = await owner.put(`/dives/${dive.id}/buddies/${buddy.id}`);
  return dive;
}

export function getAcceptPath(diveId: string) {
  return `/dives/${diveId}/buddies/me/accept`;
}

export function acceptTag(buddy: MemberClient, diveId: string, body: object = {}) {
  return buddy.post(getAcceptPath(diveId), { copyId: randomUUID(), updatedAt: getStamp('08:30'), ...body });
}

export function linkTag(buddy: MemberClient, diveId: string, existingDiveId: string) {
  return buddy.post(getAcceptPath(diveId), { existingDiveId });
}

export async function listIds(member: MemberClient, path = '/dives') {
  return (await member.get(path)).items.map((item) => item.id);
}

export async function getStatus(member: MemberClient, method: string, path: string, body?: unknown) {
  return (await member.request(method, path, body)).status;
}

/** Tag state by member id. */
export function getBuddyStates(dive) {
  return Object.fromEntries(dive.buddies.map((buddy) => [buddy.user.id, buddy.state]));
}

export async function listNotifications(member: MemberClient, type: string) {
  return (await member.get('/notifications')).items.filter((notification) => notification.type === type);
}

/** The change feed items of `member` that `action` causes. */
export async function captureChanges(member: MemberClient, action: () => Promise<unknown>) {
  const { nextCursor } = await member.get('/dives/changes');
  await action();
  return (await member.get(`/dives/changes?cursor=${nextCursor}`)).items;
}
