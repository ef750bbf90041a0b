import { calculateDiveTotals } from '@shotline/core/dives/totals';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { openNewDive, openNextDive } from '@/features/dives/diveActions';
import { formatBottomTime } from '@/features/dives/diveText';
import { DiveTotalsRow } from '@/features/dives/DiveTotalsRow';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { DraftList } from '@/features/logbook/DraftList';
import { FirstSyncStatus } from '@/features/logbook/FirstSyncStatus';
import { filterDives, type LogbookFilters } from '@/features/logbook/logbookFilters';
import { LogbookList } from '@/features/logbook/LogbookList';
import { LogbookToolbar } from '@/features/logbook/LogbookToolbar';
import { TabScreen } from '@/features/shell/TabScreen';
import { PendingSiteNotices } from '@/features/sites/PendingSiteNotices';
import { TagBanner } from '@/features/tags/TagBanner';
import { useAccount } from '@/hooks/useAccount';
import { useSearchText } from '@/hooks/useSearchText';
import { joinDetails } from '@/lib/textFormat';

export function LogbookScreen(): ReactNode {
  const { t } = useTranslation();
  const { priorDiveCount } = useAccount();
  const { dives, totals } = useLogbook();
  const isLoading = useIsLogbookLoading();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const [filters, setFilters] = useState<LogbookFilters>({});
  const matchingDives = useMemo(
    () => filterDives(dives, filters, searchQuery, priorDiveCount),
    [dives, filters, searchQuery, priorDiveCount],
  );
  const isFiltered = matchingDives !== dives;
  const [latestDive] = dives;

  function showAllDives(): void {
    setSearchText('');
    setFilters({});
  }

  function renderEmptyState(): ReactElement {
    if (isLoading) return <Skeleton />;
    return latestDive ? (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatchesTitle')}
        message={t('logbook.noMatchesMessage')}
        actions={[{ label: t('logbook.showAll'), variant: 'secondary', onPress: showAllDives }]}
      />
    ) : (
      <EmptyState
        icon={BookOpen}
        title={t('logbook.emptyTitle')}
        message={t('logbook.emptyMessage')}
        actions={
          priorDiveCount === 0
            ? [{ label: t('logbook.continuePaperLog'), variant: 'ghost', onPress: () => router.push('/profile/edit') }]
            : []
        }
      />
    );
  }

  const header = (
    <>
      <DiveTotalsRow totals={totals} />
      {priorDiveCount > 0 && (
        <Text variant="caption" className="-mt-1 text-center">
          {t('logbook.priorDives', { count: priorDiveCount })}
        </Text>
      )}
      <FirstSyncStatus />
      <TagBanner />
      <PendingSiteNotices />
      <DraftList />
      {latestDive && (
        <LogbookToolbar
          searchText={searchText}
          onChangeSearchText={setSearchText}
          filters={filters}
          onChangeFilters={setFilters}
          matchCount={matchingDives.length}
        />
      )}
      {isFiltered && matchingDives.length > 0 && (
        <Text variant="caption">
          {joinDetails([
            t('logbook.matchCount', { count: matchingDives.length }),
            formatBottomTime(calculateDiveTotals(matchingDives).bottomTimeMin),
          ])}
        </Text>
      )}
    </>
  );

  return (
    <TabScreen title={t('tabs.logbook')}>
      <LogbookList
        dives={matchingDives}
        header={header}
        ListEmptyComponent={renderEmptyState()}
        headingAccessory={
          latestDive &&
          !isFiltered && (
            <Button
              variant="ghost"
              size="small"
              icon={CopyPlus}
              label={t('dive.logNext')}
              className="px-1"
              onPress={() => openNextDive(latestDive.id)}
            />
          )
        }
      />
      <Fab label={t('logbook.logDive')} onPress={openNewDive} />
    </TabScreen>
  );
}
