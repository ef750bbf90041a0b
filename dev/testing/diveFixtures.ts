import { randomUUID } from 'node:crypto';
import type { DiveFieldsInput, DiveInput } from '@shotline/core/dives/schemas';
import type { OwnDive } from '@shotline/core/dives/types';
import type { ApiClient } from '../server/apiClient.ts';

/** The required fields of a private dive on 9 Aug 2026 at 07:30, UTC+8. */
export const DIVE_FIELDS = {
  startAt: '2026-08-08T23:30:00.000Z',
  utcOffsetMin: 480,
  maxDepthM: 18,
  durationMin: 45,
  gas: 'air',
  visibility: 'private',
} satisfies DiveFieldsInput;

/** Saves DIVE_FIELDS with `overrides`. `updatedAt` defaults to the current time. */
export function saveTestDive(
  member: ApiClient,
  overrides: Partial<DiveInput> = {},
  diveId: string = randomUUID(),
): Promise<OwnDive> {
  return member.put(`/dives/${diveId}`, { ...DIVE_FIELDS, updatedAt: new Date().toISOString(), ...overrides });
}
