import { calculateSac } from '@shotline/core/dives/airConsumption';
import type { Dive } from '@shotline/core/dives/types';
import { formatQuantity } from '@shotline/core/units/units';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { DetailBody } from '@/components/DetailBody';
import { FactTable } from '@/components/FactTable';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { syncLogbook } from '@/features/dives/diveActions';
import { formatDiveFacts, formatDuration, getDiveTitle, type DiveFactName } from '@/features/dives/diveText';
import { SacRow } from '@/features/dives/SacRow';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { SpeciesChips } from '@/features/species/SpeciesChips';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useUnitSystem } from '@/stores/preferenceStore';

interface DiveDetailBodyProps {
  dive: Omit<Dive, 'owner' | 'ownerId'>;
  /** Shown after the date. */
  badge?: ReactNode;
  /** Shown after the site link. */
  chips?: ReactNode;
  /** Shown above the figures. */
  notices: ReactNode;
  buddyCard: ReactNode;
}

const TABLE_FACT_NAMES: DiveFactName[] = ['visibilityM', 'suit', 'weightKg', 'gas', 'tankL', 'startBar', 'endBar'];

/** Every field of a dive. `children` come last. */
export function DiveDetailBody({
  dive,
  badge,
  chips,
  notices,
  buddyCard,
  children,
}: PropsWithChildren<DiveDetailBodyProps>): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const unitSystem = useUnitSystem();
  const facts = formatDiveFacts(dive, unitSystem);
  const sac = calculateSac(dive);
  const photos = dive.photos.map(({ photographer, ...photo }) => ({
    ...photo,
    caption: photographer ? t('diveDetail.photoCredit', { name: photographer.displayName }) : undefined,
  }));
  const statistics = [
    {
      label: t('dive.fields.maxDepthM'),
      value: formatQuantity(dive.maxDepthM, 'length', unitSystem),
      icon: ArrowDownToLine,
    },
    { label: t('dive.fields.durationMin'), value: formatDuration(dive.durationMin), icon: Clock },
  ];
  if (facts.waterTempC !== null)
    statistics.push({ label: t('dive.shortFields.waterTempC'), value: facts.waterTempC, icon: Thermometer });

  return (
    <DetailBody className="gap-0 p-0" onRefresh={() => syncLogbook(engine)}>
      <PhotoGallery photos={photos} />
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <Text role="heading" aria-level={2} variant="title">
            {getDiveTitle(dive)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text color="textMuted">{facts.time}</Text>
            {badge}
          </View>
          <ChipRow className="mt-1">
            {dive.siteId !== null && (
              <Chip
                role="link"
                tone="info"
                icon={MapPin}
                label={t('diveDetail.openSite')}
                onPress={() => router.push(`/sites/${dive.siteId}`)}
              />
            )}
            {chips}
          </ChipRow>
        </View>
        {notices}
        <StatRow statistics={statistics} />
        {dive.notes !== '' && (
          <Card title={t('dive.fields.notes')} className="gap-1">
            <Text selectable>{dive.notes}</Text>
          </Card>
        )}
        {buddyCard}
        <FactTable
          title={t('diveEditor.conditions')}
          facts={TABLE_FACT_NAMES.map((name) => ({ label: t(`dive.fields.${name}`), value: facts[name] }))}
        />
        {sac !== null && (
          <Card className="py-3">
            <SacRow litresPerMinute={sac} unitSystem={unitSystem} />
          </Card>
        )}
        {dive.speciesIds.length > 0 && (
          <Card title={t('dive.fields.species')} className="gap-1 pb-3">
            <SpeciesChips speciesIds={dive.speciesIds} />
          </Card>
        )}
        {children}
      </View>
    </DetailBody>
  );
}
