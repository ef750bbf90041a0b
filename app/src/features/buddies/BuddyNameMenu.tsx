import type { Member } from '@shotline/core/members/types';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { ModalScreen } from '@/components/ModalScreen';
import { SearchInput } from '@/components/SearchInput';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAppServices';
import { useSearchText } from '@/hooks/useSearchText';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { confirmAction, showErrorToast, showToast } from '@/stores/feedbackStore';
import { linkBuddyName } from '@/sync/dives/buddyTags';
import { BuddyCandidateList } from './BuddyCandidateList';

function MemberLinkPicker({ name, onClose }: { name: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { searchText, setSearchText, searchQuery } = useSearchText();

  async function confirmAndLink(member: Member): Promise<void> {
    const memberName = member.displayName;
    const isConfirmed = await confirmAction({
      title: t('buddies.linkConfirmTitle', { memberName }),
      message: t('buddies.linkConfirmMessage', { name, memberName }),
      confirmLabel: t('buddies.linkConfirm'),
    });
    if (!isConfirmed) return;
    const count = await linkBuddyName(engine, name, member);
    onClose();
    showToast(t('buddies.linked', { name: memberName, count }));
  }

  return (
    <ModalScreen title={t('buddies.linkTitle', { name })} onClose={onClose}>
      <View className="px-4 pt-4">
        <SearchInput label={t('buddies.memberSearch')} value={searchText} onChangeText={setSearchText} />
      </View>
      <BuddyCandidateList
        searchText={searchText}
        searchQuery={searchQuery}
        onPress={({ member }) => member && void confirmAndLink(member).catch(showErrorToast)}
      />
    </ModalScreen>
  );
}

/** "Link to a member" and "Invite", for a buddy who is a typed name. */
export function BuddyNameMenu({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { shareProvider } = useAdapters();
  const { displayName: senderName } = useAccount();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function shareInvitation(): void {
    shareProvider.shareText(t('buddies.invitation', { name, senderName })).catch(showErrorToast);
  }

  return (
    <>
      <ActionMenu
        variant="ghost"
        label={t('buddies.options', { name })}
        actions={[
          { label: t('buddies.link'), icon: Link, onPress: () => setIsPickerOpen(true) },
          { label: t('buddies.invite'), icon: Send, onPress: shareInvitation },
        ]}
      />
      {isPickerOpen && <MemberLinkPicker name={name} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
