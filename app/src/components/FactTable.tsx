import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Card } from './Card';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string | null | undefined;
}

/** A card of label and value rows. Omits facts without a value, and renders nothing when none has one. */
export function FactTable({ title, facts }: { title?: string; facts: Fact[] }): ReactNode {
  const knownFacts = facts.filter((fact) => fact.value);
  if (knownFacts.length === 0) return null;
  return (
    <Card title={title} className={cn('gap-0 pb-1.5', title === undefined && 'pt-1.5')}>
      {knownFacts.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('flex-row flex-wrap gap-x-4 border-border py-2.5', index > 0 && 'border-t')}
        >
          <Text color="textMuted" className="shrink">
            {label}
          </Text>
          <Text variant="strong" className="min-w-0 shrink grow text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
