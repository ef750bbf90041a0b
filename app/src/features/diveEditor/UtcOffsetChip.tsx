import { formatUtcOffset } from '@shotline/core/dives/diveTime';
import { minutesInHour } from 'date-fns/constants';
import { useFormikContext } from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Sheet } from '@/components/Sheet';
import { getFormUtcOffsetMin, type DiveFormValues } from './diveFormValues';

/** The offsets in civil use, with daylight saving time. */
const UTC_OFFSET_CHOICES = [
  -12, -11, -10, -9.5, -9, -8, -7, -6, -5, -4, -3.5, -3, -2.5, -2, -1, 0, 1, 2, 3, 3.5, 4, 4.5, 5, 5.5, 5.75, 6, 6.5, 7,
  8, 8.75, 9, 9.5, 10, 10.5, 11, 12, 12.75, 13, 13.75, 14,
].map((hours) => ({ value: hours * minutesInHour, label: formatUtcOffset(hours * minutesInHour) }));

/** Shows and changes the UTC offset at the site. */
export function UtcOffsetChip(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<DiveFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const utcOffsetMin = getFormUtcOffsetMin(values);

  function selectOffset(selectedOffsetMin: number): void {
    void setFieldValue('utcOffsetMin', selectedOffsetMin);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon={Clock}
        tone="info"
        label={formatUtcOffset(utcOffsetMin)}
        accessibilityLabel={t('diveEditor.timeZoneValue', { offset: formatUtcOffset(utcOffsetMin) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('diveEditor.timeZone')}
          subtitle={t('diveEditor.timeZoneHint')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ChoiceChips
            label={t('diveEditor.timeZone')}
            choices={UTC_OFFSET_CHOICES}
            value={utcOffsetMin}
            onChange={selectOffset}
          />
        </Sheet>
      )}
    </>
  );
}
