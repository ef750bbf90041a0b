import type { Report, ReportTargetType } from '@shotline/core/moderation/reports';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { getMemberName } from '@/features/members/memberText';
import { PhotoGallery } from '@/features/photos/PhotoGallery';
import { formatRelativeTime } from '@/lib/dateFormat';
import { DecisionButtons, type QueueCardProps } from './DecisionButtons';
import type { DecisionPrompt } from './DecisionSheet';

/** The targets that approval corrects in their editor instead of hiding. */
const EDITABLE_TARGET_ROUTES: Partial<Record<ReportTargetType, string>> = {
  site: '/sites',
  business: '/centres',
  species: '/species',
};

function getEditableTargetPath({ targetType, targetId, isTargetDeleted }: Report): string | null {
  const route = EDITABLE_TARGET_ROUTES[targetType];
  return route && !isTargetDeleted ? `${route}/${targetId}` : null;
}

export function ReportedContentView({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { title, text, stars, reply } = report.content;
  const targetPath = getEditableTargetPath(report);
  return (
    <View className="overflow-hidden rounded-input border border-border bg-background">
      <PhotoGallery key={report.id} photos={report.photos} />
      <View className="gap-2 p-3">
        <View className="flex-row flex-wrap gap-2">
          <Badge label={t(`moderation.targetTypes.${report.targetType}`)} />
          {stars !== undefined && <Badge tone="warning" icon={Star} label={t('moderation.stars', { count: stars })} />}
          {report.isTargetDeleted && <Badge tone="warning" label={t('moderation.targetDeleted')} />}
        </View>
        {title && report.targetType !== 'user' ? (
          <ListRow title={title} onPress={targetPath ? () => router.push(targetPath) : undefined} />
        ) : null}
        {text ? <Text selectable>{text}</Text> : null}
        {reply ? <Text color="textMuted">{t('moderation.reply', { text: reply })}</Text> : null}
        {report.author && <MemberRow member={report.author} />}
      </View>
    </View>
  );
}

export function ReportCard({ item: report, onPrompt }: QueueCardProps<Report>): ReactNode {
  const { t } = useTranslation();
  const editablePath = getEditableTargetPath(report);

  function getApprovalText(): { title: string; label: string } {
    if (report.isTargetDeleted) return { title: t('moderation.closeTitle'), label: t('moderation.closeReport') };
    if (editablePath) return { title: t('moderation.closeTitle'), label: t('moderation.editAndClose') };
    if (report.targetType !== 'user') return { title: t('moderation.hideTitle'), label: t('moderation.hide') };
    return {
      title: t('moderation.suspendTitle', { name: getMemberName(report.author) }),
      label: t('moderation.suspend'),
    };
  }

  function promptDecision(prompt: DecisionPrompt): void {
    if (!prompt.isApproved || !editablePath) return onPrompt(prompt);
    router.push(`${editablePath}/edit`);
    onPrompt({ ...prompt, confirmLabel: t('moderation.closeReport') });
  }

  return (
    <Card>
      <MemberRow
        member={report.reporter}
        subtitle={t('moderation.reportedAt', { time: formatRelativeTime(report.createdAt) })}
      />
      <Notice tone="warning" icon={Flag} text={report.reason} />
      <ReportedContentView report={report} />
      <DecisionButtons
        item={report}
        onPrompt={promptDecision}
        approval={getApprovalText()}
        rejection={{ title: t('moderation.dismissTitle'), label: t('moderation.dismiss') }}
      />
    </Card>
  );
}
