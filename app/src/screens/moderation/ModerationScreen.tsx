import type { ModerationList } from '@shotline/core/moderation/decisions';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { QueueList } from '@/features/moderation/QueueList';
import { QueueSelector } from '@/features/moderation/QueueSelector';
import { useAccount } from '@/hooks/useAccount';
import { navigateBack } from '@/lib/navigation';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [queue, setQueue] = useState<ModerationList>('pro-requests');
  return (
    <Screen title={t('moderation.title')}>
      {account.role === 'moderator' ? (
        <>
          <QueueSelector value={queue} onChange={setQueue} />
          <QueueList key={queue} queue={queue} />
        </>
      ) : (
        <EmptyState
          icon={Shield}
          title={t('moderation.restrictedTitle')}
          message={t('moderation.restrictedMessage')}
          actions={[{ label: t('common.goBack'), onPress: navigateBack }]}
        />
      )}
    </Screen>
  );
}
