import { normalizeText } from '@shotline/core/common/text';
import { getDistanceKm } from '@shotline/core/geo/coordinates';
import { DUPLICATE_RADIUS_KM, getNameKey, haveSimilarNames } from '@shotline/core/sites/duplicates';
import type { SiteCsvRow, SkippedRow } from '@shotline/core/sites/siteCsv';
import type { SiteFields } from '@shotline/core/sites/types';
import { v5 as createNamedUuid } from 'uuid';
import type { Database, Transaction } from '../../lib/database.ts';
import {
  analyzeSites,
  insertImportRows,
  listImportStatuses,
  type ImportNeighbour,
  type ImportStatus,
} from '../../repositories/sites/imports.ts';
import { insertRevisions } from '../../repositories/sites/revisions.ts';
import { insertSites, lockSiteCreation, type NewSite } from '../../repositories/sites/sites.ts';

/** Members' site creation waits for the batch in progress. */
const BATCH_SIZE = 500;

interface ImportResult {
  importedCount: number;
  /** Rows that were imported before. */
  existingCount: number;
  skippedRows: SkippedRow[];
}

function getImportedSiteId({ name, lat, lng }: SiteFields): string {
  return createNamedUuid(`shotline://imported-site/${lat},${lng}/${normalizeText(name)}`, createNamedUuid.URL);
}

/** A member's site wins over any similar name. Between imported sites, "North Wall 1" and "North Wall 2" both stay. */
function findDuplicateName(site: NewSite, storedNeighbours: ImportNeighbour[], batchSites: NewSite[]): string | null {
  const batchNeighbours = batchSites
    .filter((batchSite) => getDistanceKm(site, batchSite) <= DUPLICATE_RADIUS_KM)
    .map(({ name }) => ({ name, isImported: true }));
  const duplicate = [...storedNeighbours, ...batchNeighbours].find((neighbour) =>
    neighbour.isImported ? getNameKey(site.name) === getNameKey(neighbour.name) : haveSimilarNames(site, neighbour),
  );
  return duplicate?.name ?? null;
}

async function importBatch(transaction: Transaction, rows: SiteCsvRow[], attribution: string): Promise<ImportResult> {
  await lockSiteCreation(transaction);
  const sites = rows.map(({ site, rowNumber }) => ({
    ...site,
    rowNumber,
    id: getImportedSiteId(site),
    creatorId: null,
    attribution,
  }));
  const statuses = await listImportStatuses(transaction, sites);
  const newSites: NewSite[] = [];
  const skippedRows: SkippedRow[] = [];
  const processedRows = sites.map((site, index) => {
    const status = statuses[index] as ImportStatus;
    const duplicateName = status.wasProcessed
      ? status.duplicateName
      : findDuplicateName(site, status.neighbours, newSites);
    if (duplicateName !== null) {
      const reason = `${JSON.stringify(site.name)} duplicates ${JSON.stringify(duplicateName)} within ${DUPLICATE_RADIUS_KM * 1000} m`;
      skippedRows.push({ rowNumber: site.rowNumber, reason });
    } else if (!status.wasProcessed) newSites.push(site);
    return { id: site.id, duplicateName };
  });
  const siteIds = newSites.map((site) => site.id);
  await insertSites(transaction, newSites);
  await insertImportRows(transaction, processedRows);
  await insertRevisions(transaction, siteIds, { action: 'import', editorId: null });
  return {
    importedCount: newSites.length,
    existingCount: rows.length - newSites.length - skippedRows.length,
    skippedRows,
  };
}

/** Commits batch by batch. A site's id derives from its name and position, so a rerun adds only what is missing. */
export async function importSites(
  database: Database,
  rows: SiteCsvRow[],
  attribution: string,
  onProgress?: (processedCount: number) => void,
): Promise<ImportResult> {
  const total: ImportResult = { importedCount: 0, existingCount: 0, skippedRows: [] };
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
    const result = await database.runTransaction((transaction) => importBatch(transaction, batch, attribution));
    total.importedCount += result.importedCount;
    total.existingCount += result.existingCount;
    total.skippedRows.push(...result.skippedRows);
    onProgress?.(startIndex + batch.length);
  }
  if (total.importedCount > 0) await analyzeSites(database);
  return total;
}
