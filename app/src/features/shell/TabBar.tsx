import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { cn } from '@/lib/classNames';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.feed', icon: House },
  { routeName: 'logbook', labelKey: 'tabs.logbook', icon: BookOpen },
  { routeName: 'explore', labelKey: 'tabs.explore', icon: Compass },
  { routeName: 'market', labelKey: 'tabs.market', icon: Store },
  { routeName: 'chats', labelKey: 'tabs.chats', icon: MessageCircle },
] as const;

/** `badgeCounts` holds the unread count of each tab, by route name. */
export function TabBar({
  state,
  navigation,
  insets,
  badgeCounts,
}: BottomTabBarProps & { badgeCounts: Record<string, number> }): ReactNode {
  const { t } = useTranslation();

  function selectTab(routeName: string): void {
    // useScrollToTop listens for this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={{ paddingBottom: insets.bottom }}
      className="flex-row border-t border-border bg-surface"
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primaryText' : 'textMuted';
        const badgeCount = badgeCounts[routeName] ?? 0;
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${t(labelKey)} (${badgeCount})` : t(labelKey)}
            onPress={() => selectTab(routeName)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-70"
          >
            <View
              className={cn(
                'h-9 w-9 items-center justify-center rounded-full',
                isSelected ? 'bg-primary-container' : 'bg-surface',
              )}
            >
              <Icon icon={icon} color={color} />
              <CountBadge count={badgeCount} className="absolute -right-2 -top-1" />
            </View>
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
