import type { PlaceCluster } from '@shotline/core/geo/clusters';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { LoadMoreButton } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { PlaceCard } from './PlaceCard';
import type { NamedPlace, PlaceSource } from './types';
import { usePlaces } from './usePlaceQueries';

interface ClusterListProps<Place> {
  source: PlaceSource<Place>;
  searchQuery: string;
  cluster: PlaceCluster<Place>;
  onClose(): void;
}

/** The places of a cluster that zooming cannot separate. */
export function ClusterList<Place extends NamedPlace>({
  source,
  searchQuery,
  cluster,
  onClose,
}: ClusterListProps<Place>): ReactNode {
  const { t } = useTranslation();
  const query = usePlaces(source, searchQuery, cluster, { pageSize: cluster.placeCount });
  return (
    <View className="max-h-80 shrink overflow-hidden rounded-card border border-border bg-background">
      <View className="pl-4 pr-1 pt-1">
        <SectionHeading
          title={t('map.placesHere', { count: cluster.placeCount })}
          accessory={<IconButton icon={X} variant="ghost" label={t('common.close')} onPress={onClose} />}
        />
      </View>
      <ScrollView contentContainerClassName="gap-2 px-2 pb-2">
        <QueryView query={query}>
          {(places) => (
            <>
              {places.slice(0, cluster.placeCount).map((place) => (
                <PlaceCard key={place.id} source={source} place={place} />
              ))}
              {places.length < cluster.placeCount && <LoadMoreButton query={query} />}
            </>
          )}
        </QueryView>
      </ScrollView>
    </View>
  );
}
