import { MAX_SITE_PHOTOS } from '@shotline/core/sites/schemas';
import { ENTRY_TYPES, SITE_LEVELS, type SiteFieldName } from '@shotline/core/sites/types';
import { getUnitSymbol } from '@shotline/core/units/units';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { ChoiceField, NumberField, TextField, type NamedFieldProps } from '@/components/form/fields';
import { Text } from '@/components/Text';
import { PhotosField } from '@/features/photos/PhotosField';
import type { SiteFormValues } from './siteFormValues';
import { SitePositionCard } from './SitePositionCard';
import { listSiteTypeChoices } from './siteTypes';

/** The fields of a Form over SiteFormValues. */
export function SiteFormFields({ maxPhotoCount = MAX_SITE_PHOTOS }: { maxPhotoCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<SiteFormValues>();
  const unit = getUnitSymbol('length', values.unitSystem);
  const getFieldProps = (name: SiteFieldName): NamedFieldProps => ({ name, label: t(`sites.fields.${name}`) });
  return (
    <>
      <Card>
        <TextField {...getFieldProps('name')} autoCapitalize="words" autoCorrect={false} />
        <ChoiceField {...getFieldProps('type')} choices={listSiteTypeChoices()} />
      </Card>
      {values.type === 'wreck' && (
        <Card title={t('sites.wreck')} accessory={<Text variant="caption">{t('siteEditor.wreckHint')}</Text>}>
          <TextField {...getFieldProps('vesselName')} autoCapitalize="words" autoCorrect={false} />
          <FieldRow>
            <NumberField {...getFieldProps('yearSunk')} keyboardType="number-pad" />
            <NumberField {...getFieldProps('lengthM')} unit={unit} />
          </FieldRow>
        </Card>
      )}
      <SitePositionCard siteId={values.siteId} positionText={values.position} />
      <Card title={t('siteEditor.dive')}>
        <FieldRow>
          <NumberField {...getFieldProps('minDepthM')} unit={unit} />
          <NumberField {...getFieldProps('maxDepthM')} unit={unit} />
        </FieldRow>
        <ChoiceField
          {...getFieldProps('level')}
          isOptional={values.baseContent?.level === null}
          choices={SITE_LEVELS.map((value) => ({ value, label: t(`sites.levels.${value}`) }))}
        />
        <ChoiceField
          {...getFieldProps('entryType')}
          isOptional
          choices={ENTRY_TYPES.map((value) => ({ value, label: t(`sites.entryTypes.${value}`) }))}
        />
      </Card>
      <Card>
        <TextField {...getFieldProps('description')} placeholder={t('siteEditor.descriptionPlaceholder')} multiline />
        <TextField
          {...getFieldProps('hazards')}
          placeholder={t('siteEditor.hazardsPlaceholder')}
          multiline
          lineCount={3}
        />
        <PhotosField {...getFieldProps('photoKeys')} hint={t('siteEditor.photosHint')} maxCount={maxPhotoCount} />
      </Card>
    </>
  );
}
