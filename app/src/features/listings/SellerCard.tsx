import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MemberRow } from '@/features/members/MemberRow';
import type { ListingView } from './useListingView';

export function SellerCard({ listing: { seller, sellerProfile } }: { listing: ListingView }): ReactNode {
  const { t } = useTranslation();
  const { memberSince, sharedDiveCount = 0 } = sellerProfile ?? {};
  const subtitleLines = [
    sharedDiveCount > 0 && t('listing.sharedDiveCount', { count: sharedDiveCount }),
    memberSince && t('listing.memberSince', { month: format(memberSince, 'MMM yyyy') }),
  ];
  return (
    <Card className="py-3">
      <MemberRow member={seller} subtitle={subtitleLines.filter(Boolean).join('\n')} />
    </Card>
  );
}
