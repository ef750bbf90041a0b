import { toDiveValues } from '@shotline/core/dives/diveFields';
import { MAX_DIVE_PHOTOS } from '@shotline/core/dives/limits';
import { diveFieldsSchema } from '@shotline/core/dives/schemas';
import type { DiveFields } from '@shotline/core/dives/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { DateTimeField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { returnToLogbook } from '@/features/dives/diveActions';
import { PhotosField } from '@/features/photos/PhotosField';
import { SpeciesField } from '@/features/species/SpeciesField';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { saveDive } from '@/sync/dives/diveWrites';
import type { LocalDive } from '@/sync/dives/types';
import { BuddiesCard } from './BuddiesCard';
import { parseFormValues, refineFormErrors, type DiveFormValues } from './diveFormValues';
import { DeleteDiveButton, DeleteDraftButton, SaveDraftButton } from './EditorButtons';
import { FigureRow } from './FigureRow';
import { GasCard } from './GasCard';
import { SharingCard } from './SharingCard';
import { SiteField } from './SiteField';
import { UtcOffsetChip } from './UtcOffsetChip';

export interface DiveFormProps {
  diveId: string;
  initialValues: DiveFormValues;
  draftKey: string;
  /** The saved dive as it was when the editor opened. Absent for a new dive. */
  baseDive?: LocalDive;
}

export function DiveForm({ diveId, initialValues, draftKey, baseDive }: DiveFormProps): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();

  async function submitDive(fields: DiveFields, { photos, taggedMembers, baseVersion }: DiveFormValues): Promise<void> {
    await saveDive(engine, {
      diveId,
      values: toDiveValues(fields, photos),
      taggedMembers,
      baseDive: baseDive && { ...baseDive, ...baseVersion },
    });
    if (baseDive) navigateBack();
    else returnToLogbook();
  }

  return (
    <Form
      initialValues={initialValues}
      toPayload={(values) => parseFormValues(values, baseDive)}
      schema={diveFieldsSchema}
      refineErrors={refineFormErrors}
      onSubmit={submitDive}
      draftKey={draftKey}
    >
      <FormScreen
        title={t(baseDive ? 'diveEditor.editTitle' : 'diveEditor.newTitle')}
        submitLabel={t('diveEditor.save')}
        actions={!baseDive && <SaveDraftButton diveId={diveId} />}
      >
        <Card title={t('diveEditor.whenAndWhere')} accessory={<UtcOffsetChip />} className="gap-2 pt-2">
          <FieldRow minFieldWidth={140}>
            <DateTimeField name="date" mode="date" label={t('dive.fields.date')} />
            <DateTimeField name="time" mode="time" label={t('dive.fields.time')} />
          </FieldRow>
          <SiteField />
        </Card>
        <Card>
          <FigureRow names={['maxDepthM', 'durationMin']} />
        </Card>
        <BuddiesCard savedBuddies={baseDive?.buddies ?? []} />
        <GasCard />
        <Card title={t('diveEditor.conditions')}>
          <FigureRow names={['waterTempC', 'visibilityM', 'weightKg']} />
          <TextField name="suit" label={t('dive.fields.suit')} placeholder={t('diveEditor.suitPlaceholder')} />
        </Card>
        <Card title={t('diveEditor.photosAndNotes')}>
          <PhotosField name="photos" label={t('dive.fields.photos')} maxCount={MAX_DIVE_PHOTOS} />
          <SpeciesField name="speciesIds" />
          <TextField
            name="notes"
            label={t('dive.fields.notes')}
            placeholder={t('diveEditor.notesPlaceholder')}
            multiline
          />
        </Card>
        <SharingCard />
        {baseDive ? <DeleteDiveButton diveId={diveId} /> : <DeleteDraftButton diveId={diveId} />}
      </FormScreen>
    </Form>
  );
}
