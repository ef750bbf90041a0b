import { collapseWhitespace } from '../common/text.ts';
import type { MemberRole } from '../members/types.ts';
import { SITE_FIELD_NAMES, type SiteInput, type SuggestionInput } from './schemas.ts';
import type { Site, SiteChange, SiteContent, SiteSummary } from './types.ts';

/** The stored form of `input`: trimmed text, null for omitted fields, and wreck data only on a wreck. */
export function normalizeSiteContent(input: SiteInput): SiteContent {
  const wreckData: Partial<SiteInput> = input.type === 'wreck' ? input : {};
  return {
    name: collapseWhitespace(input.name),
    type: input.type,
    lat: input.lat,
    lng: input.lng,
    countryCode: input.countryCode ?? null,
    minDepthM: input.minDepthM ?? null,
    maxDepthM: input.maxDepthM ?? null,
    level: input.level ?? null,
    entryType: input.entryType ?? null,
    description: input.description?.trim() ?? '',
    hazards: input.hazards?.trim() || null,
    vesselName: collapseWhitespace(wreckData.vesselName ?? '') || null,
    yearSunk: wreckData.yearSunk ?? null,
    lengthM: wreckData.lengthM ?? null,
    photoKeys: [...new Set(input.photoKeys)],
  };
}

export function getSiteContent(site: Site): SiteContent {
  return normalizeSiteContent({ ...site, photoKeys: site.photos.map((photo) => photo.storageKey) });
}

/** The fields that differ, in SITE_FIELD_NAMES order. */
export function diffSiteContent(oldContent: SiteContent, newContent: SiteContent): SiteChange[] {
  return SITE_FIELD_NAMES.filter(
    (field) => JSON.stringify(oldContent[field]) !== JSON.stringify(newContent[field]),
  ).map((field) => ({ field, oldValue: oldContent[field], newValue: newContent[field] }) as SiteChange);
}

/** Applies a suggestion. `fieldChanges.photoKeys` are appended to the existing photos. */
export function applyFieldChanges(content: SiteContent, fieldChanges: SuggestionInput['fieldChanges']): SiteContent {
  const photoKeys = [...content.photoKeys, ...(fieldChanges.photoKeys ?? [])];
  return normalizeSiteContent({ ...content, ...fieldChanges, photoKeys });
}

export function subtractKeys(keys: string[], excludedKeys: string[]): string[] {
  return keys.filter((key) => !excludedKeys.includes(key));
}

/** The suggestion that makes `changes`. It cannot remove or reorder photos. */
export function toFieldChanges(changes: SiteChange[]): Partial<SiteContent> {
  return Object.fromEntries(
    changes.map(({ field, oldValue, newValue }) => [
      field,
      field === 'photoKeys' ? subtractKeys(newValue, oldValue) : newValue,
    ]),
  );
}

/** Three-way merge: reapplies the edit from `baseContent` to `editedContent` on `currentContent`. The edit wins a conflict. */
export function rebaseSiteContent(
  baseContent: SiteContent,
  editedContent: SiteContent,
  currentContent: SiteContent,
): SiteContent {
  const fieldChanges = toFieldChanges(diffSiteContent(baseContent, editedContent));
  const { lat, lng } = 'lat' in fieldChanges || 'lng' in fieldChanges ? editedContent : currentContent;
  const photoKeys = fieldChanges.photoKeys
    ? [
        ...subtractKeys(editedContent.photoKeys, subtractKeys(baseContent.photoKeys, currentContent.photoKeys)),
        ...subtractKeys(currentContent.photoKeys, baseContent.photoKeys),
      ]
    : currentContent.photoKeys;
  return normalizeSiteContent({ ...currentContent, ...fieldChanges, lat, lng, photoKeys });
}

/** The surviving site's content after a merge: `source` adds its photos and fills the fields that `target` lacks. */
export function mergeSiteContent(source: SiteContent, target: SiteContent): SiteContent {
  const knownFields = Object.fromEntries(Object.entries(target).filter(([, value]) => value !== null && value !== ''));
  const { minDepthM, maxDepthM } = target.minDepthM === null && target.maxDepthM === null ? source : target;
  const photoKeys = [...target.photoKeys, ...source.photoKeys];
  return normalizeSiteContent({ ...source, ...knownFields, minDepthM, maxDepthM, photoKeys });
}

/** The creator and moderators edit, revert and delete a site, and review its suggestions. */
export function canEditSite(member: { id: string; role: MemberRole }, site: Pick<SiteSummary, 'creator'>): boolean {
  return member.role === 'moderator' || site.creator?.id === member.id;
}
