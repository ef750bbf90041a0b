import type { ProRequest } from '@shotline/core/moderation/proRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollBody } from '@/components/Screen';
import { CertificateDetails } from '@/features/pro/CertificateDetails';
import { ProRequestForm } from '@/features/pro/ProRequestForm';
import { ProStatusCard } from '@/features/pro/ProStatusCard';
import { ReviewsToggle } from '@/features/pro/ReviewsToggle';
import { useLatestProRequest } from '@/features/pro/useProRequest';
import { useAccount } from '@/hooks/useAccount';

function PendingRequest({ request }: { request: ProRequest }): ReactNode {
  return (
    <ScrollBody>
      <ProStatusCard status="pending" />
      <CertificateDetails request={request} />
    </ScrollBody>
  );
}

export function ProRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useLatestProRequest();
  const { data: latestRequest } = query;
  const isPro = account.isPro || latestRequest?.state === 'approved';
  if (!isPro && (latestRequest === null || latestRequest?.state === 'rejected'))
    return <ProRequestForm rejectedRequest={latestRequest} />;
  return (
    <Screen title={t('proRequest.title')}>
      {isPro ? (
        <ScrollBody>
          <ProStatusCard status="approved" />
          <ReviewsToggle />
        </ScrollBody>
      ) : (
        <QueryView query={query}>{(request) => request && <PendingRequest request={request} />}</QueryView>
      )}
    </Screen>
  );
}
