import type { FollowListName, MemberProfile } from '@shotline/core/members/types';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useOpenConversation } from '@/features/chat/useOpenConversation';
import { Avatar } from '@/features/members/Avatar';
import { describeMember } from '@/features/members/memberText';
import { ProBadge } from '@/features/members/ProBadge';
import { useRelationshipAction, useSetFollowing } from '@/features/members/useRelationships';
import { formatRating } from '@/features/reviews/ratingText';
import { joinDetails } from '@/lib/textFormat';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 20;

function FollowCount({
  userId,
  listName,
  count,
}: {
  userId: string;
  listName: FollowListName;
  count: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/members/${userId}/${listName}`)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <Text color="textMuted">
        <Text variant="strong">{count}</Text> {t(`profile.${listName}Count`, { count })}
      </Text>
    </Pressable>
  );
}

function ContactActions({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const setFollowing = useSetFollowing(profile.id);
  const applyAction = useRelationshipAction();
  const openConversation = useOpenConversation();
  if (profile.isBlocked) {
    const unblockAction = { label: t('members.unblock.label'), onPress: (): void => applyAction('unblock', profile) };
    return <Notice tone="warning" icon={Ban} text={t('profile.blockedNotice')} actions={[unblockAction]} />;
  }
  if (!profile.canContact) return null;
  return (
    <ButtonRow
      size="small"
      buttons={[
        {
          variant: profile.isFollowing ? 'secondary' : 'primary',
          icon: profile.isFollowing ? UserRoundCheck : UserRoundPlus,
          label: t(profile.isFollowing ? 'profile.following' : 'profile.follow'),
          onPress: () => setFollowing(!profile.isFollowing),
        },
        {
          variant: 'secondary',
          icon: MessageCircle,
          label: t('profile.message'),
          isLoading: openConversation.isPending,
          onPress: () => openConversation.mutate({ userId: profile.id }),
        },
      ]}
    />
  );
}

export function ProfileCard({ profile, isOwn }: { profile: MemberProfile; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      <View className="mb-2 flex-row items-center gap-3">
        <Avatar member={profile} size={72} />
        <View className="flex-1 gap-1">
          <Text
            role="heading"
            aria-level={2}
            variant={profile.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {profile.displayName}
          </Text>
          <Text variant="caption">{describeMember(profile)}</Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {profile.isPro && <ProBadge />}
            {profile.reviewsEnabled && profile.ratingCount > 0 && (
              <Badge tone="warning" icon={Star} label={formatRating(profile)} />
            )}
            {profile.isFollower && <Badge label={t('profile.followsYou')} />}
          </View>
        </View>
      </View>
      <Text variant="caption">
        {joinDetails([
          t('profile.memberSince', { date: format(profile.createdAt, 'MMM yyyy') }),
          profile.priorDiveCount > 0 && t('profile.priorDives', { count: profile.priorDiveCount }),
        ])}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <FollowCount userId={profile.id} listName="followers" count={profile.followerCount} />
        <FollowCount userId={profile.id} listName="following" count={profile.followingCount} />
      </View>
      {isOwn ? (
        <Button
          size="small"
          variant="secondary"
          icon={Pencil}
          label={t('profile.edit')}
          onPress={() => router.push('/profile/edit')}
        />
      ) : (
        <ContactActions profile={profile} />
      )}
    </Card>
  );
}
