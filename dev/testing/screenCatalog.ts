import type { SampleMemberName, SampleMembers } from '../seed/members.ts';

export interface ScreenEntry {
  /** The route file's path without groups, such as /dives/[id]. */
  route: string;
  /** The route with sample ids. */
  path: string;
  /** Null for a signed-out screen. */
  memberName: SampleMemberName | null;
  /** Text that appears once the screen has loaded its content. */
  expectedText: string;
}

/** One entry for each route, on the sample content. */
export async function listScreens({ diver }: SampleMembers): Promise<ScreenEntry[]> {
  const [species] = (await diver.get('/species?q=chelonia')).items;
  return [
    { route: '/welcome', path: '/welcome', memberName: null, expectedText: 'Create account' },
    { route: '/species/[id]', path: `/species/${species.id}`, memberName: 'diver', expectedText: 'Green sea turtle' },
    {
      route: '/species/[id]/edit',
      path: `/species/${species.id}/edit`,
      memberName: 'moderator',
      expectedText: 'Save species',
    },
  ];
}
