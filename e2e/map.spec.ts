import type { Page } from '@playwright/test';
import { getDistanceKm, parseCoordinates } from '@shotline/core/geo/coordinates';
import { createBusiness } from '../api/test/businesses/businessFixtures.ts';
import { fillFields, getButton, getTextbox, getVisibleText, openTab, selectOption } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const KOH_TAO_LOCATION = { permissions: ['geolocation'], geolocation: { latitude: 10.106, longitude: 99.812 } };

function getMap(page: Page, countryName: string) {
  return page.getByRole('group', { name: `Map of ${countryName}` });
}

test('clusters zoom in or open as a list, and search moves the map, without external requests', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember({ countryCode: 'FJ' });
  await createBusiness(member, { name: '<b>West</b> Divers', lat: -16.8, lng: 179.9, countryCode: 'FJ' });
  await createBusiness(member, { name: 'Jetty Shop', lat: -16.8, lng: 179.98, countryCode: 'FJ' });
  await createBusiness(member, { name: 'Jetty School', lat: -16.8, lng: 179.98, countryCode: 'FJ' });
  await createBusiness(member, { name: 'East Divers', lat: -18.9, lng: -179.8, countryCode: 'FJ' });
  await createBusiness(member, { name: 'Reef Runners' });
  const { page } = await openDevice({ member });
  const requestHosts = new Set<string>();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && requestHosts.add(new URL(request.url()).hostname),
  );
  await openTab(page, 'Explore');
  await openTab(page, 'Centres');

  await expect(getButton(getMap(page, 'Fiji'), 'East Divers')).toBeInViewport();
  await getButton(page, '3 places').click();
  await getButton(page, '<b>West</b> Divers').click();
  await expect(page.getByRole('link', { name: '<b>West</b> Divers' })).toContainText('Fiji');
  await getButton(page, '2 places').click();
  await expect(page.getByRole('link', { name: 'Jetty' })).toHaveCount(2);
  await expect(getButton(page, 'Add centre')).toBeHidden();
  await expect(page.getByRole('link', { name: 'West' })).toBeHidden();

  await fillFields(page, { 'Search centres': 'runners' });
  await expect(getButton(getMap(page, 'Malta'), 'Reef Runners')).toBeInViewport();
  await getButton(page, 'Show list').click();
  await expect(page.getByRole('link')).toHaveText([/Reef Runners/]);
  await openTab(page, 'Feed');
  await openTab(page, 'Explore');
  await expect(getTextbox(page, 'Search centres')).toHaveValue('runners');
  expect([...requestHosts]).toEqual(['127.0.0.1']);
});

test('with a position the map centres on it and the list is nearest first', async ({ server, openDevice }) => {
  const member = await server.createMember();
  await createBusiness(member, { name: 'Abyss' });
  await createBusiness(member, { name: 'Zen Divers', lat: 10.07, lng: 99.828, countryCode: 'TH' });
  const { page } = await openDevice({ member, path: '/explore', ...KOH_TAO_LOCATION });
  await expect(getMap(page, 'Thailand')).toBeVisible();
  await openTab(page, 'Centres');
  await getButton(page, 'Show list').click();
  await expect(page.getByRole('link')).toHaveText([/Zen Divers.*Thailand · 4\.4 km/, /Abyss.*Malta/]);
  await page.getByRole('radio', { name: 'A to Z' }).click();
  await expect(page.getByRole('radio', { name: 'Nearest' })).not.toBeChecked();
});

test('when locating times out the map stays on the home country and distance sort is disabled', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember({ countryCode: 'EG' });
  const { page } = await openDevice({ member, ...KOH_TAO_LOCATION });
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => undefined));
  await openTab(page, 'Explore');
  await openTab(page, 'Centres');
  await getButton(page, 'Show list').click();
  await expect(getVisibleText(page, /Finding your position took too long/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Nearest' })).toBeDisabled();
  await getButton(page, 'Show map').click();
  await expect(getMap(page, 'Egypt')).toBeVisible();
});

test('a position is set by the device, a tap and a drag, and a corrected country stays', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ member: await server.createMember(), path: '/centres/new', ...KOH_TAO_LOCATION });
  const input = getTextbox(page, 'Coordinates');
  const pin = page.getByRole('img', { name: 'Pin' });
  const getPosition = async () => parseCoordinates(await input.inputValue()).coordinates!;
  await getButton(page, 'Use my position').click();
  await expect(input).toHaveValue('10.106, 99.812');
  await expect(getButton(page, 'Country: Thailand')).toBeVisible();
  // The map starts on Malta, so it must have left before its return can be awaited.
  await expect(getMap(page, 'Thailand')).toBeVisible();

  await input.fill('36.011, 14.337');
  await expect(getMap(page, 'Malta')).toBeVisible();
  await selectOption(page, 'Country', 'Italy');
  const typedPosition = await getPosition();
  await getMap(page, 'Malta').click({ position: { x: 160, y: 70 } });
  await expect(input).not.toHaveValue('36.011, 14.337');
  const tappedPosition = await getPosition();
  expect(tappedPosition.lat).toBeGreaterThan(typedPosition.lat);
  expect(getDistanceKm(tappedPosition, typedPosition)).toBeLessThan(3);

  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.move(x + 22, y + 14);
  await page.mouse.down();
  await page.mouse.move(x + 72, y + 14, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await getPosition()).lng - tappedPosition.lng).toBeCloseTo(0.017, 2);
  await expect(getButton(page, 'Country: Italy')).toBeVisible();
});
