import { getFilterFacts } from '@shotline/core/listings/gearFacts';
import { LISTING_SORTS, listingSearchSchema, type ListingSearch } from '@shotline/core/listings/schemas';
import { getDefaultCurrency } from '@shotline/core/money/currencies';
import { formatPriceInput, parsePrice } from '@shotline/core/money/money';
import { formatQuantity, type UnitSystem } from '@shotline/core/units/units';
import { useFormikContext } from 'formik';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButtons } from '@/components/FilterButtons';
import { FieldRow } from '@/components/form/Field';
import { ChoiceField, NumberField, SelectField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { Notice } from '@/components/Notice';
import { Overlay } from '@/components/Overlay';
import { SheetPanel } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useUserLocation } from '@/features/map/useUserLocation';
import { useAccount } from '@/hooks/useAccount';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';
import { useUnitSystem } from '@/stores/preferenceStore';
import { GearFactField } from './GearFactField';
import { getCategoryChoices, getConditionChoices } from './listingText';
import { resolveSearch } from './marketSearch';
import { CURRENCY_CHOICES, refinePriceErrors } from './priceForm';

const RADIUS_CHOICES_KM: Record<UnitSystem, number[]> = {
  metric: [10, 50, 100, 500],
  imperial: [16.09, 40.23, 80.47, 402.34],
};

/** A deselected chip leaves null. */
type FilterValues = {
  [Name in Exclude<keyof ListingSearch, 'minPriceCents' | 'maxPriceCents'>]?: ListingSearch[Name] | null;
} & { minPriceCents: string; maxPriceCents: string; currency: string };

function toFilterValues(search: ListingSearch, defaultCurrency: string): FilterValues {
  const { currency = defaultCurrency, sort = 'newest', countryCode = null } = search;
  return {
    ...search,
    currency,
    sort,
    countryCode,
    minPriceCents: formatPriceInput(search.minPriceCents, currency),
    maxPriceCents: formatPriceInput(search.maxPriceCents, currency),
  };
}

function toSelection(values: FilterValues): ListingSearch {
  const minPriceCents = parsePrice(values.minPriceCents, values.currency);
  const maxPriceCents = parsePrice(values.maxPriceCents, values.currency);
  return Object.fromEntries(
    Object.entries({ ...values, minPriceCents, maxPriceCents }).filter(([, value]) => value !== null),
  );
}

function SortAndDistanceFields(): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const { position, unavailableReason, isLocating, requestLocation } = useUserLocation();
  const sortChoices = LISTING_SORTS.map((value) => ({
    value,
    label: t(`market.sorts.${value}`),
    isDisabled: value === 'distance' && !position,
  }));
  const radiusChoices = RADIUS_CHOICES_KM[unitSystem].map((value) => ({
    value,
    label: formatQuantity(value, 'distance', unitSystem),
    isDisabled: !position,
  }));
  const locationAction = {
    label: t(unavailableReason ? 'common.retry' : 'market.filters.useLocation'),
    isLoading: isLocating,
    onPress: () => void requestLocation(),
  };
  return (
    <>
      <ChoiceField name="sort" label={t('market.filters.sort')} choices={sortChoices} />
      <ChoiceField name="radiusKm" label={t('market.filters.distance')} choices={radiusChoices} isOptional />
      {!position && (
        <Notice
          icon={MapPinOff}
          text={unavailableReason ?? t('market.filters.locationNeeded')}
          actions={[locationAction]}
        />
      )}
    </>
  );
}

function GearFilterFields(): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const { category, currency } = useFormikContext<FilterValues>().values;
  const countryChoices = [{ value: null, label: t('market.filters.anyCountry') }, ...COUNTRY_CHOICES];
  return (
    <>
      <ChoiceField name="category" label={t('listing.fields.category')} choices={getCategoryChoices()} isOptional />
      {getFilterFacts(category).map((fact) => (
        <GearFactField key={fact.name} fact={fact} unitSystem={unitSystem} />
      ))}
      <ChoiceField name="condition" label={t('listing.fields.condition')} choices={getConditionChoices()} isOptional />
      <FieldRow>
        <NumberField name="minPriceCents" label={t('market.filters.minPrice')} unit={currency} />
        <NumberField name="maxPriceCents" label={t('market.filters.maxPrice')} unit={currency} />
      </FieldRow>
      <FieldRow>
        <SelectField name="currency" label={t('listing.fields.currency')} choices={CURRENCY_CHOICES} />
        <SelectField name="countryCode" label={t('listing.fields.country')} choices={countryChoices} />
      </FieldRow>
      <Text variant="caption">{t('market.filters.currencyHint', { currency })}</Text>
    </>
  );
}

function FilterFormButtons({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation();
  const { isValid, submitForm } = useFormikContext();
  return (
    <>
      {!isValid && <Notice tone="error" text={t('errors.validation_failed')} />}
      <FilterButtons applyLabel={t('market.filters.apply')} onApply={() => void submitForm()} onClear={onClear} />
    </>
  );
}

interface MarketFilterSheetProps {
  search: ListingSearch;
  onApply(search: ListingSearch): void;
  onClose(): void;
}

export function MarketFilterSheet({ search, onApply, onClose }: MarketFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { position } = useUserLocation();

  function applySearch(nextSearch: ListingSearch): void {
    onApply(nextSearch);
    onClose();
  }

  return (
    <Overlay title={t('common.filters')} onClose={onClose}>
      <Form<FilterValues, ListingSearch>
        initialValues={toFilterValues(search, getDefaultCurrency(account.countryCode))}
        toPayload={(values) => resolveSearch(toSelection(values), position)}
        schema={listingSearchSchema}
        refineErrors={refinePriceErrors}
        onSubmit={async (nextSearch) => applySearch(nextSearch)}
      >
        <SheetPanel
          title={t('common.filters')}
          onClose={onClose}
          footer={<FilterFormButtons onClear={() => applySearch({})} />}
        >
          <SortAndDistanceFields />
          <GearFilterFields />
        </SheetPanel>
      </Form>
    </Overlay>
  );
}
