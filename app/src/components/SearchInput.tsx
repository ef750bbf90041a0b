import { MAX_SEARCH_LENGTH } from '@shotline/core/common/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchInput({ value, onChangeText, ...props }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  // In an Overlay `value` arrives one commit late; a native input would revert each keystroke and lose its cursor.
  const [text, setText] = useState(value);
  useLayoutEffect(() => setText(value), [value]);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextInput
      {...props}
      value={text}
      onChangeText={changeText}
      icon={Search}
      placeholder={props.label}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            variant="ghost"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}
