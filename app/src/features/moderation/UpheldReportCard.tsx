import type { UpheldReport } from '@shotline/core/moderation/reports';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { getMemberName } from '@/features/members/memberText';
import { formatRelativeTime } from '@/lib/dateFormat';
import type { QueueCardProps } from './DecisionButtons';
import { ReportedContentView } from './ReportCard';

export function UpheldReportCard({ item: report, onPrompt }: QueueCardProps<UpheldReport>): ReactNode {
  const { t } = useTranslation();
  const isSuspension = report.targetType === 'user';
  const time = formatRelativeTime(report.upheldAt);
  const label = t('moderation.restore');
  const title = isSuspension
    ? t('moderation.restoreMemberTitle', { name: getMemberName(report.author) })
    : t('moderation.restoreTitle');
  return (
    <Card>
      <MemberRow
        member={report.moderator}
        subtitle={t(isSuspension ? 'moderation.suspendedAt' : 'moderation.hiddenAt', { time })}
      />
      {report.note ? <Text color="textMuted">{t('moderation.savedNote', { text: report.note })}</Text> : null}
      <Notice tone="warning" icon={Flag} text={report.reason} />
      <ReportedContentView report={report} />
      <Button
        label={label}
        size="small"
        variant="secondary"
        onPress={() => onPrompt({ itemId: report.id, isApproved: true, title, confirmLabel: label })}
      />
    </Card>
  );
}
