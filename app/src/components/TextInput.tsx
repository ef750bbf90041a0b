import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput as PaperTextInput, type TextInputProps as PaperTextInputProps } from 'react-native-paper';
import { useColors } from '@/hooks/useColors';
import { FONT_SIZES, MAX_FONT_SCALES, RADII } from '@/theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface TextInputProps extends Omit<PaperTextInputProps, 'label' | 'left' | 'right' | 'style' | 'className'> {
  /** The accessible name. */
  label: string;
  icon?: IconComponent;
  /** Shown inside the input, at its right. */
  unit?: string;
  /** A control inside the input, at its right. */
  trailing?: ReactNode;
  /** Minimum height in lines, with `multiline`. */
  lineCount?: number;
}

const INPUT_HEIGHT = 46;
const INPUT_PADDING = 14;
const ICON_PADDING = 42;

/** Memoized, because every field of a Form renders on each keystroke. A stable `onChangeText` makes that effective. */
export const TextInput = memo(function TextInput({
  label,
  icon,
  unit,
  trailing,
  lineCount = 4,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  const [trailingWidth, setTrailingWidth] = useState(0);
  const hasTrailing = Boolean(unit || trailing);
  const multilineHeight = INPUT_HEIGHT + (lineCount - 1) * FONT_SIZES.base.lineHeight;
  return (
    <View className="justify-center">
      <PaperTextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={props.error}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        placeholderTextColor={colors.textMuted}
        outlineStyle={{ borderRadius: RADII.input }}
        style={{
          backgroundColor: colors.surface,
          fontSize: FONT_SIZES.base.size,
          height: props.multiline ? undefined : INPUT_HEIGHT,
        }}
        contentStyle={[
          {
            minWidth: 0,
            paddingLeft: icon ? ICON_PADDING : INPUT_PADDING,
            paddingRight: hasTrailing ? trailingWidth : INPUT_PADDING,
          },
          props.multiline && { minHeight: multilineHeight, paddingTop: 12, paddingBottom: 12 },
        ]}
        {...props}
      />
      {icon && (
        <View pointerEvents="none" className="absolute left-3.5">
          <Icon icon={icon} color="textMuted" size={18} />
        </View>
      )}
      {hasTrailing && (
        <View
          pointerEvents={trailing ? 'box-none' : 'none'}
          className="absolute right-0 flex-row items-center"
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {unit ? (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed} className="pl-1 pr-3">
              {unit}
            </Text>
          ) : null}
          {trailing}
        </View>
      )}
    </View>
  );
});
