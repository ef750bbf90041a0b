import {
  confirmDialog,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  restartApp,
  selectOption,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, getFact, getLink, putDive, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

test('acceptance 2: the first dive is #1 and counts in the totals', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page } = await openDevice({ member });
  await openTab(page, 'Logbook');
  await expect(getVisibleText(page, 'Your logbook starts here')).toBeVisible();
  await getButton(page, 'Log dive').click();
  await submitDive(page, { 'Max depth': '18', Duration: '45' });

  await expect(getLink(page, /^#1 .* 18 m 45 min$/)).toBeVisible();
  await expect(getFact(page, 'Dives: 1')).toBeVisible();
  await expect(getFact(page, 'Bottom time: 45 min')).toBeVisible();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ number: 1, maxDepthM: 18, visibility: 'private' }]);
});

test('numbers continue a paper log, and an older dive renumbers without editing', async ({ server, openDevice }) => {
  const member = await server.createMember({ priorDiveCount: 1500 });
  const { page } = await openDevice({ member, path: '/dives/new' });
  await submitDive(page, { ...REQUIRED_FIGURES, Date: '2025-08-09' });
  await expect(getLink(page, /^#1501 .* 9 Aug/)).toBeVisible();
  await expect.poll(() => fetchLogbook(member)).toHaveLength(1);
  const [firstDive] = await fetchLogbook(member);

  await getButton(page, 'Log dive').click();
  await submitDive(page, { ...REQUIRED_FIGURES, Date: '2025-07-02' });
  await expect(getLink(page, /^#1501 .* 2 Jul/)).toBeVisible();
  await expect(getLink(page, /^#1502 .* 9 Aug/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'July 2025' })).toBeVisible();
  await expect
    .poll(() => fetchLogbook(member))
    .toMatchObject([{ number: 1502, updatedAt: firstDive?.updatedAt }, { number: 1501 }]);

  await getLink(page, '#1501').click();
  await getButton(page, 'Edit dive').click();
  await getButton(page, 'Delete dive').click();
  await confirmDialog(page, 'Delete');
  await expect(getLink(page, /^#1501 .* 9 Aug/)).toBeVisible();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ id: firstDive?.id }]);
});

test('a draft survives a restart and counts only once it is saved as a dive', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { page, setOnline } = await openDevice({ member, path: '/dives/new?siteName=Temple' });
  setOnline(false);
  await fillFields(page, { 'Max depth': '22' });
  await restartApp(page, '/dives/new');
  await expect(getTextbox(page, 'Max depth')).toHaveValue('22');
  await getButton(page, 'Save draft').click();
  await expect(getLink(page, 'Temple Draft')).toBeVisible();
  await restartApp(page, '/logbook');
  await expect(getFact(page, 'Dives: 0')).toBeVisible();

  await getLink(page, 'Temple Draft').click();
  await submitDive(page, { Duration: '40' });
  await expect(getLink(page, /^#1 Temple .* 22 m 40 min$/)).toBeVisible();
  await expect(getLink(page, 'Draft')).toBeHidden();
});

test('search and filters work offline', async ({ server, openDevice }) => {
  const member = await server.createMember();
  await putDive(member, { siteName: 'Ċirkewwa', startAt: '2024-06-01T08:00:00Z', buddyNames: ['Marta'] });
  await putDive(member, { siteName: 'Temple', startAt: '2025-06-01T08:00:00Z', buddyNames: ['Marta'] });
  await putDive(member, { siteName: 'Temple', startAt: '2025-07-01T08:00:00Z' });
  const { page, setOnline } = await openDevice({ member, path: '/logbook' });
  const rows = getLink(page, /^#\d/);
  await expect(rows).toHaveCount(3);
  setOnline(false);
  await restartApp(page, '/logbook');

  await fillFields(page, { 'Search dives': 'CIRK' });
  await expect(rows).toHaveText([/#1/]);
  await getButton(page, 'Clear search').click();
  await getButton(page, 'Filters').click();
  await selectOption(page, 'Buddy', 'Marta');
  await selectOption(page, 'Site', 'Temple');
  await selectOption(page, 'Year', '2025');
  await getButton(page, 'Show 1 dive').click();
  await expect(rows).toHaveText([/#2/]);
  await getButton(page, 'Remove filter Marta').click();
  await expect(rows).toHaveCount(2);
});

test('sharing a private dive asks for a wider visibility', async ({ server, openDevice }) => {
  const [member, follower] = [await server.createMember(), await server.createMember()];
  await follower.put(`/follows/${member.id}`);
  const dive = await putDive(member, { notes: 'Two turtles' });
  const { page } = await openDevice({ member, path: `/dives/${dive.id}` });
  await getButton(page, 'Share to feed').click();
  await getButton(page, 'Share with followers').click();
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ visibility: 'followers', sharedToFeed: true }]);

  const { page: followerPage } = await openDevice({ member: follower, path: `/dives/${dive.id}` });
  await expect(getVisibleText(followerPage, 'Two turtles')).toBeVisible();
  await expect(getButton(followerPage, 'Edit dive')).toBeHidden();
});
