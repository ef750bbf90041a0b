import { getGearFacts } from '@shotline/core/listings/gearFacts';
import { MAX_LISTING_PHOTOS } from '@shotline/core/listings/schemas';
import { parsePrice, priceCentsSchema } from '@shotline/core/money/money';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { ChoiceField, NumberField, SelectField, TextField } from '@/components/form/fields';
import { PositionField } from '@/features/map/PositionField';
import { PhotosField } from '@/features/photos/PhotosField';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';
import { GearFactField } from './GearFactField';
import type { ListingFormValues } from './listingForm';
import { formatListingPrice, getCategoryChoices, getConditionChoices } from './listingText';
import { CURRENCY_CHOICES } from './priceForm';

function PriceFields(): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<ListingFormValues>();
  const priceCents = parsePrice(values.priceCents, values.currency);
  const hint =
    priceCents !== null && priceCentsSchema.isValidSync(priceCents)
      ? t('listingEditor.priceHint', { price: formatListingPrice({ priceCents, currency: values.currency }) })
      : t('listingEditor.freeHint');
  return (
    <FieldRow>
      <NumberField name="priceCents" label={t('listing.fields.price')} hint={hint} />
      <SelectField name="currency" label={t('listing.fields.currency')} choices={CURRENCY_CHOICES} />
    </FieldRow>
  );
}

/** The fields of a Form with ListingFormValues. */
export function ListingFields(): ReactNode {
  const { t } = useTranslation();
  const { category, unitSystem } = useFormikContext<ListingFormValues>().values;
  const facts = getGearFacts(category);
  return (
    <>
      <Card>
        <PhotosField
          name="photoKeys"
          label={t('listing.fields.photos')}
          hint={t('listingEditor.photosHint', { count: MAX_LISTING_PHOTOS })}
          maxCount={MAX_LISTING_PHOTOS}
        />
      </Card>
      <Card title={t('listingEditor.item')}>
        <TextField name="title" label={t('listing.fields.title')} placeholder={t('listingEditor.titlePlaceholder')} />
        <ChoiceField name="category" label={t('listing.fields.category')} choices={getCategoryChoices()} />
        <TextField name="brand" label={t('listing.fields.brand')} autoCapitalize="words" />
        <ChoiceField name="condition" label={t('listing.fields.condition')} choices={getConditionChoices()} />
        <PriceFields />
        <TextField
          name="description"
          label={t('listing.fields.description')}
          placeholder={t('listingEditor.descriptionPlaceholder')}
          multiline
        />
      </Card>
      {facts.length > 0 && (
        <Card title={t('listingEditor.facts')}>
          {facts.map((fact) => (
            <GearFactField key={fact.name} fact={fact} unitSystem={unitSystem} />
          ))}
        </Card>
      )}
      <Card title={t('listingEditor.pickup')}>
        <PositionField label={t('listing.fields.position')} hint={t('listingEditor.positionHint')} />
        <FieldRow>
          <TextField name="locality" label={t('listing.fields.locality')} autoCapitalize="words" />
          <SelectField name="countryCode" label={t('listing.fields.country')} choices={COUNTRY_CHOICES} />
        </FieldRow>
      </Card>
    </>
  );
}
