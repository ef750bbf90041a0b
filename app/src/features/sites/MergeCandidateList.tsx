import type { Site } from '@shotline/core/sites/types';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SearchInput } from '@/components/SearchInput';
import { Text } from '@/components/Text';
import { useSearchText } from '@/hooks/useSearchText';
import { SiteRow } from './SiteRow';
import { useSiteList } from './useSites';

/** The other sites, nearest to `site` first. */
export function MergeCandidateList({ site, onSelect }: { site: Site; onSelect(siteId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const query = useSiteList({ q: searchQuery, lat: site.lat, lng: site.lng, sort: 'distance', excludedId: site.id });
  return (
    <>
      <View className="gap-2 px-4 pt-4">
        <Text color="textMuted">{t('siteMerge.choose', { name: site.name })}</Text>
        <SearchInput label={t('sites.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SiteRow site={item} showsCredit onPress={() => onSelect(item.id)} />}
        emptyState={
          <EmptyState icon={SearchX} title={t('common.noMatchesTitle')} message={t('common.noMatchesMessage')} />
        }
      />
    </>
  );
}
