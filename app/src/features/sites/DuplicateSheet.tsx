import type { SiteSummary } from '@shotline/core/sites/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { SiteOverview } from './SiteRow';

export type DuplicateAnswer = SiteSummary | 'different' | 'cancelled';

/** Asks whether a new site is one of `candidates`. */
export function DuplicateSheet({
  candidates,
  onAnswer,
}: {
  candidates: SiteSummary[];
  onAnswer(answer: DuplicateAnswer): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('siteDuplicate.title')}
      subtitle={t('siteDuplicate.subtitle', { count: candidates.length })}
      onClose={() => onAnswer('cancelled')}
    >
      {candidates.map((site) => (
        <Card key={site.id} className="p-3">
          <SiteOverview site={site} showsCredit />
          <Button label={t('siteDuplicate.useExisting')} onPress={() => onAnswer(site)} />
        </Card>
      ))}
      <Button variant="secondary" label={t('siteDuplicate.keepNew')} onPress={() => onAnswer('different')} />
    </Sheet>
  );
}
