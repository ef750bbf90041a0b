import Papa from 'papaparse';
import { formatQuantityInput, getUnitSymbol, type Quantity, type UnitSystem } from '../units/units.ts';
import { formatUtcOffset, toWallClock } from './diveTime.ts';
import type { DiveValues, OwnDive } from './types.ts';

/** The columns in order, each with the quantity that selects its unit. */
const COLUMN_QUANTITIES = {
  number: null,
  date: null,
  time: null,
  timeZone: null,
  siteName: null,
  maxDepthM: 'length',
  durationMin: null,
  waterTempC: 'temperature',
  visibilityM: 'length',
  gas: null,
  o2Pct: null,
  tankL: null,
  startBar: 'pressure',
  endBar: 'pressure',
  weightKg: 'weight',
  suit: null,
  buddies: null,
  species: null,
  notes: null,
  visibility: null,
} satisfies Record<string, Quantity | null>;

type ColumnName = keyof typeof COLUMN_QUANTITIES;
type CellValue = string | number | null;
type ExportedDive = DiveValues & Pick<OwnDive, 'buddies'>;

interface LogbookCsvOptions {
  priorDiveCount: number;
  unitSystem: UnitSystem;
  getColumnLabel(columnName: ColumnName): string;
  getSpeciesName(speciesId: string): string;
}

const COLUMNS = Object.entries(COLUMN_QUANTITIES) as [ColumnName, Quantity | null][];

/** Papa's default pattern misses multi-line text, leading spaces and the full-width signs. */
const FORMULA_PATTERN = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

function getCellValues(dive: ExportedDive, number: number, options: LogbookCsvOptions): Record<ColumnName, CellValue> {
  const memberNames = dive.buddies.filter(({ state }) => state !== 'removed').map(({ user }) => user.displayName);
  return {
    ...dive,
    ...toWallClock(dive),
    number,
    timeZone: formatUtcOffset(dive.utcOffsetMin),
    buddies: [...memberNames, ...dive.buddyNames].join(', '),
    species: dive.speciesIds.map(options.getSpeciesName).join(', '),
  };
}

/** Formats newest-first `dives` as CSV, oldest first. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatLogbookCsv(dives: readonly ExportedDive[], options: LogbookCsvOptions): string {
  const { priorDiveCount, unitSystem, getColumnLabel } = options;
  const header = COLUMNS.map(([columnName, quantity]) =>
    quantity ? `${getColumnLabel(columnName)} (${getUnitSymbol(quantity, unitSystem)})` : getColumnLabel(columnName),
  );
  const rows = [...dives].reverse().map((dive, index) => {
    const cellValues = getCellValues(dive, priorDiveCount + index + 1, options);
    return COLUMNS.map(([columnName, quantity]) => {
      const value = cellValues[columnName];
      return quantity && typeof value === 'number' ? Number(formatQuantityInput(value, quantity, unitSystem)) : value;
    });
  });
  // Excel reads a file without the byte order mark in the system's legacy encoding.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' })
  );
}
