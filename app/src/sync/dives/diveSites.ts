import type { SharedFacts } from '@shotline/core/dives/types';
import { getCollection } from '../localStore';
import type { LocalOperation, SyncContext } from '../types';
import { buildRequestOperations, buildWriteRequest } from './diveRequests';
import { getLogbook } from './logbook';

/**
 * Moves the dives and drafts at the unsynced site `fromSiteId` to `site`, including the dives that have
 * already synced under their `siteName`. Call it before removing that site's outbox entry.
 */
export function reassignDiveSite(
  context: SyncContext,
  fromSiteId: string,
  { siteId, siteName }: Pick<SharedFacts, 'siteId' | 'siteName'>,
): Promise<void> {
  return context.store.write((state) => {
    const requests = getLogbook(context.store)
      .dives.filter((dive) => dive.siteId === fromSiteId)
      .map((dive) => buildWriteRequest(context, dive.id, { ...dive, siteId, siteName }));
    const draftOperations = [...getCollection(state, 'diveDrafts').values()]
      .filter(({ formValues }) => 'siteId' in formValues && formValues.siteId === fromSiteId)
      .map((draft): LocalOperation => ({
        collection: 'diveDrafts',
        key: draft.id,
        value: { ...draft, formValues: { ...draft.formValues, siteId, siteName } },
      }));
    return [...buildRequestOperations(state, requests), ...draftOperations];
  });
}
