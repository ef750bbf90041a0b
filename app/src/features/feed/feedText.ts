import type { DiveBuddy } from '@shotline/core/dives/types';
import type { Post } from '@shotline/core/feed/posts';
import { t } from 'i18next';
import { getShortName } from '@/features/members/memberText';
import { formatRelativeTime } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';

/** "with Kenji and you", from the accepted buddies; null without any. */
export function describeBuddies(buddies: DiveBuddy[], viewerId: string): string | null {
  const members = buddies.filter(({ state }) => state === 'accepted').map(({ user }) => user);
  const names = members.filter(({ id }) => id !== viewerId).map(getShortName);
  if (names.length < members.length) names.push(t('feed.you'));
  const [first, second] = names;
  if (names.length > 2) return t('feed.withMany', { first, count: names.length - 1 });
  if (names.length === 2) return t('feed.withTwo', { first, second });
  return names.length === 1 ? t('feed.withOne', { first }) : null;
}

/** The post's age, and its audience unless it is public. */
export function describePost({ createdAt, visibility, isHidden }: Post): string {
  const audience = visibility !== 'public' && t(`posts.visibilities.${visibility}`);
  return joinDetails([formatRelativeTime(createdAt), isHidden ? t('feed.hidden') : audience]);
}
