import { buildBuddy, buildDive, buildMember } from '@shotline/dev/testing/localDives';
import { expect, test } from 'vitest';
import { listBuddyCandidates } from './buddyCandidates';
import { listBuddies, listSharedDives } from './buddyDirectory';

const ana = buildMember('Ana Ribeiro');
const chloe = buildMember('Chloé Lefèvre');
const kenji = buildMember('Kenji Mori');

test('counts accepted tags and typed names, and omits removed tags', () => {
  const dives = [
    buildDive({ buddies: [buildBuddy(ana, 'pending'), buildBuddy(kenji, 'removed')], buddyNames: ['José'] }),
    buildDive({ buddies: [buildBuddy(ana)], buddyNames: ['jose'] }),
  ];
  expect(listBuddies(dives)).toMatchObject([
    { member: ana, sharedDiveCount: 1, pendingTagCount: 1 },
    { member: null, name: 'José', sharedDiveCount: 2 },
  ]);
  expect(listSharedDives(dives, ana.id)).toEqual([dives[1]]);
});

test("ranks the latest dive's buddy first, and a frequent buddy above a single newer dive", () => {
  const dives = [
    buildDive({ buddies: [buildBuddy(kenji)] }),
    ...Array.from({ length: 8 }, () => buildDive()),
    buildDive({ buddies: [buildBuddy(chloe)] }),
    ...Array.from({ length: 12 }, () => buildDive({ buddies: [buildBuddy(ana)] })),
  ];
  expect(listBuddies(dives).map(({ member }) => member)).toEqual([kenji, ana, chloe]);
});

test('lists each matching candidate once, in the first section that has it', () => {
  const followedNamesake = buildMember('Chloé Martin');
  const otherNamesake = buildMember('Chloe Smith');
  const sources = {
    histories: listBuddies([buildDive({ buddies: [buildBuddy(chloe), buildBuddy(ana)] })]),
    buddySummaries: [],
    followees: [followedNamesake, chloe, kenji],
    foundMembers: [otherNamesake, chloe],
  };
  expect(listBuddyCandidates(sources, 'CHLOE').map(({ section, summary }) => [section, summary])).toEqual([
    ['recent', chloe],
    ['followed', followedNamesake],
    ['found', otherNamesake],
  ]);
});
