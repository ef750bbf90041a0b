import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the query's data, cached data included; otherwise its error or a skeleton. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <Skeleton className="p-4" />;
}
