import type { SiteSummary } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getErrorText, getFieldErrorText } from '@/lib/errorText';
import { showErrorToast } from '@/stores/feedbackStore';
import { discardQueuedSite, queueSiteCreation } from '@/sync/sites/siteWrites';
import type { OutboxEntry } from '@/sync/types';
import { DuplicateSheet, type DuplicateAnswer } from './DuplicateSheet';
import { useQueuedSites } from './useLocalSites';
import { useSiteDeletion } from './useSiteDeletion';

interface RefusedSiteNoticeProps {
  entry: OutboxEntry<'site'>;
  /** Receives the existing site that the member chose instead. */
  onReplace?(site: SiteSummary): void;
}

/** Asks which site was meant after a duplicate warning, or explains another refusal. */
export function RefusedSiteNotice({ entry: { payload, error }, onReplace }: RefusedSiteNoticeProps): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { site } = payload;
  const confirmDeletion = useSiteDeletion(site);

  async function applyAnswer(answer: DuplicateAnswer): Promise<void> {
    setIsSheetOpen(false);
    if (answer === 'cancelled') return;
    if (answer === 'different') return queueSiteCreation(engine, { site, confirmDuplicate: true });
    await discardQueuedSite(engine, site.id, { siteId: answer.id, siteName: answer.name });
    onReplace?.(answer);
  }

  if (error?.code !== 'site_possible_duplicate') {
    const [fieldError] = Object.values(error?.fields ?? {});
    return (
      <Notice
        tone="error"
        text={t('sites.refused', {
          name: site.name,
          reason: fieldError ? getFieldErrorText(fieldError) : getErrorText(error),
        })}
        actions={[
          { label: t('common.delete'), onPress: confirmDeletion },
          { label: t('common.edit'), onPress: () => router.push(`/sites/${site.id}/edit`) },
        ]}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        text={t('siteDuplicate.notice', { name: site.name })}
        actions={[{ label: t('siteDuplicate.choose'), onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && (
        <DuplicateSheet
          candidates={error.candidates as SiteSummary[]}
          onAnswer={(answer) => void applyAnswer(answer).catch(showErrorToast)}
        />
      )}
    </>
  );
}

/** The offline sites that the server refused, one at a time. Renders nothing without any. */
export function PendingSiteNotices({ className }: { className?: string }): ReactNode {
  const entry = useQueuedSites().find(({ state }) => state === 'failed');
  if (!entry) return null;
  return (
    <View className={className}>
      <RefusedSiteNotice key={entry.id} entry={entry} />
    </View>
  );
}
