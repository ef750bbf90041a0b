import { findCatalogSpecies } from '@shotline/core/species/species';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ErrorState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SpeciesForm } from '@/features/species/SpeciesForm';
import { useSpeciesCatalog } from '@/features/species/useSpeciesCatalog';
import { useAccount } from '@/hooks/useAccount';

export function SpeciesEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { role } = useAccount();
  const catalog = useSpeciesCatalog();
  const species = id && catalog.data ? findCatalogSpecies(catalog.data, id) : undefined;
  if (role === 'moderator' && (species || !id)) return <SpeciesForm species={species} />;
  return (
    <Screen title={t(id ? 'species.edit' : 'species.add')}>
      <QueryView query={catalog}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}
