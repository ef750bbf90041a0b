import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
import { FactTable } from './FactTable';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Statistic {
  label: string;
  value: string;
  icon: IconComponent;
}

/** The three-figure statistics card. Each figure is a group named "<label>: <value>". */
export function StatRow({ statistics }: { statistics: Statistic[] }): ReactNode {
  const { isNarrow, isLargeText } = useWindowLayout();
  if (isLargeText) return <FactTable facts={statistics} />;
  return (
    <View className="flex-row rounded-card border border-border bg-surface">
      {statistics.map(({ label, value, icon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('flex-1 items-center gap-0.5 border-border px-1 py-3', index > 0 && 'border-l')}
        >
          <IconCircle icon={icon} size={30} />
          <Text variant="title" className={cn('text-center', isNarrow && 'text-lg')}>
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
