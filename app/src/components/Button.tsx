import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { cn } from '@/lib/classNames';
import { MAX_FONT_SCALES, type ColorName } from '@/theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primaryText',
  ghost: 'primaryText',
  danger: 'error',
} satisfies Record<string, ColorName>;

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-button border py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'border-primary bg-primary',
        secondary: 'border-border bg-surface',
        ghost: 'border-transparent',
        danger: 'border-transparent bg-error-container',
      },
      size: { small: 'min-h-11 px-3', large: 'min-h-[50px] px-4' },
    },
  },
);

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'large';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontScale?: number;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontScale = MAX_FONT_SCALES.body,
  className,
}: ButtonProps): ReactNode {
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(getButtonClasses({ variant, size }), isDisabled && 'opacity-50', className)}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} maxFontSizeMultiplier={maxFontScale} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
