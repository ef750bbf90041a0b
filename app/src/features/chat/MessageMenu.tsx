import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ActionMenu';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAppServices';
import { showErrorToast } from '@/stores/feedbackStore';
import type { ThreadMessage } from './threadRows';

export function MessageMenu({ message, onClose }: { message: ThreadMessage; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { shareProvider } = useAdapters();
  const { id, text, senderId } = message;
  return (
    <ActionSheet
      title={t('chat.messageOptions')}
      onClose={onClose}
      actions={[
        text !== null && {
          label: t('chat.shareText'),
          icon: Share,
          onPress: () => void shareProvider.shareText(text).catch(showErrorToast),
        },
        senderId !== account.id && createReportAction('message', id),
      ]}
    />
  );
}
