import type { Dive } from '@shotline/core/dives/types';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useDiveNumber, useLogbook } from '@/features/dives/useLogbook';
import { ReactionSection } from '@/features/feed/ReactionSection';
import { MemberRow } from '@/features/members/MemberRow';
import { createReportAction } from '@/features/reports/ReportDialog';
import { AcceptSheet } from '@/features/tags/AcceptSheet';
import { confirmAndRemoveTag } from '@/features/tags/tagActions';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { DiveDetailBody } from './DiveDetailBody';

/** Another member's dive, with the actions of a tagged buddy. */
export function MemberDiveDetail({ dive, isTagPending }: { dive: Dive; isTagPending: boolean }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const ownDive = useLogbook().dives.find(({ groupId }) => groupId === dive.groupId);
  const number = useDiveNumber(ownDive ?? dive);
  const [isAcceptSheetOpen, setIsAcceptSheetOpen] = useState(false);
  const acceptedBuddies = dive.buddies.filter((buddy) => buddy.state === 'accepted');
  const isTagAccepted = acceptedBuddies.some(({ user }) => user.id === engine.accountId);
  const handleRemove = (): void => void confirmAndRemoveTag(engine, dive, navigateBack);

  const footer = isTagPending && (
    <ButtonRow
      buttons={[
        { variant: 'secondary', label: t('tags.remove'), onPress: handleRemove },
        { label: t('tags.accept'), onPress: () => setIsAcceptSheetOpen(true) },
      ]}
    />
  );

  const notices = (
    <>
      <Card className="py-3">
        <MemberRow member={dive.owner} subtitle={t(isTagPending ? 'diveDetail.taggedBy' : 'diveDetail.loggedBy')} />
      </Card>
      {ownDive && (
        <Notice
          icon={BookOpen}
          text={t('tags.inLogbook', { number })}
          actions={[{ label: t('tags.openOwnDive'), onPress: () => router.push(`/dives/${ownDive.id}`) }]}
        />
      )}
    </>
  );

  const buddyCard = acceptedBuddies.length > 0 && (
    <Card title={t('buddies.title')}>
      {acceptedBuddies.map(({ user }) => (
        <MemberRow key={user.id} member={user} />
      ))}
    </Card>
  );

  return (
    <Screen
      title={t('dive.title')}
      footer={footer}
      actions={
        <ActionMenu
          actions={[
            isTagAccepted && { label: t('tags.remove'), icon: UserX, onPress: handleRemove },
            createReportAction('dive', dive.id),
          ]}
        />
      }
    >
      <DiveDetailBody dive={dive} notices={notices} buddyCard={buddyCard}>
        <ReactionSection targetType="dive" targetId={dive.id} ownerId={dive.ownerId} />
      </DiveDetailBody>
      {isAcceptSheetOpen && isTagPending && (
        <AcceptSheet
          source={dive}
          onClose={() => setIsAcceptSheetOpen(false)}
          onAccepted={(diveId) => router.replace(`/dives/${diveId}`)}
          onRemoved={navigateBack}
        />
      )}
    </Screen>
  );
}
