import { normalizeDiveFields, toSourceFacts } from './diveFields.ts';
import type { AcceptInput } from './schemas.ts';
import type { DiveFields, DiveValues } from './types.ts';

export type CopySource = Omit<DiveValues, 'buddyNames'>;

export type CopyOptions = Pick<AcceptInput, 'includePersonalFields' | 'overrides'>;

/**
 * The fields of the copy that accepting a tag creates. `source` is the dive as the buddy may see it.
 * `overrides` can contradict inherited values, so validate the result with diveFieldsSchema.
 */
export function buildCopyFields(
  source: CopySource,
  { includePersonalFields, overrides }: CopyOptions = {},
): DiveFields {
  const { startBar, endBar, weightKg, suit } = source;
  const hasOtherSiteName = overrides?.siteName !== undefined && overrides.siteName !== source.siteName;
  return normalizeDiveFields({
    ...toSourceFacts(source),
    ...(includePersonalFields && { startBar, endBar, weightKg, suit }),
    ...(hasOtherSiteName && { siteId: null }),
    notes: source.notes,
    visibility: 'private',
    ...Object.fromEntries(Object.entries(overrides ?? {}).filter(([, value]) => value !== undefined)),
  });
}
