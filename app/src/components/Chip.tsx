import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isIconFilled?: boolean;
  tone?: Tone;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Without it the chip is a static fact. */
  onPress?(): void;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  isIconFilled,
  isSelected = false,
  tone = isSelected ? 'primary' : undefined,
  isDisabled = false,
  onPress,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = tone ? TONES[tone].color : 'text';
  const pill = (
    <View
      className={cn(
        'min-h-[34px] max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
        tone ? ['border-transparent', TONES[tone].backgroundClass] : 'border-border bg-surface',
        !onPress && 'my-1',
      )}
    >
      {icon && <Icon icon={icon} color={color} size={15} isFilled={isIconFilled} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn('min-w-11 max-w-full py-[5px] active:opacity-70', isDisabled && 'opacity-50')}
    >
      {pill}
    </Pressable>
  );
}

/** Wraps its chips, or with `isScrollable` scrolls them in one line between the screen's edges. */
export function ChipRow({
  isScrollable = false,
  className,
  children,
}: PropsWithChildren<{ isScrollable?: boolean; className?: string }>): ReactNode {
  if (!isScrollable)
    return <View className={cn('flex-row flex-wrap items-center gap-x-2', className)}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={cn('shrink-0 grow-0', className)}
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
