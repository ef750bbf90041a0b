import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  /** A false entry is omitted. */
  buttons: (ButtonProps | false)[];
  size?: ButtonProps['size'];
  className?: string;
}

/** One or two buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ buttons, size, className }: ButtonRowProps): ReactNode {
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {buttons.map(
        (button, index) =>
          button && (
            <Button
              key={index}
              size={size}
              {...button}
              className={cn('min-w-[47%] shrink grow px-2', button.className)}
            />
          ),
      )}
    </View>
  );
}
