import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showErrorToast } from '@/stores/feedbackStore';
import { useColors } from './useColors';

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. Undefined without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh()
          .catch(showErrorToast)
          .finally(() => setIsRefreshing(false));
      }}
    />
  );
}
