import { roundDecimal } from '@shotline/core/units/decimal';
import { convertFromMetric, getUnitSymbol, type UnitSystem } from '@shotline/core/units/units';

/** For example "350 m", "4.2 km" or "1,250 mi". */
export function formatDistance(distanceKm: number, unitSystem: UnitSystem): string {
  const length = Math.round(convertFromMetric(distanceKm * 1000, 'length', unitSystem) / 10) * 10;
  if (length < 1000) return `${length} ${getUnitSymbol('length', unitSystem)}`;
  const distance = convertFromMetric(distanceKm, 'distance', unitSystem);
  return `${roundDecimal(distance, distance < 10 ? 1 : 0).toLocaleString('en')} ${getUnitSymbol('distance', unitSystem)}`;
}
