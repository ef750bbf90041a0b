import type { UseQueryResult } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';

interface EditorGuardProps<Data> {
  /** The header's title until the editor renders. */
  title: string;
  query: UseQueryResult<Data>;
  refusalTitle: string;
  /** Why the member may not edit; null when they may. */
  getRefusalText(data: Data): string | null;
  children(data: Data): ReactNode;
}

/** Renders an editor only after `query` has refetched, so that a Form does not start from stale cached values. */
export function EditorGuard<Data>({
  title,
  query,
  refusalTitle,
  getRefusalText,
  children,
}: EditorGuardProps<Data>): ReactNode {
  const data = query.isFetchedAfterMount ? query.data : undefined;
  if (data === undefined) {
    return (
      <Screen title={title}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={() => void query.refetch()} />
        ) : (
          <Skeleton className="p-4" />
        )}
      </Screen>
    );
  }
  const refusalText = getRefusalText(data);
  if (refusalText === null) return children(data);
  return (
    <Screen title={title}>
      <EmptyState icon={Lock} title={refusalTitle} message={refusalText} />
    </Screen>
  );
}
