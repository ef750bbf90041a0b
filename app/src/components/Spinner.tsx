import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { ColorName } from '@/theme/tokens';

export function Spinner({ color = 'primaryText' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
