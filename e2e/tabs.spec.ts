import { putSite } from '@shotline/dev/testing/siteFixtures';
import { getButton, getVisibleText, openTab } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test("a tab that is opened again shows another member's new site", async ({ server, openDevice }) => {
  const { page } = await openDevice({ member: await server.createMember(), path: '/explore' });
  await getButton(page, 'Show list').click();
  await expect(getVisibleText(page, 'No sites found')).toBeVisible();
  await openTab(page, 'Feed');
  const site = await putSite(await server.createMember());
  await openTab(page, 'Explore');
  await expect(getVisibleText(page, site.name)).toBeVisible();
});

test('pressing the selected tab scrolls its list to the top', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const [firstSpecies] = (await member.get('/species/catalog')).items;
  const { page } = await openDevice({ member, path: '/explore?section=species' });
  const firstRow = getVisibleText(page, firstSpecies.commonName);
  await firstRow.hover();
  await page.mouse.wheel(0, 1000);
  await expect(firstRow).not.toBeInViewport();
  await openTab(page, 'Explore');
  await expect(firstRow).toBeInViewport();
});
