import { randomUUID } from 'node:crypto';
import type { Dive } from '@shotline/core/dives/types';
import type { SiteInput } from '@shotline/core/sites/schemas';
import type { Site } from '@shotline/core/sites/types';
import type { ApiClient } from '../server/apiClient.ts';
import { saveTestDive } from './diveFixtures.ts';

/** Sets `confirmDuplicate`, so that tests can share one position. */
export const SITE_INPUT = {
  name: 'Coral Garden',
  type: 'reef',
  lat: 27.8,
  lng: 34.3,
  countryCode: 'EG',
  minDepthM: 5,
  maxDepthM: 20,
  level: 'beginner',
  description: 'A sheltered slope.',
  confirmDuplicate: true,
} satisfies SiteInput;

export function putSite(
  member: ApiClient,
  overrides: Partial<SiteInput> = {},
  siteId: string = randomUUID(),
): Promise<Site> {
  return member.put(`/sites/${siteId}`, { ...SITE_INPUT, ...overrides });
}

export function logSiteDive(member: ApiClient, siteId: string, overrides: object = {}): Promise<Dive> {
  return saveTestDive(member, {
    siteId,
    startAt: '2025-06-10T08:00:00.000Z',
    utcOffsetMin: 180,
    visibility: 'public',
    ...overrides,
  });
}
