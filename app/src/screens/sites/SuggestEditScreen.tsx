import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteSuggestionForm } from '@/features/sites/SiteSuggestionForm';
import { returnToSite, SiteLoader } from './SiteLoader';

export function SuggestEditScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SiteLoader title={t('sites.suggest')}>
      {(site) => <SiteSuggestionForm site={site} onDone={returnToSite} />}
    </SiteLoader>
  );
}
