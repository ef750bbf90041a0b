import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadMoreButton } from '@/components/PagedList';
import { SectionHeading } from '@/components/SectionHeading';
import { BusinessRow } from './BusinessRow';
import { useSiteBusinesses } from './useBusinesses';

/** The businesses that link to a site. Renders nothing when there are none. */
export function SiteCentres({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSiteBusinesses(siteId);
  if (!query.data?.length) return null;
  return (
    <View className="gap-3">
      <SectionHeading title={t('centres.atSite')} />
      {query.data.map((business) => (
        <BusinessRow key={business.id} business={business} />
      ))}
      <LoadMoreButton query={query} />
    </View>
  );
}
