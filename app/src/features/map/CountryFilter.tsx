import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { SelectInput } from '@/components/SelectInput';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';

interface CountryFilterProps {
  /** Undefined matches every country. */
  value: string | undefined;
  onChange(countryCode: string | undefined): void;
}

export function CountryFilter(props: CountryFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('map.country')}>
      <SelectInput
        {...props}
        label={t('map.country')}
        choices={[{ value: undefined, label: t('map.anyCountry') }, ...COUNTRY_CHOICES]}
      />
    </Field>
  );
}
