import { FlashList } from '@shopify/flash-list';
import type { Conversation, Message } from '@shotline/core/chat/types';
import type { Photo } from '@shotline/core/media/photos';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScrollBody } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import type { ThreadMessage, ThreadRow } from './threadRows';
import { useThread } from './useThread';
import { useThreadScroll } from './useThreadScroll';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function getRowType({ message }: ThreadRow): string {
  if (message.event) return 'event';
  if (message.offer) return 'offer';
  return message.photos.length > 0 ? 'photo' : 'text';
}

function OlderMessagesButton({ query }: { query: PagedQuery<Message> }): ReactNode {
  const { t } = useTranslation();
  if (query.data && !query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={t('chat.showOlder')}
      isLoading={query.isFetching}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** The thread, anchored to its newest message. Older pages load towards the top. */
export function MessageList({ conversation, onCounter }: { conversation: Conversation; onCounter(): void }): ReactNode {
  const { t } = useTranslation();
  const { query, rows } = useThread(conversation);
  const { listRef, isNearEnd, handleScroll, scrollToEnd } = useThreadScroll(rows);
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);
  const [menuMessage, setMenuMessage] = useState<ThreadMessage | null>(null);

  if (rows.length === 0) {
    return (
      <ScrollBody className="grow justify-center">
        <EmptyState
          icon={MessageCircle}
          title={t('chat.noMessages')}
          message={conversation.otherMember ? t(`chat.threadPrompts.${conversation.kind}`) : ''}
        />
      </ScrollBody>
    );
  }
  if (!query.data && !query.isFetched) return <Skeleton className="p-4" />;
  return (
    // The keyboard and a growing composer shrink the list, which would cover its newest message.
    <View role="log" aria-label={t('chat.messages')} className="flex-1" onLayout={() => isNearEnd && scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.message.id}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            conversation={conversation}
            onCounter={onCounter}
            onOpenPhoto={setOpenPhoto}
            onOpenMenu={setMenuMessage}
          />
        )}
        ListHeaderComponent={<OlderMessagesButton query={query} />}
        ListFooterComponent={<View className="h-2" />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {!isNearEnd && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.showLatest')}
          onPress={scrollToEnd}
          className="absolute bottom-3 right-4"
        />
      )}
      {openPhoto && <PhotoViewer photos={[openPhoto]} onClose={() => setOpenPhoto(null)} />}
      {menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />}
    </View>
  );
}
