import type { TestServer } from '@shotline/dev/testing/testServer';
import {
  confirmDialog,
  createPhotoFile,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  restartApp,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  fetchLogbook,
  getFact,
  getLink,
  putDive,
  REQUIRED_FIGURES,
  selectBuddies,
  submitDive,
} from './support/logbook.ts';
import { waitForStoredRecords } from './support/storedRecords.ts';

async function createBuddyPair(server: TestServer) {
  return {
    tagger: await server.createMember({ displayName: 'Ana Ribeiro' }),
    buddy: await server.createMember({ displayName: 'Chloé Lefèvre', priorDiveCount: 40 }),
  };
}

test('acceptance 3: a tagged buddy is notified and accepts the dive', async ({ server, openDevice }) => {
  const { tagger, buddy } = await createBuddyPair(server);
  const { page } = await openDevice({ member: buddy });
  const { page: taggerPage } = await openDevice({ member: tagger, path: '/dives/new?siteName=Temple' });
  await selectBuddies(taggerPage, ['Chloé Lefèvre']);
  await expect(getVisibleText(taggerPage, /but not your notes/)).toBeVisible();
  await submitDive(taggerPage, { ...REQUIRED_FIGURES, 'Start pressure': '200', Notes: 'Private notes' });

  await getButton(page, 'Notifications (1)').click();
  await getLink(page, 'Ana Ribeiro tagged you in a dive').click();
  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, 'Ana tagged you · becomes dive #41')).toBeVisible();
  await getButton(page, 'Accept and add').click();
  await getButton(page, 'Open logbook').click();
  await expect(getLink(page, /^#41 Temple .* 18 m 45 min$/)).toBeVisible();
  await expect.poll(() => fetchLogbook(buddy)).toMatchObject([{ startBar: null, notes: '', visibility: 'private' }]);

  await getLink(taggerPage, '#1').click();
  await expect(getLink(taggerPage, 'Chloé Lefèvre Accepted the tag')).toBeVisible();
});

test("a copy accepted offline has the buddy's figures and offers the source's later changes", async ({
  server,
  openDevice,
}) => {
  const { tagger, buddy } = await createBuddyPair(server);
  const source = await putDive(tagger, { siteName: 'Temple', startBar: 200, endBar: 50, suit: '5 mm' });
  await tagger.put(`/dives/${source.id}/buddies/${buddy.id}`);
  const { page, setOnline } = await openDevice({ member: buddy, path: '/logbook' });
  await getLink(page, 'Ana Ribeiro tagged you in a dive').click();
  setOnline(false);
  await restartApp(page, '/tags');

  await getLink(page, 'Temple').click();
  await expect(getFact(page, 'Suit: 5 mm')).toBeVisible();
  await getButton(page, 'Accept').click();
  await page.getByRole('switch', { name: "Copy Ana's pressures" }).click();
  await expect(getTextbox(page, 'Start pressure')).toHaveValue('200');
  await page.getByRole('radio', { name: 'Nitrox' }).click();
  await fillFields(page, { 'Max depth': '16,5', 'End pressure': '80' });
  await getButton(page, 'Accept and add').click();
  await expect(page.getByRole('heading', { name: 'Dive #41' })).toBeVisible();
  await expect(getVisibleText(page, 'Offline · 1 dive waiting to sync')).toBeVisible();
  setOnline(true);
  const ownFigures = { maxDepthM: 16.5, gas: 'nitrox', o2Pct: 32, startBar: 200, endBar: 80, suit: '5 mm' };
  await expect.poll(() => fetchLogbook(buddy)).toMatchObject([{ ...ownFigures, sourceDiveId: source.id }]);

  const { storageKey } = await tagger.uploadImage((await createPhotoFile()).buffer);
  await putDive(tagger, { siteName: 'Ras Katy', photoKeys: [storageKey] }, source.id);
  await expect(page.getByRole('img', { name: 'New photo 1' })).toBeVisible();
  await expect(getFact(page, 'Site: from Temple to Ras Katy')).toBeVisible();
  await getButton(page, 'Apply').click();
  await expect
    .poll(() => fetchLogbook(buddy))
    .toMatchObject([
      { ...ownFigures, siteName: 'Ras Katy', photos: [{ storageKey, photographer: { id: tagger.id } }] },
    ]);
});

test('the buddy links an overlapping dive and removes a tag, and the tagger withdraws one', async ({
  server,
  openDevice,
}) => {
  const { tagger, buddy } = await createBuddyPair(server);
  const ownDive = await putDive(buddy, { maxDepthM: 17, startAt: '2025-08-01T08:05:00Z' });
  async function putTaggedDive(siteName: string, startAt: string) {
    const dive = await putDive(tagger, { siteName, startAt });
    return tagger.put(`/dives/${dive.id}/buddies/${buddy.id}`);
  }
  await putTaggedDive('Temple', '2025-08-01T08:00:00Z');
  const removedDive = await putTaggedDive('Ras Katy', '2025-08-02T08:00:00Z');
  const withdrawnDive = await putTaggedDive('Shark Reef', '2025-08-03T08:00:00Z');
  const { page } = await openDevice({ member: buddy, path: '/tags' });
  await expect(getButton(page, 'Accept all (3)')).toBeVisible();

  const { page: taggerPage } = await openDevice({ member: tagger, path: `/dives/${withdrawnDive.id}` });
  await getButton(taggerPage, 'Withdraw tag for Chloé Lefèvre').click();
  await confirmDialog(taggerPage, 'Withdraw tag');
  await expect(getButton(page, 'Accept all (2)')).toBeVisible();

  await getButton(page, 'Accept').first().click();
  await getButton(page, 'Link to my dive #41').click();
  await expect(getLink(page, 'Temple')).toBeHidden();
  await getButton(page, 'Remove tag').click();
  await confirmDialog(page, 'Remove tag');
  await expect(getVisibleText(page, 'No tags waiting')).toBeVisible();
  await expect
    .poll(() => fetchLogbook(buddy))
    .toMatchObject([{ id: ownDive.id, maxDepthM: 17, buddies: [{ user: { id: tagger.id } }] }]);
  await taggerPage.goto(`/dives/${removedDive.id}`);
  await expect(getLink(taggerPage, 'Chloé Lefèvre Removed the tag')).toBeVisible();

  await taggerPage.goto('/buddies');
  await getLink(taggerPage, 'Chloé Lefèvre 1 dive together').click();
  await expect(getLink(taggerPage, /^#\d/)).toHaveText([/Temple/]);
});

test('offline, country and certification distinguish recent namesakes who are not followed', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const syncedBuddy = await server.createMember({ displayName: 'Sam Lee', countryCode: 'EG', certLevel: 'Divemaster' });
  await server.createMember({ displayName: 'Sam Lee', countryCode: 'JP', certLevel: 'Rescue' });
  await member.put(`/dives/${(await putDive(member)).id}/buddies/${syncedBuddy.id}`);
  const { page, setOnline } = await openDevice({ member, path: '/logbook' });
  await waitForStoredRecords(page, 'buddySummaries', 1);
  await getButton(page, 'Log dive').click();
  await getButton(page, 'Find buddies').click();
  await fillFields(page, { 'Search divers or type a name': 'sam' });
  await page.getByRole('checkbox', { name: 'Japan' }).click();
  await getButton(page, 'Done').click();
  setOnline(false);
  await submitDive(page, REQUIRED_FIGURES);
  await restartApp(page, '/logbook');

  await getButton(page, 'Log dive').click();
  await getButton(page, 'Find buddies').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Sam LeeJapan · .*Rescue/, /Sam LeeEgypt · .*Divemaster/]);
});

test('a name from contacts can be invited, then linked to a member on every dive', async ({ server, openDevice }) => {
  const { tagger, buddy } = await createBuddyPair(server);
  await putDive(tagger, { buddyNames: ['chloe l'] });
  const { page } = await openDevice({ member: tagger, path: '/dives/new' });
  const promptValues: string[] = [];
  page.on('dialog', (dialog) => {
    promptValues.push(dialog.defaultValue());
    void dialog.accept('Chloe L');
  });
  await getButton(page, 'Find buddies').click();
  await getButton(page, /Choose from contacts/).click();
  await fillFields(page, { 'Search divers or type a name': ' Marta ' });
  await getButton(page, /Add “Marta” as a name/).click();
  await getButton(page, 'Done').click();
  await submitDive(page, REQUIRED_FIGURES);

  await getButton(page, 'Buddies').click();
  await getButton(page, 'Options for Chloe L').click();
  await getButton(page, 'Invite').click();
  await expect.poll(() => promptValues.at(-1)).toContain('look for Ana Ribeiro');
  await getButton(page, 'Options for Chloe L').click();
  await getButton(page, 'Link to a member').click();
  await fillFields(page, { 'Search divers': 'LEFEVRE' });
  await getButton(page, /Chloé Lefèvre Malta/).click();
  await confirmDialog(page, 'Link and tag');
  await expect(getLink(page, 'Chloé Lefèvre 2 tags waiting')).toBeVisible();
  await expect.poll(async () => (await buddy.get('/buddy-tags')).items).toHaveLength(2);
  await expect.poll(() => fetchLogbook(tagger)).toMatchObject([{ buddyNames: ['Marta'] }, { buddyNames: [] }]);
});

test('a tag across a block is refused without naming the block, and the dive saves', async ({ server, openDevice }) => {
  const { tagger, buddy } = await createBuddyPair(server);
  const { page } = await openDevice({ member: tagger, path: '/dives/new' });
  await selectBuddies(page, ['Chloé Lefèvre']);
  await buddy.put(`/blocks/${tagger.id}`);
  await submitDive(page, REQUIRED_FIGURES);

  const message = getVisibleText(page, /Chloé Lefèvre wasn't tagged/);
  await expect(message).toContainText("This diver can't be tagged");
  await expect(message).not.toContainText(/block/i);
  expect(await fetchLogbook(tagger)).toMatchObject([{ buddies: [] }]);
  await getButton(page, 'Dismiss').click();
  await expect(message).toBeHidden();
});
