import { getSourceDifference } from '@shotline/core/dives/sourceDifference';
import type { DiveValues } from '@shotline/core/dives/types';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DIVE_FACT_NAMES, formatDiveFacts } from '@/features/dives/diveText';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { SpeciesChips } from '@/features/species/SpeciesChips';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { showErrorToast } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import {
  applySourceUpdate,
  dismissConflict,
  dismissSourceUpdate,
  getOfferedConflictValues,
  restoreConflict,
} from '@/sync/dives/diveReviews';
import type { LocalDive } from '@/sync/dives/types';

interface ComparisonProps {
  dive: LocalDive;
  proposedValues: DiveValues;
}

function SpeciesChange({ label, speciesIds }: { label: string; speciesIds: string[] }): ReactNode {
  if (speciesIds.length === 0) return null;
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <SpeciesChips speciesIds={speciesIds} />
    </View>
  );
}

function AddedPhotos({ dive, proposedValues }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const photos = proposedValues.photos.filter(
    ({ storageKey }) => !dive.photos.some((photo) => photo.storageKey === storageKey),
  );
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ storageKey }, index) => (
        <PhotoImage
          key={storageKey}
          storageKey={storageKey}
          accessibilityLabel={t('diveDetail.addedPhoto', { number: index + 1 })}
          className="h-16 w-16 rounded-input"
        />
      ))}
    </View>
  );
}

function joinPhotoKeys({ photos }: DiveValues): string {
  return photos.map((photo) => photo.storageKey).join();
}

function ChangeList({ dive, proposedValues }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const currentFacts = formatDiveFacts(dive, unitSystem);
  const proposedFacts = formatDiveFacts(proposedValues, unitSystem);
  if (proposedFacts.photos === currentFacts.photos && joinPhotoKeys(dive) !== joinPhotoKeys(proposedValues))
    proposedFacts.photos = t('diveDetail.otherPhotos');
  const changes = DIVE_FACT_NAMES.filter(
    (name) => name !== 'species' && currentFacts[name] !== proposedFacts[name],
  ).map((name) => ({
    label: t(`dive.fields.${name}`),
    currentValue: currentFacts[name] ?? t('dive.none'),
    proposedValue: proposedFacts[name] ?? t('dive.none'),
  }));
  return (
    <>
      {changes.map((change) => (
        <View key={change.label} accessible role="group" aria-label={t('diveDetail.change', change)}>
          <Text variant="caption">{change.label}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text color="textMuted" className="shrink line-through">
              {change.currentValue}
            </Text>
            <Icon icon={ArrowRight} color="textMuted" size={15} />
            <Text variant="strong" className="shrink">
              {change.proposedValue}
            </Text>
          </View>
        </View>
      ))}
      <AddedPhotos dive={dive} proposedValues={proposedValues} />
      <SpeciesChange
        label={t('diveDetail.speciesAdded')}
        speciesIds={proposedValues.speciesIds.filter((id) => !dive.speciesIds.includes(id))}
      />
      <SpeciesChange
        label={t('diveDetail.speciesRemoved')}
        speciesIds={dive.speciesIds.filter((id) => !proposedValues.speciesIds.includes(id))}
      />
    </>
  );
}

interface ReviewCardProps extends ComparisonProps {
  kind: 'conflict' | 'source';
  onApply(): Promise<void>;
  onDismiss(): Promise<void>;
}

function ReviewCard({ kind, onApply, onDismiss, ...props }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { conflict, sourceUpdate } = props.dive;
  return (
    <Card title={t(`diveDetail.${kind}.title`, { name: sourceUpdate?.owner.displayName })} className="border-chart">
      <Text variant="caption" className="-mt-2">
        {t(`diveDetail.${kind}.message`, { count: conflict?.versions.length })}
      </Text>
      <ChangeList {...props} />
      <ButtonRow
        size="small"
        buttons={[
          {
            variant: 'secondary',
            label: t(`diveDetail.${kind}.dismiss`),
            onPress: () => void onDismiss().catch(showErrorToast),
          },
          { label: t(`diveDetail.${kind}.apply`), onPress: () => void onApply().catch(showErrorToast) },
        ]}
      />
    </Card>
  );
}

/** Offers the edits that lost a conflict, one at a time, and the source dive's later changes. */
export function ChangeReviews({ dive }: { dive: LocalDive }): ReactNode {
  const engine = useSyncEngine();
  const conflictValues = getOfferedConflictValues(dive);
  const difference = getSourceDifference(dive);
  return (
    <>
      {conflictValues && (
        <ReviewCard
          kind="conflict"
          dive={dive}
          proposedValues={conflictValues}
          onApply={() => restoreConflict(engine, dive)}
          onDismiss={() => dismissConflict(engine, dive)}
        />
      )}
      {difference && (
        <ReviewCard
          kind="source"
          dive={dive}
          proposedValues={{ ...dive, ...difference }}
          onApply={() => applySourceUpdate(engine, dive.id)}
          onDismiss={() => dismissSourceUpdate(engine, dive.id)}
        />
      )}
    </>
  );
}
