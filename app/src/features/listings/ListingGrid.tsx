import type { Listing } from '@shotline/core/listings/types';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_PADDING } from '@/theme/tokens';
import { ListingCard } from './ListingCard';

const CELL_STYLE = { padding: 6 };

interface ListingGridProps {
  query: PagedQuery<Listing>;
  emptyState: ReactElement;
  /** Scrolls with the grid. */
  header?: ReactElement;
}

function renderCell({ item }: { item: Listing }): ReactElement {
  return (
    <View style={CELL_STYLE} className="grow">
      <ListingCard listing={item} />
    </View>
  );
}

export function ListingGrid({ header, ...props }: ListingGridProps): ReactNode {
  const { isLargeText } = useWindowLayout();
  return (
    <PagedList
      {...props}
      numColumns={isLargeText ? 1 : 2}
      padding={SCREEN_PADDING - CELL_STYLE.padding}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header && <View className="-mt-1.5 gap-3 px-1.5 pb-1.5">{header}</View>}
      keyExtractor={(listing) => listing.id}
      renderItem={renderCell}
    />
  );
}
