import { randomUUID } from 'node:crypto';
import type { TestMember } from '@shotline/dev/testing/testServer';

const POSITION = { lat: 36.05, lng: 14.19, countryCode: 'MT' };

export function createSite(creator: TestMember) {
  return creator.put(`/sites/${randomUUID()}`, {
    ...POSITION,
    name: 'Blue Hole',
    type: 'reef',
    minDepthM: 5,
    maxDepthM: 25,
    level: 'beginner',
    description: 'A natural arch',
    confirmDuplicate: true,
  });
}

export function createBusiness(creator: TestMember) {
  return creator.put(`/businesses/${randomUUID()}`, { ...POSITION, name: 'Dwejra Divers', type: 'dive_centre' });
}

export async function getStatus(member: TestMember, path: string) {
  return (await member.request('GET', path)).status;
}
