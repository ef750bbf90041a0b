import { formatDiveDateTime } from '@shotline/core/dives/diveTime';
import type { Dive } from '@shotline/core/dives/types';
import Eye from 'lucide-react-native/icons/eye';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Overlay } from '@/components/Overlay';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SheetPanel } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { DiveSummary } from '@/features/dives/DiveRow';
import { formatDiveFacts, getDiveTitle } from '@/features/dives/diveText';
import { useDiveNumber, useLogbook } from '@/features/dives/useLogbook';
import { Avatar } from '@/features/members/Avatar';
import { getShortName } from '@/features/members/memberText';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { joinDetails } from '@/lib/textFormat';
import { showErrorToast, showToast } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { findMatchingDive, linkTag } from '@/sync/dives/tagResponses';
import { AcceptForm, OwnFigureFields } from './AcceptForm';
import { confirmAndRemoveTag } from './tagActions';

interface AcceptSheetProps {
  source: Dive;
  onClose(): void;
  /** Called after onClose, with the id of the member's own dive. */
  onAccepted?(diveId: string): void;
  /** Called after onClose. */
  onRemoved?(): void;
}

/** `isCompared` adds the facts that tell it apart from the member's own dive. */
function SourcePreview({ source, isCompared }: { source: Dive; isCompared: boolean }): ReactNode {
  const facts = formatDiveFacts(source, useUnitSystem());
  const { isShort } = useWindowLayout();
  const [cover] = source.photos;
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {cover && !isShort && <PhotoImage storageKey={cover.storageKey} size="medium" className="h-28" />}
      <View className="gap-1 px-4 pb-2 pt-3">
        <View>
          <Text variant="strong">{getDiveTitle(source)}</Text>
          <Text variant="caption">
            {joinDetails(
              isCompared
                ? [facts.time, facts.maxDepthM, facts.durationMin]
                : [formatDiveDateTime(source), facts.photos, facts.species],
            )}
          </Text>
        </View>
        <ChipRow>
          {facts.waterTempC !== null && <Chip icon={Thermometer} label={facts.waterTempC} />}
          {facts.visibilityM !== null && <Chip icon={Eye} label={facts.visibilityM} />}
          {facts.gas !== null && <Chip label={facts.gas} />}
        </ChipRow>
      </View>
    </Card>
  );
}

/** Accepts the tag on `source` as a new copy, or as a link to the member's matching dive. Mount it to open it. */
export function AcceptSheet({ source, onClose, onAccepted, onRemoved }: AcceptSheetProps): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { isNarrow } = useWindowLayout();
  const matchingDive = findMatchingDive(useLogbook().dives, source);
  const [prefersLink, setPrefersLink] = useState(true);
  const isInGroup = matchingDive?.groupId === source.groupId;
  const linkedDive = prefersLink || isInGroup ? matchingDive : undefined;
  const number = useDiveNumber(linkedDive ?? source);

  function completeAccept(diveId: string): void {
    showToast(t(linkedDive ? 'tags.linked' : 'tags.added', { number }));
    onClose();
    onAccepted?.(diveId);
  }

  function completeRemoval(): void {
    onClose();
    onRemoved?.();
  }

  const footer = linkedDive ? (
    <Button
      label={t('tags.link', { number })}
      onPress={() =>
        void linkTag(engine, source, linkedDive.id).then(() => completeAccept(linkedDive.id), showErrorToast)
      }
    />
  ) : (
    <SubmitButton label={t('tags.acceptAndAdd')} />
  );

  return (
    <Overlay title={t('tags.sheetTitle')} onClose={onClose}>
      <AcceptForm source={source} onAccepted={completeAccept}>
        <SheetPanel
          title={t('tags.sheetTitle')}
          subtitle={joinDetails([
            t('tags.taggedYou', { name: getShortName(source.owner) }),
            !linkedDive && t('tags.becomesDive', { number }),
          ])}
          leading={!isNarrow && <Avatar member={source.owner} size={44} />}
          footer={footer}
          onClose={onClose}
        >
          <SourcePreview source={source} isCompared={linkedDive !== undefined} />
          {matchingDive && !isInGroup && (
            <SegmentedControl
              label={t('tags.mode')}
              choices={[
                { value: true, label: t('tags.modes.link') },
                { value: false, label: t('tags.modes.copy') },
              ]}
              value={prefersLink}
              onChange={setPrefersLink}
            />
          )}
          {linkedDive ? (
            <>
              <Text color="textMuted">{t(isInGroup ? 'tags.groupExplanation' : 'tags.linkExplanation')}</Text>
              <Card className="py-3">
                <DiveSummary dive={linkedDive} number={number} />
              </Card>
            </>
          ) : (
            <OwnFigureFields source={source} />
          )}
          <Button
            variant="ghost"
            size="small"
            label={t('tags.remove')}
            onPress={() => void confirmAndRemoveTag(engine, source, completeRemoval)}
          />
        </SheetPanel>
      </AcceptForm>
    </Overlay>
  );
}
