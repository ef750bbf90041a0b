import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useBackHandler } from '@/hooks/useBackHandler';

/** Returns to the previous step of the same screen, also on the Android back button. */
export function StepBackButton({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />;
}
