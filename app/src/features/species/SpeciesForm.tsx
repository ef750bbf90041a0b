import {
  MAX_SPECIES_PHOTOS,
  SPECIES_GROUPS,
  speciesInputSchema,
  type Species,
  type SpeciesInput,
} from '@shotline/core/species/species';
import {
  convertErrorLimits,
  formatQuantityInput,
  getUnitSymbol,
  parseQuantityInput,
  type Quantity,
} from '@shotline/core/units/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { NumberField, SelectField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotosField } from '@/features/photos/PhotosField';
import { PhotoCreditFields } from './PhotoCreditFields';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { saveSpecies } from '@/services/species';
import { useUnitSystem } from '@/stores/preferenceStore';
import { sendWithPhotos } from '@/sync/localPhotos';
import { pullSpeciesCatalog } from '@/sync/species/speciesSyncModule';

const FIELD_QUANTITIES = { maxSizeCm: 'size', depthMinM: 'length', depthMaxM: 'length' } as const;

/** Adds a card, or edits `species`. */
export function SpeciesForm({ species }: { species?: Species }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const unitSystem = useUnitSystem();
  const depthUnit = getUnitSymbol('length', unitSystem);

  function parseWholeQuantity(text: string, quantity: Quantity): number | null {
    const value = parseQuantityInput(text, quantity, unitSystem);
    return value === null ? null : Math.round(value);
  }

  async function submitSpecies(input: SpeciesInput, id: string): Promise<void> {
    const photoKeys = input.photos?.map((photo) => photo.storageKey) ?? [];
    await sendWithPhotos(engine, photoKeys, () => saveSpecies(engine.http, id, input));
    await pullSpeciesCatalog(engine);
    if (species) navigateBack();
    else router.replace(`/species/${id}`);
  }

  return (
    <Form
      draftKey={`species/${species?.id ?? 'new'}`}
      schema={speciesInputSchema}
      initialValues={{
        id: engine.createId(),
        commonName: '',
        scientificName: '',
        group: 'fish' as const,
        description: '',
        habitat: '',
        photos: [],
        ...species,
        maxSizeCm: formatQuantityInput(species?.maxSizeCm, 'size', unitSystem),
        depthMinM: formatQuantityInput(species?.depthMinM, 'length', unitSystem),
        depthMaxM: formatQuantityInput(species?.depthMaxM, 'length', unitSystem),
      }}
      toPayload={({ id, ...values }): SpeciesInput => ({
        ...values,
        maxSizeCm: parseWholeQuantity(values.maxSizeCm, 'size'),
        depthMinM: parseWholeQuantity(values.depthMinM, 'length'),
        depthMaxM: parseWholeQuantity(values.depthMaxM, 'length'),
        photos: values.photos.map(({ width, height, ...credit }) => credit),
      })}
      refineErrors={(fieldErrors) => convertErrorLimits(fieldErrors, FIELD_QUANTITIES, unitSystem)}
      onSubmit={(input, { id }) => submitSpecies(input, id)}
    >
      <FormScreen title={t(species ? 'species.edit' : 'species.add')} submitLabel={t('species.save')}>
        <Card>
          <TextField name="commonName" label={t('species.commonName')} />
          <TextField name="scientificName" label={t('species.scientificName')} autoCorrect={false} />
          <SelectField
            name="group"
            label={t('species.group')}
            choices={SPECIES_GROUPS.map((value) => ({ value, label: t(`species.groups.${value}`) }))}
          />
          <TextField name="description" label={t('species.description')} multiline />
        </Card>
        <Card>
          <NumberField name="maxSizeCm" label={t('species.maxSize')} unit={getUnitSymbol('size', unitSystem)} />
          <FieldRow>
            <NumberField name="depthMinM" label={t('species.minDepth')} unit={depthUnit} />
            <NumberField name="depthMaxM" label={t('species.maxDepth')} unit={depthUnit} />
          </FieldRow>
          <TextField name="habitat" label={t('species.habitat')} multiline lineCount={2} />
        </Card>
        <Card>
          <PhotosField
            name="photos"
            label={t('photos.viewerTitle')}
            hint={t('species.photoHint')}
            maxCount={MAX_SPECIES_PHOTOS}
          />
          <PhotoCreditFields name="photos" />
        </Card>
      </FormScreen>
    </Form>
  );
}
