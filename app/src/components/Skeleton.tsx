import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Card } from './Card';

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 4, className }: { rowCount?: number; className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={cn('gap-3', className)}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index} className="flex-row items-center">
          <View className="h-12 w-12 rounded-input bg-primary-container" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/3 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-primary-container" />
          </View>
        </Card>
      ))}
    </View>
  );
}
