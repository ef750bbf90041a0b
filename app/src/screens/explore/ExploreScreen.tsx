import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CentresPanel } from '@/features/businesses/CentresPanel';
import { TabScreen } from '@/features/shell/TabScreen';
import { SitesPanel } from '@/features/sites/SitesPanel';
import { SpeciesPanel } from '@/features/species/SpeciesPanel';

const SECTIONS = [
  { name: 'sites', Panel: SitesPanel },
  { name: 'centres', Panel: CentresPanel },
  { name: 'species', Panel: SpeciesPanel },
] as const;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  // Visited sections, latest first, stay mounted and so keep their search and map position.
  const [visitedNames, setVisitedNames] = useState<string[]>([]);
  // The tab bar navigates without parameters.
  const activeName = SECTIONS.find(({ name }) => name === section)?.name ?? visitedNames[0] ?? SECTIONS[0].name;
  if (visitedNames[0] !== activeName) setVisitedNames([...new Set([activeName, ...visitedNames])]);
  return (
    <TabScreen title={t('tabs.explore')}>
      <View className="bg-surface px-4 pt-3">
        <SegmentedControl
          label={t('explore.sections')}
          choices={SECTIONS.map(({ name }) => ({ value: name, label: t(`explore.${name}`) }))}
          value={activeName}
          onChange={(name) => router.setParams({ section: name })}
        />
      </View>
      {SECTIONS.filter(({ name }) => visitedNames.includes(name)).map(({ name, Panel }) => (
        <View key={name} className="flex-1" style={{ display: name === activeName ? 'flex' : 'none' }}>
          <Panel />
        </View>
      ))}
    </TabScreen>
  );
}
