import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SearchInput } from '@/components/SearchInput';
import { listActiveFilterNames } from './logbookFilters';
import { LogbookFilterSheet, type LogbookFilterProps } from './LogbookFilterSheet';

interface LogbookToolbarProps extends LogbookFilterProps {
  searchText: string;
  onChangeSearchText(text: string): void;
  matchCount: number;
}

/** Search, filters and the link to Buddies. */
export function LogbookToolbar({ searchText, onChangeSearchText, ...sheetProps }: LogbookToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters, onChangeFilters } = sheetProps;
  const activeFilterNames = listActiveFilterNames(filters);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput label={t('logbook.search')} value={searchText} onChangeText={onChangeSearchText} />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('common.filters')}
          badgeCount={activeFilterNames.length}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton icon={Users} label={t('buddies.title')} onPress={() => router.push('/buddies')} />
      </View>
      {activeFilterNames.length > 0 && (
        <ChipRow>
          {activeFilterNames.map((name) => (
            <Chip
              key={name}
              isSelected
              icon={X}
              label={filters[name]?.label ?? ''}
              accessibilityLabel={t('logbook.removeFilter', { label: filters[name]?.label })}
              onPress={() => onChangeFilters({ ...filters, [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
      {isSheetOpen && <LogbookFilterSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
