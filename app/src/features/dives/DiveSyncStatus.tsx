import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getErrorText } from '@/lib/errorText';
import { showErrorToast } from '@/stores/feedbackStore';
import { withdrawTag } from '@/sync/dives/buddyTags';
import { retryDive } from '@/sync/dives/diveWrites';
import type { LocalDive } from '@/sync/dives/types';
import { syncLogbook } from './diveActions';
import { describeSyncError } from './diveText';

export function DiveSyncBadge({ dive: { sync } }: { dive: LocalDive }): ReactNode {
  const { t } = useTranslation();
  return (
    sync && <Badge tone={sync.state === 'failed' ? 'error' : 'warning'} label={t(`dive.syncStates.${sync.state}`)} />
  );
}

/** Sends a pending dive without waiting for its retry delay. Renders nothing for any other dive. */
export function SyncNowChip({ dive }: { dive: LocalDive }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  if (dive.sync?.state !== 'pending') return null;
  return (
    <Chip icon={RotateCw} label={t('logbook.syncNow')} onPress={() => void syncLogbook(engine).catch(showErrorToast)} />
  );
}

/** Why the server refused the dive or its tags. Renders nothing when it refused neither. */
export function DiveSyncNotices({ dive }: { dive: LocalDive }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  return (
    <>
      {dive.sync?.state === 'failed' && (
        <Notice
          tone="error"
          text={t('logbook.syncFailed', { reason: describeSyncError(dive.sync.error) })}
          actions={[{ label: t('common.retry'), onPress: () => void retryDive(engine, dive.id).catch(showErrorToast) }]}
        />
      )}
      {dive.refusedTags?.map(({ user, error }) => (
        <Notice
          key={user.id}
          tone="warning"
          text={t('buddies.tagRefused', { name: user.displayName, reason: getErrorText(error) })}
          actions={[
            {
              label: t('buddies.dismiss'),
              onPress: () => void withdrawTag(engine, dive.id, user.id).catch(showErrorToast),
            },
          ]}
        />
      ))}
    </>
  );
}
