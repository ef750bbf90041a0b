import { MAX_SITE_NAME_LENGTH } from '../sites/schemas.ts';

/** Inclusive bounds of each numeric field, in stored units. */
export const DIVE_RANGES = {
  utcOffsetMin: { min: -840, max: 840 },
  maxDepthM: { min: 0, max: 330 },
  durationMin: { min: 1, max: 600 },
  waterTempC: { min: -5, max: 50 },
  visibilityM: { min: 0, max: 200 },
  o2Pct: { min: 0, max: 100 },
  tankL: { min: 0.1, max: 100 },
  startBar: { min: 0, max: 450 },
  endBar: { min: 0, max: 450 },
  weightKg: { min: 0, max: 100 },
} as const;

export const O2_RANGES = { nitrox: { min: 22, max: 40 }, trimix: { min: 10, max: 40 } } as const;
export const AIR_O2_PCT = 21;

export const MAX_DIVE_PHOTOS = 10;
export const MAX_DIVE_SPECIES = 100;
/** Applies to tags and to typed names separately. */
export const MAX_DIVE_BUDDIES = 50;
export const MAX_BUDDY_NAME_LENGTH = 100;
export const MAX_DIVE_SITE_NAME_LENGTH = MAX_SITE_NAME_LENGTH;
export const MAX_SUIT_LENGTH = 100;

export const MAX_SUPERSEDED_MUTATIONS = 20;
export const MAX_REMEMBERED_MUTATIONS = 2 * MAX_SUPERSEDED_MUTATIONS;
export const MAX_CONFLICT_VERSIONS = 30;
export const MAX_CHANGES_PAGE_SIZE = 500;
