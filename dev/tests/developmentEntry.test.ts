import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';

const ENTRY_PATH = fileURLToPath(new URL('../server/index.ts', import.meta.url));

/** Occupies a port, and stands in for an unreachable PostgreSQL. */
const refusingServer = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
await once(refusingServer, 'listening');
const { port } = refusingServer.address() as AddressInfo;
afterAll(() => void refusingServer.close());

async function runFailingEntry(overrides: NodeJS.ProcessEnv) {
  const { exitCode, all: output } = await execa(process.execPath, ['--no-warnings', '--import', 'tsx', ENTRY_PATH], {
    env: {
      DATABASE_URL: `postgres://diver:secret@127.0.0.1:${port}/absent`,
      PORT: '0',
      PREVIEW_PORT: '0',
      ...overrides,
    },
    all: true,
    reject: false,
  });
  expect(exitCode).toBe(1);
  return output;
}

test('an unreachable database gives one line that names its address and DATABASE_URL', async () => {
  const output = await runFailingEntry({});
  expect(output).toMatch(new RegExp(`^Cannot connect to PostgreSQL at 127.0.0.1:${port} as diver .*DATABASE_URL.*$`));
  expect(output).not.toContain('secret');
});

test.each(['PORT', 'PREVIEW_PORT'])('a busy port gives one line that names %s', async (variableName) => {
  expect(await runFailingEntry({ [variableName]: String(port) })).toBe(
    `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`,
  );
});
