import { fillFields, getButton, getTextbox, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

test('a failed local write is shown, and the form keeps its values for another attempt', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const { page, errors } = await openDevice({ member, path: '/logbook' });
  await getButton(page, 'Log dive').click();
  const valuesByLabel = { ...REQUIRED_FIGURES, Notes: 'Octopus under the arch' };
  await fillFields(page, valuesByLabel);

  const restoreStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await getButton(page, 'Save dive').click();
  await expect(
    getVisibleText(page, "Couldn't save on this phone. Free up some storage and try again.").first(),
  ).toBeInViewport();
  for (const [label, value] of Object.entries(valuesByLabel)) await expect(getTextbox(page, label)).toHaveValue(value);
  expect(await fetchLogbook(member)).toEqual([]);

  await restoreStorage.evaluate((restore) => restore());
  await submitDive(page);
  await expect.poll(() => fetchLogbook(member)).toMatchObject([{ maxDepthM: 18, notes: valuesByLabel.Notes }]);
  // A background write that fails is sent to the crash reporter, which is the console here.
  expect(errors.splice(0).filter((error) => !/Writing \d+ records failed/.test(error))).toEqual([]);
});
