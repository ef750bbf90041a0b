import type { SiteFilters } from '@shotline/core/sites/queries';
import type { SiteType } from '@shotline/core/sites/types';
import { getUnitSymbol, parseQuantityInput, type UnitSystem } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Field } from '@/components/form/Field';
import { CountryFilter } from '@/features/map/CountryFilter';
import { useUnitSystem } from '@/stores/preferenceStore';
import { listSiteTypeChoices } from './siteTypes';

/** The depth limits of the common certification levels. */
const DEPTH_LIMITS: Record<UnitSystem, string[]> = {
  metric: ['12', '18', '30', '40'],
  imperial: ['40', '60', '100', '130'],
};

export function SiteFilterFields({
  filters,
  onChange,
}: {
  filters: SiteFilters;
  onChange(filters: SiteFilters): void;
}): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const depthChoices = DEPTH_LIMITS[unitSystem].map((limit) => ({
    value: parseQuantityInput(limit, 'length', unitSystem) ?? undefined,
    label: `${limit} ${getUnitSymbol('length', unitSystem)}`,
  }));
  const anyChoice = { value: undefined, label: t('sites.any') };
  return (
    <>
      <Field label={t('sites.fields.type')}>
        <ChoiceChips<SiteType | undefined>
          label={t('sites.fields.type')}
          choices={[anyChoice, ...listSiteTypeChoices()]}
          value={filters.type}
          onChange={(type) => onChange({ ...filters, type })}
        />
      </Field>
      <Field label={t('sites.depthFilter')}>
        <ChoiceChips
          label={t('sites.depthFilter')}
          choices={[anyChoice, ...depthChoices]}
          value={filters.maxDepthM}
          onChange={(maxDepthM) => onChange({ ...filters, maxDepthM })}
        />
      </Field>
      <CountryFilter value={filters.countryCode} onChange={(countryCode) => onChange({ ...filters, countryCode })} />
    </>
  );
}
