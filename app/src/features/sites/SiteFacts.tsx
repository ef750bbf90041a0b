import { formatCoordinates } from '@shotline/core/geo/coordinates';
import { getCountryName } from '@shotline/core/geo/countries';
import type { Site } from '@shotline/core/sites/types';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { FactTable } from '@/components/FactTable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';
import { formatSiteDepth, formatSiteField } from './siteText';
import { SITE_TYPE_ICONS } from './siteTypes';

const WRECK_FIELD_NAMES = ['vesselName', 'yearSunk', 'lengthM'] as const;

/** Name, position, aliases, and chips for type, depth, level and access. */
export function SiteHeading({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {site.name}
        </Text>
        <Text variant="caption" selectable>
          {joinDetails([site.countryCode && getCountryName(site.countryCode), formatCoordinates(site)])}
        </Text>
        {site.aliases.length > 0 && (
          <Text variant="caption">{t('sites.aliases', { names: site.aliases.join(', ') })}</Text>
        )}
      </View>
      <ChipRow className="gap-x-1.5">
        <Chip tone="info" icon={SITE_TYPE_ICONS[site.type]} label={t(`sites.types.${site.type}`)} />
        <Chip label={formatSiteDepth(site, unitSystem)} />
        <Chip label={site.level ? t(`sites.levels.${site.level}`) : t('sites.levelUnknown')} />
        {site.entryType && <Chip label={t(`sites.entryTypes.${site.entryType}`)} />}
      </ChipRow>
    </>
  );
}

/** Description, hazards and wreck data. */
export function SiteFacts({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  return (
    <>
      {site.type === 'wreck' && (
        <FactTable
          facts={WRECK_FIELD_NAMES.map((name) => ({
            label: t(`sites.fields.${name}`),
            value: formatSiteField(name, site[name], unitSystem),
          }))}
        />
      )}
      <Card title={t('sites.about')} className="gap-1">
        {site.description === '' ? (
          <Text color="textMuted">{t('sites.noDescription')}</Text>
        ) : (
          <Text selectable>{site.description}</Text>
        )}
      </Card>
      {site.hazards !== null && (
        <View className="flex-row gap-3 rounded-card bg-warning-container p-4">
          <Icon icon={TriangleAlert} color="warning" />
          <View className="flex-1 gap-0.5">
            <Text role="heading" aria-level={2} variant="strong" color="warning">
              {t('sites.fields.hazards')}
            </Text>
            <Text color="warning">{site.hazards}</Text>
          </View>
        </View>
      )}
    </>
  );
}
