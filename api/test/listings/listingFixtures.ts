import { randomUUID } from 'node:crypto';
import type { TestMember, TestServer } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect } from 'vitest';

export async function createListingInput(seller: TestMember, overrides: Record<string, unknown> = {}) {
  return {
    title: 'Steel 12 L twin set',
    category: 'tank',
    condition: 'good',
    priceCents: 15_000,
    currency: 'EUR',
    description: '',
    lat: 35.91,
    lng: 14.5,
    countryCode: 'MT',
    photoKeys: overrides.photoKeys ?? [(await seller.uploadPhoto()).storageKey],
    ...overrides,
  };
}

/** Returns the listing, its `path`, and `edit`, which saves it again with changes. */
export async function createListing(seller: TestMember, overrides: Record<string, unknown> = {}) {
  const path = `/listings/${randomUUID()}`;
  const input = await createListingInput(seller, overrides);
  return {
    ...(await seller.put(path, input)),
    path,
    edit: (changes: object) => seller.put(path, { ...input, ...changes }),
  };
}

export async function listTitles(member: TestMember, path: string, parameters: object = {}): Promise<string[]> {
  const { items } = await member.get(`${path}?${new URLSearchParams({ limit: '100', ...parameters })}`);
  return items.map((listing) => listing.title);
}

export async function waitForJobs(server: TestServer) {
  await expect
    .poll(() => server.database.queryRows(sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`))
    .toEqual([]);
}
