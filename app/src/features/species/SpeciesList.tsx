import { matchesSearch } from '@shotline/core/common/text';
import type { Species } from '@shotline/core/species/species';
import Fish from 'lucide-react-native/icons/fish';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SearchInput } from '@/components/SearchInput';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { RADII } from '@/theme/tokens';
import { SpeciesIllustration } from './SpeciesIllustration';
import { useSpeciesCatalog } from './useSpeciesCatalog';

const THUMBNAIL_STYLE = { width: 72, height: 60, borderRadius: RADII.input };

interface SpeciesListProps {
  getRowProps(species: Species): Partial<ListRowProps>;
  excludedId?: string;
}

/** The searchable catalog. Works offline. */
export function SpeciesList({ getRowProps, excludedId }: SpeciesListProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useSpeciesCatalog();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View className="border-b border-border bg-surface px-4 py-3">
        <SearchInput label={t('species.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <QueryView query={catalog}>
        {({ items }) => (
          <List
            data={items.filter(
              ({ id, commonName, scientificName }) =>
                id !== excludedId && matchesSearch(`${commonName} ${scientificName}`, searchText),
            )}
            keyExtractor={(species) => species.id}
            onRefresh={catalog.refetch}
            ListEmptyComponent={
              <EmptyState icon={Fish} title={t('common.noMatchesTitle')} message={t('species.noMatches')} />
            }
            renderItem={({ item }) => (
              <Card className="p-3">
                <ListRow
                  title={item.commonName}
                  subtitle={item.scientificName}
                  leading={
                    item.photos[0] ? (
                      <PhotoImage storageKey={item.photos[0].storageKey} style={THUMBNAIL_STYLE} />
                    ) : (
                      <SpeciesIllustration group={item.group} style={THUMBNAIL_STYLE} />
                    )
                  }
                  {...getRowProps(item)}
                />
              </Card>
            )}
          />
        )}
      </QueryView>
    </>
  );
}
