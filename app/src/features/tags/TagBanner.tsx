import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useLogbook } from '@/features/dives/useLogbook';
import { Avatar } from '@/features/members/Avatar';

/** Links to the tag inbox. Renders nothing when the inbox is empty. */
export function TagBanner(): ReactNode {
  const { t } = useTranslation();
  const { inboxTags } = useLogbook();
  const latestTagger = inboxTags.at(-1)?.dive.owner;
  if (!latestTagger) return null;
  const count = inboxTags.length;
  const taggerCount = new Set(inboxTags.map((tag) => tag.dive.ownerId)).size;
  return (
    <ListRow
      className="rounded-card bg-primary-container px-4 py-2.5"
      leading={<Avatar member={latestTagger} />}
      showsFullTitle
      title={
        taggerCount === 1
          ? t('tags.banner', { name: latestTagger.displayName, count })
          : t('tags.groupBanner', { taggerCount, diveCount: count })
      }
      subtitle={t('tags.bannerHint', { count })}
      onPress={() => router.push('/tags')}
    />
  );
}
