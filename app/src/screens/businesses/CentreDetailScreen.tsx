import type { Business } from '@shotline/core/businesses/types';
import { getDistanceKm } from '@shotline/core/geo/coordinates';
import { getCountryName } from '@shotline/core/geo/countries';
import { router, useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Chip, ChipRow } from '@/components/Chip';
import { DetailBody } from '@/components/DetailBody';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { BUSINESS_ICONS } from '@/features/businesses/businessTypes';
import { ContactCard } from '@/features/businesses/ContactCard';
import { OwnerSection } from '@/features/businesses/OwnerSection';
import { useBusiness } from '@/features/businesses/useBusinesses';
import { formatDistance } from '@/features/map/formatDistance';
import { MiniMap } from '@/features/map/MiniMap';
import { useLastKnownPosition } from '@/features/map/useUserLocation';
import { createReportAction } from '@/features/reports/ReportDialog';
import { formatRating } from '@/features/reviews/ratingText';
import { ReviewSection } from '@/features/reviews/ReviewSection';
import { SiteRow } from '@/features/sites/SiteRow';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';

function CentreHeading({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const position = useLastKnownPosition();
  const unitSystem = useUnitSystem();
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="title">
        {business.name}
      </Text>
      <Text variant="caption">
        {joinDetails([
          getCountryName(business.countryCode),
          position && formatDistance(getDistanceKm(position, business), unitSystem),
        ])}
      </Text>
      <ChipRow className="mt-1.5">
        <Chip tone="info" icon={BUSINESS_ICONS[business.type]} label={t(`centres.types.${business.type}`)} />
        {business.ratingCount > 0 && <Chip icon={Star} label={formatRating(business)} />}
        {business.verified ? (
          <Chip tone="success" icon={BadgeCheck} label={t('centres.verified')} />
        ) : (
          <Chip label={t('centres.unverified')} />
        )}
      </ChipRow>
    </View>
  );
}

export function CentreDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBusiness(id);
  const actions = query.data && (
    <>
      {query.data.canEdit && (
        <IconButton icon={Pencil} label={t('centres.edit')} onPress={() => router.push(`/centres/${id}/edit`)} />
      )}
      <ActionMenu actions={[createReportAction('business', id)]} />
    </>
  );
  return (
    <Screen title={t('centres.title')} actions={actions}>
      <QueryView query={query}>
        {(business) => (
          <DetailBody>
            <MiniMap position={business} label={business.name} icon={BUSINESS_ICONS[business.type]} />
            <CentreHeading business={business} />
            <ContactCard business={business} />
            <OwnerSection business={business} />
            <ReviewSection targetType="business" targetId={business.id} />
            {business.sites.length > 0 && <SectionHeading title={t('centres.sites')} />}
            {business.sites.map((site) => (
              <SiteRow key={site.id} site={site} />
            ))}
          </DetailBody>
        )}
      </QueryView>
    </Screen>
  );
}
