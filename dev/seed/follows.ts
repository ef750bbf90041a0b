import sql from 'sql-template-tag';
import type { SeedContext } from './context.ts';
import type { SampleMemberName } from './members.ts';

/** For each member: whom they follow, and how many months ago they joined. */
const SAMPLE_FOLLOWS: Record<SampleMemberName, { followeeNames: SampleMemberName[]; membershipMonths: number }> = {
  diver: { followeeNames: ['pro', 'owner', 'kenji', 'chloe', 'wayan'], membershipMonths: 26 },
  pro: { followeeNames: ['diver', 'owner', 'kenji', 'chloe', 'wayan'], membershipMonths: 38 },
  owner: { followeeNames: ['diver', 'pro', 'kenji', 'tom'], membershipMonths: 35 },
  moderator: { followeeNames: ['diver', 'pro', 'owner', 'wayan'], membershipMonths: 40 },
  kenji: { followeeNames: ['diver', 'pro', 'owner'], membershipMonths: 31 },
  chloe: { followeeNames: ['diver', 'pro', 'wayan'], membershipMonths: 21 },
  wayan: { followeeNames: ['diver', 'pro', 'chloe', 'moderator'], membershipMonths: 29 },
  tom: { followeeNames: ['diver', 'pro', 'owner', 'kenji'], membershipMonths: 18 },
};

export async function seedFollows({ members, database }: SeedContext): Promise<void> {
  for (const [memberName, { followeeNames, membershipMonths }] of Object.entries(SAMPLE_FOLLOWS)) {
    const member = members[memberName as SampleMemberName];
    await Promise.all(followeeNames.map((followeeName) => member.put(`/follows/${members[followeeName].id}`)));
    await database.execute(sql`
      UPDATE users SET created_at = now() - make_interval(months => ${membershipMonths}) WHERE id = ${member.id}`);
    await database.execute(sql`
      UPDATE notifications SET created_at = now() - make_interval(days => ${membershipMonths}), read_at = now()
      WHERE type = 'follow' AND actor_id = ${member.id}`);
  }
}
