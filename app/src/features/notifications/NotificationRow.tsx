import type { Notification, NotificationType } from '@shotline/core/notifications/types';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { Avatar } from '@/features/members/Avatar';
import { formatRelativeTime } from '@/lib/dateFormat';
import { getNotificationPath, getNotificationText } from './notificationContent';

const TYPE_ICONS: Record<NotificationType, { icon: IconComponent; tone: Tone }> = {
  buddy_tag: { icon: Users, tone: 'info' },
  buddy_tag_accepted: { icon: UserCheck, tone: 'success' },
  follow: { icon: UserPlus, tone: 'info' },
  like: { icon: Heart, tone: 'error' },
  comment: { icon: MessageCircle, tone: 'info' },
  message: { icon: Send, tone: 'info' },
  price_drop: { icon: TrendingDown, tone: 'success' },
  saved_search_match: { icon: Search, tone: 'info' },
  site_suggestion: { icon: MapPin, tone: 'info' },
  site_suggestion_accepted: { icon: MapPin, tone: 'success' },
  site_suggestion_rejected: { icon: MapPin, tone: 'warning' },
  review: { icon: Star, tone: 'warning' },
  review_reply: { icon: Reply, tone: 'info' },
  pro_approved: { icon: BadgeCheck, tone: 'success' },
  pro_rejected: { icon: BadgeX, tone: 'warning' },
  business_claim_approved: { icon: Store, tone: 'success' },
  business_claim_rejected: { icon: Store, tone: 'warning' },
};

function NotificationIcon({ notification: { type, actor } }: { notification: Notification }): ReactNode {
  if (!actor) return <IconCircle {...TYPE_ICONS[type]} size={44} />;
  return (
    <View>
      <Avatar member={actor} size={44} />
      <View className="absolute -bottom-2 -right-3 rounded-full border-2 border-surface">
        <IconCircle {...TYPE_ICONS[type]} size={22} />
      </View>
    </View>
  );
}

export function NotificationRow({ notification, isNew }: { notification: Notification; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const quotedText = notification.details.excerpt ?? notification.details.reason;
  return (
    <Card onPress={() => router.push(getNotificationPath(notification))} className="flex-row items-start gap-5 py-3.5">
      <NotificationIcon notification={notification} />
      <View className="flex-1 gap-0.5">
        <Text variant={isNew ? 'strong' : 'body'}>{getNotificationText(notification)}</Text>
        {quotedText ? (
          <Text color="textMuted" numberOfLines={3}>
            {quotedText}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <Text variant="caption">{formatRelativeTime(notification.createdAt)}</Text>
          {isNew && <Badge tone="primary" label={t('notifications.new')} />}
        </View>
      </View>
    </Card>
  );
}
