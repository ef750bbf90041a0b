import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** The first is the primary action. */
  actions?: ButtonProps[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps): ReactNode {
  // In a short window the full-size layout would put the actions under a Fab.
  const { isShort } = useWindowLayout();
  return (
    <View className={cn('items-center gap-2 px-6', isShort ? 'py-7' : 'py-10')}>
      <IconCircle icon={icon} size={isShort ? 52 : 72} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mb-2 text-center">
        {message}
      </Text>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          className="min-w-[200px]"
          {...action}
        />
      ))}
    </View>
  );
}
