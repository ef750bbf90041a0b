import type { ListingStatus } from '@shotline/core/listings/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

interface ListingStatusBadgeProps {
  status: ListingStatus;
  /** The listing is reserved for or sold to the signed-in member. */
  isForViewer?: boolean;
  className?: string;
}

/** Renders nothing for an available listing. */
export function ListingStatusBadge({ status, isForViewer = false, className }: ListingStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'available') return null;
  return (
    <Badge
      tone={status === 'reserved' ? 'warning' : 'inverse'}
      label={
        isForViewer && status !== 'removed' ? t(`listing.viewerStatuses.${status}`) : t(`listing.statuses.${status}`)
      }
      className={className}
    />
  );
}
