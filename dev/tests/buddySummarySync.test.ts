import { afterAll, expect, onTestFinished, test } from 'vitest';
import { getCollection } from '@/sync/localStore';
import { openSyncDevice } from '../../app/test/syncDevice.ts';
import { saveTestDive } from '../testing/diveFixtures.ts';
import { startTestServer, type TestMember } from '../testing/testServer.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function tagMembers(owner: TestMember, members: TestMember[]) {
  const dive = await saveTestDive(owner);
  for (const { id } of members) await owner.put(`/dives/${dive.id}/buddies/${id}`);
}

async function openActiveDevice(member: TestMember) {
  const { engine } = await openSyncDevice(server.url, member);
  onTestFinished(() => engine.close());
  engine.setActive(true);
  function listCountryCodes() {
    return [...getCollection(engine.store.getState(), 'buddySummaries').values()]
      .map((summary) => summary.countryCode)
      .sort();
  }
  return { engine, listCountryCodes };
}

test('a device stores the summaries of buddies and taggers, refreshes them on connect and drops a deleted member', async () => {
  const [diver, buddy, tagger] = await Promise.all(
    ['GB', 'EG', 'JP'].map((countryCode) => server.createMember({ countryCode })),
  );
  await tagMembers(diver, [buddy]);
  const { engine, listCountryCodes } = await openActiveDevice(diver);
  await expect.poll(listCountryCodes).toEqual(['EG']);

  await tagMembers(tagger, [diver]);
  await expect.poll(listCountryCodes).toEqual(['EG', 'JP']);

  engine.setActive(false);
  await buddy.patch('/me', { countryCode: 'FR' });
  engine.setActive(true);
  await expect.poll(listCountryCodes).toEqual(['FR', 'JP']);

  await buddy.delete('/me');
  await expect.poll(listCountryCodes).toEqual(['JP']);
});

test('a device stores more summaries than one request returns', async () => {
  const guide = await server.createMember();
  for (let diveIndex = 0; diveIndex < 11; diveIndex++)
    await tagMembers(guide, await Promise.all(Array.from({ length: 10 }, () => server.createMember())));
  const { listCountryCodes } = await openActiveDevice(guide);
  await expect.poll(listCountryCodes).toHaveLength(110);
});
