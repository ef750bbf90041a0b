import { CONVERSATION_ROLES, type Conversation, type ConversationRole } from '@shotline/core/chat/types';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ConversationRow } from '@/features/chat/ConversationRow';
import { useConversations } from '@/features/chat/useConversations';
import { TabScreen } from '@/features/shell/TabScreen';
import type { PagedQuery } from '@/hooks/usePagedQuery';

type RoleFilter = ConversationRole | 'all';

const ROLE_FILTERS: RoleFilter[] = ['all', ...CONVERSATION_ROLES];
const START_PATHS = { buyer: '/market', seller: '/listings/new', personal: '/members' } as const;

/** Until a role's own list has loaded, as when offline, its items come from the unfiltered list. */
function useFilteredConversations(filter: RoleFilter): PagedQuery<Conversation> {
  const allConversations = useConversations().data;
  const query = useConversations(filter === 'all' ? {} : { role: filter });
  const knownConversations = allConversations?.filter((conversation) => conversation.role === filter) ?? [];
  const data = query.data ?? (knownConversations.length > 0 ? knownConversations : undefined);
  return { ...query, data } as PagedQuery<Conversation>;
}

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RoleFilter>('all');
  const query = useFilteredConversations(filter);
  const suggestedRoles: ConversationRole[] = filter === 'all' ? ['personal', 'buyer'] : [filter];
  return (
    <TabScreen title={t('tabs.chats')}>
      <PagedList
        query={query}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={
          <View className="-mx-4 -mt-1 pb-2">
            <ChoiceChips
              isScrollable
              label={t('chat.filterLabel')}
              choices={ROLE_FILTERS.map((value) => ({ value, label: t(`chat.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.emptyTitle')}
            message={t(`chat.emptyMessages.${filter}`)}
            actions={suggestedRoles.map((role) => ({
              label: t(`chat.emptyActions.${role}`),
              onPress: () => router.navigate(START_PATHS[role]),
            }))}
          />
        }
      />
    </TabScreen>
  );
}
