import type { PlaceCluster } from '../geo/clusters.ts';
import type { Coordinates } from '../geo/types.ts';
import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

export const SITE_TYPES = ['reef', 'wreck', 'wall', 'cave', 'other'] as const;
export type SiteType = (typeof SITE_TYPES)[number];

export const SITE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type SiteLevel = (typeof SITE_LEVELS)[number];

export const ENTRY_TYPES = ['shore', 'boat', 'both'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** Country, depths and level are null only on an imported site. */
export interface SiteFields extends Coordinates {
  name: string;
  type: SiteType;
  countryCode: string | null;
  minDepthM: number | null;
  maxDepthM: number | null;
  level: SiteLevel | null;
  entryType: EntryType | null;
  description: string;
  hazards: string | null;
  vesselName: string | null;
  yearSunk: number | null;
  lengthM: number | null;
}

/** The editable state of a site, of which each revision stores a snapshot. */
export interface SiteContent extends SiteFields {
  photoKeys: string[];
}

export type SiteFieldName = keyof SiteContent;

export type SiteChange = {
  [Name in SiteFieldName]: { field: Name; oldValue: SiteContent[Name]; newValue: SiteContent[Name] };
}[SiteFieldName];

/** A site in a list or on the map. */
export interface SiteSummary extends Omit<SiteFields, 'description' | 'hazards'> {
  id: string;
  aliases: string[];
  cover: Photo | null;
  /** Null on an imported site and after the creator's account deletion. */
  creator: Member | null;
  creatorId: string | null;
  /** Always null, because a merged id returns the surviving site. */
  mergedIntoId: null;
  /** The source of an imported site; otherwise null. */
  attribution: string | null;
  /** Set when the request gives a position. */
  distanceKm?: number | null;
}

export interface SitePhoto extends Photo {
  photographer: Member | null;
}

export interface Site extends SiteSummary, SiteFields {
  photos: SitePhoto[];
  contributors: Member[];
  revision: number;
  /** Pending suggestions that the caller made or may review. */
  pendingSuggestionCount: number;
  createdAt: string;
}

/** `site` is present when `siteCount` is 1. */
export interface SiteCluster extends Omit<PlaceCluster<SiteSummary>, 'placeCount' | 'place'> {
  siteCount: number;
  site?: SiteSummary;
}

export type SiteRevisionAction = 'create' | 'import' | 'edit' | 'suggestion' | 'revert' | 'merge';

export interface SiteRevision {
  id: string;
  revision: number;
  action: SiteRevisionAction;
  /** For a suggestion, its author. */
  editor: Member | null;
  changes: SiteChange[];
  restoredRevision: number | null;
  mergedSiteName: string | null;
  createdAt: string;
}

export interface SiteSuggestion {
  id: string;
  siteId: string;
  site: SiteSummary;
  author: Member;
  /** The proposed values. `photoKeys` are the photos to add. */
  fieldChanges: Partial<SiteContent>;
  /** While pending, the difference from the current site; afterwards, what was accepted or rejected. */
  changes: SiteChange[];
  photos: Photo[];
  comment: string | null;
  state: 'pending' | 'accepted' | 'rejected';
  reviewer: Member | null;
  /** The reviewer's explanation. */
  reason: string | null;
  createdAt: string;
}

export interface MonthlyTemperature {
  /** 1 is January, in each dive's local time. */
  month: number;
  waterTempC: number;
  diveCount: number;
}

/** Computed from public dives only. */
export interface SiteConditions {
  temperatures: MonthlyTemperature[];
  /** The median. */
  visibilityM: number | null;
  species: { id: string; commonName: string; diveCount: number }[];
}

export interface SiteMergeSide {
  site: Site;
  publicDiveCount: number;
  centreCount: number;
}

export interface SiteMergePreview {
  source: SiteMergeSide;
  target: SiteMergeSide;
}
