import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useFormState } from '@/components/form/formState';
import { confirmAndDeleteDive, returnToLogbook } from '@/features/dives/diveActions';
import { useLocalRecord, useSyncEngine } from '@/hooks/useSyncEngine';
import { confirmAction, showErrorToast, showToast } from '@/stores/feedbackStore';
import { deleteDiveDraft, saveDiveDraft } from '@/sync/dives/diveDrafts';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { getFormUtcOffsetMin, type DiveFormValues } from './diveFormValues';

/** Returns a press handler that runs `action` and, when it resolves to true, closes the editor. */
function useClosingAction(action: () => Promise<boolean>): () => void {
  const { closeDraft } = useFormState();

  async function runAndClose(): Promise<void> {
    if (!(await action())) return;
    await closeDraft();
    returnToLogbook();
  }

  return () => void runAndClose().catch(showErrorToast);
}

export function SaveDraftButton({ diveId }: { diveId: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { values, isSubmitting } = useFormikContext<DiveFormValues>();
  const { isPreparing } = useFormState();
  const handlePress = useClosingAction(async () => {
    // The draft may be completed in another time zone.
    await saveDiveDraft(engine, diveId, { ...values, utcOffsetMin: getFormUtcOffsetMin(values) });
    showToast(t('diveEditor.draftSaved'));
    return true;
  });
  return (
    <Button
      variant="ghost"
      size="small"
      className="-mr-3"
      maxFontScale={MAX_FONT_SCALES.fixed}
      label={t('diveEditor.saveDraft')}
      isDisabled={isPreparing || isSubmitting}
      onPress={handlePress}
    />
  );
}

/** Renders nothing unless `diveId` is a saved draft. */
export function DeleteDraftButton({ diveId }: { diveId: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const draft = useLocalRecord('diveDrafts', diveId);
  const handlePress = useClosingAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('diveEditor.deleteDraftTitle'),
      message: t('diveEditor.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDiveDraft(engine, diveId);
    return isConfirmed;
  });
  return draft && <Button variant="danger" icon={Trash} label={t('diveEditor.deleteDraft')} onPress={handlePress} />;
}

export function DeleteDiveButton({ diveId }: { diveId: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const handlePress = useClosingAction(() => confirmAndDeleteDive(engine, diveId));
  return <Button variant="danger" icon={Trash} label={t('dive.delete')} onPress={handlePress} />;
}
