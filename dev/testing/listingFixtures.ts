import { randomUUID } from 'node:crypto';
import type { ListingInput } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import type { TestMember } from './testServer.ts';

interface TestListing extends Listing {
  path: string;
  /** Saves the original input again, with `changes`. */
  edit(changes: Partial<ListingInput>): Promise<Listing>;
}

export async function createListingInput(
  seller: TestMember,
  overrides: Partial<ListingInput> = {},
): Promise<ListingInput> {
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

export async function createListing(seller: TestMember, overrides: Partial<ListingInput> = {}): Promise<TestListing> {
  const path = `/listings/${randomUUID()}`;
  const input = await createListingInput(seller, overrides);
  return { ...(await seller.put(path, input)), path, edit: (changes) => seller.put(path, { ...input, ...changes }) };
}
