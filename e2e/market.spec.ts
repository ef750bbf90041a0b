import type { Page } from '@playwright/test';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  restartApp,
  submitEditor,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const SEARCH_LABEL = 'Search gear or brand';

function getChoice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getListingLinks(page: Page) {
  return page.getByRole('link', { name: /^(€|¥|Free)/ });
}

/** Compares in visual order, because the list recycles its elements. */
async function expectListings(page: Page, patterns: RegExp[]) {
  const readTexts = () =>
    getListingLinks(page).evaluateAll((links) =>
      links
        .map((link) => ({ text: link.textContent, box: link.getBoundingClientRect() }))
        .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
        .map(({ text }) => text),
    );
  await expect.poll(readTexts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

async function fillRequiredFields(page: Page, title: string, price: string) {
  await fillFields(page, { Title: title, Price: price, Location: '35.91234, 14.50432' });
  await getChoice(page, 'Tank').click();
  await getChoice(page, 'Good').click();
}

test('acceptance 6: a listing with 2 photos at 150 EUR is found by search, then labelled Sold', async ({
  server,
  openDevice,
}) => {
  const seller = await server.createMember();
  const { page } = await openDevice({ member: seller, path: '/market' });
  await getButton(page, 'Sell gear').click();
  await fillRequiredFields(page, 'Steel 12 L twin set', '12 50');
  await fillFields(page, { Town: 'Sliema', Volume: '12,2', 'Last hydro test': '13/2025' });
  await getButton(page, 'Publish listing').click();
  await expect(getVisibleText(page, 'Add at least one photo.')).toBeInViewport();
  await expect(getVisibleText(page, 'Enter a price such as 1250 or 19.99.')).toBeVisible();
  await expect(getVisibleText(page, 'Enter a month and year, such as 03/2025.')).toBeVisible();

  await addPhotos(page, [await createPhotoFile(0), await createPhotoFile(1)]);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await fillFields(page, { Price: '150', 'Last hydro test': '3/2025' });
  await getButton(page, 'Publish listing').click();
  await expect(getButton(page, 'Mark sold')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Volume: 12.2 L' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Last hydro test: Mar 2025' })).toBeVisible();
  expect((await seller.get('/listings')).items).toMatchObject([
    { priceCents: 15_000, currency: 'EUR', lat: 35.91, lng: 14.5, photos: [{}, {}] },
  ]);

  await getButton(page, 'Back').click();
  await getTextbox(page, SEARCH_LABEL).fill('twin');
  await expect(getButton(page, 'Save search')).toBeVisible();
  await page.getByRole('link', { name: '€150 Steel 12 L twin set' }).click();
  await getButton(page, 'Mark sold').click();
  await expect(getVisibleText(page, 'Sold')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectListings(page, [/Sold$/]);
});

test('a buyer filters, saves a listing and a search, and is notified about both', async ({ server, openDevice }) => {
  const [seller, buyer] = await Promise.all([
    server.createMember({ displayName: 'Kenji Mori' }),
    server.createMember(),
  ]);
  await createListing(seller, { title: 'Gull mask', category: 'mask', currency: 'JPY' });
  await createListing(seller, { title: 'Snorkel', category: 'other', priceCents: 0 });
  const regulatorFields = { category: 'regulator', gearAttributes: { valve: 'din' } } as const;
  const regulator = await createListing(seller, { title: 'Détendeur Scubapro MK25', ...regulatorFields });
  const { page } = await openDevice({ member: buyer, path: '/market' });
  await expectListings(page, [/^€150/, /^Free/, /^¥15,000/]);
  await getTextbox(page, SEARCH_LABEL).fill('scubapor');
  await expectListings(page, [/Scubapro/]);
  await getButton(page, `Save ${regulator.title}`).click();
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Filters').click();
  await expect(page.getByText('only gear listed in EUR')).toBeVisible();
  await fillFields(page, { 'Min price': '100', 'Max price': '200' });
  await getButton(page, 'Show results').click();
  await expectListings(page, [/Scubapro/]);
  await getButton(page, 'Filters (1)').click();
  await getChoice(page, 'Regulator').click();
  await getChoice(page, 'DIN').click();
  await getButton(page, 'Show results').click();
  await getButton(page, 'Save search').click();
  await expect(getButton(page, 'Search saved')).toBeVisible();

  await regulator.edit({ priceCents: 11_999 });
  await createListing(seller, { title: 'Apeks XTX50', ...regulatorFields });
  await expect(getButton(page, 'Notifications (2)')).toBeVisible();
  await page.goto('/listings/saved');
  await getListingLinks(page).click();
  await expect(getVisibleText(page, '€119.99')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Was €150' })).toBeVisible();
  await expect(page.getByRole('link', { name: /Kenji Mori Member since/ })).toBeVisible();
  await expect(page.getByText('Shotline handles no payments')).toBeVisible();
  await expect(getListingLinks(page)).toHaveCount(3);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Searches' }).click();
  await page.getByRole('link', { name: 'Regulators DIN · €100–€200' }).click();
  await expectListings(page, [/Apeks/, /Scubapro/]);
});

test('distance controls work with a position, and are off with the reason without one', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  await createListing(member, { title: 'In Sliema' });
  await createListing(member, { title: 'In Gozo', lat: 36.04, lng: 14.24 });
  await createListing(member, { title: 'In Marseille', lat: 43.3, lng: 5.37 });
  const geolocation = { latitude: 35.9, longitude: 14.46 };
  const { page } = await openDevice({ member, path: '/market', permissions: ['geolocation'], geolocation });
  await getButton(page, 'Filters').click();
  await getChoice(page, 'Nearest').click();
  await getChoice(page, '50 km').click();
  await getButton(page, 'Show results').click();
  await expectListings(page, [/In Sliema.*4 km/, /In Gozo.*25 km/]);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await restartApp(page, '/market');
  await getButton(page, 'Filters').click();
  await expect(page.getByText(/Location is off/)).toBeVisible();
  await expect(getChoice(page, 'Nearest')).toBeDisabled();
  await expect(getChoice(page, '50 km')).toBeDisabled();
});

test('offline, the Market is cached and a new listing stays pending across a restart', async ({
  server,
  openDevice,
}) => {
  const [seller, otherSeller] = await Promise.all([server.createMember(), server.createMember()]);
  await createListing(otherSeller, { title: 'Cached wing', description: 'New webbing' });
  const { page, setOnline } = await openDevice({ member: seller, path: '/market' });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Cached wing'));
  setOnline(false);
  await restartApp(page, '/market');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await getListingLinks(page).click();
  await expect(getVisibleText(page, 'New webbing')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Sell gear').click();
  await addPhotos(page, await createPhotoFile());
  await fillRequiredFields(page, 'Pony bottle', '1.250');
  await submitEditor(page, 'Publish listing');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.goto('/listings/own');
  await expectListings(page, [/^€1,250Pony bottleGoodPending/]);

  setOnline(true);
  await expectListings(page, [/^€1,250Pony bottleGood$/]);
  expect((await otherSeller.get('/listings?q=pony')).items).toMatchObject([{ priceCents: 125_000, photos: [{}] }]);
});

test('a listing whose upload failed keeps its draft, and is published by Retry', async ({ server, openDevice }) => {
  const seller = await server.createMember();
  const { page } = await openDevice({ member: seller, path: '/listings/new' });
  await page.route('**/media', (route) =>
    route.fulfill({ status: 415, json: { error: { code: 'unsupported_image' } } }),
  );
  await addPhotos(page, await createPhotoFile());
  await fillRequiredFields(page, 'Stage tank', '19,99');
  await expect(getButton(page, 'Retry upload')).toBeVisible();
  await restartApp(page, '/listings/new');
  await expect(getTextbox(page, 'Title')).toHaveValue('Stage tank');
  await getButton(page, 'Publish listing').click();
  await expect(page.getByText("A photo didn't upload")).toBeVisible();

  await page.goto('/listings/own');
  await expectListings(page, [/^€19.99Stage tankGoodFailed/]);
  await page.unroute('**/media');
  await getButton(page, 'Retry').click();
  await expectListings(page, [/^€19.99Stage tankGood$/]);
  expect((await seller.get('/listings')).items).toMatchObject([{ priceCents: 1999 }]);
});

test('a seller edits, reserves for a buyer, sells, relists and deletes from My listings', async ({
  server,
  openDevice,
}) => {
  const [seller, buyer] = await Promise.all([
    server.createMember(),
    server.createMember({ displayName: 'Ana Ribeiro' }),
  ]);
  const listing = await createListing(seller);
  const conversation = await buyer.post('/conversations', { listingId: listing.id });
  await buyer.put(`/conversations/${conversation.id}/offers/${crypto.randomUUID()}`, { priceCents: 12_000 });
  const { page } = await openDevice({ member: seller, path: '/listings/own' });
  await expect(getVisibleText(page, '1 chat · 1 unread')).toBeVisible();

  async function runAction(tabName: string, actionName: string) {
    await page.getByRole('tab', { name: tabName }).click();
    await getButton(page, `Manage ${listing.title}`).click();
    await getButton(page, actionName).click();
  }

  await runAction('Available', 'Edit listing');
  await fillFields(page, { Price: '135' });
  await getButton(page, 'Save changes').click();
  await expectListings(page, [/^€135(?!.*Pending)/]);
  await runAction('Available', 'Reserve');
  await getButton(page, 'Ana Ribeiro').click();
  await expect(getVisibleText(page, 'Nothing for sale')).toBeVisible();
  await runAction('Reserved', 'Mark sold');
  await expect(getVisibleText(page, 'Nothing reserved')).toBeVisible();
  expect(await buyer.get(listing.path)).toMatchObject({ status: 'sold', buyerId: buyer.id, priceCents: 13_500 });
  await runAction('Sold', 'Relist');
  await expect(getVisibleText(page, 'Nothing sold yet')).toBeVisible();
  await runAction('Available', 'Delete listing');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Nothing for sale')).toBeVisible();
});
