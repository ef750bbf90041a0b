import type { Visibility } from '@shotline/core/common/visibility';
import type { FeedItem } from '@shotline/core/feed/types';
import sql from 'sql-template-tag';
import { getSampleId, type SeedContext } from './context.ts';
import type { SampleMemberName, SampleMembers } from './members.ts';
import { createUnderwaterPicture } from './pictures.ts';

type SampleComment = [author: SampleMemberName, text: string];

interface SamplePost {
  ownerName: SampleMemberName;
  ageHours: number;
  text: string;
  visibility?: Visibility;
  iconNames?: string[];
  comments: SampleComment[];
}

const SAMPLE_POSTS: SamplePost[] = [
  {
    ownerName: 'wayan',
    ageHours: 46,
    text: 'Eleven turtles on one drift this morning. The swell has dropped, so the next few days should be just as good.',
    iconNames: ['sea-turtle', 'clownfish'],
    comments: [
      ['chloe', 'Eleven! I saw two and thought I was lucky.'],
      ['diver', 'How cold is it there at the moment?'],
      ['wayan', 'It changes by the hour. Bring a 5 mm and you will be fine.'],
    ],
  },
  {
    ownerName: 'owner',
    ageHours: 47,
    text: 'North-westerly all weekend, so we are moving Saturday to the Um El Faroud. The van leaves at 07:30, and there are two seats left.',
    comments: [
      ['kenji', 'I will take one. Twin 12s with 28%, please.'],
      ['diver', 'And the other is mine.'],
    ],
  },
  {
    ownerName: 'diver',
    ageHours: 55,
    text: 'Two hundred dives of staring at seagrass, and finally my first seahorse. It was in six metres, right beside the exit ladder.',
    visibility: 'followers',
    iconNames: ['seahorse'],
    comments: [
      ['pro', 'They are always on the safety stop. Congratulations!'],
      ['tom', 'Which ladder? Asking for a friend with a new macro lens.'],
    ],
  },
  {
    ownerName: 'pro',
    ageHours: 120,
    text: 'A tip from this week’s course: do your weight check at the end of the dive, with 50 bar left. If you can hold five metres with an empty jacket, it is right. Most of my students took off two kilos.',
    comments: [['chloe', 'Three for me. My back thanks you.']],
  },
  {
    ownerName: 'chloe',
    ageHours: 200,
    text: 'Night dive in the Calanques. This octopus spent ten minutes trying to take my torch.',
    iconNames: ['octopus'],
    comments: [],
  },
];

const DIVE_COMMENTS: SampleComment[][] = [
  [['tom', 'This one is going on my list.']],
  [],
  [
    ['chloe', 'Looks wonderful. How was the current?'],
    ['tom', 'Great bottom time for that depth.'],
  ],
];

/** `variant` selects which members, and how many, like the target. */
async function seedReactions(
  members: SampleMembers,
  path: string,
  comments: SampleComment[],
  variant: number,
): Promise<void> {
  for (const member of Object.values(members).slice(variant % 3, 7 - (variant % 4))) await member.put(`${path}/like`);
  for (const [author, text] of comments) await members[author].post(`${path}/comments`, { text });
}

async function seedPost({ members, database }: SeedContext, post: SamplePost, index: number): Promise<void> {
  const { ownerName, ageHours, text, visibility = 'public', iconNames = [], comments } = post;
  const owner = members[ownerName];
  const postId = getSampleId('post', ownerName);
  const photos = await Promise.all(
    iconNames.map(async (iconName, offset) =>
      owner.uploadImage(await createUnderwaterPicture(iconName, index + offset)),
    ),
  );
  await owner.put(`/posts/${postId}`, { text, visibility, photoKeys: photos.map((photo) => photo.storageKey) });
  await database.execute(
    sql`UPDATE posts SET created_at = now() - make_interval(hours => ${ageHours}) WHERE id = ${postId}`,
  );
  await seedReactions(members, `/posts/${postId}`, comments, index);
}

/** Moves comments and the reactions' notifications to the hour after their target was shared. */
async function backdateReactions({ database }: SeedContext): Promise<void> {
  await database.execute(sql`
    UPDATE comments SET created_at = shared_at + ordinal * interval '17 minutes'
    FROM (
      SELECT comments.id, shared_at, row_number() OVER (PARTITION BY entry.id ORDER BY created_at) AS ordinal
      FROM comments JOIN feed_entries entry ON entry.id IN (dive_id, post_id)) ordered_comments
    WHERE ordered_comments.id = comments.id`);
  await database.execute(sql`
    UPDATE notifications SET
      created_at = coalesce(
        (SELECT created_at FROM comments WHERE 'comment:' || comments.id = group_key), shared_at + interval '9 minutes'),
      read_at = CASE WHEN type = 'like' OR shared_at < now() - interval '3 days' THEN now() END
    FROM feed_entries entry WHERE entry.id = target_id AND type IN ('like', 'comment')`);
}

export async function seedFeed(context: SeedContext): Promise<void> {
  const { members } = context;
  const { items }: { items: FeedItem[] } = await members.diver.get('/feed');
  const diveIds = items.flatMap((item) =>
    item.kind === 'dive' && item.dive.visibility === 'public' ? [item.dive.id] : [],
  );
  await Promise.all([
    ...diveIds.map((diveId, index) =>
      seedReactions(members, `/dives/${diveId}`, DIVE_COMMENTS[index % DIVE_COMMENTS.length] ?? [], index),
    ),
    ...SAMPLE_POSTS.map((post, index) => seedPost(context, post, index)),
  ]);
  await backdateReactions(context);
}
