import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from '@shotline/dev/testing/previewServer';
import { startTestServer, type TestServer } from '@shotline/dev/testing/testServer';
import { openDevice, type Device, type DeviceOptions } from './device.ts';

interface TestFixtures {
  /** The API on an empty database of its own. */
  server: TestServer;
  /** The test fails if a device logs a console error. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ previewUrl }, provide) => {
    const server = await startTestServer({ corsOrigins: [previewUrl] });
    await provide(server);
    await server.stop();
  },
  openDevice: async ({ browser, server, previewUrl }, provide) => {
    const devices: Device[] = [];
    await provide(async (options = {}) => {
      const device = await openDevice(browser, server, previewUrl, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap((device) => device.errors)).toEqual([]);
  },
});

export { expect };
