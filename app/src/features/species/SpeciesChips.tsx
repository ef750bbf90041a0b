import { findCatalogSpecies } from '@shotline/core/species/species';
import { router } from 'expo-router';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { useSpeciesCatalog } from './useSpeciesCatalog';

/** Links to the cards of `speciesIds`. */
export function SpeciesChips({ speciesIds }: { speciesIds: string[] }): ReactNode {
  const { data: catalog } = useSpeciesCatalog();
  return (
    <ChipRow>
      {speciesIds.map((speciesId) => {
        const species = catalog && findCatalogSpecies(catalog, speciesId);
        return (
          species && (
            <Chip
              key={speciesId}
              role="link"
              tone="info"
              icon={Fish}
              label={species.commonName}
              onPress={() => router.push(`/species/${species.id}`)}
            />
          )
        );
      })}
    </ChipRow>
  );
}
