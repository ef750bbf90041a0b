import { useLocalSearchParams } from 'expo-router';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { openNewDiveAtSite } from '@/features/dives/diveActions';
import { DiveRow } from '@/features/dives/DiveRow';
import { useSiteDives } from '@/features/dives/useDiveLists';
import { useSite } from '@/features/sites/useSites';

export function SiteDivesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: site } = useSite(id);
  const query = useSiteDives(id);
  return (
    <Screen title={site ? t('sites.divesAt', { name: site.name }) : t('sites.dives')}>
      <PagedList
        query={query}
        keyExtractor={(dive) => dive.id}
        renderItem={({ item }) => <DiveRow dive={item} showsOwner />}
        emptyState={
          <EmptyState
            icon={Waves}
            title={t('sites.noDivesTitle')}
            message={t('sites.noDivesMessage')}
            actions={site && [{ label: t('sites.logDive'), onPress: () => openNewDiveAtSite(site) }]}
          />
        }
      />
    </Screen>
  );
}
