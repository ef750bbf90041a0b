import type { Page } from '@playwright/test';
import { createTestImage, type TestServer } from '@shotline/dev/testing/testServer';
import { createApiClient } from '@shotline/dev/server/apiClient';
import { hash } from 'bcryptjs';
import {
  addPhotos,
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
  openTab,
  restartApp,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  fetchLogbook,
  getFact,
  getLink,
  logDiveSeries,
  putDive,
  REQUIRED_FIGURES,
  submitDive,
} from './support/logbook.ts';

const PASSWORD = 'correct horse battery';

async function createMemberWithPassword(server: TestServer) {
  return server.createMember({ passwordHash: await hash(PASSWORD, 4) });
}

async function submitSignIn(page: Page, email: string) {
  await fillFields(page, { Email: email, Password: PASSWORD });
  await getButton(page, 'Sign in').click();
}

async function signOut(page: Page) {
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Sign in').click();
}

test('acceptance 5: a dive saved offline is pending, then reaches a second device', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page, setOnline } = await openDevice({ member, path: '/logbook' });
  const secondDevice = await openDevice({ member, path: '/logbook' });
  setOnline(false);
  await getButton(page, 'Log dive').click();
  await submitDive(page, REQUIRED_FIGURES);
  await expect(getLink(page, '#1')).toContainText('Pending');
  await expect(getVisibleText(page, 'Offline · 1 dive waiting to sync')).toBeVisible();
  await expect(getFact(secondDevice.page, 'Dives: 0')).toBeVisible();

  setOnline(true);
  await expect(getLink(page, '#1')).not.toContainText('Pending');
  await expect(getLink(secondDevice.page, /^#1 .* 18 m 45 min$/)).toBeVisible();
});

test('a refused dive stays in the logbook until a retry succeeds', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/dives/new' });
  await page.route('**/dives/*', (route, request) =>
    route.continue(request.method() === 'PUT' ? { postData: { ...request.postDataJSON(), maxDepthM: 999 } } : {}),
  );
  await submitDive(page, REQUIRED_FIGURES);
  await expect(getLink(page, '#1')).toContainText('Not synced');
  await expect(page.getByRole('alert')).toContainText('Max depth: Enter 330 or less.');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 18 }]);
  await expect(getLink(page, '#1')).not.toContainText('Not synced');
});

test('24 dives with photos persist across a revoked token and a restart', async ({ server, openDevice }) => {
  test.slow();
  const member = await createMemberWithPassword(server);
  const { page, setOnline } = await openDevice({ member, path: '/logbook' });
  const photoFile = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() };
  setOnline(false);
  await logDiveSeries(page, 24, () => addPhotos(page, photoFile));

  const token = await page.evaluate<string>("localStorage.getItem('session-token')");
  await createApiClient(server.url, token).post('/auth/logout');
  setOnline(true);
  await expect(getLink(page, 'You were signed out')).toBeVisible();
  await restartApp(page, '/logbook');
  await expect(getFact(page, 'Dives: 24')).toBeVisible();
  expect(await fetchLogbook(member)).toEqual([]);

  await getLink(page, 'You were signed out').click();
  await submitSignIn(page, member.account.email);
  await expect
    .poll(async () => (await fetchLogbook(member)).map((dive) => dive.photos.length))
    .toEqual(Array(24).fill(1));
});

test("another account on the device sees and uploads none of the first account's data", async ({
  server,
  openDevice,
}) => {
  const [member, otherMember] = [await createMemberWithPassword(server), await createMemberWithPassword(server)];
  const { page, setOnline } = await openDevice({ member, path: '/dives/new' });
  setOnline(false);
  await submitDive(page, REQUIRED_FIGURES);
  await getButton(page, 'Log dive').click();
  await fillFields(page, { Notes: 'Unsaved notes' });
  await signOut(page);
  setOnline(true);

  await submitSignIn(page, otherMember.account.email);
  await openTab(page, 'Logbook');
  await expect(getVisibleText(page, 'Your logbook starts here')).toBeVisible();
  await getButton(page, 'Log dive').click();
  await submitDive(page, { 'Max depth': '9', Duration: '30' });
  await expect.poll(() => fetchLogbook(otherMember)).toMatchObject([{ maxDepthM: 9, notes: '' }]);
  expect(await fetchLogbook(member)).toEqual([]);

  await signOut(page);
  await submitSignIn(page, member.account.email);
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 18 }]);
});

test('the edit that loses a conflict can be restored', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const dive = await putDive(member);
  const { page, setOnline } = await openDevice({ member, path: `/dives/${dive.id}` });
  await getButton(page, 'Edit dive').click();
  setOnline(false);
  await submitDive(page, { 'Max depth': '21' });
  await putDive(member, { maxDepthM: 25, baseUpdatedAt: dive.updatedAt }, dive.id);
  setOnline(true);

  await expect(getFact(page, 'Max depth: from 25 m to 21 m')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, 'Edited on two devices')).toBeHidden();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 21, conflict: null }]);
});

test('a restored form keeps the edit and the tag changes that another device made since', async ({
  server,
  openDevice,
}) => {
  const [member, withdrawnBuddy, addedBuddy] = await Promise.all([0, 1, 2].map(() => server.createMember()));
  const { id } = await putDive(member, { mutationId: 'first' });
  await member.put(`/dives/${id}/buddies/${withdrawnBuddy.id}`);
  const { page } = await openDevice({ member, path: `/dives/${id}/edit` });
  await fillFields(page, { 'Max depth': '21' });
  await putDive(member, { notes: 'From the tablet', mutationId: 'second', baseMutationId: 'first' }, id);
  await member.delete(`/dives/${id}/buddies/${withdrawnBuddy.id}`);
  await member.put(`/dives/${id}/buddies/${addedBuddy.id}`);

  await page.goto(`/dives/${id}`);
  await expect(getVisibleText(page, addedBuddy.account.displayName)).toBeVisible();
  await getButton(page, 'Edit dive').click();
  await submitDive(page);
  await expect(getVisibleText(page, 'Edited on two devices')).toBeVisible();
  await expect(getVisibleText(page, /waiting to sync/)).toBeHidden();
  await expect
    .poll(() => fetchLogbook(member))
    .toMatchObject([
      {
        maxDepthM: 21,
        buddies: [{ user: { id: addedBuddy.id } }],
        conflict: { versions: [{ notes: 'From the tablet' }] },
      },
    ]);
});

test('Dive detail offers two losing edits in turn', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { id } = await putDive(member, { mutationId: 'base' });
  for (const maxDepthM of [21, 23, 25])
    await putDive(member, { maxDepthM, mutationId: `edit ${maxDepthM}`, baseMutationId: 'base' }, id);
  const { page } = await openDevice({ member, path: `/dives/${id}` });

  await expect(getFact(page, 'Max depth: from 25 m to 21 m')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(getFact(page, 'Max depth: from 25 m to 23 m')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 23, conflict: null }]);
});
