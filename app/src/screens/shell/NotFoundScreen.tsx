import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotFoundState />
    </Screen>
  );
}
