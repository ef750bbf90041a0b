import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import type { ChoiceProps } from './ChoiceChips';
import { Text } from './Text';

/** Switches between the sections of one screen. */
export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-input bg-primary-container">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            className="min-h-11 flex-auto p-[3px] active:opacity-70"
          >
            <View
              className={cn(
                'flex-1 items-center justify-center rounded-[11px] px-1',
                isSelected ? 'bg-surface' : 'bg-primary-container',
              )}
            >
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'primaryText' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
              >
                {choice.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
