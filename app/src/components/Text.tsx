import { cva, type VariantProps } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';
import { MAX_FONT_SCALES, type ColorName } from '@/theme/tokens';

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'font-bold text-2xl',
      title: 'font-bold text-xl',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'font-normal text-base',
      label: 'font-semibold text-sm',
      caption: 'font-normal text-sm',
      micro: 'font-semibold text-xs',
    },
  },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses> & { color?: ColorName };

/** A caption is muted unless `color` is given. */
export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'caption' ? 'textMuted' : 'text',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      className={cn(getTextClasses({ variant }), className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'title' ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.body
      }
      {...props}
    />
  );
});
