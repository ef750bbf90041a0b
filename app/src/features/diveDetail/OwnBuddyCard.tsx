import type { Member } from '@shotline/core/members/types';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { BuddyNameMenu } from '@/features/buddies/BuddyNameMenu';
import { MemberRow } from '@/features/members/MemberRow';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { withdrawTag } from '@/sync/dives/buddyTags';
import type { LocalDive } from '@/sync/dives/types';

/** The owner's view of a dive's buddies: tag states and typed names, with their actions. */
export function OwnBuddyCard({ dive }: { dive: LocalDive }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  if (dive.buddies.length + dive.buddyNames.length === 0) return null;

  async function confirmAndWithdrawTag(user: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('buddies.withdrawTitle', { name: user.displayName }),
      message: t('buddies.withdrawMessage'),
      confirmLabel: t('buddies.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawTag(engine, dive.id, user.id);
  }

  return (
    <Card title={t('buddies.title')}>
      {dive.buddies.map(({ user, state, isInherited }) => (
        <MemberRow
          key={user.id}
          member={user}
          subtitle={isInherited ? undefined : t(`buddies.tagStates.${state}`)}
          trailing={
            !isInherited &&
            state !== 'removed' && (
              <IconButton
                icon={X}
                variant="ghost"
                color="textMuted"
                label={t('buddies.withdrawLabel', { name: user.displayName })}
                onPress={() => void confirmAndWithdrawTag(user).catch(showErrorToast)}
              />
            )
          }
        />
      ))}
      {dive.buddyNames.map((name) => (
        <MemberRow
          key={name}
          member={null}
          title={name}
          subtitle={t('buddies.typedName')}
          trailing={<BuddyNameMenu name={name} />}
        />
      ))}
    </Card>
  );
}
