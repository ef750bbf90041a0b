import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.ts';
import { setColorScheme, SHARD_INDEXES, visitScreens } from './support/screens.ts';

function describeSeriousViolations({ violations }) {
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length} nodes): ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

for (const shardIndex of SHARD_INDEXES) {
  test(`screens of shard ${shardIndex} have no serious axe finding, light or dark`, async ({ server, openDevice }) => {
    test.slow();
    await visitScreens({ server, openDevice }, shardIndex, async ({ page }, { name }) => {
      await setColorScheme(page, 'dark');
      const darkResults = await new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast').analyze();
      await setColorScheme(page, 'light');
      const lightResults = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect.soft([darkResults, lightResults].flatMap(describeSeriousViolations), name).toEqual([]);
    });
  });
}
