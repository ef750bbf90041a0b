import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@shotline/dev/server/apiClient';

export const BUSINESS_INPUT = { name: 'Reef Runners', type: 'dive_centre', lat: 35.95, lng: 14.36, countryCode: 'MT' };

export function createBusiness(member: ApiClient, fields: object = {}) {
  return member.put(`/businesses/${randomUUID()}`, { ...BUSINESS_INPUT, ...fields });
}

export async function grantOwnership(moderator: ApiClient, owner: ApiClient, businessId: string) {
  const claim = await owner.post(`/businesses/${businessId}/claims`);
  await moderator.post(`/moderation/business-claims/${claim.id}/approve`);
}
