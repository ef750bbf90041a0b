import type { Conversation } from '@shotline/core/chat/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Text } from '@/components/Text';
import { ListingCover } from '@/features/listings/ListingCover';
import { Avatar } from '@/features/members/Avatar';
import { getMemberName } from '@/features/members/memberText';
import { useAccount } from '@/hooks/useAccount';
import { useLocalCollection } from '@/hooks/useSyncEngine';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { formatRelativeTime } from '@/lib/dateFormat';
import { listMessageEntries } from '@/sync/chat/messageOutbox';
import { describeMessage } from './chatText';

function ConversationPicture({ conversation: { listing, otherMember } }: { conversation: Conversation }): ReactNode {
  if (!listing) return <Avatar member={otherMember} size={52} />;
  return (
    <View>
      <ListingCover listing={listing} className="size-[52px] rounded-input" />
      <View className="absolute -bottom-1.5 -right-1.5 rounded-full border-2 border-surface">
        <Avatar member={otherMember} size={24} />
      </View>
    </View>
  );
}

/** A link to the thread, with its latest stored or queued message. */
export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id, kind, listing, otherMember, unreadCount } = conversation;
  const entry = listMessageEntries(useLocalCollection('outbox'), id).at(-1);
  const message = entry?.state === 'pending' ? entry.payload : conversation.lastMessage;
  const hasUnread = unreadCount > 0;
  const lineClasses = useWindowLayout().isLargeText ? 'items-start' : 'flex-row items-center gap-1.5';
  return (
    <Card onPress={() => router.push(`/conversations/${id}`)} className="flex-row items-center gap-3.5 py-3">
      <ConversationPicture conversation={conversation} />
      <View className="flex-1 gap-1">
        <View className={lineClasses}>
          <Text variant="strong" numberOfLines={1} className="max-w-full shrink grow">
            {getMemberName(otherMember)}
          </Text>
          <Text variant="caption" className="shrink-0">
            {formatRelativeTime(message?.sentAt ?? conversation.lastMessageAt)}
          </Text>
        </View>
        <View className={lineClasses}>
          <Badge label={t(`chat.kinds.${kind}`)} tone={listing ? 'info' : 'success'} />
          {listing && (
            <Text variant="caption" color="text" numberOfLines={1} className="max-w-full shrink">
              {listing.title}
            </Text>
          )}
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <Text variant={hasUnread ? 'label' : 'caption'} numberOfLines={1} className="flex-1">
            {message ? describeMessage(message, conversation, message.senderId === account.id) : t('chat.noMessages')}
          </Text>
          {entry && <Badge label={t(`chat.delivery.${entry.state}`)} tone={entry.error ? 'error' : 'warning'} />}
          {hasUnread && (
            <View role="img" aria-label={t('chat.unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
