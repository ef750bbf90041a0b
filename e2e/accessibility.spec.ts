import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { visitScenarios } from './support/scenarios.ts';
import { setColorScheme, SHARD_INDEXES, visitScreens } from './support/screens.ts';

function describeSeriousViolations({ violations }) {
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length} nodes): ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

async function listSeriousViolations(page: Page) {
  await setColorScheme(page, 'dark');
  const darkResults = await new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast').analyze();
  await setColorScheme(page, 'light');
  const lightResults = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [darkResults, lightResults].flatMap(describeSeriousViolations);
}

/** Polls, because text has a low contrast while it fades in. */
async function expectNoSeriousViolations(page: Page, screenName: string) {
  await expect
    .configure({ soft: true })
    .poll(() => listSeriousViolations(page), { message: screenName, timeout: 60_000 })
    .toEqual([]);
}

for (const shardIndex of SHARD_INDEXES) {
  test(`screens of shard ${shardIndex} have no serious axe finding, light or dark`, async ({ server, openDevice }) => {
    test.slow();
    await visitScreens({ server, openDevice }, shardIndex, ({ page }, { name }) =>
      expectNoSeriousViolations(page, name),
    );
  });
}

test('sheets and pickers have no serious axe finding, light or dark', async ({ server, openDevice }) => {
  test.slow();
  await visitScenarios({ server, openDevice }, expectNoSeriousViolations);
});
