import { canEditSite } from '@shotline/core/sites/siteContent';
import type { Site } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { navigateBack } from '@/lib/navigation';
import { useSiteDeletion } from './useSiteDeletion';

/** The header controls of Site detail. */
export function SiteActions({ site, isSynced }: { site: Site; isSynced: boolean }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmDeletion = useSiteDeletion(site, navigateBack);
  const canEdit = canEditSite(account, site);
  return (
    <>
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={t('siteEditor.editTitle')}
          onPress={() => router.push(`/sites/${site.id}/edit`)}
        />
      )}
      <ActionMenu
        actions={[
          isSynced && {
            label: t('siteHistory.title'),
            icon: Clock,
            onPress: () => router.push(`/sites/${site.id}/history`),
          },
          isSynced &&
            account.role === 'moderator' && {
              label: t('siteMerge.action'),
              icon: Merge,
              onPress: () => router.push(`/sites/${site.id}/merge`),
            },
          isSynced && createReportAction('site', site.id),
          canEdit && { label: t('sites.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </>
  );
}
