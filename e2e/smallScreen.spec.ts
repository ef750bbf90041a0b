import { saveTestDive } from '@shotline/dev/testing/diveFixtures';
import { getButton, getVisibleText, openTab } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const viewport = { width: 320, height: 640 };

test("the Market's Retry button is above the floating button", async ({ server, openDevice }) => {
  const { page, setOnline } = await openDevice({ member: await server.createMember(), viewport });
  await expect(getVisibleText(page, 'Your feed is empty')).toBeVisible();
  setOnline(false);
  await openTab(page, 'Market');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  const retryBox = await getButton(page, 'Retry').boundingBox();
  const fabBox = await getButton(page, 'Sell gear').boundingBox();
  expect(retryBox.y + retryBox.height).toBeLessThan(fabBox.y);
});

test('a sheet taller than the screen keeps its main action in view', async ({ server, openDevice }) => {
  const [guide, member] = await Promise.all([server.createMember(), server.createMember()]);
  const dive = await saveTestDive(guide);
  await guide.put(`/dives/${dive.id}/buddies/${member.id}`);
  const { page } = await openDevice({ member, path: '/tags', viewport });
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Accept and add')).toBeInViewport({ ratio: 1 });

  await page.goto('/market');
  await getButton(page, 'Filters').click();
  await expect(getButton(page, 'Show results')).toBeInViewport({ ratio: 1 });
});
