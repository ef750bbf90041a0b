import { getOrigin } from '@shotline/core/geo/clusters';
import { roundPosition } from '@shotline/core/listings/position';
import type { ListingFilters, SavedSearch } from '@shotline/core/listings/schemas';
import { ApiError, createNotFoundError } from '../../lib/apiError.ts';
import type { Database } from '../../lib/database.ts';
import { countSavedSearches, upsertSavedSearch } from '../../repositories/listings/savedSearches.ts';
import { lockUsers } from '../../repositories/members.ts';

const MAX_SAVED_SEARCHES = 20;

/** The member's position is stored only with a radius, and as coarsely as a listing's. */
function toStoredFilters({ q, lat, lng, ...filters }: ListingFilters): ListingFilters {
  const origin = filters.radiusKm === undefined ? null : getOrigin({ lat, lng });
  return { ...filters, q: q?.trim() || undefined, ...(origin && roundPosition(origin)) };
}

export function saveSearch(
  database: Database,
  userId: string,
  searchId: string,
  filters: ListingFilters,
): Promise<SavedSearch> {
  return database.runTransaction(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const savedSearch = await upsertSavedSearch(transaction, userId, searchId, toStoredFilters(filters));
    if (!savedSearch) throw createNotFoundError('Saved search', searchId);
    if ((await countSavedSearches(transaction, userId)) > MAX_SAVED_SEARCHES) {
      throw new ApiError(409, 'saved_search_limit', `A member can have at most ${MAX_SAVED_SEARCHES} saved searches`);
    }
    return savedSearch;
  });
}
