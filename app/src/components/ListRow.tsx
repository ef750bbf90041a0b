import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Never truncates the title, for a sentence that contains a name. */
  showsFullTitle?: boolean;
  /** Shown after the title, such as a Badge. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Only a link has a chevron. */
  role?: 'link' | 'button';
  className?: string;
}

export function ListRow({
  title,
  titleColor,
  showsFullTitle = false,
  titleAccessory,
  subtitle,
  leading,
  trailing,
  onPress,
  role = 'link',
  className,
}: ListRowProps): ReactNode {
  const { isLargeText } = useWindowLayout();
  const lineCount = isLargeText ? undefined : 2;
  const contentClasses = cn('min-h-11 flex-row items-center gap-3', isLargeText ? 'w-3/4 grow' : 'flex-1');
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            variant="strong"
            color={titleColor}
            numberOfLines={showsFullTitle ? undefined : lineCount}
            className="min-w-0 shrink"
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text variant="caption" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress && role === 'link' && !trailing && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return (
    <View className={cn('flex-row items-center gap-3', isLargeText && 'flex-wrap justify-end', className)}>
      {onPress ? (
        <Pressable role={role} onPress={() => onPress()} className={cn(contentClasses, 'active:opacity-70')}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
