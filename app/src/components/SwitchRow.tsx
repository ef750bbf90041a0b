import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  return (
    <View className="justify-center">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-11 justify-center pr-16 active:opacity-70"
      >
        <Text>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Pressable>
      <View className="absolute right-0">
        <Switch aria-label={label} value={value} onValueChange={onChange} disabled={isDisabled} />
      </View>
    </View>
  );
}
