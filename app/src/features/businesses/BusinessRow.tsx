import type { BusinessSummary } from '@shotline/core/businesses/types';
import { getCountryName } from '@shotline/core/geo/countries';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { formatDistance } from '@/features/map/formatDistance';
import { formatRating } from '@/features/reviews/ratingText';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';
import { BUSINESS_ICONS } from './businessTypes';

export function BusinessRow({
  business,
  distanceKm = null,
}: {
  business: BusinessSummary;
  distanceKm?: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const isRated = business.ratingCount > 0;
  return (
    <Card onPress={() => router.push(`/centres/${business.id}`)} className="flex-row items-center p-3">
      <IconCircle icon={BUSINESS_ICONS[business.type]} size={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="caption">
          {joinDetails([
            t(`centres.types.${business.type}`),
            getCountryName(business.countryCode),
            distanceKm !== null && formatDistance(distanceKm, unitSystem),
          ])}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1">
          {isRated && <Icon icon={Star} size={14} color="rating" isFilled />}
          <Text variant={isRated ? 'label' : 'caption'} className="mr-1">
            {formatRating(business)}
          </Text>
          {business.verified && <Badge icon={BadgeCheck} label={t('centres.verified')} />}
        </View>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </Card>
  );
}
