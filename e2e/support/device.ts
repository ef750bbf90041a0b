import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { getAccount } from '@shotline/api/repositories/members';
import { createSession } from '@shotline/api/repositories/sessions';
import { startTcpProxy } from '@shotline/dev/testing/tcpProxy';
import type { TestServer } from '@shotline/dev/testing/testServer';

/** One phone: a browser context with its own storage, session and link to the API. */
export interface Device {
  page: Page;
  /** Cuts or restores the link to the API. The page can still be reloaded. */
  setOnline(isOnline: boolean): void;
  /** Uncaught exceptions and console errors, except failed requests. */
  errors: string[];
  close(): Promise<void>;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this member. */
  member?: { id: string };
  path?: string;
}

const REQUEST_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export async function openDevice(
  browser: Browser,
  server: TestServer,
  previewUrl: string,
  { member, path = '/', ...contextOptions }: DeviceOptions,
): Promise<Device> {
  const proxy = await startTcpProxy(Number(new URL(server.url).port));
  const localStorage = member
    ? [
        { name: 'session-token', value: await createSession(server.database, member.id) },
        { name: 'session-account', value: JSON.stringify(await getAccount(server.database, member.id)) },
      ]
    : [];
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript(`window.previewApiUrl = 'http://127.0.0.1:${proxy.port}'`);
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !REQUEST_FAILURE_PATTERN.test(message.text())) errors.push(message.text());
  });
  await page.goto(path);
  return {
    page,
    errors,
    setOnline: proxy.setConnected,
    async close() {
      await context.close();
      await proxy.stop();
    },
  };
}
