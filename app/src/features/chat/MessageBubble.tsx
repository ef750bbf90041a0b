import type { Photo } from '@shotline/core/media/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '@/components/Text';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { cn } from '@/lib/classNames';
import { joinDetails } from '@/lib/textFormat';
import type { ColorName } from '@/theme/tokens';
import { formatMessageTime } from './chatText';
import type { ThreadRow } from './threadRows';

const PHOTO_WIDTH = 220;
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 2;

const APPEARANCES = {
  received: { classes: 'border-border bg-surface', textColor: 'text', statusColor: 'textMuted' },
  sent: { classes: 'border-primary bg-primary', textColor: 'onPrimary', statusColor: 'onPrimary' },
  pending: { classes: 'border-border bg-primary-container', textColor: 'text', statusColor: 'textMuted' },
  failed: { classes: 'border-error bg-error-container', textColor: 'text', statusColor: 'error' },
} satisfies Record<string, { classes: string; textColor: ColorName; statusColor: ColorName }>;

interface MessageBubbleProps {
  row: ThreadRow;
  isOwn: boolean;
  onOpenPhoto(photo: Photo): void;
  onOpenMenu?(): void;
}

function getAspectRatio({ width, height }: Photo): number {
  return Math.min(MAX_PHOTO_ASPECT_RATIO, Math.max(MIN_PHOTO_ASPECT_RATIO, width / height));
}

/** A press opens the photo, or the menu of a text. A long press always opens the menu. */
export function MessageBubble({
  row: { message, entry },
  isOwn,
  onOpenPhoto,
  onOpenMenu,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const [photo] = message.photos;
  const { classes, textColor, statusColor } = APPEARANCES[entry?.state ?? (isOwn ? 'sent' : 'received')];
  const statusText = entry
    ? t(`chat.delivery.${entry.state}`)
    : joinDetails([formatMessageTime(message.sentAt), isOwn && t(`chat.delivery.${message.readAt ? 'read' : 'sent'}`)]);
  return (
    <Pressable
      role="button"
      accessibilityActions={onOpenMenu && [{ name: 'longpress', label: t('chat.messageOptions') }]}
      onAccessibilityAction={onOpenMenu}
      onPress={() => (photo ? onOpenPhoto(photo) : onOpenMenu?.())}
      onLongPress={onOpenMenu}
      className={cn(
        'max-w-[80%] rounded-[18px] border p-1 active:opacity-70',
        isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md',
        classes,
      )}
    >
      {photo && (
        <PhotoImage
          storageKey={photo.storageKey}
          accessibilityLabel={t('chat.photo')}
          className="rounded-input"
          style={{ width: PHOTO_WIDTH, height: PHOTO_WIDTH / getAspectRatio(photo) }}
        />
      )}
      {message.text !== null && (
        <Text color={textColor} className="px-2.5 pt-1" style={photo && { maxWidth: PHOTO_WIDTH }}>
          {message.text}
        </Text>
      )}
      <Text variant="micro" color={statusColor} className="self-end px-2.5 pb-1 pt-0.5 font-normal">
        {statusText}
      </Text>
    </Pressable>
  );
}
