import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { importSites } from '@shotline/api/services/sites/imports';
import { getDistanceKm } from '@shotline/core/geo/coordinates';
import { parseSiteCsv } from '@shotline/core/sites/siteCsv';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { getTestDataPath, HAS_TEST_DATA } from '@shotline/dev/testing/testData';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  submitEditor,
  waitForResourceId,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

const THISTLEGORM = { name: 'SS Thistlegorm', type: 'wreck', lat: 27.8142, lng: 33.92 } as const;

function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

async function saveNewSite(page: Page, name: string, coordinates: string) {
  await fillFields(page, { Name: name, Coordinates: coordinates, 'Min depth': '16' });
  await getTextbox(page, 'Max depth').last().fill('30');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await getButton(page, 'Save site').click();
}

test('acceptance 10: a wreck added with a pin shows its data and its creator', async ({ server, openDevice }) => {
  const member = await server.createMember({ displayName: 'Ana Ribeiro', countryCode: 'MT' });
  const { page } = await openDevice({ member, path: '/explore' });
  await getButton(page, 'Add site').click();
  await page.getByRole('radio', { name: 'Wreck' }).click();
  await fillFields(page, {
    Name: 'P29',
    'Vessel name': 'Boltenhagen',
    'Year sunk': '2907',
    Length: '52,5',
    'Min depth': '40',
    'Max depth': '36',
  });
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await getButton(page, 'Save site').click();
  for (const errorText of [
    "The year can't be in the future.",
    'Drop a pin on the map or type the coordinates.',
    "Can't be deeper than the max depth.",
  ])
    await expect(getVisibleText(page, errorText)).toBeVisible();

  await fillFields(page, { 'Year sunk': '2007', 'Min depth': '17' });
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await getGroup(page, 'Map of Malta').click();
  await expect(getButton(page, 'Country: Malta')).toBeVisible();
  await getButton(page, 'Save site').click();

  await expect(page.getByRole('heading', { name: 'P29' })).toBeVisible();
  for (const fact of ['Vessel name: Boltenhagen', 'Year sunk: 2007', 'Length: 52.5 m'])
    await expect(getGroup(page, fact)).toBeVisible();
  await page.getByRole('link', { name: 'Added by Ana Ribeiro' }).click();
  await openTab(page, 'Sites');
  await expect(page.getByRole('link', { name: 'P29' })).toBeVisible();
});

test('acceptance 11: without location the map centres on the home country and distance sort is disabled', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ member: await server.createMember({ countryCode: 'EG' }) });
  await page.context().grantPermissions([]);
  await openTab(page, 'Explore');
  await expect(getGroup(page, 'Map of Egypt')).toBeVisible();
  await getButton(page, 'Show list').click();
  await expect(page.getByRole('radio', { name: 'Nearest' })).toBeDisabled();
  await expect(getVisibleText(page, /Location is off/)).toBeVisible();
});

test('without location a dive picks its site by search', async ({ server, openDevice }) => {
  const creator = await server.createMember();
  const site = await putSite(creator, { name: 'Far Garden' });
  await putSite(creator, { name: 'Temple' });
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/logbook' });
  await page.context().grantPermissions([]);
  await getButton(page, 'Log dive').click();
  await getButton(page, /^Site:/).click();
  await getTextbox(page, 'Search sites').fill('garden');
  await expect(page.getByRole('dialog').getByRole('link')).toHaveText([/^Far Garden/]);
  await page.getByRole('link', { name: 'Far Garden' }).click();
  await submitDive(page, REQUIRED_FIGURES);
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ siteId: site.id }]);
});

test('three members create, suggest, accept, credit, merge and follow the redirect', async ({ server, openDevice }) => {
  const [creator, author, moderator] = await Promise.all([
    server.createMember({ displayName: 'Ana' }),
    server.createMember({ displayName: 'Kenji' }),
    server.createMember({ displayName: 'Noor', role: 'moderator' }),
  ]);
  await putSite(moderator, THISTLEGORM);
  const { page: creatorPage } = await openDevice({ member: creator, path: '/sites/new' });
  await saveNewSite(creatorPage, 'Thistlegorm Bow', 'N27 48.882 E033 55.200');
  await expect(getVisibleText(creatorPage, 'SS Thistlegorm · 60 m')).toBeVisible();
  await getButton(creatorPage, 'Mine is different').click();
  await expect(getVisibleText(creatorPage, 'Added by Ana')).toBeVisible();
  const sitePath = `/sites/${await waitForResourceId(creatorPage, 'sites')}`;

  const { page: authorPage } = await openDevice({ member: author, path: sitePath });
  await getButton(authorPage, 'Suggest an edit').click();
  await fillFields(authorPage, { 'Max depth': '32', Hazards: 'Mooring lines' });
  await addPhotos(authorPage, await createPhotoFile());
  await expect(getButton(authorPage, 'Photo 1')).toBeVisible();
  await getButton(authorPage, 'Send suggestion').click();
  await expect(getVisibleText(authorPage, 'Waiting for review')).toBeVisible();

  await creatorPage.goto('/notifications');
  await creatorPage.getByRole('link', { name: 'Kenji suggested an edit to Thistlegorm Bow' }).click();
  await expect(getGroup(creatorPage, 'Before: 30 m')).toBeVisible();
  await expect(getGroup(creatorPage, 'After: 32 m')).toBeVisible();
  await creatorPage.getByRole('switch', { name: 'Max depth' }).click();
  await getButton(creatorPage, 'Accept selected').click();
  for (const text of ['Improved by 1 diver', 'Photo by Kenji', 'Mooring lines', '16–30 m'])
    await expect(getVisibleText(authorPage, text)).toBeVisible();

  const { page: moderatorPage } = await openDevice({ member: moderator, path: sitePath });
  await getButton(moderatorPage, 'More options').click();
  await getButton(moderatorPage, 'Merge with another site').click();
  await moderatorPage.getByRole('link', { name: /SS Thistlegorm.*Added by Noor/ }).click();
  await getButton(moderatorPage, 'Merge sites').click();
  await confirmDialog(moderatorPage, 'Merge');
  await expect(getVisibleText(moderatorPage, 'Also known as Thistlegorm Bow')).toBeVisible();

  await authorPage.goto(sitePath);
  await expect(authorPage.getByRole('heading', { name: 'SS Thistlegorm' })).toBeVisible();
  for (const text of [
    'The site you opened was merged into this one.',
    'Added by Noor',
    'Ana',
    'Kenji',
    'Photo by Kenji',
  ])
    await expect(getVisibleText(authorPage, text)).toBeVisible();
});

test('a stale edit shows what changed, the history restores a version, and the site is deleted', async ({
  server,
  openDevice,
}) => {
  const creator = await server.createMember();
  const { id } = await putSite(creator);
  const { page } = await openDevice({ member: creator, path: `/sites/${id}` });
  await getButton(page, 'Edit site').click();
  await fillFields(page, { Name: 'Coral Terrace' });
  await putSite(await server.createMember({ role: 'moderator' }), { maxDepthM: 25 }, id);
  await getButton(page, 'Save site').click();
  await expect(getGroup(page, 'After: 25 m')).toBeVisible();
  await getButton(page, 'Add my changes').click();
  await expect(page.getByRole('heading', { name: 'Coral Terrace' })).toBeVisible();
  await expect(getVisibleText(page, '5–25 m')).toBeVisible();

  await getButton(page, 'History').click();
  await getButton(page, 'Restore version 1').click();
  await confirmDialog(page, 'Restore');
  await expect(getVisibleText(page, 'Restored version 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '5–20 m')).toBeVisible();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete site').click();
  await confirmDialog(page, 'Delete');
  await expect.poll(async () => (await creator.request('GET', `/sites/${id}`)).status).toBe(404);
});

for (const [answer, expectedSiteName, expectedSiteCount] of [
  ['Use this site', 'SS Thistlegorm', 2],
  ['Mine is different', 'Thistlegorm wreck', 3],
] as const) {
  test(`a dive at an offline site that is a possible duplicate syncs, then follows "${answer}"`, async ({
    server,
    openDevice,
  }) => {
    const [member, otherMember] = await Promise.all([server.createMember(), server.createMember()]);
    await putSite(otherMember, THISTLEGORM);
    const viewedSite = await putSite(otherMember);
    const { page, setOnline } = await openDevice({ member, path: `/sites/${viewedSite.id}` });
    await getButton(page, 'Log a dive here').click();
    setOnline(false);
    await fillFields(page, { 'Max depth': '28', Duration: '41' });
    await getButton(page, `Site: ${viewedSite.name}`).click();
    await expect(page.getByRole('dialog').getByRole('link')).toHaveText([new RegExp(viewedSite.name)]);
    await getButton(page, 'Add site').click();
    await saveNewSite(page, 'Thistlegorm wreck', '27,8143; 33,9201');
    await expect(getButton(page, 'Site: Thistlegorm wreck')).toBeVisible();
    await submitEditor(page, 'Save dive');
    await page.goto('/logbook');

    setOnline(true);
    const listDives = async () => (await member.get('/dives')).items;
    await expect
      .poll(listDives)
      .toMatchObject([{ siteId: null, siteName: 'Thistlegorm wreck', maxDepthM: 28, durationMin: 41 }]);
    await getButton(page, 'Choose site').click();
    await getButton(page, answer).click();
    await expect.poll(listDives).toMatchObject([{ siteId: expect.any(String), siteName: expectedSiteName }]);
    await expect(getButton(page, 'Choose site')).toBeHidden();
    expect((await member.get('/sites')).items).toHaveLength(expectedSiteCount);
  });
}

test('imported sites zoom from the world to one reef with no request leaving the machine', async ({
  server,
  openDevice,
}) => {
  test.skip(!HAS_TEST_DATA, 'TEST_DATA_DIRECTORY is not set');
  const { rows } = parseSiteCsv(await readFile(getTestDataPath('sites', 'dive-sites-open.csv'), 'utf8'));
  await importSites(server.database, rows, '© OpenStreetMap contributors');
  const { page } = await openDevice({ member: await server.createMember({ countryCode: 'EG' }) });
  const hostnames = new Set<string>();
  page.on('request', (request) => request.url().startsWith('http') && hostnames.add(new URL(request.url()).hostname));

  /** Resolves to the zoom and clusters of the request that `action` causes. */
  async function loadClusters(action: () => Promise<unknown>) {
    const [response] = await Promise.all([
      page.waitForResponse(
        (candidate) => candidate.url().includes('/sites/clusters') && candidate.request().method() === 'GET',
      ),
      action(),
    ]);
    return { zoom: Number(new URL(response.url()).searchParams.get('zoom')), items: (await response.json()).items };
  }

  let view = await loadClusters(() => page.goto('/explore'));
  await getButton(page, 'Filters').click();
  await loadClusters(() => page.getByRole('radio', { name: 'Reef' }).click());
  await getButton(page, 'Done').click();
  while (view.zoom > 2) view = await loadClusters(() => getButton(page, 'Zoom out').click());

  let marker = { lat: 27.73, lng: 34.26, siteCount: 0, site: undefined };
  for (;;) {
    marker = view.items.sort((first, second) => getDistanceKm(first, marker) - getDistanceKm(second, marker))[0];
    if (marker.site) break;
    view = await loadClusters(() => getButton(page, `${marker.siteCount} places`).first().click());
  }
  expect(view.zoom).toBeGreaterThan(8);
  await getButton(page, marker.site.name).click();
  await page.getByRole('link', { name: marker.site.name }).click();
  for (const text of ['Reef', 'Source: © OpenStreetMap contributors', 'Level unknown'])
    await expect(getVisibleText(page, text)).toBeVisible();
  expect([...hostnames]).toEqual(['127.0.0.1']);
});
