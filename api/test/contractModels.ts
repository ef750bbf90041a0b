import type { ApiClient } from '@shotline/dev/server/apiClient';
import { expect } from 'vitest';

/** The published fields of each resource, by JSON type. A name that ends in `?` may be null. */
const MODELS = {
  User: {
    string: 'id displayName avatarKey? countryCode? certLevel? agency? proRole? role',
    number: 'ratingAvg? ratingCount',
    boolean: 'isPro reviewsEnabled',
    timestamp: 'createdAt',
  },
  Photo: { string: 'storageKey', number: 'width height' },
  Dive: {
    string: 'id ownerId groupId siteId? gas suit? notes visibility sourceDiveId?',
    number: 'number maxDepthM durationMin waterTempC? visibilityM? o2Pct? tankL? startBar? endBar? weightKg?',
    boolean: 'sharedToFeed',
    timestamp: 'startAt updatedAt deletedAt?',
    object: 'photos buddies buddyNames speciesIds',
  },
  BuddyTag: { string: 'diveId taggedUserId state', object: 'dive' },
  Comment: { string: 'id diveId? authorId text', timestamp: 'createdAt' },
  Listing: {
    string: 'id sellerId title category brand? condition currency description countryCode status',
    number: 'priceCents lat lng',
    timestamp: 'createdAt',
    object: 'photos',
  },
  Conversation: {
    string: 'id kind listingId?',
    number: 'unreadCount',
    timestamp: 'lastMessageAt',
    object: 'memberIds',
  },
  Message: { string: 'id conversationId senderId text? photoKey?', number: 'sequence', timestamp: 'sentAt readAt?' },
  Site: {
    string: 'id name type countryCode level creatorId vesselName? mergedIntoId?',
    number: 'lat lng minDepthM maxDepthM yearSunk? lengthM?',
  },
  Business: {
    string: 'id name type countryCode phone? website? hours? ownerId?',
    number: 'lat lng ratingAvg? ratingCount',
    boolean: 'verified',
  },
  Review: {
    string: 'id authorId targetType targetId text diveDate? reply?',
    number: 'stars',
    boolean: 'hidden',
    timestamp: 'createdAt',
  },
  Species: { string: 'id commonName scientificName description habitat', number: 'maxSizeCm? depthMinM? depthMaxM?' },
  ProRequest: { string: 'id userId role certNumber certPhotoKey state reason?' },
  Report: { string: 'id reporterId targetType targetId reason state' },
};

function getJsonType(value: unknown) {
  if (value === null) return 'null';
  return typeof value === 'string' && new Date(value).toJSON() === value ? 'timestamp' : typeof value;
}

/** Asserts that `resource` has each field of the model, and returns it. */
export function expectModel<Resource>(modelName: keyof typeof MODELS, resource: Resource) {
  for (const [expectedType, fieldList] of Object.entries(MODELS[modelName])) {
    for (const field of fieldList.split(' ')) {
      const expectedTypes = field.endsWith('?') ? [expectedType, 'null'] : [expectedType];
      expect(getJsonType(resource[field.replace('?', '')]), `${modelName}.${field}`).toBeOneOf(expectedTypes);
    }
  }
  return resource;
}

/** Asserts the list format, and the model of each item when `modelName` is given. */
export async function fetchItems(client: ApiClient, path: string, modelName?: keyof typeof MODELS) {
  const { items, nextCursor } = await client.get(path);
  expect(getJsonType(nextCursor)).toBeOneOf(['string', 'null']);
  return modelName ? items.map((item: unknown) => expectModel(modelName, item)) : items;
}
