import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { MemberList } from '@/features/members/MemberList';
import { useBlockedMembers } from '@/features/members/useMembers';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  return (
    <Screen title={t('settings.blocked.title')}>
      <MemberList
        query={query}
        rowAction="unblock"
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
