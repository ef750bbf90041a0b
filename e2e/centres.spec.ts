import { putSite } from '@shotline/dev/testing/siteFixtures';
import { createBusiness } from '../api/test/businesses/businessFixtures.ts';
import { confirmDialog, fillFields, getButton, getTextbox, getVisibleText, openTab } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 9: a second review opens the existing one for editing', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { id } = await createBusiness(await server.createMember());
  const { page } = await openDevice({ member, path: `/centres/${id}` });
  const { page: secondPage } = await openDevice({ member, path: `/centres/${id}` });
  await expect(getButton(secondPage, 'Write a review')).toBeVisible();

  await getButton(page, 'Write a review').click();
  await getButton(page, 'Post review').click();
  await expect(getVisibleText(page, 'Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await fillFields(page, { 'Your review': 'Good briefing' });
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Edit your review')).toBeVisible();
  await expect(getVisibleText(page, '4.0 (1)').first()).toBeVisible();

  // This device loaded the page before the review existed.
  await getButton(secondPage, 'Write a review').click();
  await expect(secondPage.getByRole('heading', { name: 'Edit your review' })).toBeVisible();
  await expect(getTextbox(secondPage, 'Your review')).toHaveValue('Good briefing');
  await expect(secondPage.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await secondPage.getByRole('radio', { name: '2 stars' }).click();
  await getButton(secondPage, 'Save review').click();
  await expect(getVisibleText(secondPage, '2.0 (1)').first()).toBeVisible();
  expect((await member.get(`/reviews/business/${id}`)).items).toMatchObject([{ stars: 2, text: 'Good briefing' }]);

  await getButton(secondPage, 'Review options').click();
  await getButton(secondPage, 'Delete review').click();
  await confirmDialog(secondPage, 'Delete');
  await expect(getButton(secondPage, 'Write a review')).toBeVisible();
});

test('a member adds a centre, claims it, edits it and replies to a review', async ({ server, openDevice }) => {
  const owner = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  await putSite(owner, { name: 'Far Garden' });
  const { page } = await openDevice({ member: owner, path: '/explore' });
  await openTab(page, 'Centres');
  await getButton(page, 'Add centre').click();
  await fillFields(page, { Name: 'Sinai Blue', Coordinates: `27°61.0'N 33°55.2'E`, Website: 'ftp://example.com' });
  await getButton(page, 'Save centre').click();
  await expect(getVisibleText(page, 'Minutes must be below 60.')).toBeVisible();
  await expect(getVisibleText(page, 'Enter a web address, like example.com.')).toBeVisible();
  await fillFields(page, { Coordinates: 'N27 48.852 E033 55.200', Website: 'example.com', Phone: '069 360 0000' });
  await expect(getButton(page, 'Country: Egypt')).toBeVisible();
  await getButton(page, 'Link a site').click();
  await getVisibleText(page.getByRole('dialog'), 'Far Garden').click();
  await getButton(page, 'Save centre').click();

  await expect(getVisibleText(page, 'Unverified')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Call 069 360 0000' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Far Garden' })).toBeVisible();
  await getButton(page, 'Claim this business').click();
  await getButton(page, 'Send claim').click();
  await expect(getVisibleText(page, /A moderator is checking your claim/)).toBeVisible();
  const [claim] = (await moderator.get('/moderation/business-claims')).items;
  expect(claim.business).toMatchObject({ lat: 27.8142, lng: 33.92, website: 'https://example.com' });
  await moderator.post(`/moderation/business-claims/${claim.id}/approve`);
  await moderator.put(`/reviews/business/${claim.businessId}`, { stars: 5, text: 'Superb' });

  await expect(getVisibleText(page, 'Verified')).toBeVisible();
  await expect(getButton(page, 'Write a review')).toBeHidden();
  await getButton(page, 'Reply').click();
  await fillFields(page, { 'Your reply': 'Thank you' });
  await getButton(page, 'Post reply').click();
  await expect(getVisibleText(page, 'Reply from the owner')).toBeVisible();
  await getButton(page, 'Edit centre').click();
  await fillFields(page, { 'Opening hours': 'Daily from 8' });
  await getButton(page, 'Save centre').click();
  await expect(getButton(page, 'Edit centre')).toBeVisible();
  await expect(getVisibleText(page, 'Daily from 8')).toBeVisible();
});
