import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { ColorName } from '@/theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
});
