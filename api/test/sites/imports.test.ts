import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { getTestDataPath, HAS_TEST_DATA } from '@shotline/dev/testing/testData';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const ATTRIBUTION = '© OpenStreetMap contributors';

const server = await setUpServer();
const member = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

async function runImport(filePath: string, options = ['--attribution', ATTRIBUTION]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'api/scripts/importSites.ts', filePath, ...options],
    {
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
  return stdout;
}

async function writeCsv(content: string | Buffer) {
  const filePath = path.join(server.config.mediaDirectory, `${randomUUID()}.csv`);
  await writeFile(filePath, content);
  return filePath;
}

test('imports a spreadsheet export, explains skipped rows, and adds nothing on a rerun', async () => {
  await putSite(member, { name: 'Lantern Pinnacle', lat: 3, lng: 3 });
  const filePath = await writeCsv(
    [
      '\uFEFFClub sites',
      '',
      'NAME;Lat;Lon',
      'Quillon;1,5;2,5',
      'Quillon Reef;1,5001;2,5',
      'Nowhere;91;2',
      'Lantern Pinacle;3;3',
      'Zephyr;4;4',
    ].join('\r\n'),
  );
  expect((await runImport(filePath)).trim().split('\n')).toEqual([
    'Processed 4 of 4 valid rows',
    'Skipped row 5: "Quillon Reef" duplicates "Quillon" within 200 m',
    'Skipped row 6: lat "91": too large (limit 90)',
    'Skipped row 7: "Lantern Pinacle" duplicates "Lantern Pinnacle" within 200 m',
    '2 imported, 0 already imported, 3 skipped',
  ]);
  const [site] = (await member.get('/sites?q=quillon')).items;
  const unknownFields = { countryCode: null, minDepthM: null, maxDepthM: null, level: null };
  expect(site).toMatchObject({
    ...unknownFields,
    lat: 1.5,
    lng: 2.5,
    type: 'other',
    creator: null,
    attribution: ATTRIBUTION,
  });

  await expect(putSite(member, {}, site.id)).rejects.toThrow('answered 403');
  expect(await putSite(moderator, { ...unknownFields, name: 'Renamed' }, site.id)).toMatchObject({
    ...unknownFields,
    creator: null,
    attribution: ATTRIBUTION,
  });
  await moderator.delete(`/sites/${(await member.get('/sites?q=zephyr')).items[0].id}`);
  expect(await runImport(filePath)).toMatch(/^0 imported/m);
});

test('a missing attribution or another encoding stops the command with the cause', async () => {
  const filePath = await writeCsv(Buffer.from('name,lat,lon\nÉpave,1,2', 'latin1'));
  await expect(runImport(filePath, [])).rejects.toThrow('Usage:');
  await expect(runImport(filePath)).rejects.toThrow('is not UTF-8');
});

test.skipIf(!HAS_TEST_DATA)('imports the open data set, skipping only duplicates', async () => {
  const filePath = getTestDataPath('sites', 'dive-sites-open.csv');
  const output = await runImport(filePath);
  expect(output).toContain('3293 imported, 0 already imported, 18 skipped');
  expect(output.match(/^Skipped row \d+: .* duplicates /gm)).toHaveLength(18);
  expect(await runImport(filePath)).toMatch(/^0 imported/m);
});
