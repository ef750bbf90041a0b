import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';

const STATUS_ICONS = {
  none: { icon: BadgeCheck, tone: 'info' },
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: BadgeX, tone: 'error' },
} as const;

export function ProStatusCard({
  status,
  children,
}: PropsWithChildren<{ status: keyof typeof STATUS_ICONS }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <IconCircle {...STATUS_ICONS[status]} size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`proRequest.statuses.${status}.title`)}
          </Text>
          <Text variant="caption">{t(`proRequest.statuses.${status}.message`)}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
