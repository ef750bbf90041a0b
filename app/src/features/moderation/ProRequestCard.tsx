import type { ProRequest } from '@shotline/core/moderation/proRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MemberRow } from '@/features/members/MemberRow';
import { CertificateDetails } from '@/features/pro/CertificateDetails';
import { DecisionButtons, type QueueCardProps } from './DecisionButtons';

export function ProRequestCard(props: QueueCardProps<ProRequest>): ReactNode {
  const { t } = useTranslation();
  const { item: request } = props;
  return (
    <Card>
      <MemberRow member={request.user} subtitle={t('moderation.requestsBadge')} />
      <CertificateDetails request={request} />
      <DecisionButtons
        {...props}
        approval={{ title: t('moderation.proApproveTitle', { name: request.user.displayName }) }}
        rejection={{ title: t('moderation.proRejectTitle') }}
      />
    </Card>
  );
}
