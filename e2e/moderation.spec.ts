import type { Page } from '@playwright/test';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { createPost } from '../api/test/feed/feedFixtures.ts';
import { addPhotos, createPhotoFile, getButton, getTextbox, getVisibleText, restartApp } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function decideItem(page: Page, buttonName: string, reason?: string) {
  await getButton(page, buttonName).click();
  const sheet = page.getByRole('dialog');
  if (reason) await getTextbox(sheet, 'Reason').fill(reason);
  await getButton(sheet, buttonName).click();
  await expect(getVisibleText(page, 'All clear')).toBeVisible();
}

async function sendCertificate(page: Page, buttonName: string) {
  await addPhotos(page, [await createPhotoFile()]);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await getButton(page, buttonName).click();
  await expect(getVisibleText(page, 'Request pending')).toBeVisible();
}

test('acceptance 8: an approved PRO enables reviews, and a 4-star review shows 4.0 (1)', async ({
  server,
  openDevice,
}) => {
  const applicant = await server.createMember({ displayName: 'Ana Ribeiro' });
  const { page: applicantPage } = await openDevice({ member: applicant, path: '/pro-request' });
  await getTextbox(applicantPage, 'Certificate number').fill('OWSI-482113');
  await getButton(applicantPage, 'Send request').click();
  await expect(getVisibleText(applicantPage, 'Add a photo of your certificate.')).toBeVisible();
  await sendCertificate(applicantPage, 'Send request');

  const { page: moderatorPage } = await openDevice({
    member: await server.createMember({ role: 'moderator' }),
    path: '/moderation',
  });
  await expect(getVisibleText(moderatorPage, 'OWSI-482113')).toBeVisible();
  await decideItem(moderatorPage, 'Approve');

  await applicantPage.getByRole('switch', { name: 'Allow reviews' }).click();
  await expect.poll(async () => (await applicant.get('/me')).reviewsEnabled).toBe(true);

  const { page } = await openDevice({
    member: await server.createMember(),
    path: `/members/${applicant.id}?tab=reviews`,
  });
  await getButton(page, 'Write a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getTextbox(page, 'Your review').fill('Calm and thorough.');
  await getButton(page, 'Post review').click();
  await expect(getVisibleText(page, '4.0 (1)').first()).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/members/${applicant.id}`));
});

test('a PRO who turns reviews off hides the Reviews tab and keeps the reviews', async ({ server, openDevice }) => {
  const pro = await server.createMember({ proRole: 'instructor', reviewsEnabled: true });
  const member = await server.createMember();
  await member.put(`/reviews/pro/${pro.id}`, { stars: 5, text: 'Patient guide' });
  const { page: proPage } = await openDevice({ member: pro, path: '/pro-request' });
  async function toggleReviews(expectedValue: boolean) {
    await proPage.getByRole('switch', { name: 'Allow reviews', checked: !expectedValue }).click();
    await expect.poll(async () => (await pro.get('/me')).reviewsEnabled).toBe(expectedValue);
  }

  await toggleReviews(false);
  const { page } = await openDevice({ member, path: `/members/${pro.id}?tab=reviews` });
  await expect(page.getByRole('tab')).toHaveText(['Dives', 'Listings', 'Sites']);
  await toggleReviews(true);
  await restartApp(page, `/members/${pro.id}`);
  await expect(getVisibleText(page, 'Patient guide')).toBeVisible();
});

test('a rejected applicant reads the reason and sends a new request', async ({ server, openDevice }) => {
  const applicant = await server.createMember();
  const { storageKey } = await applicant.uploadPhoto();
  await applicant.post('/pro-requests', { role: 'divemaster', certNumber: 'DM-4711', certPhotoKey: storageKey });
  const { page } = await openDevice({ member: applicant, path: '/pro-request' });
  const { page: moderatorPage } = await openDevice({
    member: await server.createMember({ role: 'moderator' }),
    path: '/moderation',
  });
  await decideItem(moderatorPage, 'Reject', 'The number is unreadable.');

  await expect(getVisibleText(page, 'The number is unreadable.')).toBeVisible();
  await expect(getTextbox(page, 'Certificate number')).toHaveValue('DM-4711');
  await sendCertificate(page, 'Send new request');
});

test('a member reports a post, and a moderator hides it and restores it', async ({ server, openDevice }) => {
  const post = await createPost(await server.createMember(), { text: 'Buy cheap certificates' });
  const { page } = await openDevice({ member: await server.createMember(), path: `/posts/${post.id}` });
  await getButton(page, 'More options').click();
  await getButton(page, 'Report post').click();
  await getTextbox(page, 'What is wrong?').fill('Sells forged cards');
  await getButton(page, 'Send to moderators').click();
  await expect(getVisibleText(page, 'Thanks. A moderator will take a look.')).toBeVisible();

  const { page: moderatorPage } = await openDevice({
    member: await server.createMember({ role: 'moderator' }),
    path: '/moderation',
  });
  await moderatorPage.getByRole('radio', { name: 'Reports (1)' }).click();
  await expect(getVisibleText(moderatorPage, 'Sells forged cards')).toBeVisible();
  await expect(getVisibleText(moderatorPage, post.text)).toBeVisible();
  await decideItem(moderatorPage, 'Hide');

  await restartApp(page, `/posts/${post.id}`);
  await expect(getVisibleText(page, 'No longer here')).toBeVisible();

  await moderatorPage.getByRole('radio', { name: 'Upheld' }).click();
  await expect(getVisibleText(moderatorPage, post.text)).toBeVisible();
  await decideItem(moderatorPage, 'Restore');
  await restartApp(page, `/posts/${post.id}`);
  await expect(getVisibleText(page, post.text)).toBeVisible();

  await page.goto('/moderation');
  await expect(getVisibleText(page, 'Moderators only')).toBeVisible();
});

test('approving a species report opens the editor and then closes the report', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const [species] = (await member.get('/species')).items;
  await member.post('/reports', { targetType: 'species', targetId: species.id, reason: 'Also found on seagrass' });
  const { page } = await openDevice({ member: await server.createMember({ role: 'moderator' }), path: '/moderation' });
  await page.getByRole('radio', { name: 'Reports (1)' }).click();
  await getButton(page, 'Edit and close').click();
  await getTextbox(page, 'Habitat').fill('Reefs and seagrass');
  await getButton(page, /^Save/).click();
  await getButton(page.getByRole('dialog'), 'Close report').click();
  await expect(getVisibleText(page, 'All clear')).toBeVisible();
  expect((await member.get(`/species/${species.id}`)).habitat).toBe('Reefs and seagrass');
});

test('saving a reported site returns to the queue, which offers to close the report', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const site = await putSite(member);
  await member.post('/reports', { targetType: 'site', targetId: site.id, reason: 'The ladder is gone' });
  const { page } = await openDevice({ member: await server.createMember({ role: 'moderator' }), path: '/moderation' });
  await page.getByRole('radio', { name: 'Reports (1)' }).click();
  await getButton(page, 'Edit and close').click();
  await getTextbox(page, 'Hazards').fill('No exit ladder');
  await getButton(page, 'Save site').click();
  await getButton(page.getByRole('dialog'), 'Close report').click();
  await expect(getVisibleText(page, 'All clear')).toBeVisible();
});
