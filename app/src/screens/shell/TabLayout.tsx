import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/features/shell/TabBar';

export function TabLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} badgeCounts={{}} />} />;
}
