import type { Page } from '@playwright/test';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  fillFields,
  getButton,
  getVisibleText,
  openTab,
  restartApp,
  waitForResourceId,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, getFact, getLink, putDive, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

const TURTLE_NAME = 'Green sea turtle';

async function openSpeciesGuide(page: Page) {
  await openTab(page, 'Explore');
  await openTab(page, 'Species');
}

test('a card is found by its scientific name, and its species is logged offline', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page, setOnline } = await openDevice({ member });
  await openSpeciesGuide(page);
  await fillFields(page, { 'Search species': 'CHELONIA' });
  await getLink(page, TURTLE_NAME).click();
  await expect(getFact(page, 'Maximum size: 150 cm')).toBeVisible();
  await expect(getButton(page, 'Edit species')).toBeHidden();
  const speciesId = await waitForResourceId(page, 'species');
  await getButton(page, 'Back').click();

  setOnline(false);
  await openTab(page, 'Logbook');
  await restartApp(page, '/logbook');
  await getButton(page, 'Log dive').click();
  await getButton(page, 'Add species').click();
  await fillFields(page, { 'Search species': 'green turtle' });
  await getButton(page, new RegExp(TURTLE_NAME)).click();
  await getButton(page, 'Done').click();
  await submitDive(page, REQUIRED_FIGURES);
  setOnline(true);
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ speciesIds: [speciesId] }]);
});

test('a moderator adds a card with a credited photo, and its merge moves a sighting', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ member: await server.createMember({ role: 'moderator' }) });
  await openSpeciesGuide(page);
  await getButton(page, 'Add species').click();
  await fillFields(page, { 'Common name': 'Black sea turtle', 'Scientific name': 'Chelonia agassizii' });
  await addPhotos(page, await createPhotoFile());
  await fillFields(page, { 'Author of photo 1': 'Ana Ribeiro' });
  await getButton(page, 'Save species').click();
  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await fillFields(page, { 'Licence of photo 1': 'CC BY 4.0' });
  await getButton(page, 'Save species').click();
  await expect(getVisibleText(page, 'Ana Ribeiro · CC BY 4.0')).toBeVisible();

  const diver = await server.createMember();
  const dive = await putDive(diver, { speciesIds: [await waitForResourceId(page, 'species')] });
  const { page: diverPage } = await openDevice({ member: diver, path: `/dives/${dive.id}` });
  await expect(getLink(diverPage, 'Black sea turtle')).toBeVisible();

  await getButton(page, 'Merge into another card').click();
  await fillFields(page.getByRole('dialog'), { 'Search species': 'mydas' });
  await getButton(page, new RegExp(TURTLE_NAME)).click();
  await confirmDialog(page, 'Merge');
  await expect(page.getByRole('heading', { name: TURTLE_NAME })).toBeVisible();
  await expect(getVisibleText(page, 'Ana Ribeiro · CC BY 4.0')).toBeVisible();
  await expect(getLink(diverPage, TURTLE_NAME)).toBeVisible();
});
