import type { Member } from '@shotline/core/members/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { MemberRow } from '@/features/members/MemberRow';

interface CommentRowProps {
  author: Member;
  text: string;
  /** The comment's age or sending state. */
  subtitle: string;
  menu?: ReactNode;
}

export function CommentRow({ author, text, subtitle, menu }: CommentRowProps): ReactNode {
  return (
    <View>
      <MemberRow
        member={author}
        subtitle={subtitle}
        leading={<Avatar member={author} size={36} />}
        trailing={<View className="-mr-2">{menu}</View>}
      />
      <Text selectable className="pl-12">
        {text}
      </Text>
    </View>
  );
}
