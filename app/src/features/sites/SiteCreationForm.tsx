import type { Member } from '@shotline/core/members/types';
import type { Site, SiteContent, SiteSummary } from '@shotline/core/sites/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { useAccount } from '@/hooks/useAccount';
import { usePrompt } from '@/hooks/usePrompt';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useIsOnline } from '@/stores/connectionStore';
import { createSite, queueSiteCreation, type SiteCreation } from '@/sync/sites/siteWrites';
import { DuplicateSheet, type DuplicateAnswer } from './DuplicateSheet';
import { SiteForm } from './SiteForm';
import { SiteFormFields } from './SiteFormFields';
import type { SiteFormValues } from './siteFormValues';

interface SiteCreationFormProps {
  initialName?: string;
  /** Edits a site that has not synced yet. */
  queuedCreation?: SiteCreation;
  leading?: ReactNode;
  /** Receives the new site, or the existing one that the member chose instead. */
  onDone(site: SiteSummary): void;
}

function buildLocalSite(
  { photoKeys, ...fields }: SiteContent,
  values: SiteFormValues,
  { id, displayName, avatarKey, isPro }: Member,
): Site {
  const creator = { id, displayName, avatarKey, isPro };
  return {
    ...fields,
    id: values.siteId,
    aliases: [],
    cover: values.photoKeys[0] ?? null,
    photos: values.photoKeys.map((photo) => ({ ...photo, photographer: creator })),
    creator,
    creatorId: id,
    mergedIntoId: null,
    attribution: null,
    contributors: [],
    revision: 0,
    pendingSuggestionCount: 0,
    createdAt: new Date().toISOString(),
  };
}

export function SiteCreationForm({
  initialName = '',
  queuedCreation,
  leading,
  onDone,
}: SiteCreationFormProps): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [duplicatePrompt, showDuplicatePrompt] = usePrompt<SiteSummary[], DuplicateAnswer>();

  async function saveSite(content: SiteContent, values: SiteFormValues): Promise<boolean> {
    const site = buildLocalSite(content, values, account);
    let candidates: SiteSummary[] = [];
    if (queuedCreation) await queueSiteCreation(engine, { ...queuedCreation, site });
    else candidates = await createSite(engine, { site, confirmDuplicate: false }, isOnline);
    const answer = candidates.length > 0 ? await showDuplicatePrompt(candidates) : site;
    if (answer === 'cancelled') return false;
    if (answer === 'different') await createSite(engine, { site, confirmDuplicate: true }, isOnline);
    onDone(answer === 'different' ? site : answer);
    return true;
  }

  return (
    <SiteForm
      site={queuedCreation?.site}
      initialOverrides={{ name: queuedCreation?.site.name ?? initialName }}
      draftKey={`site/${queuedCreation?.site.id ?? 'new'}`}
      onSubmit={saveSite}
    >
      <FormScreen
        title={t(queuedCreation ? 'siteEditor.editTitle' : 'siteEditor.newTitle')}
        leading={leading}
        submitLabel={t('siteEditor.save')}
      >
        <SiteFormFields />
      </FormScreen>
      {duplicatePrompt && <DuplicateSheet candidates={duplicatePrompt.question} onAnswer={duplicatePrompt.resolve} />}
    </SiteForm>
  );
}
