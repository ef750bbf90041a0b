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
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center"
      >
        <Text>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={isDisabled} />
    </View>
  );
}
