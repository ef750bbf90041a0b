import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from './Chip';
import type { IconComponent } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice, shown as chips. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  isScrollable,
}: ChoiceProps<Value> & { isScrollable?: boolean }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isScrollable={isScrollable}>
        {choices.map(({ value: choiceValue, ...chipProps }) => (
          <Chip
            key={String(choiceValue)}
            {...chipProps}
            role="radio"
            isSelected={choiceValue === value}
            onPress={() => onChange(choiceValue)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
