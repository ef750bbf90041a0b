import type { Page } from '@shotline/core/common/paging';
import { searchTextSchema, uuidSchema } from '@shotline/core/common/schemas';
import type { PhotoCredit, Species, SpeciesCatalog, SpeciesInput, SpeciesQuery } from '@shotline/core/species/species';
import sql from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, decodeCursor } from '../lib/cursor.ts';
import type { Queryable } from '../lib/database.ts';
import { buildPhotosSubquery } from './photos.ts';

const CREDIT_SOURCE = sql`FROM species_photo_credits WHERE storage_key = media.storage_key`;
const CREDIT_FIELDS = sql`
  'author', (SELECT author ${CREDIT_SOURCE}), 'licence', (SELECT licence ${CREDIT_SOURCE}),
  'source', (SELECT source ${CREDIT_SOURCE})`;

const LIVE_SPECIES = sql`
  SELECT id, common_name, scientific_name, species_group AS "group", description, max_size_cm, depth_min_m,
    depth_max_m, habitat, ${buildPhotosSubquery('species', sql`species.id`, { extraFields: CREDIT_FIELDS })} AS photos
  FROM species WHERE merged_into_id IS NULL`;

const nameCursorSchema = tuple([searchTextSchema.defined(), uuidSchema.required()]).required();

/** For a merged id, returns the surviving card. */
export function findSpecies(database: Queryable, speciesId: string): Promise<Species | undefined> {
  return database.queryOptionalRow(
    sql`${LIVE_SPECIES} AND id = (SELECT coalesce(merged_into_id, id) FROM species WHERE id = ${speciesId})`,
  );
}

export function findSpeciesByScientificName(database: Queryable, scientificName: string): Promise<Species | undefined> {
  return database.queryOptionalRow(sql`${LIVE_SPECIES} AND id = (
    SELECT coalesce(merged_into_id, id) FROM species WHERE lower(scientific_name) = lower(trim(${scientificName}))
    ORDER BY merged_into_id NULLS FIRST LIMIT 1)`);
}

export async function listSpecies(database: Queryable, { q, cursor, limit }: SpeciesQuery): Promise<Page<Species>> {
  const [cursorName, cursorId] = cursor === undefined ? [] : decodeCursor(cursor, nameCursorSchema);
  const rows = await database.queryRows<Species>(sql`${LIVE_SPECIES}
    AND NOT EXISTS (SELECT FROM string_to_table(normalize_text(${q}), ' ') word WHERE strpos(search_text, word) = 0)
    AND ${cursorId ? sql`(common_name, id) > (${cursorName}, ${cursorId}::uuid)` : sql`TRUE`}
    ORDER BY common_name, id LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.commonName, row.id]);
}

/** Changes with every edit and merge, and when a photo is deleted with its uploader's account. */
export async function getCatalogVersion(database: Queryable): Promise<string> {
  const { version } = await database.queryRow<{ version: string }>(sql`
    SELECT concat(sum(revision), '-', (SELECT count(*) FROM species_photo_credits)) AS version FROM species`);
  return version;
}

export async function getCatalog(database: Queryable, version: string): Promise<SpeciesCatalog> {
  const items = await database.queryRows<Species>(sql`${LIVE_SPECIES} ORDER BY common_name, id`);
  const { redirects } = await database.queryRow<Pick<SpeciesCatalog, 'redirects'>>(sql`
    SELECT coalesce(json_object_agg(id, merged_into_id), '{}') AS redirects FROM species WHERE merged_into_id IS NOT NULL`);
  return { version, items, redirects };
}

/** Inserts the cards whose id and scientific name are new. Existing cards stay as they are. */
export async function insertMissingSpecies(database: Queryable, cards: object[]): Promise<void> {
  await database.execute(sql`
    INSERT INTO species (
      id, common_name, scientific_name, species_group, description, max_size_cm, depth_min_m, depth_max_m, habitat)
    SELECT * FROM json_to_recordset(${JSON.stringify(cards)}) AS card (
      id uuid, "commonName" text, "scientificName" text, "group" text, description text,
      "maxSizeCm" integer, "depthMinM" integer, "depthMaxM" integer, habitat text)
    ON CONFLICT DO NOTHING`);
}

/** Returns false when the card was merged. */
export async function upsertSpecies(database: Queryable, speciesId: string, input: SpeciesInput): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO species (
      id, common_name, scientific_name, species_group, description, max_size_cm, depth_min_m, depth_max_m, habitat)
    VALUES (
      ${speciesId}, ${input.commonName.trim()}, ${input.scientificName.trim()}, ${input.group ?? 'fish'},
      ${input.description}, ${input.maxSizeCm}, ${input.depthMinM}, ${input.depthMaxM}, ${input.habitat})
    ON CONFLICT (id) DO UPDATE SET
      common_name = excluded.common_name, scientific_name = excluded.scientific_name,
      species_group = coalesce(${input.group}, species.species_group), description = excluded.description,
      max_size_cm = excluded.max_size_cm, depth_min_m = excluded.depth_min_m, depth_max_m = excluded.depth_max_m,
      habitat = excluded.habitat, revision = species.revision + 1
    WHERE species.merged_into_id IS NULL`);
  return rowCount === 1;
}

export async function upsertPhotoCredit(database: Queryable, storageKey: string, credit: PhotoCredit): Promise<void> {
  await database.execute(sql`
    INSERT INTO species_photo_credits VALUES (${storageKey}, ${credit.author}, ${credit.licence}, ${credit.source})
    ON CONFLICT (storage_key) DO UPDATE SET author = excluded.author, licence = excluded.licence, source = excluded.source`);
}

/** Locks the unmerged cards among `speciesIds` and returns their count. */
export function lockLiveSpecies(transaction: Queryable, speciesIds: string[]): Promise<number> {
  return transaction.execute(sql`
    SELECT FROM species WHERE id = ANY(${speciesIds}::uuid[]) AND merged_into_id IS NULL ORDER BY id FOR UPDATE`);
}

export async function redirectSpecies(transaction: Queryable, sourceId: string, targetId: string): Promise<void> {
  await transaction.execute(sql`
    UPDATE species SET merged_into_id = ${targetId}, revision = revision + 1 WHERE ${sourceId} IN (id, merged_into_id)`);
}
