import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { SectionHeading } from './SectionHeading';

interface CardProps {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** Makes the whole card a link. It must then contain no other control. */
  onPress?(): void;
  className?: string;
}

export function Card({ title, accessory, onPress, className, children }: PropsWithChildren<CardProps>): ReactNode {
  const cardClasses = cn('gap-3 rounded-card border border-border bg-surface p-4', className);
  const content = (
    <>
      {title !== undefined && <SectionHeading title={title} accessory={accessory} />}
      {children}
    </>
  );
  if (!onPress) return <View className={cardClasses}>{content}</View>;
  return (
    <Pressable role="link" onPress={() => onPress()} className={cn(cardClasses, 'active:opacity-70')}>
      {content}
    </Pressable>
  );
}
