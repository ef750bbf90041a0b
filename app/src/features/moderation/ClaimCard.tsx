import type { BusinessClaim } from '@shotline/core/businesses/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { BusinessRow } from '@/features/businesses/BusinessRow';
import { MemberRow } from '@/features/members/MemberRow';
import { formatRelativeTime } from '@/lib/dateFormat';
import { DecisionButtons, type QueueCardProps } from './DecisionButtons';

export function ClaimCard(props: QueueCardProps<BusinessClaim>): ReactNode {
  const { t } = useTranslation();
  const { user, business, note, createdAt } = props.item;
  return (
    <Card>
      <MemberRow member={user} subtitle={t('moderation.claimedAt', { time: formatRelativeTime(createdAt) })} />
      <BusinessRow business={business} />
      {note ? <Text selectable>{note}</Text> : null}
      <DecisionButtons
        {...props}
        approval={{ title: t('moderation.claimApproveTitle', { name: user.displayName }) }}
        rejection={{ title: t('moderation.claimRejectTitle') }}
      />
    </Card>
  );
}
