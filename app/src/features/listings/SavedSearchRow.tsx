import type { SavedSearch } from '@shotline/core/listings/schemas';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/lib/textFormat';
import { confirmAction } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { describeFilters } from './listingText';
import { useDeleteSearchMutation } from './useSavedGear';

export function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useDeleteSearchMutation();
  const [title = t('market.filters.none'), ...details] = describeFilters(savedSearch.filters, useUnitSystem());

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('savedGear.removeSearchTitle'),
      message: t('savedGear.removeSearchMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(savedSearch.id);
  }

  return (
    <Card className="py-3 pr-2">
      <ListRow
        title={title}
        subtitle={joinDetails(details)}
        leading={<IconCircle icon={Search} />}
        trailing={
          <IconButton
            icon={Trash}
            variant="ghost"
            color="textMuted"
            label={t('savedGear.unsave', { title })}
            onPress={() => void confirmRemoval()}
          />
        }
        onPress={() => router.push(`/listings/searches/${savedSearch.id}`)}
      />
    </Card>
  );
}
