import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ErrorState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { MemberDiveDetail } from '@/features/diveDetail/MemberDiveDetail';
import { OwnDiveDetail } from '@/features/diveDetail/OwnDiveDetail';
import { useDive } from '@/features/dives/useDive';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { useAccount } from '@/hooks/useAccount';

export function DiveDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const { findDive, inboxTags } = useLogbook();
  const isLogbookLoading = useIsLogbookLoading();
  const ownDive = findDive(id);
  const inboxDive = inboxTags.find((tag) => tag.diveId === id)?.dive;
  const query = useDive(id, !ownDive && !inboxDive);
  const memberDive = inboxDive ?? query.data;

  if (ownDive) return <OwnDiveDetail dive={ownDive} />;
  if (memberDive && memberDive.ownerId !== account.id)
    return <MemberDiveDetail dive={memberDive} isTagPending={inboxDive !== undefined} />;
  // An own dive that only the server has is either still being pulled or was deleted on this device.
  return (
    <Screen title={t('dive.title')}>
      <QueryView query={query}>{() => (isLogbookLoading ? <Skeleton className="p-4" /> : <NotFoundState />)}</QueryView>
    </Screen>
  );
}
