import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { SCREEN_PADDING } from '@/theme/tokens';
import { FAB_CLEARANCE } from './Fab';

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'refreshing' | 'contentContainerStyle'
> {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Padding around the content; 0 for full-width rows. */
  padding?: number;
}

function RowSeparator(): ReactNode {
  return <View className="h-3" />;
}

/** A virtualized list with the screen's padding, row spacing and room for a Fab. */
export function List<Item>({ onRefresh, padding = SCREEN_PADDING, ...props }: ListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ padding, paddingBottom: FAB_CLEARANCE }}
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      // With it enabled, rows inserted at the top stay hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      {...props}
    />
  );
}
