import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { useAccount } from '@/hooks/useAccount';

const SHORTCUTS = [
  { name: 'buddies', icon: Users, path: '/buddies' },
  { name: 'listings', icon: Store, path: '/listings/own' },
  { name: 'pro', icon: BadgeCheck, path: '/pro-request' },
  { name: 'moderation', icon: ShieldCheck, path: '/moderation' },
] as const;

/** Links on the member's own profile. */
export function ProfileShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  return (
    <ChipRow className="-my-1">
      {SHORTCUTS.filter(({ name }) => name !== 'moderation' || role === 'moderator').map(({ name, icon, path }) => (
        <Chip
          key={name}
          role="link"
          icon={icon}
          label={t(`profile.shortcuts.${name}`)}
          onPress={() => router.push(path)}
        />
      ))}
    </ChipRow>
  );
}
