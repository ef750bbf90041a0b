import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocalCollection } from '@/hooks/useSyncEngine';
import { joinDetails } from '@/lib/textFormat';
import { useIsOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import { isDiveEntry } from '@/sync/dives/diveEntries';

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const pendingEntries = [...useLocalCollection('outbox').values()].filter(
    (entry) => entry.state === 'pending' && entry.kind !== 'photo',
  );
  const diveCount = new Set(pendingEntries.filter(isDiveEntry).map((entry) => entry.payload.diveId)).size;
  const pendingText =
    diveCount > 0
      ? t('shell.divesWaiting', { count: diveCount })
      : t('shell.changesWaiting', { count: pendingEntries.length });
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-banner px-4 py-1.5">
      <Icon icon={CloudOff} color="onPrimary" size={15} />
      <Text variant="caption" color="onPrimary" className="shrink">
        {joinDetails([t('shell.offline'), pendingEntries.length > 0 && pendingText])}
      </Text>
    </View>
  );
}

/** Shows that the session has expired or that the API is unreachable. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSessionExpired = useSessionStore((state) => state.token === null);
  if (!isSessionExpired) return isOnline ? null : <OfflineBanner />;
  return (
    <Pressable
      role="link"
      onPress={() => router.push('/sign-in')}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-accent px-4 active:opacity-70"
    >
      <Icon icon={LogIn} color="onPrimary" size={15} />
      <Text variant="label" color="onPrimary" className="shrink">
        {t('shell.sessionExpired')}
      </Text>
    </Pressable>
  );
}
