import type { MonthlyTemperature } from '@shotline/core/sites/types';
import { convertFromMetric, getUnitSymbol } from '@shotline/core/units/units';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { cn } from '@/lib/classNames';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';

const MONTH_DATES = Array.from({ length: 12 }, (_value, monthIndex) => new Date(2000, monthIndex));
const BAR_HEIGHTS = { missing: 4, coldest: 16, warmest: 56 };

/** A bar for each month. `temperatures` must not be empty. */
export function TemperatureChart({ temperatures }: { temperatures: MonthlyTemperature[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const unit = getUnitSymbol('temperature', unitSystem);
  const valuesByMonth = new Map(
    temperatures.map(({ month, waterTempC }) => [
      month,
      Math.round(convertFromMetric(waterTempC, 'temperature', unitSystem)),
    ]),
  );
  const minimum = Math.min(...valuesByMonth.values());
  const maximum = Math.max(...valuesByMonth.values());
  const diveCount = temperatures.reduce((sum, temperature) => sum + temperature.diveCount, 0);
  const rangeText = minimum === maximum ? `${maximum} ${unit}` : `${minimum}–${maximum} ${unit}`;

  function getBarHeight(value: number | undefined): number {
    if (value === undefined) return BAR_HEIGHTS.missing;
    const fraction = minimum === maximum ? 0.5 : (value - minimum) / (maximum - minimum);
    return BAR_HEIGHTS.coldest + fraction * (BAR_HEIGHTS.warmest - BAR_HEIGHTS.coldest);
  }

  return (
    <Card
      title={t('siteConditions.temperature')}
      accessory={
        <Text variant="caption">{joinDetails([rangeText, t('siteConditions.diveCount', { count: diveCount })])}</Text>
      }
    >
      <View className="flex-row items-end gap-1">
        {MONTH_DATES.map((date, monthIndex) => {
          const value = valuesByMonth.get(monthIndex + 1);
          const valueText = value === undefined ? t('siteConditions.noReading') : `${value} ${unit}`;
          return (
            <View
              key={monthIndex}
              accessible
              role="img"
              aria-label={`${format(date, 'LLLL')}: ${valueText}`}
              className="flex-1 items-center gap-0.5"
            >
              <Text variant="micro" maxFontSizeMultiplier={1.2}>
                {value}
              </Text>
              <View
                style={{ height: getBarHeight(value) }}
                className={cn('w-full rounded-md', value === undefined ? 'bg-border' : 'bg-chart')}
              />
              <Text variant="caption" maxFontSizeMultiplier={1.4}>
                {format(date, 'LLLLL')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
