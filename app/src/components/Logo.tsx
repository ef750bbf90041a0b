import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoImage from '../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  return <Image source={logoImage} accessibilityLabel={t('common.appName')} style={{ width: size, height: size }} />;
}
