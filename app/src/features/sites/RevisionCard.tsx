import { canEditSite } from '@shotline/core/sites/siteContent';
import type { Site, SiteRevision } from '@shotline/core/sites/types';
import Database from 'lucide-react-native/icons/database';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeTime } from '@/lib/dateFormat';
import { revertSite } from '@/services/sites';
import { confirmAction, showToast } from '@/stores/feedbackStore';
import { SiteChanges } from './SiteChanges';
import { useSiteMutation } from './useSites';

export function RevisionCard({ site, siteRevision }: { site: Site; siteRevision: SiteRevision }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { revision, action, editor, changes, restoredRevision, mergedSiteName, createdAt } = siteRevision;
  const mutation = useSiteMutation(
    (http) => revertSite(http, site.id, { revision, baseRevision: site.revision }),
    () => showToast(t('siteHistory.restored', { revision })),
  );

  async function confirmRevert(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('siteHistory.restoreTitle', { revision }),
      message: t('siteHistory.restoreMessage'),
      confirmLabel: t('siteHistory.restoreConfirm'),
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Card
      title={t('siteHistory.version', { revision })}
      accessory={<Text variant="caption">{formatRelativeTime(createdAt)}</Text>}
    >
      <MemberRow
        member={editor}
        subtitle={t(`siteHistory.actions.${action}`, { revision: restoredRevision, name: mergedSiteName })}
        trailing={revision === site.revision && <Badge tone="success" label={t('siteHistory.current')} />}
        {...(action === 'import' && { title: site.attribution ?? '', leading: <IconCircle icon={Database} /> })}
      />
      <SiteChanges changes={changes} />
      {revision < site.revision && canEditSite(account, site) && (
        <Button
          variant="secondary"
          size="small"
          icon={RotateCcw}
          label={t('siteHistory.restore', { revision })}
          isLoading={mutation.isPending}
          onPress={() => void confirmRevert()}
        />
      )}
    </Card>
  );
}
