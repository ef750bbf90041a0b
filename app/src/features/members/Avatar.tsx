import type { Member } from '@shotline/core/members/types';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { AVATAR_COLORS } from '@/theme/tokens';

function getInitials(displayName: string): string {
  return displayName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** The member's photo or initials. A null `member` is a deleted account. */
export function Avatar({ member, size = 40 }: { member: Member | null; size?: number }): ReactNode {
  if (!member?.displayName && !member?.avatarKey) return <IconCircle icon={UserRound} size={size} />;
  const dimensions = { width: size, height: size };
  if (member.avatarKey) return <PhotoImage storageKey={member.avatarKey} className="rounded-full" style={dimensions} />;
  const backgroundColor = AVATAR_COLORS[parseInt(member.id.slice(-4), 16) % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={{ ...dimensions, backgroundColor }} className="items-center justify-center rounded-full">
      <Text
        variant="strong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(member.displayName)}
      </Text>
    </View>
  );
}
