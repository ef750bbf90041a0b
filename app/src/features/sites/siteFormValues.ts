import type { FieldErrors } from '@shotline/core/common/errors';
import type { Photo } from '@shotline/core/media/photos';
import { getSiteContent, normalizeSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteContent, SiteFields } from '@shotline/core/sites/types';
import { parseDecimal } from '@shotline/core/units/decimal';
import {
  convertErrorLimits,
  formatQuantityInput,
  parseEditedQuantity,
  type UnitSystem,
} from '@shotline/core/units/units';
import {
  formatPositionInput,
  refinePositionErrors,
  toPositionPayload,
  type PositionValues,
} from '@/features/map/positionForm';

const FIELD_QUANTITIES = { minDepthM: 'length', maxDepthM: 'length', lengthM: 'length' } as const;
type LengthFieldName = keyof typeof FIELD_QUANTITIES;
type TextFieldName = LengthFieldName | 'name' | 'description' | 'hazards' | 'vesselName' | 'yearSunk' | 'comment';

export interface SiteFormValues
  extends PositionValues, Record<TextFieldName, string>, Pick<SiteFields, 'type' | 'level' | 'entryType'> {
  siteId: string;
  photoKeys: Photo[];
  /** Stored with the text, so that a draft keeps its meaning after the preference changes. */
  unitSystem: UnitSystem;
  /** The site when editing began, so that a restored draft does not undo later revisions. */
  baseContent: SiteContent | null;
  baseRevision: number;
}

export function toSiteFormValues(siteId: string, unitSystem: UnitSystem, site?: Site): SiteFormValues {
  return {
    siteId,
    unitSystem,
    baseContent: site ? getSiteContent(site) : null,
    baseRevision: site?.revision ?? 0,
    name: site?.name ?? '',
    type: site?.type ?? 'reef',
    position: formatPositionInput(site),
    countryCode: site?.countryCode ?? null,
    minDepthM: formatQuantityInput(site?.minDepthM, 'length', unitSystem),
    maxDepthM: formatQuantityInput(site?.maxDepthM, 'length', unitSystem),
    level: site?.level ?? null,
    entryType: site?.entryType ?? null,
    description: site?.description ?? '',
    hazards: site?.hazards ?? '',
    vesselName: site?.vesselName ?? '',
    yearSunk: String(site?.yearSunk ?? ''),
    lengthM: formatQuantityInput(site?.lengthM, 'length', unitSystem),
    photoKeys: site?.photos ?? [],
    comment: '',
  };
}

/** Text that still shows its value in `baseContent` gives that exact value, so saving never rounds it. */
export function parseSiteFormValues(values: SiteFormValues): SiteContent {
  const { baseContent, unitSystem } = values;

  const parseLength = (name: LengthFieldName): number | null =>
    parseEditedQuantity(values[name], baseContent?.[name], 'length', unitSystem);

  const { lat, lng } =
    baseContent && values.position === formatPositionInput(baseContent)
      ? baseContent
      : toPositionPayload(values.position);
  return normalizeSiteContent({
    ...values,
    lat,
    lng,
    minDepthM: parseLength('minDepthM'),
    maxDepthM: parseLength('maxDepthM'),
    lengthM: parseLength('lengthM'),
    yearSunk: parseDecimal(values.yearSunk),
    photoKeys: values.photoKeys.map((photo) => photo.storageKey),
  });
}

export function refineSiteErrors(fieldErrors: FieldErrors, values: SiteFormValues): FieldErrors {
  return convertErrorLimits(refinePositionErrors(fieldErrors, values), FIELD_QUANTITIES, values.unitSystem);
}
