import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Icon, type IconComponent } from './Icon';
import { TONES, type Tone } from './tones';

/** A decorative icon on a tinted disc. */
export function IconCircle({
  icon,
  size = 40,
  tone = 'info',
}: {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <View
      style={{ width: size, height: size }}
      className={cn('items-center justify-center rounded-full', TONES[tone].backgroundClass)}
    >
      <Icon icon={icon} color={TONES[tone].color} size={size / 2} />
    </View>
  );
}
