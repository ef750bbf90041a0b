import type { DiveBuddy } from '@shotline/core/dives/types';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { listBuddies } from '@/features/buddies/buddyDirectory';
import { BuddyPicker } from '@/features/buddies/BuddyPicker';
import { addBuddy, isBuddySelected, type BuddySelection } from '@/features/buddies/buddySelection';
import { SelectedBuddyChips } from '@/features/buddies/SelectedBuddyChips';
import { useLogbook } from '@/features/dives/useLogbook';
import type { DiveFormValues } from './diveFormValues';

const SUGGESTION_COUNT = 3;
const SUGGESTION_SOURCE_DIVE_COUNT = 30;

/** `savedBuddies` are those of the edited dive, including the ones that the owner cannot change. */
export function BuddiesCard({ savedBuddies }: { savedBuddies: DiveBuddy[] }): ReactNode {
  const { t } = useTranslation();
  const { values, errors, setValues } = useFormikContext<DiveFormValues>();
  const { dives } = useLogbook();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentBuddies = useMemo(() => listBuddies(dives.slice(0, SUGGESTION_SOURCE_DIVE_COUNT)), [dives]);
  const readOnlyBuddies = savedBuddies.filter((buddy) => buddy.isInherited || buddy.state === 'removed');
  const suggestedBuddies = recentBuddies
    .filter((buddy) => !isBuddySelected(values, buddy) && !readOnlyBuddies.some(({ user }) => user.id === buddy.key))
    .slice(0, SUGGESTION_COUNT);

  function changeSelection({ taggedMembers, buddyNames }: BuddySelection): void {
    void setValues((currentValues) => ({ ...currentValues, taggedMembers, buddyNames }));
  }

  return (
    <Card title={t('buddies.title')} className="gap-1 pb-3">
      <Field
        errorText={errors.buddyNames as string | undefined}
        hint={values.taggedMembers.length > 0 ? t(`diveEditor.buddyAccess.${values.visibility}`) : undefined}
      >
        <ChipRow>
          {readOnlyBuddies
            .filter((buddy) => buddy.isInherited)
            .map(({ user }) => (
              <Chip key={user.id} tone="info" label={user.displayName} />
            ))}
          <SelectedBuddyChips selection={values} onChange={changeSelection} />
          {suggestedBuddies.map((buddy) => (
            <Chip
              key={buddy.key}
              icon={Plus}
              label={buddy.name}
              accessibilityLabel={t('buddies.add', { name: buddy.name })}
              onPress={() => changeSelection(addBuddy(values, buddy))}
            />
          ))}
          <Chip
            icon={Search}
            label={t('buddies.find')}
            accessibilityLabel={t('buddies.findLabel')}
            onPress={() => setIsPickerOpen(true)}
          />
        </ChipRow>
      </Field>
      {isPickerOpen && (
        <BuddyPicker selection={values} onChange={changeSelection} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
