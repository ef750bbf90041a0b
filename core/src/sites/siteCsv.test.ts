import { expect, test } from 'vitest';
import { parseSiteCsv } from './siteCsv.ts';

function parseCell(header: string, value: string) {
  return parseSiteCsv(`name,lat,lon,${header}\nArch,1,2,"${value}"`);
}

test.each([
  ['commas', 'name,lat,lon,max_depth_m\nArch,27.5,-33.25,18.5\n'],
  ['semicolons with decimal commas', 'name;lat;lon;max_depth_m\r\nArch;27,5;-33,25;18,5\r\n'],
  ['tabs', 'name\tlat\tlon\tmax_depth_m\nArch\t27.5\t−33.25\t18.5 m'],
  [
    'a byte order mark and other header case',
    '\uFEFF"Name", LATITUDE ,Longitude,Max depth (m)\n Arch ,27.5,-33.25,18.5',
  ],
  ['a title row and empty rows', 'Sites, by name\n;;;\nname;lat;lon;max_depth_m\n\n;;;\nArch;27,5;-33,25;18,5\n\n'],
  ['degrees and minutes', "name,lat,lon,max_depth_m\nArch,27°30'N,33°15'W,18.5"],
])('reads %s', (_description, text) => {
  expect(parseSiteCsv(text)).toMatchObject({
    rows: [{ site: { name: 'Arch', lat: 27.5, lng: -33.25, minDepthM: null, maxDepthM: 18.5, level: null } }],
    skippedRows: [],
    ignoredHeaders: [],
  });
});

test.each([
  ['site_type', 'drift;Wall;reef', { type: 'wall' }],
  ['site_type', 'artificial_reef', { type: 'reef' }],
  ['site_type', 'lake', { type: 'other' }],
  ['entry_type', 'boat  or shore', { entryType: 'both' }],
  ['entry_type', 'ladder', { entryType: 'shore' }],
  ['entry_type', '', { entryType: null }],
  ['entry_type', 'ｂｏａｔ', { entryType: 'boat' }],
  ['ｅｎｔｒｙ＿ｔｙｐｅ', 'shore', { entryType: 'shore' }],
  ['site_type', 'Ｗａｌｌ', { type: 'wall' }],
  ['difficulty', '３', { level: 'advanced' }],
  ['country_code', 'ＪＰ', { countryCode: 'JP' }],
  ['max_depth_m', '１８ｍ', { maxDepthM: 18 }],
  ['description', '５０ m² reef', { description: '５０ m² reef' }],
  ['max_depth_m', 'N/A', { maxDepthM: null }],
  ['difficulty', '1;2', { level: 'intermediate' }],
  ['level', 'Advanced', { level: 'advanced' }],
  ['country_code', 'na', { countryCode: 'NA' }],
  ['country', 'Malta', { countryCode: 'MT' }],
  ['alt_names', 'Bogen | arch | Arco', { aliases: ['Bogen', 'Arco'] }],
])('reads %s "%s"', (header, value, expected) => {
  expect(parseCell(header, value).rows[0].site).toMatchObject(expected);
});

test('a column in another unit is reported, not read as metres', () => {
  expect(parseCell('max_depth_ft', '60')).toMatchObject({
    ignoredHeaders: ['max_depth_ft'],
    rows: [{ site: { maxDepthM: null } }],
  });
});

test.each([
  [',1,2,,', 'name "": required'],
  ['Arch,,2,,', 'lat "": required'],
  ['Arch,1,2,,deep', 'maxDepthM "deep": not a number'],
  ['Arch,1,2,30,20', 'minDepthM "30": greater than maxDepthM'],
  ['Arch,1,5,2,5,10,20', '7 cells, but the header has 5'],
])('skips the row %s', (row, expectedReason) => {
  expect(parseSiteCsv(`name,lat,lon,min_depth_m,max_depth_m\n\n${row}`)).toMatchObject({
    rows: [],
    skippedRows: [{ rowNumber: 3, reason: expectedReason }],
  });
});

test.each([
  ['', 'No header'],
  ['name,depth\nArch,20', 'No header'],
  ['name,lat,lon\n"Arch,1,2\nWall,3,4', 'Row 2: Quoted field unterminated'],
])('refuses the file %j', (text, expectedMessage) => {
  expect(() => parseSiteCsv(text)).toThrow(expectedMessage);
});
