import { DIVE_FIELDS } from '@shotline/dev/testing/diveFixtures';
import { randomUUID } from 'node:crypto';
import { toDiveValues } from '@shotline/core/dives/diveFields';
import type { DiveValues } from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';
import { saveDive } from '@/sync/dives/diveWrites';
import { getLogbook } from '@/sync/dives/logbook';
import type { SyncDevice } from './syncDevice';

/** Dives with different `timeIndex` values are three hours apart. */
export function buildDiveValues(timeIndex: number, values: Partial<DiveValues> = {}): DiveValues {
  const startAt = new Date(Date.UTC(2026, 7, 9, 3 * timeIndex)).toISOString();
  return { ...toDiveValues({ ...DIVE_FIELDS, startAt }, []), ...values };
}

/** Saves a new dive on `device` and resolves to its id. */
export async function logDive(device: SyncDevice, values = buildDiveValues(0), taggedMembers: Member[] = []) {
  const diveId: string = randomUUID();
  await saveDive(device.engine, { diveId, values, taggedMembers });
  return diveId;
}

export function readLogbook(device: SyncDevice) {
  return getLogbook(device.engine.store);
}

export function listInboxDives(device: SyncDevice) {
  return readLogbook(device).inboxTags.map((tag) => tag.dive);
}

/** Syncs `devices` one after another. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncChanges();
}
