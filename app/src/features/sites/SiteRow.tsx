import { getCountryName } from '@shotline/core/geo/countries';
import type { SiteSummary } from '@shotline/core/sites/types';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDistance } from '@/features/map/formatDistance';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';
import { formatSiteCredit, formatSiteDepth } from './siteText';
import { SITE_TYPE_ICONS } from './siteTypes';

interface SiteOverviewProps {
  site: SiteSummary;
  distanceKm?: number | null;
  showsCredit?: boolean;
}

/** The cover photo, or the icon of the site's type. */
export function SiteThumbnail({ site, className }: { site: SiteSummary; className: string }): ReactNode {
  if (site.cover) return <PhotoImage storageKey={site.cover.storageKey} className={cn('rounded-input', className)} />;
  return (
    <View className={cn('items-center justify-center rounded-input bg-primary-container', className)}>
      <Icon icon={SITE_TYPE_ICONS[site.type]} color="primaryText" size={26} />
    </View>
  );
}

/** A SiteRow's content, without the card and the link. */
export function SiteOverview({
  site,
  distanceKm = site.distanceKm,
  showsCredit = false,
}: SiteOverviewProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const locationText = joinDetails([
    site.countryCode && getCountryName(site.countryCode),
    distanceKm != null && formatDistance(distanceKm, unitSystem),
  ]);
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <SiteThumbnail site={site} className="h-16 w-16" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {site.name}
        </Text>
        <Text variant="caption">
          {joinDetails([
            site.type !== 'other' && t(`sites.types.${site.type}`),
            formatSiteDepth(site, unitSystem),
            site.level && t(`sites.levels.${site.level}`),
          ])}
        </Text>
        {locationText !== '' && <Text variant="caption">{locationText}</Text>}
        {showsCredit && site.attribution === null && (
          <Text variant="caption" numberOfLines={2}>
            {formatSiteCredit(site)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A site in a list. Opens Site detail unless `onPress` is given. */
export function SiteRow({ onPress, ...props }: SiteOverviewProps & { onPress?(): void }): ReactNode {
  const { isNarrow } = useWindowLayout();
  return (
    <Card
      className="flex-row items-center gap-1 p-3"
      onPress={onPress ?? (() => router.push(`/sites/${props.site.id}`))}
    >
      <SiteOverview {...props} />
      {!isNarrow && <Icon icon={ChevronRight} color="textMuted" />}
    </Card>
  );
}
