import type { Page } from '@playwright/test';
import { createApiClient } from '@shotline/dev/server/apiClient';
import type { TestServer } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import {
  addPhotos,
  confirmDialog,
  createPhotoFile,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  restartApp,
  selectOption,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { takeCode } from './support/sentCodes.ts';

const EMAIL = 'maya@example.com';
const PASSWORD = 'correct horse';

async function registerMember(server: TestServer, email = EMAIL, displayName = 'Maya Ellis') {
  const { token } = await server.anonymous.post('/auth/register', { email, password: PASSWORD });
  return createApiClient(server.url, token).patch('/me', { displayName, countryCode: 'MT', certLevel: 'Open Water' });
}

function getFeedHeading(page: Page) {
  return page.getByRole('heading', { name: 'Feed', exact: true });
}

test('acceptance 1: sign-up and Profile setup open the empty Feed', async ({ server, openDevice }) => {
  const { page } = await openDevice();
  await getButton(page, 'Create account').click();
  await fillFields(page, { Email: ' Maya@Example.com', Password: 'short' });
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Use at least 8 characters.')).toBeVisible();
  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Create account').click();

  await getButton(page, 'Save and continue').click();
  await expect(getVisibleText(page, 'This is required.')).toHaveCount(3);
  await addPhotos(page, await createPhotoFile());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await fillFields(page, { 'Display name': 'Maya Ellis', 'Dives before Shotline': '1,500' });
  await selectOption(page, 'Home country', 'Malta');
  await restartApp(page, '/');
  await page.getByRole('radio', { name: 'Open Water', exact: true }).click();
  await page.getByRole('radio', { name: 'PADI' }).click();
  await getButton(page, 'Save and continue').click();

  await expect(getFeedHeading(page)).toBeVisible();
  await expect(getVisibleText(page, /Follow divers or log your first dive/)).toBeVisible();
  const { user } = await server.anonymous.post('/auth/login', { email: EMAIL, password: PASSWORD });
  expect(user).toMatchObject({
    displayName: 'Maya Ellis',
    avatarKey: expect.any(String),
    countryCode: 'MT',
    certLevel: 'Open Water',
    agency: 'PADI',
    priorDiveCount: 1500,
  });
});

test('sign-in shows a wrong password, retries an unreachable server and survives an offline start', async ({
  server,
  openDevice,
}) => {
  await registerMember(server);
  const { page, setOnline } = await openDevice();
  await getButton(page, 'Sign in').click();
  await fillFields(page, { Email: EMAIL, Password: 'wrong password' });
  await getTextbox(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText("don't match");

  setOnline(false);
  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Shotline");
  setOnline(true);
  await getButton(page, 'Retry').click();
  await expect(getFeedHeading(page)).toBeVisible();

  setOnline(false);
  await restartApp(page, '/');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getFeedHeading(page)).toBeVisible();
});

test('a code resets a forgotten password', async ({ server, openDevice }) => {
  await registerMember(server);
  const { page } = await openDevice({ path: '/sign-in' });
  await fillFields(page, { Email: EMAIL });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const replacedCode = await takeCode(server.sentMail);
  await getButton(page, 'Send a new code').click();
  await expect(getVisibleText(page, 'A new code is on its way.')).toBeVisible();
  const code = await takeCode(server.sentMail);

  await fillFields(page, { '6-digit code': replacedCode, 'New password': 'battery staple' });
  await getButton(page, 'Reset password').click();
  await expect(getVisibleText(page, /That code is wrong or has expired/)).toBeVisible();
  await fillFields(page, { '6-digit code': `${code.slice(0, 3)} ${code.slice(3)}` });
  await getButton(page, 'Reset password').click();
  await getButton(page, 'Yes, continue').click();
  await expect(getFeedHeading(page)).toBeVisible();
  await server.anonymous.post('/auth/login', { email: EMAIL, password: 'battery staple' });
});

test("an address's owner resets the account that someone else created", async ({ server, openDevice }) => {
  await registerMember(server, EMAIL, 'Someone Else');
  const { page } = await openDevice({ path: '/code-sign-in' });
  await fillFields(page, { 'Email or phone number': EMAIL });
  await getButton(page, 'Send code').click();
  await fillFields(page, { '6-digit code': await takeCode(server.sentMail) });
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Someone Else')).toBeVisible();
  await getButton(page, "I didn't create this account").click();
  await fillFields(page, { 'New password': 'battery staple' });
  await getButton(page, 'Reset account').click();
  await confirmDialog(page, 'Reset account');
  await expect(getTextbox(page, 'Display name')).toHaveValue('');
});

test('after an expired session the same account returns to its screen and another account to the Feed', async ({
  server,
  openDevice,
}) => {
  const member = await registerMember(server);
  await registerMember(server, 'kenji@example.com', 'Kenji Mori');
  const { page } = await openDevice({ member, path: '/settings' });

  async function signInAfterExpiry(email: string) {
    await server.database.execute(sql`DELETE FROM sessions`);
    await restartApp(page, '/settings');
    await page.getByRole('link', { name: 'Sign in to sync' }).click();
    await expect(getTextbox(page, 'Email')).toHaveValue(EMAIL);
    await fillFields(page, { Email: email, Password: PASSWORD });
    await getButton(page, 'Sign in').click();
  }

  await signInAfterExpiry(EMAIL);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Sign in to sync' })).toBeHidden();

  await signInAfterExpiry('kenji@example.com');
  await expect(getFeedHeading(page)).toBeVisible();
  await getButton(page, 'My profile').click();
  await expect(page.getByRole('heading', { name: 'Kenji Mori' })).toBeVisible();
});
