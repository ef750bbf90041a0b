import { fillFields, getButton, getTextbox, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, getFact, getLink, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

test('acceptance 4: an end pressure above the start pressure saves nothing', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/logbook' });
  await getButton(page, 'Log dive').click();
  await fillFields(page, { ...REQUIRED_FIGURES, 'Start pressure': '50', 'End pressure': '200', Notes: 'Calm' });
  await getButton(page, 'Save dive').click();

  await expect(getVisibleText(page, "End pressure can't be higher than start pressure.")).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getFact(page, 'Dives: 0')).toBeVisible();
  expect(await fetchLogbook(member)).toEqual([]);
});

test('a dive keeps its wall-clock time on a device in another time zone', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const eastDevice = await openDevice({ member, path: '/dives/new', timezoneId: 'Asia/Makassar' });
  await submitDive(eastDevice.page, { ...REQUIRED_FIGURES, Date: '2025-08-09', Time: '07:30' });

  const { page } = await openDevice({ member, path: '/logbook', timezoneId: 'America/Phoenix' });
  await getLink(page, '9 Aug · 07:30').click();
  await getButton(page, 'Edit dive').click();
  await expect(getTextbox(page, 'Date')).toHaveValue('2025-08-09');
  await expect(getTextbox(page, 'Time')).toHaveValue('07:30');
  await submitDive(page, { Duration: '50' });
  await expect(getVisibleText(page, '9 Aug 2025 · 07:30 UTC+8')).toBeVisible();
  await expect
    .poll(() => fetchLogbook(member))
    .toMatchObject([{ durationMin: 50, startAt: '2025-08-08T23:30:00.000Z', utcOffsetMin: 480 }]);

  await getButton(page, 'Edit dive').click();
  await getButton(page, 'Time zone: UTC+8').click();
  await page.getByRole('radio', { name: 'UTC+5:30' }).click();
  await submitDive(page);
  await expect(getVisibleText(page, '9 Aug 2025 · 07:30 UTC+5:30')).toBeVisible();
});

test('figures are read as they are typed', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/dives/new' });
  await fillFields(page, { 'Max depth': '18x', Duration: '45' });
  await getButton(page, 'Save dive').click();
  await expect(getVisibleText(page, 'Enter a number.')).toBeVisible();
  await submitDive(page, { 'Max depth': '18,5', 'Water temperature': '0' });
  await getLink(page, '18.5 m').click();
  await expect(getFact(page, 'Water: 0 °C')).toBeVisible();

  await getButton(page, 'Edit dive').click();
  await page.getByRole('radio', { name: 'AL80' }).click();
  await submitDive(page, { 'Max depth': ' 18.5 ', 'Water temperature': '-1.5' });
  await expect(getFact(page, 'Tank: 11.1 L (AL80)')).toBeVisible();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 18.5, waterTempC: -1.5, tankL: 11.1 }]);

  await getButton(page, 'Edit dive').click();
  await fillFields(page, { Tank: '12', 'Start pressure': '200', 'End pressure': '50' });
  await submitDive(page, { 'Max depth': '30', 'Water temperature': '' });
  await expect(getVisibleText(page, '10.0 L/min')).toBeVisible();
  await expect(getVisibleText(page, 'Based on maximum depth')).toBeVisible();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 30, waterTempC: null }]);
});

test('imperial figures are unchanged after saving twice more', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/settings' });
  await getVisibleText(page, 'Imperial').click();
  await page.goto('/dives/new');
  await fillFields(page, { 'Max depth': '1100', Duration: '45' });
  await getButton(page, 'Save dive').click();
  await expect(getVisibleText(page, 'Enter 1082 or less.')).toBeVisible();

  const typedValues = { 'Max depth': '60', 'Start pressure': '3000', 'End pressure': '500' };
  await submitDive(page, typedValues);
  await getLink(page, '60 ft').click();
  for (const notes of ['First edit', 'Second edit']) {
    await getButton(page, 'Edit dive').click();
    for (const [label, text] of Object.entries(typedValues)) await expect(getTextbox(page, label)).toHaveValue(text);
    await submitDive(page, { Notes: notes });
    await expect
      .poll(() => fetchLogbook(member))
      .toMatchObject([{ notes, maxDepthM: 18.288, startBar: 206.8427, endBar: 34.4738 }]);
  }
  await expect(getFact(page, 'Start pressure: 3000 psi')).toBeVisible();
  await expect(getFact(page, 'End pressure: 500 psi')).toBeVisible();
});
