import { diffSiteContent, getSiteContent, rebaseSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteChange, SiteContent } from '@shotline/core/sites/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { usePrompt } from '@/hooks/usePrompt';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { hasStatus } from '@/lib/errors';
import { putSite } from '@/services/sites';
import { sendWithPhotos } from '@/sync/localPhotos';
import { SiteChanges } from './SiteChanges';
import { SiteForm } from './SiteForm';
import { SiteFormFields } from './SiteFormFields';
import type { SiteFormValues } from './siteFormValues';
import { useSiteInvalidation } from './useSites';

type ConflictAnswer = 'rebase' | 'discard' | 'cancelled';

function ConflictSheet({
  changes,
  onAnswer,
}: {
  changes: SiteChange[];
  onAnswer(answer: ConflictAnswer): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('siteConflict.title')} subtitle={t('siteConflict.subtitle')} onClose={() => onAnswer('cancelled')}>
      <Card>
        <SiteChanges changes={changes} />
      </Card>
      <Text variant="caption">{t('siteConflict.hint')}</Text>
      <Button label={t('siteConflict.rebase')} onPress={() => onAnswer('rebase')} />
      <Button variant="danger" label={t('siteConflict.discard')} onPress={() => onAnswer('discard')} />
    </Sheet>
  );
}

/** The direct edit of a synced site, by its creator or a moderator. */
export function SiteEditForm({ site, onDone }: { site: Site; onDone(site: Site): void }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const invalidateSites = useSiteInvalidation();
  const [conflictPrompt, showConflictPrompt] = usePrompt<SiteChange[], ConflictAnswer>();

  /** Resolves to false when the member returns to the form. */
  async function sendEdit(content: SiteContent, baseContent: SiteContent, baseRevision: number): Promise<boolean> {
    try {
      await sendWithPhotos(engine, content.photoKeys, () =>
        putSite(engine.http, site.id, { ...content, baseRevision }),
      );
      return true;
    } catch (error) {
      if (!hasStatus(error, 409) || error.code !== 'site_revision_conflict') throw error;
      const currentSite = error.payload.site as Site;
      const currentContent = getSiteContent(currentSite);
      const changes = diffSiteContent(baseContent, currentContent);
      const answer = changes.length > 0 ? await showConflictPrompt(changes) : 'rebase';
      if (answer !== 'rebase') return answer === 'discard';
      return sendEdit(rebaseSiteContent(baseContent, content, currentContent), currentContent, currentSite.revision);
    }
  }

  async function saveSite(content: SiteContent, { baseContent, baseRevision }: SiteFormValues): Promise<boolean> {
    if (!(await sendEdit(content, baseContent ?? getSiteContent(site), baseRevision))) return false;
    invalidateSites();
    onDone(site);
    return true;
  }

  return (
    <SiteForm site={site} draftKey={`site/${site.id}`} onSubmit={saveSite}>
      <FormScreen title={t('siteEditor.editTitle')} submitLabel={t('siteEditor.save')}>
        <SiteFormFields />
      </FormScreen>
      {conflictPrompt && <ConflictSheet changes={conflictPrompt.question} onAnswer={conflictPrompt.resolve} />}
    </SiteForm>
  );
}
