import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionHeading({ title, accessory }: { title: string; accessory?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="strong" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}
