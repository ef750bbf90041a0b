import { getCountryName } from '@shotline/core/geo/countries';
import type { SiteFields, SiteSummary } from '@shotline/core/sites/types';
import { formatQuantity, roundQuantity, type UnitSystem } from '@shotline/core/units/units';
import { t } from 'i18next';
import { getMemberName } from '@/features/members/memberText';

type FieldFormatters = {
  [Name in keyof SiteFields]?: (value: NonNullable<SiteFields[Name]>, unitSystem: UnitSystem) => string;
};

function formatLength(lengthM: number, unitSystem: UnitSystem): string {
  return formatQuantity(lengthM, 'length', unitSystem);
}

const FIELD_FORMATTERS: FieldFormatters = {
  type: (type) => t(`sites.types.${type}`),
  lat: (lat) => `${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}`,
  lng: (lng) => `${Math.abs(lng)}°${lng < 0 ? 'W' : 'E'}`,
  countryCode: getCountryName,
  minDepthM: formatLength,
  maxDepthM: formatLength,
  level: (level) => t(`sites.levels.${level}`),
  entryType: (entryType) => t(`sites.entryTypes.${entryType}`),
  lengthM: formatLength,
};

/** "Unknown" for a missing value. */
export function formatSiteField<Name extends keyof SiteFields>(
  name: Name,
  value: SiteFields[Name],
  unitSystem: UnitSystem,
): string {
  if (value === null || value === '') return t('common.unknown');
  return FIELD_FORMATTERS[name]?.(value, unitSystem) ?? String(value);
}

/** For example "16–32 m", "To 17 m" or "Depth unknown". */
export function formatSiteDepth({ minDepthM, maxDepthM }: SiteSummary, unitSystem: UnitSystem): string {
  if (maxDepthM === null)
    return minDepthM === null
      ? t('sites.depthUnknown')
      : t('sites.depthFrom', { depth: formatLength(minDepthM, unitSystem) });
  const depth = formatLength(maxDepthM, unitSystem);
  if (minDepthM === null) return t('sites.depthTo', { depth });
  return minDepthM === maxDepthM ? depth : `${roundQuantity(minDepthM, 'length', unitSystem)}–${depth}`;
}

export function formatSiteCredit({ creator, attribution }: SiteSummary): string {
  return attribution === null
    ? t('sites.addedBy', { name: getMemberName(creator) })
    : t('sites.source', { attribution });
}
