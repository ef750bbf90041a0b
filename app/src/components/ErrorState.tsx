import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '@/lib/errors';
import { getErrorText } from '@/lib/errorText';
import { navigateBack } from '@/lib/navigation';
import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.notFoundTitle')}
      message={t('errors.not_found')}
      actions={[{ label: t('common.goBack'), onPress: navigateBack }]}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  if (hasStatus(error, 404)) return <NotFoundState />;
  return (
    <EmptyState
      icon={hasStatus(error, 0) ? CloudOff : CircleAlert}
      title={t('common.loadErrorTitle')}
      message={getErrorText(error)}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
