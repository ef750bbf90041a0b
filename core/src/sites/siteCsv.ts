import { getCountryCode } from 'countries-list';
import Papa from 'papaparse';
import { array } from 'yup';
import { createTextSchema } from '../common/schemas.ts';
import { findFieldErrors } from '../common/validation.ts';
import { parseCoordinates } from '../geo/coordinates.ts';
import { parseDecimal } from '../units/decimal.ts';
import { listAliases } from './duplicates.ts';
import { MAX_SITE_NAME_LENGTH, siteContentSchema, type SiteInput } from './schemas.ts';
import { normalizeSiteContent } from './siteContent.ts';
import { SITE_LEVELS, SITE_TYPES, type EntryType, type SiteFields, type SiteLevel, type SiteType } from './types.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 20;
const MAX_ALIAS_COUNT = 50;
const MAX_QUOTED_VALUE_LENGTH = 40;
const UNKNOWN_VALUE_PATTERN = /^(n\/a|unknown|null|[-–?])$/i;
const SHORE_ENTRY_PATTERN = /\b(both|shore|beach|jetty|pier|ladder|stairs?|steps|stones?)\b/i;

/** Accepted headers of each column, in lower case and with letters only, in order of preference. */
const COLUMN_HEADERS = {
  name: ['name', 'sitename', 'site', 'divesite'],
  aliases: ['altnames', 'aliases', 'othernames'],
  lat: ['lat', 'latitude'],
  lng: ['lon', 'lng', 'long', 'longitude'],
  countryCode: ['countrycode', 'country'],
  type: ['sitetype', 'type'],
  entryType: ['entrytype', 'entry', 'access'],
  minDepthM: ['mindepthm', 'mindepth'],
  maxDepthM: ['maxdepthm', 'maxdepth', 'depthm', 'depth'],
  level: ['level', 'difficulty'],
  description: ['description'],
  hazards: ['hazards'],
  vesselName: ['vesselname'],
  yearSunk: ['yearsunk'],
  lengthM: ['lengthm'],
};

type ColumnName = keyof typeof COLUMN_HEADERS;

/** In every other column, NFKC maps full-width characters to ASCII. parseCoordinates normalizes its own input. */
const VERBATIM_COLUMNS: ColumnName[] = ['name', 'aliases', 'description', 'hazards', 'vesselName', 'lat', 'lng'];

const ERROR_DESCRIPTIONS: Record<string, string> = {
  site_depth_order: 'greater than maxDepthM',
  site_year_in_future: 'in the future',
};

const rowSchema = siteContentSchema.shape({
  aliases: array(createTextSchema(MAX_SITE_NAME_LENGTH)).max(MAX_ALIAS_COUNT),
});

/** `rowNumber` counts from 1 as a spreadsheet does, with title, header and empty rows. */
export interface SiteCsvRow {
  rowNumber: number;
  site: SiteFields & { aliases: string[] };
}

export interface SkippedRow {
  rowNumber: number;
  reason: string;
}

interface SiteCsv {
  rows: SiteCsvRow[];
  skippedRows: SkippedRow[];
  ignoredHeaders: string[];
}

function findColumnIndex(headers: string[], columnName: ColumnName): number {
  const headerKeys = headers.map((header) =>
    header
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  );
  return COLUMN_HEADERS[columnName].map((key) => headerKeys.indexOf(key)).find((index) => index >= 0) ?? -1;
}

function isHeaderRow(cells: string[]): boolean {
  return (['name', 'lat', 'lng'] as const).every((columnName) => findColumnIndex(cells, columnName) >= 0);
}

function parseRecords(text: string): string[][] {
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: MAX_TITLE_ROWS + 1 }).data.some(isHeaderRow),
  );
  if (!delimiter) throw new Error(`No header with name, lat and lon columns in the first ${MAX_TITLE_ROWS + 1} rows`);
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter });
  // After an unbalanced quote, the following rows cannot be delimited.
  if (errors[0]) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return records;
}

function normalizeCell(columnName: ColumnName, cell: string): string {
  const text = (VERBATIM_COLUMNS.includes(columnName) ? cell : cell.normalize('NFKC')).trim();
  return columnName !== 'name' && UNKNOWN_VALUE_PATTERN.test(text) ? '' : text;
}

function splitTokens(text: string): string[] {
  return text.toLowerCase().split(/[^a-z\d]+/);
}

function parseSiteType(text: string): SiteType {
  const types = splitTokens(text).flatMap((token) => SITE_TYPES.filter((type) => type === token && type !== 'other'));
  return types[0] ?? 'other';
}

/** The highest level that `text` gives by name or as 1 to 3. */
function parseLevel(text: string): SiteLevel | undefined {
  const tokens = splitTokens(text);
  return SITE_LEVELS.filter((level, index) => tokens.includes(level) || tokens.includes(String(index + 1))).at(-1);
}

function parseEntryType(text: string): EntryType | null {
  const hasShoreEntry = SHORE_ENTRY_PATTERN.test(text);
  if (/\b(both|boat)\b/i.test(text)) return hasShoreEntry ? 'both' : 'boat';
  return hasShoreEntry ? 'shore' : null;
}

/** Returns the site, or the reason why the row is invalid. */
function parseSite(getCell: (columnName: ColumnName) => string): SiteCsvRow['site'] | string {
  const parseMetres = (columnName: ColumnName): number | null =>
    parseDecimal(getCell(columnName).replace(/(\d)\s*m$/i, '$1'));
  const position = { lat: parseDecimal(getCell('lat')), lng: parseDecimal(getCell('lng')) };
  const isAngleNotation = Number.isNaN(position.lat) && Number.isNaN(position.lng);
  const country = getCell('countryCode');
  const input = {
    name: getCell('name'),
    aliases: listAliases(
      getCell('name'),
      getCell('aliases')
        .split(/[|;]/)
        .map((alias) => alias.trim()),
    ),
    type: parseSiteType(getCell('type')),
    ...position,
    ...(isAngleNotation && parseCoordinates(`${getCell('lat')}; ${getCell('lng')}`).coordinates),
    countryCode: country === '' ? null : getCountryCode(country) || country.toUpperCase(),
    minDepthM: parseMetres('minDepthM'),
    maxDepthM: parseMetres('maxDepthM'),
    level: parseLevel(getCell('level')),
    entryType: parseEntryType(getCell('entryType')),
    description: getCell('description'),
    hazards: getCell('hazards'),
    vesselName: getCell('vesselName'),
    yearSunk: parseDecimal(getCell('yearSunk')),
    lengthM: parseMetres('lengthM'),
  };
  const fieldErrors = findFieldErrors(rowSchema, input);
  if (!fieldErrors) return { ...normalizeSiteContent(input as SiteInput), aliases: input.aliases };
  return Object.entries(fieldErrors)
    .map(([columnName, { code, min, max }]) => {
      const value = JSON.stringify(getCell(columnName as ColumnName).slice(0, MAX_QUOTED_VALUE_LENGTH));
      const limit = max ?? min;
      return `${columnName} ${value}: ${ERROR_DESCRIPTIONS[code] ?? code.replaceAll('_', ' ')}${limit === undefined ? '' : ` (limit ${limit})`}`;
    })
    .join('; ');
}

/** Reads sites from CSV text. Throws when the header is absent or a quote is unbalanced. */
export function parseSiteCsv(text: string): SiteCsv {
  const records = parseRecords(text.normalize('NFC').replace(/\r\n?/g, '\n'));
  const headerIndex = records.findIndex(isHeaderRow);
  const headers = records[headerIndex] ?? [];
  const columnIndexes = new Map(
    (Object.keys(COLUMN_HEADERS) as ColumnName[]).map((name) => [name, findColumnIndex(headers, name)]),
  );
  const ignoredHeaders = headers.filter(
    (header, index) => header.trim() && ![...columnIndexes.values()].includes(index),
  );
  const result: SiteCsv = { rows: [], skippedRows: [], ignoredHeaders };

  records.forEach((cells, index) => {
    if (index <= headerIndex || cells.join('').trim() === '') return;
    const site = cells.slice(headers.length).join('').trim()
      ? `${cells.length} cells, but the header has ${headers.length}`
      : parseSite((columnName) => normalizeCell(columnName, cells[columnIndexes.get(columnName) ?? -1] ?? ''));
    if (typeof site === 'string') result.skippedRows.push({ rowNumber: index + 1, reason: site });
    else result.rows.push({ rowNumber: index + 1, site });
  });
  return result;
}
