import { matchesSearch } from '@shotline/core/common/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/classNames';
import type { ChoiceProps } from './ChoiceChips';
import { EmptyState } from './EmptyState';
import { Icon, type IconComponent } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';
import { ModalScreen } from './ModalScreen';
import { SearchInput } from './SearchInput';
import { Text } from './Text';

interface PickerButtonProps {
  label: string;
  /** The current selection; undefined shows the placeholder. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  hasError?: boolean;
  onPress(): void;
}

export function getInputFrameClasses(hasError: boolean | undefined): string {
  return cn('min-h-[46px] rounded-input border bg-surface', hasError ? 'border-2 border-error' : 'border-border');
}

/** Looks like an input and opens a picker. Its accessible name is "<label>: <valueText>". */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  hasError,
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const displayText = valueText ?? placeholder ?? t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${displayText}`}
      onPress={() => onPress()}
      className={cn(getInputFrameClasses(hasError), 'flex-row items-center gap-2 px-3.5 active:opacity-70')}
    >
      <Text color={valueText === undefined ? 'textMuted' : 'text'} numberOfLines={1} className="flex-1">
        {displayText}
      </Text>
      <Icon icon={icon} color="textMuted" size={18} />
    </Pressable>
  );
}

function ChoicePicker<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <ModalScreen title={label} onClose={onClose}>
      <View className="px-4 pt-4">
        <SearchInput label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <List
        data={choices.filter((choice) => matchesSearch(`${choice.label} ${String(choice.value ?? '')}`, searchText))}
        keyExtractor={(choice) => String(choice.value)}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('common.noMatchesTitle')} message={t('common.noMatchesMessage')} />
        }
        renderItem={({ item }) => (
          <ListRow
            role="button"
            title={item.label}
            trailing={item.value === value && <Icon icon={Check} color="primaryText" />}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </ModalScreen>
  );
}

/** A single choice from a long, searchable list. */
export function SelectInput<Value>({ hasError, ...props }: ChoiceProps<Value> & { hasError?: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={props.label}
        valueText={props.choices.find((choice) => choice.value === props.value)?.label}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoicePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
