import type { Site } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { formatDate } from '@/lib/dateFormat';
import { formatSiteCredit } from './siteText';

/** The creator, or the source of an imported site. */
export function SiteCredit({ site, isSynced }: { site: Site; isSynced: boolean }): ReactNode {
  const { t } = useTranslation();
  const contributorCount = site.contributors.length;
  const historyButton = isSynced && (
    <IconButton icon={Clock} label={t('siteHistory.title')} onPress={() => router.push(`/sites/${site.id}/history`)} />
  );
  return (
    <Card className="flex-row items-center py-3">
      {site.attribution === null ? (
        <MemberRow
          member={site.creator}
          title={formatSiteCredit(site)}
          showsFullTitle
          titleAccessory={null}
          trailing={historyButton}
          subtitle={
            contributorCount > 0 ? t('sites.improvedBy', { count: contributorCount }) : formatDate(site.createdAt)
          }
          className="flex-1"
        />
      ) : (
        <>
          <IconCircle icon={Database} />
          <Text variant="label" className="flex-1">
            {formatSiteCredit(site)}
          </Text>
          {historyButton}
        </>
      )}
    </Card>
  );
}

export function SiteContributors({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  if (site.contributors.length === 0) return null;
  return (
    <Card title={t('sites.contributors')} className="gap-2">
      {site.contributors.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
    </Card>
  );
}
