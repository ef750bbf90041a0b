import type { SiteSummary } from '@shotline/core/sites/types';
import { useMemo } from 'react';
import { useLocalCollection, useLocalRecord } from '@/hooks/useSyncEngine';
import { getSiteEntryId, listOutboxEntries } from '@/sync/outbox';
import { sortKnownSites } from '@/sync/sites/knownSites';
import type { OutboxEntry } from '@/sync/types';

export function useQueuedSites(): OutboxEntry<'site'>[] {
  const outbox = useLocalCollection('outbox');
  return useMemo(() => listOutboxEntries(outbox, 'site'), [outbox]);
}

export function useQueuedSite(siteId: string): OutboxEntry<'site'> | undefined {
  return useLocalRecord('outbox', getSiteEntryId(siteId)) as OutboxEntry<'site'> | undefined;
}

/** The sites available without the server: queued ones, then those most recently viewed or picked. */
export function useOfflineSites(): SiteSummary[] {
  const queuedEntries = useQueuedSites();
  const knownSites = useLocalCollection('knownSites');
  return useMemo(
    () => [...queuedEntries.map(({ payload }) => payload.site), ...sortKnownSites(knownSites)],
    [queuedEntries, knownSites],
  );
}
