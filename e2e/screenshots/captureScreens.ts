import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { setColorScheme, SHARD_INDEXES, visitScreens, waitForContent } from '../support/screens.ts';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

const EMPTY_STATE_PATHS = [
  '/',
  '/logbook',
  '/tags',
  '/buddies',
  '/explore',
  '/explore?section=centres',
  '/market',
  '/listings/own',
  '/listings/saved',
  '/chats',
  '/notifications',
  '/members',
  '/moderation',
];

async function captureVariants(page: Page, stateName: string, screenName: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await waitForContent(page);
      await page.screenshot({ path: `screenshots/${stateName}/${colorScheme}-${viewport.width}/${screenName}.png` });
    }
  }
}

function waitForOfflineBanner(page: Page) {
  return expect.soft(page.getByRole('status').filter({ hasText: 'Offline' }).first()).toBeVisible();
}

for (const shardIndex of SHARD_INDEXES) {
  test(`loaded screens of shard ${shardIndex}`, async ({ server, openDevice }) => {
    await visitScreens({ server, openDevice }, shardIndex, ({ page }, { name }) =>
      captureVariants(page, 'loaded', name),
    );
  });

  test(`offline and error states of shard ${shardIndex}`, async ({ server, openDevice }) => {
    await visitScreens({ server, openDevice }, shardIndex, async ({ page, setOnline }, { name, memberName }) => {
      if (memberName === null) return;
      setOnline(false);
      await waitForOfflineBanner(page);
      await captureVariants(page, 'offline', name);

      // A static file of the same origin runs no app code that could write the cache again.
      const screenUrl = page.url();
      await page.goto('/metadata.json');
      await page.evaluate(() =>
        Object.keys(localStorage)
          .filter((key) => key.endsWith('query-cache'))
          .forEach((key) => localStorage.removeItem(key)),
      );
      await page.goto(screenUrl);
      await waitForOfflineBanner(page);
      await captureVariants(page, 'error', name);
      setOnline(true);
    });
  });
}

test('empty states', async ({ server, openDevice }) => {
  const member = await server.createMember({ displayName: 'Maximiliane Oberhuber-Wolkenstein', role: 'moderator' });
  const { page } = await openDevice({ member });
  for (const path of [...EMPTY_STATE_PATHS, `/members/${member.id}`]) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureVariants(
      page,
      'empty',
      path
        .replace(member.id, 'id')
        .match(/[a-z]+/g)
        ?.join('-') ?? 'feed',
    );
  }
  const newDevice = await openDevice({ member: await server.createMember({ displayName: '' }) });
  await expect(newDevice.page.getByText('Set up your profile')).toBeVisible();
  await captureVariants(newDevice.page, 'empty', 'profile-setup');
});
