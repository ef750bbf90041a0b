import { randomUUID } from 'node:crypto';
import { confirmDialog, fillFields, getButton, getVisibleText, restartApp } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { putDive, REQUIRED_FIGURES, selectBuddies, submitDive } from './support/logbook.ts';

test('acceptance 12: a block removes the Message button and makes tags fail', async ({ server, openDevice }) => {
  const blocker = await server.createMember({ displayName: 'Maya Ellis' });
  const blocked = await server.createMember({ displayName: 'Kenji Mori' });
  // After the block, member search no longer offers the blocker.
  const { page: blockedPage } = await openDevice({ member: blocked, path: '/logbook' });
  await getButton(blockedPage, 'Log dive').click();
  await selectBuddies(blockedPage, ['Maya Ellis']);

  const { page } = await openDevice({ member: blocker, path: `/members/${blocked.id}` });
  await expect(getButton(page, 'Message')).toBeVisible();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await confirmDialog(page, 'Block');
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await expect(getButton(page, 'Message')).toBeHidden();

  await submitDive(blockedPage, REQUIRED_FIGURES);
  await expect(getVisibleText(blockedPage, /Maya Ellis wasn't tagged/)).toBeVisible();
  await blockedPage.goto(`/members/${blocker.id}`);
  await expect(blockedPage.getByRole('heading', { name: 'Maya Ellis' })).toBeVisible();
  await expect(getButton(blockedPage, 'Message')).toBeHidden();
  expect((await blocker.get('/buddy-tags')).items).toEqual([]);

  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock Kenji Mori').click();
  await confirmDialog(page, 'Unblock');
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await restartApp(blockedPage, `/members/${blocker.id}`);
  await getButton(blockedPage, 'Message').click();
  await expect(blockedPage).toHaveURL(/\/conversations\//);
});

test('a member finds and follows a buddy, edits their own profile and removes a follower', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember({ displayName: 'Maya Ellis' });
  const buddy = await server.createMember({ displayName: 'Chloé Lefèvre' });
  await buddy.put(`/follows/${member.id}`);
  await putDive(buddy, { siteName: 'Followers Reef', visibility: 'followers' });
  const sharedDive = await putDive(member, { startAt: '2025-07-01T08:00:00.000Z' });
  await member.put(`/dives/${sharedDive.id}/buddies/${buddy.id}`);
  await buddy.post(`/dives/${sharedDive.id}/buddies/me/accept`, { copyId: randomUUID() });
  const { page, setOnline } = await openDevice({ member });

  await getButton(page, 'Find divers').first().click();
  await fillFields(page, { 'Search by name': 'chloe' });
  await page.getByRole('link', { name: 'Chloé Lefèvre' }).click();
  await expect(page.getByRole('group', { name: 'Dives: 0' })).toBeVisible();
  setOnline(false);
  await getButton(page, 'Follow').click();
  await expect(getVisibleText(page, /Can't reach Shotline/).first()).toBeVisible();
  setOnline(true);
  await getButton(page, 'Follow').click();
  await expect(page.getByRole('group', { name: 'Dives: 1' })).toBeVisible();
  await expect(getVisibleText(page, 'Followers Reef')).toBeVisible();
  await page.getByRole('link', { name: '1 dive together' }).click();
  await expect(page).toHaveURL(`/buddies/${buddy.id}`);

  await page.goto(`/members/${member.id}`);
  await getButton(page, 'Edit profile').click();
  await fillFields(page, { 'Display name': 'Maya E.', 'Dives before Shotline': '200' });
  await getButton(page, 'Save profile').click();
  await expect(page.getByRole('heading', { name: 'Maya E.' })).toBeVisible();
  await expect(getVisibleText(page, '#201')).toBeVisible();
  await page.getByRole('link', { name: '1 follower' }).click();
  await getButton(page, 'Remove Chloé Lefèvre').click();
  await confirmDialog(page, 'Remove');
  await expect(getVisibleText(page, 'No followers yet')).toBeVisible();
});
