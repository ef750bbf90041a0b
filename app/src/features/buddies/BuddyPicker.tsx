import { collapseWhitespace } from '@shotline/core/common/text';
import { MAX_BUDDY_NAME_LENGTH } from '@shotline/core/dives/limits';
import BookUser from 'lucide-react-native/icons/book-user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { ModalScreen } from '@/components/ModalScreen';
import { SearchInput } from '@/components/SearchInput';
import { useAdapters } from '@/hooks/useAppServices';
import { useSearchText } from '@/hooks/useSearchText';
import { showErrorToast } from '@/stores/feedbackStore';
import { BuddyCandidateList } from './BuddyCandidateList';
import { toNamedBuddy, type Buddy } from './buddyDirectory';
import { addBuddy, toggleBuddy, type BuddySelectionProps } from './buddySelection';
import { SelectedBuddyChips } from './SelectedBuddyChips';

/** Selects members to tag and typed names. Mount it to open it. */
export function BuddyPicker({ selection, onChange, onClose }: BuddySelectionProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { contactsProvider } = useAdapters();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const typedName = searchText.trim();

  function addName(name: string | null): void {
    const cleanName = [...collapseWhitespace(name ?? '')].slice(0, MAX_BUDDY_NAME_LENGTH).join('');
    if (cleanName !== '') onChange(addBuddy(selection, toNamedBuddy(cleanName)));
    setSearchText('');
  }

  function toggleCandidate(buddy: Buddy): void {
    onChange(toggleBuddy(selection, buddy));
    setSearchText('');
  }

  const nameRow =
    typedName === '' ? (
      <ListRow
        role="button"
        title={t('buddies.fromContacts')}
        subtitle={t('buddies.fromContactsHint')}
        leading={<IconCircle icon={BookUser} />}
        onPress={() => void contactsProvider.pickContactName().then(addName, showErrorToast)}
      />
    ) : (
      <ListRow
        role="button"
        showsFullTitle
        title={t('buddies.addName', { name: typedName })}
        subtitle={t('buddies.addNameHint')}
        leading={<IconCircle icon={UserRoundPlus} />}
        onPress={() => addName(typedName)}
      />
    );

  return (
    <ModalScreen
      title={t('buddies.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View className="px-4 pb-1 pt-4">
        <SearchInput label={t('buddies.pickerSearch')} value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipRow isScrollable>
        <SelectedBuddyChips selection={selection} onChange={onChange} />
      </ChipRow>
      <BuddyCandidateList
        searchText={searchText}
        searchQuery={searchQuery}
        selection={selection}
        onPress={toggleCandidate}
        header={<Card className="mb-3 py-2.5">{nameRow}</Card>}
      />
    </ModalScreen>
  );
}
