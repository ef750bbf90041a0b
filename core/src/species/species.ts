import { array, number, object, string, type InferType } from 'yup';
import { MAX_LONG_TEXT_LENGTH } from '../common/limits.ts';
import { pageQuerySchema } from '../common/paging.ts';
import { createRequiredTextSchema, createTextSchema, searchTextSchema, uuidSchema } from '../common/schemas.ts';
import type { Photo } from '../media/photos.ts';

export const SPECIES_GROUPS = [
  'fish',
  'anemonefish',
  'eel',
  'seahorse',
  'shark',
  'ray',
  'turtle',
  'mammal',
  'cephalopod',
  'mollusc',
  'crustacean',
  'echinoderm',
  'cnidarian',
  'worm',
] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

export const MAX_SPECIES_PHOTOS = 8;
const MAX_NAME_LENGTH = 120;
const MAX_SIZE_CM = 4000;
const MAX_DEPTH_M = 11_000;

export const photoCreditSchema = object({
  author: createRequiredTextSchema(200),
  licence: createRequiredTextSchema(100),
  source: createTextSchema(1000).nullable().default(null),
});

const depthSchema = number().integer().min(0).max(MAX_DEPTH_M).nullable().default(null);

/** An omitted `group` or `photos` keeps the card's current value. */
export const speciesInputSchema = object({
  commonName: createRequiredTextSchema(MAX_NAME_LENGTH),
  scientificName: createRequiredTextSchema(MAX_NAME_LENGTH),
  group: string().oneOf(SPECIES_GROUPS),
  description: createTextSchema(MAX_LONG_TEXT_LENGTH).default(''),
  maxSizeCm: number().integer().min(1).max(MAX_SIZE_CM).nullable().default(null),
  depthMinM: depthSchema,
  depthMaxM: depthSchema.test(
    'species_depth_order',
    (depthMaxM, { parent }) => depthMaxM == null || depthMaxM >= (parent.depthMinM ?? 0),
  ),
  habitat: createTextSchema(300).default(''),
  photos: array(photoCreditSchema.shape({ storageKey: uuidSchema.required() }).exact().required()).max(
    MAX_SPECIES_PHOTOS,
  ),
});

export const speciesQuerySchema = pageQuerySchema.shape({ q: searchTextSchema.default('') });
export const speciesCatalogQuerySchema = object({ version: createTextSchema(100) });
export const speciesMergeSchema = object({ targetId: uuidSchema.required() });

export type PhotoCredit = InferType<typeof photoCreditSchema>;
export type SpeciesInput = InferType<typeof speciesInputSchema>;
export type SpeciesQuery = InferType<typeof speciesQuerySchema>;

export interface Species extends Omit<SpeciesInput, 'photos'> {
  id: string;
  group: SpeciesGroup;
  photos: (Photo & PhotoCredit)[];
}

/** Every card, for use offline. */
export interface SpeciesCatalog {
  version: string;
  items: Species[];
  /** The surviving card's id, by merged id. */
  redirects: Record<string, string>;
}

export function findCatalogSpecies({ items, redirects }: SpeciesCatalog, speciesId: string): Species | undefined {
  return items.find(({ id }) => id === (redirects[speciesId] ?? speciesId));
}
