import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  className?: string;
}

/** A small status pill, such as Pending, Sold or PRO. */
export function Badge({ label, tone = 'info', icon, className }: BadgeProps): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={cn('max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5', backgroundClass, className)}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="micro" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
