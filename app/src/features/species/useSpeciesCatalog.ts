import type { SpeciesCatalog } from '@shotline/core/species/species';
import type { QueryState } from '@/components/QueryView';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useLocalRecord, useSyncEngine } from '@/hooks/useSyncEngine';
import { pullSpeciesCatalog, SPECIES_CATALOG_KEY } from '@/sync/species/speciesSyncModule';

/** The device's copy of the catalog, refreshed on mount and on focus. */
export function useSpeciesCatalog(): QueryState<SpeciesCatalog> {
  const engine = useSyncEngine();
  const { error, refetch } = useScreenQuery({
    queryKey: ['species'],
    queryFn: () => pullSpeciesCatalog(engine).then(() => null),
    meta: { isTransient: true },
  });
  return { data: useLocalRecord('species', SPECIES_CATALOG_KEY), error, refetch };
}
