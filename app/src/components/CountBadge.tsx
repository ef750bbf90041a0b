import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread or active-filter count. Renders nothing for 0. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View className={cn('min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5', className)}>
      <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
