import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorGuard } from '@/components/form/EditorGuard';
import { BusinessForm } from '@/features/businesses/BusinessForm';
import { useBusiness } from '@/features/businesses/useBusinesses';

export function EditCentreScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBusiness(useLocalSearchParams<{ id: string }>().id);
  return (
    <EditorGuard
      title={t('centres.edit')}
      query={query}
      refusalTitle={t('centres.editRefusedTitle')}
      getRefusalText={({ canEdit }) => (canEdit ? null : t('centres.editRefused'))}
    >
      {(business) => <BusinessForm business={business} />}
    </EditorGuard>
  );
}
