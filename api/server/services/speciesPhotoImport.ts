import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findFieldErrors } from '@shotline/core/common/validation';
import { MAX_SPECIES_PHOTOS, photoCreditSchema, speciesInputSchema } from '@shotline/core/species/species';
import { v5 as createNamedUuid } from 'uuid';
import { string } from 'yup';
import type { ServerContext } from '../lib/context.ts';
import { findSpeciesByScientificName } from '../repositories/species.ts';
import { storeMedia } from './media.ts';
import { saveSpecies } from './species.ts';

type ImportContext = Pick<ServerContext, 'database' | 'mediaStore' | 'logger'>;

const creditEntrySchema = photoCreditSchema
  .concat(speciesInputSchema.pick(['scientificName']))
  .shape({ file: string().required() });

/** Rejects with the reason when the entry is skipped. */
async function importEntry(context: ImportContext, directory: string, entry: unknown): Promise<void> {
  const fieldErrors = findFieldErrors(creditEntrySchema, entry);
  if (fieldErrors) throw new Error(`missing or invalid ${Object.keys(fieldErrors).join(', ')}`);
  const { file, scientificName, author, licence, source } = creditEntrySchema.cast(entry);
  const species = await findSpeciesByScientificName(context.database, scientificName);
  if (!species) throw new Error(`no card has scientificName "${scientificName}"`);
  const image = await readFile(path.join(directory, file));
  // The key derives from the file's content, so a rerun finds the photo.
  const storageKey = createNamedUuid(image, createNamedUuid.URL);
  if (species.photos.some((photo) => photo.storageKey === storageKey)) throw new Error(`${file} is already attached`);
  if (species.photos.length >= MAX_SPECIES_PHOTOS)
    throw new Error(`${scientificName} already has ${MAX_SPECIES_PHOTOS} photos`);
  await storeMedia(context, null, image, storageKey);
  await saveSpecies(context.database, null, species.id, {
    ...species,
    photos: [...species.photos, { storageKey, author, licence, source }],
  });
}

/** Attaches the photos listed in `directory`/credits.json, and reports each skipped entry and the totals. */
export async function importSpeciesPhotos(
  context: ImportContext,
  directory: string,
  reportLine: (line: string) => void,
): Promise<void> {
  const entries: unknown = JSON.parse(new TextDecoder().decode(await readFile(path.join(directory, 'credits.json'))));
  if (!Array.isArray(entries)) throw new Error('credits.json must hold an array');
  let attachedCount = 0;
  for (const [index, entry] of entries.entries()) {
    await importEntry(context, directory, entry).then(
      () => attachedCount++,
      (error: Error) => reportLine(`Skipped entry ${index + 1}: ${error.message}`),
    );
  }
  reportLine(`Attached ${attachedCount} of ${entries.length} photos`);
}
