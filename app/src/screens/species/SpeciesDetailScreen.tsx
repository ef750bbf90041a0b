import { findCatalogSpecies, type Species } from '@shotline/core/species/species';
import { formatQuantity, roundQuantity, type UnitSystem } from '@shotline/core/units/units';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailBody } from '@/components/DetailBody';
import { NotFoundState } from '@/components/ErrorState';
import { FactTable } from '@/components/FactTable';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { createReportAction } from '@/features/reports/ReportDialog';
import { ScientificName } from '@/features/species/ScientificName';
import { SpeciesActions } from '@/features/species/SpeciesActions';
import { SpeciesIllustration } from '@/features/species/SpeciesIllustration';
import { useSpeciesCatalog } from '@/features/species/useSpeciesCatalog';
import { useAccount } from '@/hooks/useAccount';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';

function formatDepthRange({ depthMinM, depthMaxM }: Species, unitSystem: UnitSystem): string {
  if (depthMaxM !== null) {
    const depth = formatQuantity(depthMaxM, 'length', unitSystem);
    return depthMinM === null
      ? t('species.downTo', { depth })
      : `${roundQuantity(depthMinM, 'length', unitSystem)}–${depth}`;
  }
  if (depthMinM === null) return t('common.unknown');
  return depthMinM === 0
    ? t('species.fromSurface')
    : t('species.from', { depth: formatQuantity(depthMinM, 'length', unitSystem) });
}

function SpeciesCard({ species }: { species: Species }): ReactNode {
  const unitSystem = useUnitSystem();
  return (
    <DetailBody className="gap-0 p-0">
      <PhotoGallery
        photos={species.photos.map((photo) => ({ ...photo, caption: joinDetails([photo.author, photo.licence]) }))}
      />
      {species.photos.length === 0 && (
        <View>
          <SpeciesIllustration group={species.group} style={{ width: '100%', aspectRatio: 4 / 3 }} />
          <Badge tone="inverse" label={t('species.illustration')} className="absolute bottom-3 left-3" />
        </View>
      )}
      <View className="gap-3 p-4">
        <View>
          <Text role="heading" variant="title">
            {species.commonName}
          </Text>
          <ScientificName name={species.scientificName} />
        </View>
        {species.description !== '' && <Text>{species.description}</Text>}
        <FactTable
          facts={[
            { label: t('species.group'), value: t(`species.groups.${species.group}`) },
            {
              label: t('species.maxSize'),
              value:
                species.maxSizeCm === null
                  ? t('common.unknown')
                  : formatQuantity(species.maxSizeCm, 'size', unitSystem),
            },
            { label: t('species.depth'), value: formatDepthRange(species, unitSystem) },
          ]}
        />
        {species.habitat !== '' && (
          <Card title={t('species.habitat')} className="gap-1">
            <Text>{species.habitat}</Text>
          </Card>
        )}
        <Button variant="secondary" {...createReportAction('species', species.id)} />
      </View>
    </DetailBody>
  );
}

export function SpeciesDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useAccount();
  const catalog = useSpeciesCatalog();
  const species = catalog.data && findCatalogSpecies(catalog.data, id);
  return (
    <Screen
      title={t('explore.species')}
      actions={species && role === 'moderator' && <SpeciesActions species={species} />}
    >
      <QueryView query={catalog}>{() => (species ? <SpeciesCard species={species} /> : <NotFoundState />)}</QueryView>
    </Screen>
  );
}
