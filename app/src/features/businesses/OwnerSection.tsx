import type { Business } from '@shotline/core/businesses/types';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { MemberRow } from '@/features/members/MemberRow';
import { ClaimSheet } from './ClaimSheet';

/** The owner of a business; without one, the member's claim or the action to make it. */
export function OwnerSection({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const [isClaiming, setIsClaiming] = useState(false);
  const { owner, ownClaim } = business;
  if (owner) {
    return (
      <Card className="py-3">
        <MemberRow member={owner} subtitle={t('centres.owner')} />
      </Card>
    );
  }
  if (ownClaim?.state === 'pending') return <Notice icon={Hourglass} text={t('centres.claim.pending')} />;
  const isRejected = ownClaim?.state === 'rejected';
  return (
    <>
      <Notice
        icon={isRejected ? undefined : BadgeCheck}
        tone={isRejected ? 'warning' : 'info'}
        text={
          isRejected
            ? t('centres.claim.rejected', { reason: ownClaim.reason ?? '' }).trim()
            : t('centres.claim.invitation')
        }
        actions={[
          {
            label: t('centres.claim.shortAction'),
            accessibilityLabel: t('centres.claim.action'),
            onPress: () => setIsClaiming(true),
          },
        ]}
      />
      {isClaiming && <ClaimSheet business={business} onClose={() => setIsClaiming(false)} />}
    </>
  );
}
