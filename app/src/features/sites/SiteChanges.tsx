import { subtractKeys } from '@shotline/core/sites/siteContent';
import type { SiteChange, SiteFieldName } from '@shotline/core/sites/types';
import type { UnitSystem } from '@shotline/core/units/units';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TONES } from '@/components/tones';
import { cn } from '@/lib/classNames';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';
import { formatSiteField } from './siteText';

/** Adds a switch to each field. */
export interface ChangeSelection {
  excludedFields: SiteFieldName[];
  onChange(excludedFields: SiteFieldName[]): void;
}

interface SiteChangesProps {
  changes: SiteChange[];
  selection?: ChangeSelection;
  /** Replaces the count of added and removed photos. */
  photoPreview?: ReactNode;
}

const VALUE_TONES = { oldValue: TONES.error, newValue: TONES.success };

/** Groups changes by label, which makes latitude and longitude one position. */
function groupChanges(changes: SiteChange[]): [string, SiteChange[]][] {
  const groups = new Map<string, SiteChange[]>();
  for (const change of changes) {
    const label = t(`sites.fields.${change.field}`);
    groups.set(label, [...(groups.get(label) ?? []), change]);
  }
  return [...groups];
}

function formatValues(changes: SiteChange[], side: keyof typeof VALUE_TONES, unitSystem: UnitSystem): string {
  return changes
    .flatMap((change) =>
      change.field === 'photoKeys' || change[side] === null || change[side] === ''
        ? []
        : formatSiteField(change.field, change[side], unitSystem),
    )
    .join(' ');
}

function describePhotoChange(oldKeys: string[], newKeys: string[]): string {
  const addedCount = subtractKeys(newKeys, oldKeys).length;
  const removedCount = subtractKeys(oldKeys, newKeys).length;
  return (
    joinDetails([
      addedCount > 0 && t('siteChanges.photosAdded', { count: addedCount }),
      removedCount > 0 && t('siteChanges.photosRemoved', { count: removedCount }),
    ]) || t('siteChanges.photosReordered')
  );
}

function ChangedValue({ changes, side }: { changes: SiteChange[]; side: keyof typeof VALUE_TONES }): ReactNode {
  const text = formatValues(changes, side, useUnitSystem());
  const { backgroundClass, color } = VALUE_TONES[side];
  const label = t(`siteChanges.${side}`);
  if (text === '') return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className={cn('flex-row flex-wrap gap-x-2 rounded-input px-3 py-2', backgroundClass)}
    >
      <Text variant="micro" color={color} className="min-w-10 pt-[3px]">
        {label}
      </Text>
      <Text color={color} className="min-w-0 shrink">
        {text}
      </Text>
    </View>
  );
}

/** The old and new value of each changed field. */
export function SiteChanges({ changes, selection, photoPreview }: SiteChangesProps): ReactNode {
  return groupChanges(changes).map(([label, group]) => {
    const fields = group.map((change) => change.field);
    const photoChange = group.find((change) => change.field === 'photoKeys');
    const otherExcludedFields = selection?.excludedFields.filter((field) => !fields.includes(field)) ?? [];
    return (
      <View key={label} className="gap-1">
        {selection ? (
          <SwitchRow
            label={label}
            value={otherExcludedFields.length === selection.excludedFields.length}
            onChange={(isIncluded) =>
              selection.onChange(isIncluded ? otherExcludedFields : [...otherExcludedFields, ...fields])
            }
          />
        ) : (
          <Text variant="caption">{label}</Text>
        )}
        <ChangedValue changes={group} side="oldValue" />
        <ChangedValue changes={group} side="newValue" />
        {photoChange &&
          (photoPreview ?? <Text>{describePhotoChange(photoChange.oldValue, photoChange.newValue)}</Text>)}
      </View>
    );
  });
}
