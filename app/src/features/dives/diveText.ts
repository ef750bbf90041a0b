import type { ErrorPayload } from '@shotline/core/common/errors';
import { TANK_PRESETS } from '@shotline/core/dives/airConsumption';
import { formatDiveDateTime, formatUtcOffset } from '@shotline/core/dives/diveTime';
import type { DiveValues, SharedFacts } from '@shotline/core/dives/types';
import { roundDecimal } from '@shotline/core/units/decimal';
import { formatQuantity, type Quantity, type UnitSystem } from '@shotline/core/units/units';
import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import { getErrorText, getFieldErrorText } from '@/lib/errorText';

const LITRES_PER_CUBIC_FOOT = 28.316846592;

/** Below it, whole hours would be too coarse. */
const HOUR_FORMAT_THRESHOLD_MIN = 600;

export const DIVE_FACT_NAMES = [
  'time',
  'site',
  'maxDepthM',
  'durationMin',
  'waterTempC',
  'visibilityM',
  'gas',
  'tankL',
  'startBar',
  'endBar',
  'weightKg',
  'suit',
  'species',
  'photos',
  'notes',
  'buddyNames',
  'visibility',
  'sharedToFeed',
] as const;
export type DiveFactName = (typeof DIVE_FACT_NAMES)[number];

export function getDiveTitle({ siteName }: Pick<SharedFacts, 'siteName'>): string {
  return siteName || t('dive.unnamedSite');
}

export function formatDuration(durationMin: number): string {
  return t('dive.minutes', { value: durationMin });
}

export function formatBottomTime(bottomTimeMin: number): string {
  return bottomTimeMin < HOUR_FORMAT_THRESHOLD_MIN
    ? formatDuration(bottomTimeMin)
    : t('dive.hours', { value: Math.round(bottomTimeMin / minutesInHour) });
}

/** For example "Air" or "Nitrox 32". */
function formatGas({ gas, o2Pct }: Pick<SharedFacts, 'gas' | 'o2Pct'>): string {
  return gas === 'air' ? t('dive.gases.air') : `${t(`dive.gases.${gas}`)} ${o2Pct}`;
}

export function formatSac(litresPerMinute: number, unitSystem: UnitSystem): string {
  const value =
    unitSystem === 'metric' ? litresPerMinute.toFixed(1) : (litresPerMinute / LITRES_PER_CUBIC_FOOT).toFixed(2);
  return t(`dive.sacRates.${unitSystem}`, { value });
}

function formatTank(tankL: number): string {
  const preset = TANK_PRESETS.find((candidate) => candidate.tankL === tankL);
  const value = roundDecimal(tankL, 2);
  return preset ? t('dive.presetTank', { value, name: preset.name }) : t('dive.litres', { value });
}

/** The display text of each fact; null when the dive has no value for it. */
export function formatDiveFacts(
  dive: Omit<DiveValues, 'buddyNames'> & { buddyNames?: string[] },
  unitSystem: UnitSystem,
): Record<DiveFactName, string | null> {
  const formatValue = (value: number | null, quantity: Quantity): string | null =>
    value === null ? null : formatQuantity(value, quantity, unitSystem);
  return {
    time: `${formatDiveDateTime(dive)} ${formatUtcOffset(dive.utcOffsetMin)}`,
    site: dive.siteName,
    maxDepthM: formatValue(dive.maxDepthM, 'length'),
    durationMin: formatDuration(dive.durationMin),
    waterTempC: formatValue(dive.waterTempC, 'temperature'),
    visibilityM: formatValue(dive.visibilityM, 'length'),
    gas: formatGas(dive),
    tankL: dive.tankL === null ? null : formatTank(dive.tankL),
    startBar: formatValue(dive.startBar, 'pressure'),
    endBar: formatValue(dive.endBar, 'pressure'),
    weightKg: formatValue(dive.weightKg, 'weight'),
    suit: dive.suit,
    species: dive.speciesIds.length === 0 ? null : t('dive.speciesCount', { total: dive.speciesIds.length }),
    photos: dive.photos.length === 0 ? null : t('dive.photoCount', { count: dive.photos.length }),
    notes: dive.notes || null,
    buddyNames: dive.buddyNames?.join(', ') || null,
    visibility: t(`dive.visibilities.${dive.visibility}`),
    sharedToFeed: t(dive.sharedToFeed ? 'dive.yes' : 'dive.no'),
  };
}

/** Names the refused fields, because no form is open to highlight them. */
export function describeSyncError(error: ErrorPayload | undefined): string {
  if (!error?.fields) return getErrorText(error);
  return Object.entries(error.fields)
    .map(([name, fieldError]) =>
      [t(`dive.fields.${name}`, { defaultValue: '' }), getFieldErrorText(fieldError)].filter(Boolean).join(': '),
    )
    .join(' ');
}
