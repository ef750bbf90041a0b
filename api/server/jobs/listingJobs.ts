import type { ListingMatchEvent } from '../repositories/listings/savedSearches.ts';
import { deleteUnusedSearchWords } from '../repositories/textSearch.ts';
import { notifyPriceDrop, notifySearchMatches, type PriceDropEvent } from '../services/listings/listingAlerts.ts';
import type { JobHandlers } from './types.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      notify_price_drop: PriceDropEvent;
      notify_search_matches: ListingMatchEvent;
      delete_unused_listing_words: Record<string, never>;
    }
  }
}

export const listingJobs = {
  notify_price_drop: ({ database, realtime }, event) =>
    database.runTransaction((transaction) => notifyPriceDrop(transaction, realtime, event)),

  notify_search_matches: ({ database, realtime }, event) =>
    database.runTransaction((transaction) => notifySearchMatches(transaction, realtime, event)),

  delete_unused_listing_words: ({ database }) => deleteUnusedSearchWords(database, 'listings'),
} satisfies Partial<JobHandlers>;
