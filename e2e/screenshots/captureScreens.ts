import type { Page } from '@playwright/test';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from '../support/fixtures.ts';
import { visitScenarios } from '../support/scenarios.ts';
import { SCREEN_PATTERN, setColorScheme, SHARD_INDEXES, visitScreens, waitForContent } from '../support/screens.ts';
import { lengthenNames } from './longNames.ts';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

const NAMELESS_SCREEN_PATTERN = /anonymous|settings|species|explore|pro-request|-new$/;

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
  '/members/[id]',
  '/members/[id]/followers',
  '/members/[id]/following',
  '/moderation',
];

async function captureVariants(page: Page, stateName: string, screenName: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await waitForContent(page);
      for (const heading of await page.getByRole('dialog').getByRole('heading').first().elementHandles())
        await heading.waitForElementState('stable');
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

  test(`long names of shard ${shardIndex}`, async ({ server, openDevice }) => {
    await visitScreens(
      { server, openDevice },
      shardIndex,
      async ({ page }, { name }) => {
        if (!NAMELESS_SCREEN_PATTERN.test(name)) await captureVariants(page, 'long-names', name);
      },
      lengthenNames,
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

test('sheets and pickers', ({ server, openDevice }) =>
  visitScenarios({ server, openDevice }, (page, name) => captureVariants(page, 'loaded', name)));

test('sheets and pickers with long names', ({ server, openDevice }) =>
  visitScenarios({ server, openDevice }, (page, name) => captureVariants(page, 'long-names', name), lengthenNames));

test('empty states', async ({ server, openDevice }) => {
  const member = await server.createMember({ displayName: 'Maximiliane Oberhuber-Wolkenstein', role: 'moderator' });
  const { page } = await openDevice({ member });

  async function captureEmptyState(name: string, path: string) {
    if (!SCREEN_PATTERN.test(name)) return;
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureVariants(page, 'empty', name);
  }

  for (const path of EMPTY_STATE_PATHS) {
    const name = path.match(/[a-z]+/g)?.join('-') ?? 'feed';
    await captureEmptyState(name, path.replace('[id]', member.id));
  }
  // These records are created last, because they would fill the lists above.
  const pro = await server.createMember({ displayName: 'Ana Ribeiro', proRole: 'instructor', reviewsEnabled: true });
  await captureEmptyState('buddies-id', `/buddies/${pro.id}`);
  await captureEmptyState('reviews', `/reviews/pro/${pro.id}`);
  const site = await putSite(member, { description: '' });
  await captureEmptyState('sites-id', `/sites/${site.id}`);
  await captureEmptyState('sites-id-dives', `/sites/${site.id}/dives`);
  const conversation = await member.post('/conversations', { listingId: (await createListing(pro)).id });
  await captureEmptyState('conversations-id', `/conversations/${conversation.id}`);

  const newDevice = await openDevice({ member: await server.createMember({ displayName: '' }) });
  await expect(newDevice.page.getByText('Set up your profile')).toBeVisible();
  await captureVariants(newDevice.page, 'empty', 'profile-setup');
});
