import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { buildDiveInput, getAcceptPath, putDive, putTaggedDive } from './diveRequests.ts';

const MEMBER_COUNT = 4;

const server = await setUpServer();

/** Each builds `[method, path, body?]` for a member who acts on their own dive or on another member's. */
const REQUEST_BUILDERS = {
  copy: ({ otherDive }) => ['POST', getAcceptPath(otherDive.id), { copyId: randomUUID() }],
  link: ({ ownDive, otherDive }) => ['POST', getAcceptPath(otherDive.id), { existingDiveId: ownDive.id }],
  edit: ({ ownDive }) => [
    'PUT',
    `/dives/${ownDive.id}`,
    buildDiveInput({ maxDepthM: 20, updatedAt: new Date().toISOString() }),
  ],
  delete: ({ ownDive }) => ['DELETE', `/dives/${ownDive.id}?updatedAt=${new Date().toISOString()}`],
  tag: ({ ownDive, otherDive }) => ['PUT', `/dives/${ownDive.id}/buddies/${otherDive.ownerId}`],
  withdraw: ({ ownDive, otherDive }) => ['DELETE', `/dives/${ownDive.id}/buddies/${otherDive.ownerId}`],
  remove: ({ otherDive }) => ['DELETE', `/dives/${otherDive.id}/buddies/me`],
};

const commandsArbitrary = fc.array(
  fc.record({
    requestName: fc.constantFrom('copy', 'link', 'link', ...Object.keys(REQUEST_BUILDERS)),
    memberIndex: fc.nat(MEMBER_COUNT - 1),
    otherOffset: fc.integer({ min: 1, max: MEMBER_COUNT - 1 }),
  }),
  { minLength: 24, maxLength: 24 },
);

/** Reads the change feed of `member` until `writes` has settled, and resolves to the last version of each dive. */
async function followChanges(member, writes: Promise<unknown>) {
  const versions = new Map();
  let isWriting = true;
  void writes.then(() => (isWriting = false));
  for (let isLastPull = false, cursor = ''; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await member.get(`/dives/changes?cursor=${cursor}`);
    for (const version of page.items) versions.set(version.id, version);
    cursor = page.nextCursor;
  }
  return versions;
}

test('concurrent writes in joined groups cause no server error, and each change feed reports every change', async () => {
  const property = fc.asyncProperty(fc.noBias(commandsArbitrary), async (commands) => {
    const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => server.createMember()));
    const dives = await Promise.all(
      members.map((member) =>
        putTaggedDive(
          member,
          members.filter((other) => other !== member),
        ),
      ),
    );
    const writes = Promise.all(
      commands.map(({ requestName, memberIndex, otherOffset }) => {
        const otherDive = dives[(memberIndex + otherOffset) % MEMBER_COUNT];
        return members[memberIndex].request(
          ...REQUEST_BUILDERS[requestName]({ ownDive: dives[memberIndex], otherDive }),
        );
      }),
    );
    const replicas = await Promise.all(members.map((member) => followChanges(member, writes)));
    expect((await writes).filter((response) => response.status >= 500)).toEqual([]);
    expect(replicas).toEqual(await Promise.all(members.map((member) => followChanges(member, writes))));
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

test('a reader of the change feed misses none of 40 concurrent saves', async () => {
  const member = await server.createMember();
  const saves = Promise.all(Array.from({ length: 40 }, () => putDive(member)));
  expect((await followChanges(member, saves)).size).toBe(40);
});

test('of two members who create the same dive id at once, one succeeds and the other changes nothing', async () => {
  const members = await Promise.all([server.createMember(), server.createMember()]);
  const photos = await Promise.all(members.map((member) => member.uploadPhoto()));
  for (let iteration = 0; iteration < 10; iteration++) {
    const path = `/dives/${randomUUID()}`;
    const responses = await Promise.all(
      members.map((member, index) =>
        member.request('PUT', path, buildDiveInput({ photoKeys: [photos[index].storageKey] })),
      ),
    );
    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([200, 404]);
    const ownerIndex = statuses.indexOf(200);
    expect((await members[ownerIndex].get(path)).photos).toMatchObject([photos[ownerIndex]]);
  }
});
