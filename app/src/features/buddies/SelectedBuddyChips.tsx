import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { listSelectedBuddies, removeBuddy, type BuddySelectionProps } from './buddySelection';

/** One removable chip for each selected buddy. Place it in a ChipRow. */
export function SelectedBuddyChips({ selection, onChange }: BuddySelectionProps): ReactNode {
  const { t } = useTranslation();
  return listSelectedBuddies(selection).map((buddy) => (
    <Chip
      key={buddy.key}
      icon={X}
      tone={buddy.member ? 'primary' : 'info'}
      label={buddy.name}
      accessibilityLabel={t('buddies.remove', { name: buddy.name })}
      onPress={() => onChange(removeBuddy(selection, buddy))}
    />
  ));
}
