import { router, useLocalSearchParams } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DiveTotalsRow } from '@/features/dives/DiveTotalsRow';
import { useMemberProfile } from '@/features/members/useMembers';
import { useBlockAction } from '@/features/members/useRelationships';
import { ProfileCard } from '@/features/profile/ProfileCard';
import { ProfileShortcuts } from '@/features/profile/ProfileShortcuts';
import { ProfileTabs } from '@/features/profile/ProfileTabs';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const isOwn = useAccount().id === id;
  const query = useMemberProfile(id);
  const blockAction = useBlockAction(id);
  return (
    <Screen
      title={t('profile.title')}
      actions={
        isOwn ? (
          <IconButton icon={Settings} label={t('settings.title')} onPress={() => router.push('/settings')} />
        ) : (
          query.data && <ActionMenu actions={[createReportAction('user', id), blockAction]} />
        )
      }
    >
      <QueryView query={query}>
        {(profile) => (
          <ProfileTabs profile={profile} isOwn={isOwn} initialTabName={tab}>
            <ProfileCard profile={profile} isOwn={isOwn} />
            {isOwn && <ProfileShortcuts />}
            <DiveTotalsRow totals={profile.diveTotals} />
            {profile.canContact && profile.sharedDiveCount > 0 && (
              <Card className="border-primary-container bg-primary-container py-2">
                <ListRow
                  leading={<IconCircle icon={Users} tone="primary" size={32} />}
                  title={t('profile.divesTogether', { count: profile.sharedDiveCount })}
                  onPress={() => router.push(`/buddies/${id}`)}
                />
              </Card>
            )}
          </ProfileTabs>
        )}
      </QueryView>
    </Screen>
  );
}
