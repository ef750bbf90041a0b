import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconCircle icon={icon} size={72} />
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
