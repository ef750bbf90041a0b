import type { Conversation } from '@shotline/core/chat/types';
import type { Photo } from '@shotline/core/media/photos';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { describeEvent, formatMessageDay } from './chatText';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble } from './MessageBubble';
import { OfferCard } from './OfferCard';
import type { ThreadMessage, ThreadRow } from './threadRows';

interface MessageRowProps {
  row: ThreadRow;
  conversation: Conversation;
  onCounter(): void;
  onOpenPhoto(photo: Photo): void;
  onOpenMenu(message: ThreadMessage): void;
}

function MessageContent({ row, conversation, onCounter, onOpenPhoto, onOpenMenu }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { message } = row;
  const { offer, event, isHidden } = message;
  const isOwn = message.senderId === useAccount().id;
  if (event || isHidden) {
    return (
      <Text variant="caption" className="px-4 py-0.5 text-center">
        {event ? describeEvent(event, conversation, isOwn) : t('chat.hiddenMessage')}
      </Text>
    );
  }
  if (offer) return <OfferCard offer={offer} conversation={conversation} isOwn={isOwn} onCounter={onCounter} />;
  const hasMenu = !isOwn || message.text !== null;
  return (
    <MessageBubble
      row={row}
      isOwn={isOwn}
      onOpenPhoto={onOpenPhoto}
      onOpenMenu={hasMenu ? () => onOpenMenu(message) : undefined}
    />
  );
}

/** The day separator is part of the row, so that loading an older page moves no visible list item. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { message, entry, startsDay } = props.row;
  return (
    <View role="article" className="px-4 py-1">
      {startsDay && (
        <Text variant="caption" className="pb-2 pt-2.5 text-center">
          {formatMessageDay(message.sentAt)}
        </Text>
      )}
      <MessageContent {...props} />
      {entry && <DeliveryFailure entry={entry} />}
    </View>
  );
});
