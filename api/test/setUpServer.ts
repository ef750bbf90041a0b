import { startTestServer } from '@shotline/dev/testing/testServer';
import { afterAll } from 'vitest';

/** Starts one server for the calling test file and stops it afterwards. */
export async function setUpServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
