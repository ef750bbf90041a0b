import { formatCoordinates } from '@shotline/core/geo/coordinates';
import type { SiteFields, SiteMergePreview, SiteMergeSide } from '@shotline/core/sites/types';
import type { UnitSystem } from '@shotline/core/units/units';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { Fact } from '@/components/FactTable';
import { Text } from '@/components/Text';
import { useUnitSystem } from '@/stores/preferenceStore';
import { SiteThumbnail } from './SiteRow';
import { formatSiteCredit, formatSiteDepth, formatSiteField } from './siteText';

function listFacts({ site, publicDiveCount, centreCount }: SiteMergeSide, unitSystem: UnitSystem): Fact[] {
  const listFieldFacts = (...names: (keyof SiteFields)[]): Fact[] =>
    names.map((name) => ({
      label: t(`sites.fields.${name}`),
      value: site[name] ? formatSiteField(name, site[name], unitSystem) : null,
    }));
  return [
    { label: t('siteMerge.publicDives'), value: String(publicDiveCount) },
    { label: t('sites.fields.photoKeys'), value: String(site.photos.length) },
    { label: t('siteMerge.centres'), value: String(centreCount) },
    { label: t('sites.position'), value: formatCoordinates(site) },
    { label: t('siteMerge.depth'), value: formatSiteDepth(site, unitSystem) },
    ...listFieldFacts(
      'type',
      'countryCode',
      'level',
      'entryType',
      'vesselName',
      'yearSunk',
      'lengthM',
      'hazards',
      'description',
    ),
  ];
}

/** The two sites of a merge, side by side. */
export function MergeComparison({ source, target }: SiteMergePreview): ReactNode {
  const unitSystem = useUnitSystem();
  const targetFacts = listFacts(target, unitSystem);
  const rows = listFacts(source, unitSystem)
    .map(({ label, value }, index) => ({ label, values: [value, targetFacts[index]?.value] }))
    .filter(({ values }) => values.some(Boolean));
  return (
    <Card>
      <View className="flex-row gap-3">
        {[source, target].map(({ site }) => (
          <View key={site.id} className="flex-1 items-start gap-1">
            {site === target.site ? (
              <Badge tone="success" label={t('siteMerge.target')} />
            ) : (
              <Badge tone="warning" label={t('siteMerge.source')} />
            )}
            <SiteThumbnail site={site} className="my-1 h-24 w-full" />
            <Text variant="strong">{site.name}</Text>
            <Text variant="caption">{formatSiteCredit(site)}</Text>
          </View>
        ))}
      </View>
      {rows.map(({ label, values }) => (
        <View key={label} className="gap-0.5 border-t border-border pt-2.5">
          <Text variant="caption">{label}</Text>
          <View className="flex-row gap-3">
            {values.map((value, index) => (
              <Text key={index} color={value ? 'text' : 'textMuted'} className="flex-1">
                {value ?? t('common.unknown')}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
