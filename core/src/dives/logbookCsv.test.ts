import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import type { UnitSystem } from '../units/units.ts';
import { formatLogbookCsv } from './logbookCsv.ts';

const DIVE = {
  startAt: '2026-08-08T23:30:00.000Z',
  utcOffsetMin: 480,
  siteName: 'Récif "Nord", Gozo',
  maxDepthM: 18.288,
  durationMin: 45,
  waterTempC: -1.5,
  visibilityM: null,
  startBar: 206.8427,
  notes: '',
  speciesIds: ['manta'],
  buddyNames: ['Sam'],
  buddies: [
    { state: 'accepted', user: { displayName: 'Ana' } },
    { state: 'removed', user: { displayName: 'Ben' } },
  ],
};

function exportRows(dives, unitSystem: UnitSystem = 'metric') {
  const csv = formatLogbookCsv(dives, {
    priorDiveCount: 1500,
    unitSystem,
    getColumnLabel: (columnName) => columnName,
    getSpeciesName: (speciesId) => speciesId.toUpperCase(),
  });
  expect(csv[0]).toBe('\ufeff');
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
}

test('exports numbered dives oldest first, at the local time of the site', () => {
  expect(exportRows([{ ...DIVE, startAt: '2026-08-10T01:00:00.000Z' }, DIVE])).toMatchObject([
    {
      number: '1501',
      date: '2026-08-09',
      time: '07:30',
      timeZone: 'UTC+8',
      siteName: 'Récif "Nord", Gozo',
      'waterTempC (°C)': '-1.5',
      'visibilityM (m)': '',
      buddies: 'Ana, Sam',
      species: 'MANTA',
    },
    { number: '1502', date: '2026-08-10' },
  ]);
});

test('exports imperial values as they were typed', () => {
  expect(exportRows([DIVE], 'imperial')).toMatchObject([{ 'maxDepthM (ft)': '60', 'startBar (psi)': '3000' }]);
});

test('text never starts a formula and otherwise reads back unchanged', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@＝\t\r\n ,;"a1') });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const rows = exportRows([{ ...DIVE, notes: text, siteName: text, suit: text, buddies: [], buddyNames: [text] }]);
      expect(rows).toHaveLength(1);
      for (const columnName of ['notes', 'siteName', 'suit', 'buddies']) {
        expect(rows[0][columnName]).not.toMatch(/^\s*[=+\-@＝]/);
        expect(rows[0][columnName].replace(/^'/, '')).toBe(text);
      }
    }),
  );
});
