import { randomUUID } from 'node:crypto';
import { makeOffer } from '@shotline/dev/server/chatClient';
import { createListingInput } from '@shotline/dev/testing/listingFixtures';
import { createConversation, createMessage, createOwnerListing, createUnusedId } from '../resources.ts';
import { buildStatuses, PRIVATE_TEXT } from '../roles.ts';
import {
  defineCase,
  defineVariant,
  PAGE_QUERY,
  preparePageRequest,
  targetResource,
  type CaseContext,
} from '../routeCase.ts';

const FILTERS = {
  q: 'steel',
  category: 'tank',
  condition: 'good',
  size: undefined,
  valve: undefined,
  currency: 'EUR',
  minPriceCents: 0,
  maxPriceCents: 20_000,
  countryCode: 'MT',
  lat: 35.9,
  lng: 14.5,
  radiusKm: 50,
};
const OPTIONAL_FIELDS = {
  brand: 'Faber',
  locality: 'Sliema',
  gearAttributes: { volumeL: 12, valve: 'din', lastHydroTest: '2025-03' },
};
const SELLER_STATUSES = buildStatuses(403, { blocked: 404, owner: 200 });
const PARTICIPANT_STATUSES = buildStatuses(404, { follower: 200, owner: 200 });

async function prepareListingSave({ caller }: CaseContext, id: string) {
  return { params: { id }, body: await createListingInput(caller, OPTIONAL_FIELDS) };
}

function createSavedSearch({ owner }: CaseContext) {
  return owner.put(`/saved-searches/${randomUUID()}`, { q: PRIVATE_TEXT });
}

async function createThread(context: CaseContext) {
  return { id: (await createMessage(context)).conversationId };
}

async function createOffer(context: CaseContext) {
  return makeOffer(context.follower, (await createConversation(context)).id, 12_000);
}

export const MARKET_CASES = [
  ...['newest', 'distance', 'price_asc'].flatMap((sort) =>
    defineVariant(sort, [
      defineCase('GET /listings', buildStatuses(200), () => ({ query: { ...PAGE_QUERY, ...FILTERS, sort } })),
    ]),
  ),
  defineCase(
    'GET /users/:id/listings',
    buildStatuses(200),
    targetResource(({ owner }) => owner, { query: { ...PAGE_QUERY, status: 'available' } }),
  ),
  defineCase('GET /listings/:id', buildStatuses(200, { blocked: 404 }), targetResource(createOwnerListing)),
  defineCase('PUT /listings/:id', SELLER_STATUSES, async (context) =>
    prepareListingSave(context, (await createOwnerListing(context)).id),
  ),
  defineCase(
    'PUT /listings/:id/status',
    SELLER_STATUSES,
    targetResource(createOwnerListing, { body: { status: 'reserved', buyerId: null } }),
  ),
  defineCase('DELETE /listings/:id', { ...SELLER_STATUSES, owner: 204 }, targetResource(createOwnerListing)),

  defineCase('GET /saved-listings', buildStatuses(200), preparePageRequest),
  defineCase('PUT /saved-listings/:id', buildStatuses(204, { blocked: 404 }), targetResource(createOwnerListing)),
  defineCase('DELETE /saved-listings/:id', buildStatuses(204), targetResource(createOwnerListing)),
  defineCase('GET /saved-searches', buildStatuses(200), async (context) => {
    await createSavedSearch(context);
    return { query: PAGE_QUERY };
  }),
  defineCase(
    'PUT /saved-searches/:id',
    buildStatuses(404, { owner: 200 }),
    targetResource(createSavedSearch, { body: FILTERS }),
  ),
  defineCase('DELETE /saved-searches/:id', buildStatuses(204), targetResource(createSavedSearch)),
  ...defineVariant('unused id', [
    defineCase('PUT /listings/:id', buildStatuses(200), (context) => prepareListingSave(context, randomUUID())),
    defineCase('PUT /saved-searches/:id', buildStatuses(200), targetResource(createUnusedId, { body: FILTERS })),
  ]),

  ...defineVariant('personal', [
    defineCase('POST /conversations', buildStatuses(200, { blocked: 403, owner: 422 }), ({ owner }) => ({
      body: { userId: owner.id, listingId: null },
    })),
  ]),
  ...defineVariant('product', [
    defineCase('POST /conversations', buildStatuses(200, { blocked: 403, owner: 403 }), async (context) => ({
      body: { userId: null, listingId: (await createOwnerListing(context)).id },
    })),
  ]),
  defineCase('GET /conversations', buildStatuses(200), () => ({
    query: { ...PAGE_QUERY, role: 'buyer', listingId: undefined },
  })),
  defineCase('GET /conversations/unread-count', buildStatuses(200)),
  defineCase('GET /conversations/:id', PARTICIPANT_STATUSES, targetResource(createThread)),
  defineCase(
    'GET /conversations/:id/messages',
    PARTICIPANT_STATUSES,
    targetResource(createThread, { query: { ...PAGE_QUERY, afterSequence: 0 } }),
  ),
  defineCase('PUT /conversations/:id/offers/:offerId', PARTICIPANT_STATUSES, async (context) => ({
    params: { id: (await createConversation(context)).id, offerId: randomUUID() },
    body: { priceCents: 12_000, currency: 'EUR' },
  })),
  defineCase('POST /offers/:id/accept', { ...PARTICIPANT_STATUSES, follower: 403 }, targetResource(createOffer)),
  defineCase('POST /offers/:id/decline', { ...PARTICIPANT_STATUSES, follower: 403 }, targetResource(createOffer)),
  defineCase('POST /offers/:id/withdraw', { ...PARTICIPANT_STATUSES, owner: 403 }, targetResource(createOffer)),
];
