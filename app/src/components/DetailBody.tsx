import type { PropsWithChildren, ReactNode } from 'react';
import { refetchFocusedScreen } from '@/hooks/useScreenQuery';
import { ScrollBody, type ScrollBodyProps } from './Screen';

/** A ScrollBody whose pull to refresh refetches every query of the screen, in addition to calling `onRefresh`. */
export function DetailBody({ onRefresh, ...props }: PropsWithChildren<ScrollBodyProps>): ReactNode {
  return <ScrollBody {...props} onRefresh={() => Promise.all([refetchFocusedScreen(), onRefresh?.()])} />;
}
