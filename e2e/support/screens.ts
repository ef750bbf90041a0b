import { expect, type Page } from '@playwright/test';
import { loadSampleContent } from '@shotline/dev/seed/index';
import { listScreens, type ScreenEntry } from '@shotline/dev/testing/screenCatalog';
import type { TestServer } from '@shotline/dev/testing/testServer';
import type { Device, DeviceOptions } from './device.ts';

export interface ScreenFixtures {
  server: TestServer;
  openDevice(options: DeviceOptions): Promise<Device>;
}

export type PrepareContent = (server: TestServer) => Promise<void>;

/** SCREEN_PATTERN limits a run to the screens whose name matches it. */
export const SCREEN_PATTERN = new RegExp(process.env.SCREEN_PATTERN ?? '');

export const SHARD_INDEXES = [0, 1, 2, 3];

export async function waitForContent(page: Page) {
  // A submit button spins for as long as its prompt is open.
  await expect(page.getByRole('progressbar', { name: 'Loading' }).and(page.locator(':not(button *)'))).toHaveCount(0);
  // An image outside the viewport loads lazily.
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 }))),
  );
}

/** Loads the sample content, runs `prepareContent`, then opens each catalog screen of the shard and calls `visitScreen`. */
export async function visitScreens(
  { server, openDevice }: ScreenFixtures,
  shardIndex: number,
  visitScreen: (device: Device, screen: ScreenEntry) => Promise<void>,
  prepareContent?: PrepareContent,
) {
  const members = await loadSampleContent(server.database, server.url);
  await prepareContent?.(server);
  const screens = (await listScreens(members)).filter(
    ({ name }, index) => index % SHARD_INDEXES.length === shardIndex && SCREEN_PATTERN.test(name),
  );
  const devices = new Map<string | null, Device>();
  for (const screen of screens) {
    const { memberName, path, expectedText } = screen;
    if (devices.has(memberName)) await devices.get(memberName).page.goto(path);
    else devices.set(memberName, await openDevice({ member: members[memberName], path }));
    const device = devices.get(memberName);
    await expect.soft(device.page.getByText(expectedText).filter({ visible: true }).first(), screen.name).toBeVisible();
    await waitForContent(device.page);
    await visitScreen(device, screen);
  }
}
