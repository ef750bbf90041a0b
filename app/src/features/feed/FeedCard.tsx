import { getFeedItemTarget, type FeedItem } from '@shotline/core/feed/types';
import type { Photo } from '@shotline/core/media/photos';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { cn } from '@/lib/classNames';
import { ReactionBar } from './ReactionBar';

interface FeedCardProps {
  item: FeedItem;
  subtitle: string;
  actions: MenuAction[];
  text: string;
  /** Shown in place of the cover when the item has no photo. */
  coverFallback?: ReactNode;
}

function CoverPhoto({ photo, photoCount }: { photo: Photo; photoCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PhotoImage storageKey={photo.storageKey} size="medium" className="aspect-[4/3] w-full" />
      {photoCount > 1 && (
        <Badge
          tone="inverse"
          icon={Images}
          label={t('feed.photoCount', { count: photoCount })}
          className="absolute bottom-3 right-3"
        />
      )}
    </>
  );
}

/** The full-width layout of a feed item. `children` go between the cover and the text. */
export function FeedCard({
  item,
  subtitle,
  actions,
  text,
  coverFallback,
  children,
}: PropsWithChildren<FeedCardProps>): ReactNode {
  const { t } = useTranslation();
  const { id, owner, photos } = item.kind === 'dive' ? item.dive : item.post;
  const [coverPhoto] = photos;
  const cover = coverPhoto ? <CoverPhoto photo={coverPhoto} photoCount={photos.length} /> : coverFallback;
  const openDetail = (): void => router.push(`/${item.kind}s/${id}`);
  return (
    <View
      role="article"
      aria-label={t(`feed.itemLabels.${item.kind}`, { name: owner.displayName })}
      className="border-b border-border bg-surface"
    >
      <MemberRow
        member={owner}
        subtitle={subtitle}
        className="py-2.5 pl-4 pr-1.5"
        trailing={<ActionMenu key={id} variant="ghost" actions={actions} />}
      />
      {cover ? (
        <Pressable
          role="link"
          aria-label={coverPhoto && t(`feed.openLabels.${item.kind}`)}
          onPress={openDetail}
          className="active:opacity-80"
        >
          {cover}
        </Pressable>
      ) : null}
      <View className={cn('gap-1 px-4 pb-2', cover ? 'pt-2' : 'pt-0')}>
        {children}
        {text !== '' && (
          <Pressable role="link" hitSlop={12} onPress={openDetail} className="py-0.5 active:opacity-70">
            <Text numberOfLines={cover ? 3 : 8}>{text}</Text>
          </Pressable>
        )}
        <ReactionBar target={getFeedItemTarget(item)} reactions={item} onOpenComments={openDetail} />
      </View>
    </View>
  );
}
