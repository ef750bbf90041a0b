import type { ProRequest } from '@shotline/core/moderation/proRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactTable } from '@/components/FactTable';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { formatDate } from '@/lib/dateFormat';

export function CertificateDetails({ request }: { request: ProRequest }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="overflow-hidden rounded-card">
        <PhotoGallery key={request.id} photos={request.photos} />
      </View>
      <FactTable
        facts={[
          { label: t('proRequest.role'), value: t(`proRequest.roles.${request.role}`) },
          { label: t('proRequest.agency'), value: request.agency },
          { label: t('proRequest.certNumber'), value: request.certNumber },
          { label: t('proRequest.sent'), value: formatDate(request.createdAt) },
        ]}
      />
    </>
  );
}
