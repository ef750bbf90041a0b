import { MAX_SUGGESTED_PHOTOS } from '@shotline/core/sites/schemas';
import { diffSiteContent, getSiteContent, toFieldChanges } from '@shotline/core/sites/siteContent';
import type { Site, SiteContent } from '@shotline/core/sites/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { AppError } from '@/lib/errors';
import { submitSuggestion } from '@/services/sites';
import { showToast } from '@/stores/feedbackStore';
import { sendWithPhotos } from '@/sync/localPhotos';
import { SiteForm } from './SiteForm';
import { SiteFormFields } from './SiteFormFields';
import type { SiteFormValues } from './siteFormValues';
import { useSiteInvalidation } from './useSites';

/** The photo field starts empty: a suggestion only adds photos. */
export function SiteSuggestionForm({ site, onDone }: { site: Site; onDone(site: Site): void }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const invalidateSites = useSiteInvalidation();

  async function sendSuggestion(content: SiteContent, { baseContent, comment }: SiteFormValues): Promise<void> {
    const changes = diffSiteContent({ ...(baseContent ?? getSiteContent(site)), photoKeys: [] }, content);
    if (changes.length === 0) throw new AppError('suggestion_empty', 'fieldChanges is empty');
    const input = { fieldChanges: toFieldChanges(changes), comment };
    await sendWithPhotos(engine, content.photoKeys, () => submitSuggestion(engine.http, site.id, input));
    invalidateSites();
    showToast(t('siteSuggestion.sent'));
    onDone(site);
  }

  return (
    <SiteForm
      site={site}
      initialOverrides={{ photoKeys: [] }}
      draftKey={`site-suggestion/${site.id}`}
      onSubmit={sendSuggestion}
    >
      <FormScreen title={t('sites.suggest')} submitLabel={t('siteSuggestion.send')}>
        <Notice
          text={
            site.creator
              ? t('siteSuggestion.creatorReviews', { name: site.creator.displayName })
              : t('siteSuggestion.moderatorReviews')
          }
        />
        <SiteFormFields maxPhotoCount={MAX_SUGGESTED_PHOTOS} />
        <Card>
          <TextField
            name="comment"
            label={t('siteSuggestion.comment')}
            placeholder={t('siteSuggestion.commentPlaceholder')}
            multiline
            lineCount={3}
          />
        </Card>
      </FormScreen>
    </SiteForm>
  );
}
