import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useSaveAccount } from '@/features/members/useSaveAccount';
import { useAccount } from '@/hooks/useAccount';

/** A PRO's optimistic `reviewsEnabled` switch, and the link to their reviews. */
export function ReviewsToggle(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const saveAccount = useSaveAccount();
  const mutation = useMutation({
    mutationFn: (reviewsEnabled: boolean) => saveAccount({ reviewsEnabled }),
    scope: { id: 'reviews-enabled' },
  });
  return (
    <Card title={t('proRequest.reviews')}>
      <SwitchRow
        label={t('proRequest.allowReviews')}
        description={t('proRequest.allowReviewsDescription')}
        value={mutation.isPending ? mutation.variables : account.reviewsEnabled}
        onChange={(reviewsEnabled) => mutation.mutate(reviewsEnabled)}
      />
      <ListRow
        title={t('proRequest.readReviews')}
        leading={<IconCircle icon={Star} />}
        className="border-t border-border pt-3"
        onPress={() => router.push(`/reviews/pro/${account.id}`)}
      />
    </Card>
  );
}
