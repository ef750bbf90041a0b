import type { SpeciesCatalog } from '@shotline/core/species/species';
import { fetchSpeciesCatalog } from '@/services/species';
import { getCollection } from '../localStore';
import type { SyncContext, SyncModule } from '../types';

declare module '../types' {
  interface LocalCollections {
    species: SpeciesCatalog;
  }
}

export const SPECIES_CATALOG_KEY = 'catalog';

export async function pullSpeciesCatalog({ http, store }: SyncContext): Promise<void> {
  const catalog = await fetchSpeciesCatalog(
    http,
    getCollection(store.getState(), 'species').get(SPECIES_CATALOG_KEY)?.version,
  );
  if (catalog) await store.write(() => [{ collection: 'species', key: SPECIES_CATALOG_KEY, value: catalog }]);
}

export const speciesSyncModule: SyncModule = { handlers: {}, pullChanges: pullSpeciesCatalog };
