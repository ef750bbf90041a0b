import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useUnreadMessageCount } from '@/features/chat/useConversations';
import { TabBar } from '@/features/shell/TabBar';

export function TabLayout(): ReactNode {
  const badgeCounts = { chats: useUnreadMessageCount() };
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} badgeCounts={badgeCounts} />} />
  );
}
