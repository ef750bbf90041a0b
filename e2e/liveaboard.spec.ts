import { addPhotos, createPhotoFile, getButton, getVisibleText, restartApp } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, getFact, getLink, logDiveSeries, putDive, selectBuddies } from './support/logbook.ts';
import { waitForStoredRecords } from './support/storedRecords.ts';

const DIVE_COUNT = 24;
const PHOTO_INTERVAL = 8;
const OTHER_BUDDY_NAMES = ['Chloé', 'Luca', 'Noor', 'Tom', 'Wayan'];
const SYNC_TIMEOUT_MS = 90_000;

test('a week logged offline with six buddies gives a buddy exactly 24 dives', async ({ server, openDevice }) => {
  test.slow();
  const guide = await server.createMember({ displayName: 'Ana' });
  const buddy = await server.createMember({ displayName: 'Kenji' });
  const otherBuddies = await Promise.all(OTHER_BUDDY_NAMES.map((displayName) => server.createMember({ displayName })));
  for (const { id } of [buddy, ...otherBuddies]) await guide.put(`/follows/${id}`);
  const ownDives = [
    await putDive(buddy, { startAt: '2025-10-04T07:03:00+08:00', maxDepthM: 8 }),
    await putDive(buddy, { startAt: '2025-10-06T06:58:00+08:00', maxDepthM: 9 }),
  ];

  const { page, setOnline } = await openDevice({ member: guide, path: '/logbook', timezoneId: 'Asia/Makassar' });
  await expect(getVisibleText(page, 'Your logbook starts here')).toBeVisible();
  await waitForStoredRecords(page, 'followees', 6);

  await test.step('log offline and restart', async () => {
    setOnline(false);
    const photoFile = await createPhotoFile();
    await logDiveSeries(page, DIVE_COUNT, async (diveIndex) => {
      if (diveIndex === 0) await selectBuddies(page, ['Kenji', ...OTHER_BUDDY_NAMES]);
      if (diveIndex % PHOTO_INTERVAL === 1) await addPhotos(page, photoFile);
    });
    await restartApp(page, '/logbook');
    await expect(getVisibleText(page, 'Offline · 24 dives waiting to sync')).toBeVisible();
    await expect(getLink(page, '#24')).toContainText('Pending');
  });

  await test.step('lose the connection during the sync', async () => {
    let responseCount = 0;
    const interruption = page.waitForResponse((response) => {
      const isInterrupted = response.request().method() === 'PUT' && ++responseCount === 10;
      if (isInterrupted) setOnline(false);
      return isInterrupted;
    });
    setOnline(true);
    await interruption;
    await expect(getVisibleText(page, /^Offline · \d+ dives waiting to sync$/)).toBeVisible();
    const syncedCount = (await fetchLogbook(guide)).length;
    expect(syncedCount).toBeGreaterThan(0);
    expect(syncedCount).toBeLessThan(DIVE_COUNT);

    setOnline(true);
    await expect
      .poll(async () => (await fetchLogbook(guide)).map((dive) => dive.buddies.length), { timeout: SYNC_TIMEOUT_MS })
      .toEqual(Array(DIVE_COUNT).fill(6));
  });

  await test.step('accept all', async () => {
    const { page: buddyPage } = await openDevice({ member: buddy, path: '/notifications' });
    await expect(getLink(buddyPage, 'tagged you')).toHaveText([/Ana tagged you in 24 dives/]);
    await getLink(buddyPage, 'tagged you').click();
    await expect(getVisibleText(buddyPage, /^2 match dives you logged/)).toBeVisible();
    await getButton(buddyPage, 'Accept all (24)').click();
    await expect.poll(async () => (await buddy.get('/buddy-tags')).items, { timeout: SYNC_TIMEOUT_MS }).toEqual([]);
    await expect(getFact(buddyPage, 'Dives: 24')).toBeVisible();
    await expect(getLink(buddyPage, /^#24 .* 9 Oct .* 33 m/)).toBeVisible();
  });

  const expectedDives: object[] = Array.from({ length: DIVE_COUNT }, (_value, diveIndex) => ({
    number: diveIndex + 1,
    maxDepthM: 10 + diveIndex,
    photos: diveIndex % PHOTO_INTERVAL === 1 ? [{ photographer: { id: guide.id } }] : [],
  }));
  expectedDives[0] = { number: 1, id: ownDives[0]?.id, maxDepthM: 8 };
  expectedDives[8] = { number: 9, id: ownDives[1]?.id, maxDepthM: 9 };
  expect((await fetchLogbook(buddy)).reverse()).toMatchObject(expectedDives);
});
