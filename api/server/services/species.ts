import { MAX_SPECIES_PHOTOS, type Species, type SpeciesInput } from '@shotline/core/species/species';
import { v5 as createNamedUuid } from 'uuid';
import speciesCards from '../../db/seeds/species.json' with { type: 'json' };
import { ApiError, createNotFoundError, createValidationError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import type { Database, Queryable } from '../lib/database.ts';
import { isUniqueViolation } from '../lib/databaseErrors.ts';
import { replacePhotos } from '../repositories/photos.ts';
import {
  findSpecies,
  insertMissingSpecies,
  lockLiveSpecies,
  redirectSpecies,
  upsertPhotoCredit,
  upsertSpecies,
} from '../repositories/species.ts';
import { moveSpeciesSightings } from './dives/diveMaintenance.ts';
import { attachPhotos } from './media.ts';

/** A card's id derives from its original scientific name, so a renamed or merged card is not added again. */
export function seedSpecies(database: Queryable): Promise<void> {
  return insertMissingSpecies(
    database,
    speciesCards.map((card) => ({
      ...card,
      id: createNamedUuid(`shotline://species/${card.scientificName}`, createNamedUuid.URL),
    })),
  );
}

export async function getSpecies(database: Queryable, speciesId: string): Promise<Species> {
  const species = await findSpecies(database, speciesId);
  if (!species) throw createNotFoundError('Species', speciesId);
  return species;
}

/** `moderatorId` must have uploaded each new photo. It is null for an operator's import. */
export function saveSpecies(
  database: Database,
  moderatorId: string | null,
  speciesId: string,
  input: SpeciesInput,
): Promise<Species> {
  return database.runTransaction(async (transaction) => {
    const isSaved = await upsertSpecies(transaction, speciesId, input).catch((error: unknown) => {
      throw isUniqueViolation(error, 'species_scientific_name_key')
        ? createValidationError({ scientificName: { code: 'species_exists' } })
        : error;
    });
    if (!isSaved) throw new ApiError(409, 'species_merged', `Species ${speciesId} was merged`);
    if (input.photos) {
      const parent = { type: 'species', id: speciesId } as const;
      const storageKeys = input.photos.map((photo) => photo.storageKey);
      await (moderatorId === null
        ? replacePhotos(transaction, parent, storageKeys)
        : attachPhotos(transaction, moderatorId, parent, storageKeys, 'photos'));
      for (const photo of input.photos) await upsertPhotoCredit(transaction, photo.storageKey, photo);
    }
    return getSpecies(transaction, speciesId);
  });
}

/** Moves the source card's sightings and photos to the target and redirects its id. */
export function mergeSpecies(
  { database, realtime }: ServerContext,
  sourceId: string,
  targetId: string,
): Promise<Species> {
  if (sourceId === targetId) throw createValidationError({ targetId: { code: 'invalid' } });
  return database.runTransaction(async (transaction) => {
    const liveCount = await lockLiveSpecies(transaction, [sourceId, targetId]);
    const cards = [await getSpecies(transaction, targetId), await getSpecies(transaction, sourceId)];
    if (liveCount < 2) throw new ApiError(409, 'species_merged', `Species ${sourceId} or ${targetId} was merged`);
    const storageKeys = [...new Set(cards.flatMap(({ photos }) => photos.map((photo) => photo.storageKey)))];
    if (storageKeys.length > MAX_SPECIES_PHOTOS) {
      throw new ApiError(
        409,
        'species_photo_limit',
        `The cards have ${storageKeys.length} photos; the limit is ${MAX_SPECIES_PHOTOS}`,
      );
    }
    await replacePhotos(transaction, { type: 'species', id: targetId }, storageKeys);
    await replacePhotos(transaction, { type: 'species', id: sourceId }, []);
    await redirectSpecies(transaction, sourceId, targetId);
    await moveSpeciesSightings(transaction, realtime, sourceId, targetId);
    return getSpecies(transaction, targetId);
  });
}
