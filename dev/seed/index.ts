import type { Queryable } from '@shotline/api/lib/database';
import { seedBusinesses } from './businesses.ts';
import { seedChats } from './chats.ts';
import { seedDives } from './dives.ts';
import { seedFeed } from './feed.ts';
import { seedFollows } from './follows.ts';
import { seedListings } from './listings.ts';
import { seedModeration } from './moderation.ts';
import { seedSites } from './sites.ts';
import type { SeedContext } from './context.ts';
import { hasMembers, insertSampleMembers, type SampleMembers } from './members.ts';

/** A step can refer to the records of earlier steps. */
const SEED_STEPS = [
  seedFollows,
  seedSites,
  seedBusinesses,
  seedDives,
  seedListings,
  seedChats,
  seedFeed,
  seedModeration,
];

/** Loads the sample content into a database without members. Returns null for any other database. */
export async function loadSampleContent(database: Queryable, baseUrl: string): Promise<SampleMembers | null> {
  if (await hasMembers(database)) return null;
  const context: SeedContext = { database, baseUrl, members: await insertSampleMembers(database, baseUrl) };
  for (const runStep of SEED_STEPS) await runStep(context);
  return context.members;
}
