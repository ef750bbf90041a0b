import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useIsOnline } from '@/stores/connectionStore';
import { getFirstSyncProgress, hasPulledLogbook } from '@/sync/dives/divePull';

/** Renders nothing once the device has downloaded the whole logbook. */
export function FirstSyncStatus(): ReactNode {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const isOnline = useIsOnline();
  const progress = useStore(store, getFirstSyncProgress);
  const hasPulled = useStore(store, hasPulledLogbook);
  if (!progress) return !hasPulled && !isOnline && <Notice text={t('logbook.notDownloaded')} />;
  return (
    <Card
      title={t('logbook.downloading')}
      accessory={<Text variant="caption">{t('logbook.downloadProgress', progress)}</Text>}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('logbook.downloading')}
        aria-valuemin={0}
        aria-valuemax={progress.totalCount}
        aria-valuenow={progress.loadedCount}
        className="h-2 overflow-hidden rounded-full bg-primary-container"
      >
        <View className="h-full bg-chart" style={{ width: `${(100 * progress.loadedCount) / progress.totalCount}%` }} />
      </View>
    </Card>
  );
}
