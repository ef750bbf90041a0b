import { calculateDiveTotals } from '@shotline/core/dives/totals';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { listBuddies, listSharedDives } from '@/features/buddies/buddyDirectory';
import { describeBuddyHistory } from '@/features/buddies/buddyText';
import { openNewDive } from '@/features/dives/diveActions';
import { DiveTotalsRow } from '@/features/dives/DiveTotalsRow';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { LogbookList } from '@/features/logbook/LogbookList';
import { MemberRow } from '@/features/members/MemberRow';

/** The route's `id` is a Buddy key. */
export function SharedDivesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { dives } = useLogbook();
  const isLoading = useIsLogbookLoading();
  const buddy = useMemo(() => listBuddies(dives).find(({ key }) => key === id), [dives, id]);
  const sharedDives = useMemo(() => listSharedDives(dives, id), [dives, id]);

  const header = buddy && (
    <>
      <Card className="py-3">
        <MemberRow member={buddy.member} title={buddy.name} subtitle={describeBuddyHistory(buddy)} />
      </Card>
      {sharedDives.length > 0 && <DiveTotalsRow totals={calculateDiveTotals(sharedDives)} />}
    </>
  );

  const emptyState = (
    <EmptyState
      icon={Users}
      title={t('buddies.togetherEmptyTitle')}
      message={t('buddies.togetherEmptyMessage')}
      actions={[{ label: t('logbook.logDive'), onPress: openNewDive }]}
    />
  );

  return (
    <Screen title={t('buddies.togetherTitle')}>
      <LogbookList dives={sharedDives} header={header} ListEmptyComponent={isLoading ? <Skeleton /> : emptyState} />
    </Screen>
  );
}
