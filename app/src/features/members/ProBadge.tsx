import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="primary" icon={BadgeCheck} label={t('common.pro')} />;
}
