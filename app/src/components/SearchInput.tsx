import { MAX_SEARCH_LENGTH } from '@shotline/core/common/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      {...props}
      icon={Search}
      placeholder={props.label}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="ghost"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
