import { formatDiveDate } from '@shotline/core/dives/diveTime';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { List, type ListProps } from '@/components/List';
import { SectionHeading } from '@/components/SectionHeading';
import { syncLogbook } from '@/features/dives/diveActions';
import { DiveRow } from '@/features/dives/DiveRow';
import { DiveSyncBadge, DiveSyncNotices } from '@/features/dives/DiveSyncStatus';
import { useDiveNumber } from '@/features/dives/useLogbook';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import type { LocalDive } from '@/sync/dives/types';

interface LogbookListProps extends Pick<ListProps<LocalDive>, 'ListEmptyComponent'> {
  /** Newest first. */
  dives: readonly LocalDive[];
  header: ReactNode;
  /** Shown beside the first month's heading. */
  headingAccessory?: ReactNode;
}

const ROW_DATE_PATTERN = 'd MMM';

function formatMonth(dive: LocalDive | undefined): string {
  return dive ? formatDiveDate(dive, 'MMMM yyyy') : '';
}

const LogbookRow = memo(function LogbookRow({ dive }: { dive: LocalDive }): ReactNode {
  return (
    <>
      <DiveRow
        dive={dive}
        number={useDiveNumber(dive)}
        datePattern={ROW_DATE_PATTERN}
        badge={<DiveSyncBadge dive={dive} />}
      />
      <DiveSyncNotices dive={dive} />
    </>
  );
});

/** The member's own dives under month headings. Rendering reads only the visible rows. */
export function LogbookList({ dives, header, headingAccessory, ...listProps }: LogbookListProps): ReactNode {
  const engine = useSyncEngine();
  return (
    <List
      {...listProps}
      data={dives}
      keyExtractor={(dive) => dive.id}
      onRefresh={() => syncLogbook(engine)}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      renderItem={({ item, index }) => (
        <View className="gap-2">
          {formatMonth(item) !== formatMonth(dives[index - 1]) && (
            <View className={index === 0 ? undefined : 'pt-2'}>
              <SectionHeading title={formatMonth(item)} accessory={index === 0 && headingAccessory} />
            </View>
          )}
          <LogbookRow dive={item} />
        </View>
      )}
    />
  );
}
