import type { Conversation } from '@shotline/core/chat/types';
import { getSampleId } from '../seed/context.ts';
import type { SampleMemberName, SampleMembers } from '../seed/members.ts';

export interface ScreenEntry {
  /** Unique, and usable as a file name. */
  name: string;
  /** The route file's path without groups, such as /dives/[id]. */
  route: string;
  /** The route with sample ids. */
  path: string;
  /** Null for a signed-out screen. */
  memberName: SampleMemberName | null;
  /** Text that appears once the screen has loaded its content. */
  expectedText: string;
}

type ScreenRow = [routeWithQuery: string, expectedText: string, ...parameterValues: string[]];

function createEntries(memberName: SampleMemberName | null, rows: ScreenRow[]): ScreenEntry[] {
  return rows.map(([routeWithQuery, expectedText, ...parameterValues]) => ({
    name: `${memberName ?? 'anonymous'}${routeWithQuery}`.match(/[a-z]+/gi)?.join('-') ?? '',
    route: routeWithQuery.replace(/\?.*/, ''),
    path: parameterValues.reduce((path, value) => path.replace(/\[\w+\]|\+not-found/, value), routeWithQuery),
    memberName,
    expectedText,
  }));
}

/** At least one entry for each route, on the sample content. */
export async function listScreens({ diver, pro }: SampleMembers): Promise<ScreenEntry[]> {
  const getFirstId = async (path: string): Promise<string> => (await diver.get(path)).items[0].id;
  const speciesId = await getFirstId('/species?q=chelonia');
  const diveId = await getFirstId('/dives');
  const taggedDiveId: string = (await diver.get('/buddy-tags')).items[0].dive.id;
  const conversations: Conversation[] = (await diver.get('/conversations')).items;
  const savedSearches: { id: string; filters: { category?: string } }[] = (await diver.get('/saved-searches')).items;
  const listingId = getSampleId('listing', 'Steel 12 L twin set');
  const siteId = getSampleId('site', 'SS Thistlegorm');
  const ownSiteId = getSampleId('site', 'P29');
  const centreId = getSampleId('business', 'Borg Brothers Diving');

  return [
    ...createEntries(null, [
      ['/welcome', 'Create account'],
      ['/register', 'Join Shotline'],
      ['/sign-in', 'Welcome back'],
      ['/code-sign-in', 'No password needed'],
      ['/reset-password', 'Forgot your password?'],
      ['/+not-found', 'No longer here', 'unknown-path'],
    ]),
    ...createEntries('diver', [
      ['/', 'seven mantas'],
      ['/posts/new', 'New post'],
      ['/posts/[id]', 'How cold is it there', getSampleId('post', 'wayan')],
      ['/posts/[id]/edit', 'Save post', getSampleId('post', 'diver')],
      ['/logbook', 'tagged you in 3 dives'],
      ['/dives/new', 'Save dive'],
      ['/dives/[id]', 'Comments', diveId],
      ['/dives/[id]/edit', 'Save dive', diveId],
      ['/tags', 'Accept all'],
      ['/buddies', 'Kenji Mori'],
      ['/buddies/[id]', 'Ana Ribeiro', pro.id],
      ['/explore', 'OpenStreetMap'],
      ['/explore?section=centres', 'OpenStreetMap'],
      ['/explore?section=species', 'Achilles tang'],
      ['/sites/new', 'Save site'],
      ['/sites/[id]', 'Water temperature', siteId],
      ['/sites/[id]/dives', 'Ana Ribeiro', siteId],
      ['/sites/[id]/history', 'Ana Ribeiro', siteId],
      ['/sites/[id]/suggest', 'Send suggestion', siteId],
      ['/sites/[id]/edit', 'Save site', ownSiteId],
      ['/site-suggestions/[id]', 'P29', await getFirstId(`/sites/${ownSiteId}/suggestions`)],
      ['/centres/new', 'Save centre'],
      ['/centres/[id]', 'Reviews', centreId],
      ['/species/[id]', 'Green sea turtle', speciesId],
      ['/market', 'Steel 12 L twin set'],
      ['/listings/new', 'Publish listing'],
      ['/listings/[id]', 'Working pressure', listingId],
      ['/listings/[id]/edit', 'Save changes', getSampleId('listing', 'Open-heel fins, M')],
      ['/listings/own', 'Open-heel fins, M'],
      ['/listings/saved', 'Suunto D5'],
      ['/listings/searches/[id]', 'Scubapro MK25', savedSearches.find(({ filters }) => filters.category)?.id ?? ''],
      ['/chats', 'Kenji Mori'],
      ['/notifications', 'tagged you in 3 dives'],
      [
        '/conversations/[id]',
        'Reserved for you',
        conversations.find(({ listing }) => listing?.id === listingId)?.id ?? '',
      ],
      ['/members', 'Ana Ribeiro'],
      ['/members/[id]', 'Bottom time', pro.id],
      ['/members/[id]/followers', 'Kenji Mori', diver.id],
      ['/members/[id]/following', 'Kenji Mori', diver.id],
      ['/reviews/[targetType]/[targetId]', 'Kenji Mori', 'pro', pro.id],
      ['/reviews/[targetType]/[targetId]/edit', 'Post review', 'pro', pro.id],
      ['/profile/edit', 'Your diving'],
      ['/pro-request', 'Send request'],
      ['/settings', 'Sign-in and privacy'],
      ['/settings/phone', 'Save number'],
      ['/settings/password', 'Current password'],
      ['/settings/blocked', "You haven't blocked anyone"],
      ['/settings/about', 'GeoNames'],
      ['/settings/delete-account', 'Take a copy first'],
    ]),
    ...createEntries('pro', [
      ['/members/[id]', 'Bottom time', pro.id],
      ['/dives/[id]', 'Maya Ellis', taggedDiveId],
    ]),
    ...createEntries('owner', [['/centres/[id]/edit', 'Save centre', centreId]]),
    ...createEntries('moderator', [
      ['/moderation', 'Approve'],
      ['/sites/[id]/merge', 'Merge sites', ownSiteId],
      ['/species/new', 'Save species'],
      ['/species/[id]/edit', 'Save species', speciesId],
    ]),
  ];
}
