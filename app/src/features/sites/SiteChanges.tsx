import { subtractKeys } from '@shotline/core/sites/siteContent';
import type { SiteChange, SiteFieldName } from '@shotline/core/sites/types';
import type { UnitSystem } from '@shotline/core/units/units';
import { t } from 'i18next';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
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

const VALUE_STYLES = {
  oldValue: { ...TONES.error, icon: Minus },
  newValue: { ...TONES.success, icon: Plus },
};

/** Groups changes by label, which makes latitude and longitude one position. */
function groupChanges(changes: SiteChange[]): [string, SiteChange[]][] {
  const groups = new Map<string, SiteChange[]>();
  for (const change of changes) {
    const label = t(`sites.fields.${change.field}`);
    groups.set(label, [...(groups.get(label) ?? []), change]);
  }
  return [...groups];
}

function formatValues(changes: SiteChange[], side: keyof typeof VALUE_STYLES, unitSystem: UnitSystem): string {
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

function ChangedValue({ changes, side }: { changes: SiteChange[]; side: keyof typeof VALUE_STYLES }): ReactNode {
  const text = formatValues(changes, side, useUnitSystem());
  const { backgroundClass, color, icon } = VALUE_STYLES[side];
  if (text === '') return null;
  return (
    <View
      accessible
      role="group"
      aria-label={t(`siteChanges.${side}`, { text })}
      className={cn('flex-row items-center gap-2 rounded-input px-3 py-2', backgroundClass)}
    >
      <Icon icon={icon} color={color} size={15} />
      <Text color={color} className="flex-1">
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
