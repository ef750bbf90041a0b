import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { cn } from '@/lib/classNames';
import type { ColorName } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconComponent } from './Icon';

const VARIANT_CLASSES = { outline: 'border border-border bg-surface', primary: 'bg-primary', ghost: '' };

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isFilled,
  isDisabled = false,
  badgeCount = 0,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
