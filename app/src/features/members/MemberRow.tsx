import type { Member } from '@shotline/core/members/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Avatar } from './Avatar';
import { getMemberName } from './memberText';
import { ProBadge } from './ProBadge';

/** Avatar, name and PRO badge. Opens the member's profile unless `onPress` is given. */
export function MemberRow({ member, ...props }: { member: Member | null } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      title={getMemberName(member)}
      titleAccessory={member?.isPro && <ProBadge />}
      leading={<Avatar member={member} />}
      onPress={member ? () => router.push(`/members/${member.id}`) : undefined}
      {...props}
    />
  );
}
