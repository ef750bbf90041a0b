import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatDate } from '@/lib/dateFormat';
import type { DateTimeInputProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A day without a daylight-saving transition, on which every wall-clock time exists. */
const TIME_REFERENCE_DATE = '2020-01-15';

export function DateTimeInput({ mode, value, onChange, accessibilityLabel }: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const pickerValue =
    value === '' ? new Date() : parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`);
  const handleValueChange = (_event: unknown, date: Date): void => onChange(format(date, VALUE_FORMATS[mode]));

  if (Platform.OS === 'ios' && value !== '') {
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          mode={mode}
          display="compact"
          value={pickerValue}
          onValueChange={handleValueChange}
          themeVariant={isDark ? 'dark' : 'light'}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }

  function openPicker(): void {
    // The iOS picker cannot be empty: it appears once the input has a value.
    if (Platform.OS === 'ios') handleValueChange(null, pickerValue);
    else DateTimePickerAndroid.open({ mode, value: pickerValue, is24Hour: true, onValueChange: handleValueChange });
  }

  const displayValue = value !== '' && mode === 'date' ? formatDate(value) : value;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={displayValue}
      onPress={openPicker}
      className="min-h-11 justify-center px-3.5 active:opacity-70"
    >
      <Text className={`font-normal text-base ${value === '' ? 'text-text-muted' : 'text-text'}`}>
        {displayValue || t('common.choose')}
      </Text>
    </Pressable>
  );
}
