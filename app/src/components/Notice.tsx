import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

interface NoticeProps {
  text: string;
  tone?: 'info' | 'warning' | 'success' | 'error';
  icon?: IconComponent;
  actions?: ButtonProps[];
}

/** An inline message with optional actions. */
export function Notice({
  text,
  tone = 'info',
  icon = tone === 'info' ? Info : CircleAlert,
  actions = [],
}: NoticeProps): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={cn('flex-row flex-wrap items-center justify-end gap-2 rounded-card px-4 py-3', backgroundClass)}
    >
      <View className="min-w-[170px] flex-1 flex-row items-center gap-3">
        <Icon icon={icon} color={color} />
        <Text variant="caption" color={tone === 'info' ? 'text' : color} className="flex-1">
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View className="max-w-full flex-row flex-wrap justify-end gap-2">
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
