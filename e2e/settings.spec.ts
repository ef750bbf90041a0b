import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createApiClient } from '@shotline/dev/server/apiClient';
import { confirmDialog, fillFields, getButton, getVisibleText, restartApp } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { putDive, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';
import { takeCode } from './support/sentCodes.ts';

async function downloadText(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('Settings confirms a phone number, keeps preferences and exports data', async ({ server, openDevice }) => {
  const member = await server.createMember({ countryCode: 'MT' });
  await putDive(member, { siteName: '=1+1', maxDepthM: 18.288 });
  const { page } = await openDevice({
    member,
    path: '/settings',
    permissions: ['geolocation'],
    geolocation: { latitude: 36, longitude: 14 },
  });
  await expect(page.getByRole('link', { name: 'Location Allowed' })).toBeVisible();

  await page.getByRole('link', { name: 'Phone number' }).click();
  await fillFields(page, { 'Phone number': '7912 3456' });
  await getButton(page, 'Save number').click();
  await fillFields(page, { '6-digit code': await takeCode(server.sentSms) });
  await getButton(page, 'Confirm number').click();
  await expect(getVisibleText(page, '+356 7912 3456')).toBeVisible();

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await restartApp(page, '/settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await downloadText(page, 'Export logbook')).toContain(`"'=1+1",60,45`);
  expect(JSON.parse(await downloadText(page, 'Export all my data'))).toMatchObject({
    account: { phone: '+35679123456', isPhoneConfirmed: true },
    dives: [{ siteName: '=1+1' }],
  });
});

test('a session that ended offline is revoked after a restart, while signed out', async ({ server, openDevice }) => {
  const { page, setOnline } = await openDevice({ member: await server.createMember(), path: '/settings' });
  const token = await page.evaluate<string>("localStorage.getItem('session-token')");
  const fetchSessionStatus = async () => (await createApiClient(server.url, token).request('GET', '/me')).status;
  await getButton(page, 'Sign out').click();
  setOnline(false);
  await confirmDialog(page, 'Sign out');
  await restartApp(page, '/welcome');
  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(await fetchSessionStatus()).toBe(200);

  setOnline(true);
  await expect.poll(fetchSessionStatus).toBe(401);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(token);
});

test('offline sign-out warns about an unsynced dive, which syncs after the next sign-in', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const { page, setOnline } = await openDevice({ member, path: '/dives/new' });
  setOnline(false);
  await submitDive(page, REQUIRED_FIGURES);
  await expect(getVisibleText(page, /1 dive waiting to sync/)).toBeVisible();
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText("1 change hasn't synced yet");
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Sign in').click();

  setOnline(true);
  await getButton(page, 'Sign in with a code').click();
  await fillFields(page, { 'Email or phone number': member.account.email });
  await getButton(page, 'Send code').click();
  await fillFields(page, { '6-digit code': await takeCode(server.sentMail) });
  expect((await member.get('/dives')).items).toEqual([]);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  await expect.poll(async () => (await member.get('/dives')).items).toHaveLength(1);
});

test("account deletion erases the local data on each of the member's devices", async ({ server, openDevice }) => {
  const member = await server.createMember();
  await putDive(member, { siteName: 'Secret Reef' });
  const devices = [await openDevice({ member, path: '/logbook' }), await openDevice({ member, path: '/logbook' })];
  for (const { page } of devices) await expect(getVisibleText(page, 'Secret Reef')).toBeVisible();

  await devices[0].page.goto('/settings');
  await devices[0].page.getByRole('link', { name: 'Delete account' }).click();
  await getButton(devices[0].page, 'Delete my account').click();
  await confirmDialog(devices[0].page, 'Delete for good');

  for (const { page } of devices) {
    await expect(getButton(page, 'Create account')).toBeVisible();
    await expect
      .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
      .not.toMatch(new RegExp(`${member.id}|Secret Reef`));
  }
});
