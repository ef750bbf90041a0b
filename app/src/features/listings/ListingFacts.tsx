import { getGearFacts } from '@shotline/core/listings/gearFacts';
import type { Listing } from '@shotline/core/listings/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactTable } from '@/components/FactTable';
import { Text } from '@/components/Text';
import { useUnitSystem } from '@/stores/preferenceStore';
import { formatGearValue } from './listingText';

export function ListingFacts({ listing: { category, brand, gearAttributes } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const gearFacts = getGearFacts(category);
  const hasStatedDate = gearFacts.some((fact) => fact.kind === 'date' && fact.name in gearAttributes);
  return (
    <View className="gap-1.5">
      <FactTable
        facts={[
          { label: t('listing.fields.category'), value: t(`listing.categories.${category}`) },
          { label: t('listing.fields.brand'), value: brand },
          ...gearFacts.map((fact) => ({
            label: t(`gear.facts.${fact.name}`),
            value: formatGearValue(fact, gearAttributes[fact.name], unitSystem),
          })),
        ]}
      />
      {hasStatedDate && (
        <Text variant="caption" className="px-4">
          {t('listing.statedDates')}
        </Text>
      )}
    </View>
  );
}
