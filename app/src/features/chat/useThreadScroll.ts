import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadRow } from './threadRows';

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  isNearEnd: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToEnd(): void;
}

const NEAR_END_DISTANCE = 400;

/** Tracks the distance from the newest message, and scrolls to each message that the member queues. */
export function useThreadScroll(rows: ThreadRow[]): ThreadScroll {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const lastEntryId = rows.at(-1)?.entry?.id;

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (lastEntryId) scrollToEnd();
  }, [lastEntryId]);

  return {
    listRef,
    isNearEnd,
    handleScroll: ({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
      setIsNearEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE),
    scrollToEnd,
  };
}
