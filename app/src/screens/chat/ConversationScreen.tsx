import type { Conversation } from '@shotline/core/chat/types';
import type { Member } from '@shotline/core/members/types';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Composer } from '@/features/chat/Composer';
import { ConversationListLoader } from '@/features/chat/ConversationListLoader';
import { MessageList } from '@/features/chat/MessageList';
import { canNegotiate } from '@/features/chat/negotiation';
import { OfferSheet } from '@/features/chat/OfferSheet';
import { PinnedListing } from '@/features/chat/PinnedListing';
import { useConversation } from '@/features/chat/useConversations';
import { getMemberName } from '@/features/members/memberText';
import { ProBadge } from '@/features/members/ProBadge';
import { useBlockAction, useRelationshipAction } from '@/features/members/useRelationships';
import { createReportAction } from '@/features/reports/ReportDialog';
import { getErrorText } from '@/lib/errorText';
import { MAX_FONT_SCALES } from '@/theme/tokens';

function MemberTitle({ member }: { member: Member }): ReactNode {
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/members/${member.id}`)}
      className="min-h-11 flex-row items-center gap-2 pr-2 active:opacity-70"
    >
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        className="shrink"
      >
        {member.displayName}
      </Text>
      {member.isPro && <ProBadge />}
    </Pressable>
  );
}

function MemberMenu({ member }: { member: Member }): ReactNode {
  return <ActionMenu actions={[createReportAction('user', member.id), useBlockAction(member.id)]} />;
}

function BlockNotice({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const applyAction = useRelationshipAction();
  return (
    <Notice
      text={t('chat.blockedNotice', { name: member.displayName })}
      actions={[{ label: t('members.unblock.label'), onPress: () => applyAction('unblock', member) }]}
    />
  );
}

function Thread({ conversation }: { conversation: Conversation }): ReactNode {
  const [isOfferSheetOpen, setIsOfferSheetOpen] = useState(false);
  const { id, otherMember, listing } = conversation;
  const openOfferSheet = (): void => setIsOfferSheetOpen(true);

  function renderFooter(): ReactNode {
    if (!otherMember) return <Notice text={getErrorText({ code: 'chat_closed' })} />;
    if (conversation.isBlockedByViewer) return <BlockNotice member={otherMember} />;
    return <Composer conversationId={id} onMakeOffer={canNegotiate(conversation) ? openOfferSheet : undefined} />;
  }

  return (
    <Screen
      title={otherMember ? <MemberTitle member={otherMember} /> : getMemberName(null)}
      actions={otherMember && <MemberMenu member={otherMember} />}
      footer={renderFooter()}
    >
      <ConversationListLoader />
      <PinnedListing conversation={conversation} />
      <MessageList conversation={conversation} onCounter={openOfferSheet} />
      {isOfferSheetOpen && listing && (
        <OfferSheet conversationId={id} listing={listing} onClose={() => setIsOfferSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  if (query.data) return <Thread key={id} conversation={query.data} />;
  return (
    <Screen title={t('chat.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
