import type { Visibility } from '@shotline/core/common/visibility';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { confirmAndDeleteDive, openNextDive, returnToLogbook } from '@/features/dives/diveActions';
import { DiveSyncBadge, DiveSyncNotices, SyncNowChip } from '@/features/dives/DiveSyncStatus';
import { useDiveNumber } from '@/features/dives/useLogbook';
import { VISIBILITY_ICONS } from '@/features/dives/visibilityIcons';
import { ReactionSection } from '@/features/feed/ReactionSection';
import { useLocalRecord, useSyncEngine } from '@/hooks/useSyncEngine';
import { joinDetails } from '@/lib/textFormat';
import { showErrorToast, showToast } from '@/stores/feedbackStore';
import { updateDive } from '@/sync/dives/diveWrites';
import type { LocalDive } from '@/sync/dives/types';
import { ChangeReviews } from './ChangeReviews';
import { DiveDetailBody } from './DiveDetailBody';
import { OwnBuddyCard } from './OwnBuddyCard';

const SHAREABLE_VISIBILITIES = ['followers', 'public'] as const;

function AudienceSheet({ onSelect, onClose }: { onSelect(visibility: Visibility): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('diveDetail.shareTitle')} subtitle={t('diveDetail.shareMessage')} onClose={onClose}>
      {SHAREABLE_VISIBILITIES.map((visibility) => (
        <Button
          key={visibility}
          variant="secondary"
          icon={VISIBILITY_ICONS[visibility]}
          label={t(`diveDetail.shareWith.${visibility}`)}
          onPress={() => onSelect(visibility)}
        />
      ))}
    </Sheet>
  );
}

export function OwnDiveDetail({ dive }: { dive: LocalDive }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const number = useDiveNumber(dive);
  const isOnServer = useLocalRecord('dives', dive.id)?.deletedAt === null;
  const [isAudienceSheetOpen, setIsAudienceSheetOpen] = useState(false);

  function changeSharing(sharedToFeed: boolean, visibility = dive.visibility): void {
    setIsAudienceSheetOpen(false);
    updateDive(engine, dive.id, { sharedToFeed, visibility }).then(
      () => showToast(t(sharedToFeed ? 'diveDetail.shared' : 'diveDetail.unshared')),
      showErrorToast,
    );
  }

  function handleDelete(): void {
    confirmAndDeleteDive(engine, dive.id).then((isDeleted) => isDeleted && returnToLogbook(), showErrorToast);
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('diveEditor.editTitle')}
        onPress={() => router.push(`/dives/${dive.id}/edit`)}
      />
      <ActionMenu
        actions={[
          dive.sharedToFeed && { label: t('diveDetail.unshare'), icon: EyeOff, onPress: () => changeSharing(false) },
          { label: t('dive.delete'), icon: Trash, isDestructive: true, onPress: handleDelete },
        ]}
      />
    </>
  );

  const footer = (
    <ButtonRow
      buttons={[
        {
          variant: dive.sharedToFeed ? 'primary' : 'secondary',
          label: t('dive.logNext'),
          onPress: () => openNextDive(dive.id),
        },
        !dive.sharedToFeed && {
          label: t('diveDetail.share'),
          onPress: () => (dive.visibility === 'private' ? setIsAudienceSheetOpen(true) : changeSharing(true)),
        },
      ]}
    />
  );

  return (
    <Screen title={t('dive.numberedTitle', { number })} actions={actions} footer={footer}>
      <DiveDetailBody
        dive={dive}
        badge={<DiveSyncBadge dive={dive} />}
        chips={
          <>
            <Chip
              icon={VISIBILITY_ICONS[dive.visibility]}
              label={joinDetails([
                t(`dive.visibilities.${dive.visibility}`),
                dive.sharedToFeed && t('diveDetail.onFeed'),
              ])}
            />
            <SyncNowChip dive={dive} />
          </>
        }
        notices={
          <>
            {dive.isHidden && <Notice tone="warning" icon={EyeOff} text={t('diveDetail.hidden')} />}
            <DiveSyncNotices dive={dive} />
            <ChangeReviews dive={dive} />
          </>
        }
        buddyCard={<OwnBuddyCard dive={dive} />}
      >
        {isOnServer && <ReactionSection targetType="dive" targetId={dive.id} ownerId={engine.accountId} />}
      </DiveDetailBody>
      {isAudienceSheetOpen && (
        <AudienceSheet
          onSelect={(visibility) => changeSharing(true, visibility)}
          onClose={() => setIsAudienceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
