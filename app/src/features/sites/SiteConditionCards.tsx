import { formatQuantity } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FactTable } from '@/components/FactTable';
import { Text } from '@/components/Text';
import { SpeciesChips } from '@/features/species/SpeciesChips';
import { useUnitSystem } from '@/stores/preferenceStore';
import { TemperatureChart } from './TemperatureChart';
import { useSiteConditions } from './useSites';

/** Temperature, visibility and species from public dives. Each is omitted while no dive reports it. */
export function SiteConditionCards({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const { data: conditions } = useSiteConditions(siteId);
  if (!conditions) return null;
  const { temperatures, visibilityM, species } = conditions;
  return (
    <>
      {temperatures.length > 0 && <TemperatureChart temperatures={temperatures} />}
      {visibilityM !== null && (
        <FactTable
          facts={[{ label: t('siteConditions.visibility'), value: formatQuantity(visibilityM, 'length', unitSystem) }]}
        />
      )}
      {species.length > 0 && (
        <Card
          title={t('siteConditions.species')}
          accessory={<Text variant="caption">{t('siteConditions.speciesOrder')}</Text>}
          className="gap-1 pb-3"
        >
          <SpeciesChips speciesIds={species.map(({ id }) => id)} />
        </Card>
      )}
    </>
  );
}
