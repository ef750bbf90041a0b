import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { List, type ListProps } from './List';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
}

/** Loads the query's next page. Also for a paged section inside a ScrollView. */
export function LoadMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** A List for usePagedQuery, with loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({ query, emptyState, ...props }: PagedListProps<Item>): ReactNode {
  function renderPlaceholder(): ReactElement {
    if (query.data) return emptyState;
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <Skeleton className={props.padding === 0 ? 'p-4' : undefined} />;
  }

  return (
    <List
      data={query.data ?? []}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View>
          <LoadMoreButton query={query} />
        </View>
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      onRefresh={query.refetch}
      {...props}
    />
  );
}
