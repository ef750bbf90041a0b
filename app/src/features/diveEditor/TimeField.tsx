import { formatUtcOffset } from '@shotline/core/dives/diveTime';
import { minutesInHour } from 'date-fns/constants';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Field } from '@/components/form/Field';
import { getInputFrameClasses } from '@/components/SelectInput';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAdapters } from '@/hooks/useAppServices';
import { cn } from '@/lib/classNames';
import { getFormUtcOffsetMin, type DiveFormValues } from './diveFormValues';

/** The offsets in civil use, with daylight saving time. */
const UTC_OFFSET_CHOICES = [
  -12, -11, -10, -9.5, -9, -8, -7, -6, -5, -4, -3.5, -3, -2.5, -2, -1, 0, 1, 2, 3, 3.5, 4, 4.5, 5, 5.5, 5.75, 6, 6.5, 7,
  8, 8.75, 9, 9.5, 10, 10.5, 11, 12, 12.75, 13, 13.75, 14,
].map((hours) => ({ value: hours * minutesInHour, label: formatUtcOffset(hours * minutesInHour) }));

/** The wall-clock time at the site, with its UTC offset. */
export function TimeField({ className }: { className: string }): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useAdapters();
  const { values, errors, setFieldValue } = useFormikContext<DiveFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const utcOffsetMin = getFormUtcOffsetMin(values);

  function selectOffset(selectedOffsetMin: number): void {
    void setFieldValue('utcOffsetMin', selectedOffsetMin);
    setIsSheetOpen(false);
  }

  return (
    <Field label={t('dive.fields.time')} errorText={errors.time} className={className}>
      <View className={cn(getInputFrameClasses(errors.time !== undefined), 'flex-row items-center')}>
        <View className="flex-1">
          <DateTimeInput
            mode="time"
            value={values.time}
            onChange={(time) => void setFieldValue('time', time)}
            accessibilityLabel={t('dive.fields.time')}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('diveEditor.timeZoneValue', { offset: formatUtcOffset(utcOffsetMin) })}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 min-w-11 items-end justify-center pr-3 active:opacity-70"
        >
          <Text variant="label" color="primaryText">
            {formatUtcOffset(utcOffsetMin)}
          </Text>
        </Pressable>
      </View>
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
    </Field>
  );
}
