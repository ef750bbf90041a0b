import type { SiteSuggestion } from '@shotline/core/sites/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { SiteRow } from '@/features/sites/SiteRow';
import { SuggestionChanges } from '@/features/sites/SuggestionChanges';
import { formatRelativeTime } from '@/lib/dateFormat';
import { DecisionButtons, type QueueCardProps } from './DecisionButtons';

export function SuggestionCard(props: QueueCardProps<SiteSuggestion>): ReactNode {
  const { t } = useTranslation();
  const { author, site, comment, createdAt } = props.item;
  return (
    <Card>
      <MemberRow member={author} subtitle={t('moderation.suggestedAt', { time: formatRelativeTime(createdAt) })} />
      <SiteRow site={site} />
      {comment ? <Text selectable>{comment}</Text> : null}
      <SuggestionChanges suggestion={props.item} />
      <DecisionButtons
        {...props}
        approval={{ title: t('moderation.suggestionApproveTitle') }}
        rejection={{ title: t('moderation.suggestionRejectTitle') }}
      />
    </Card>
  );
}
