import { toStartAt } from '@shotline/core/dives/diveTime';
import type { DiveFields, PersonalFields } from '@shotline/core/dives/types';
import sql from 'sql-template-tag';
import type { ApiClient } from '../server/apiClient.ts';
import { getSampleId, type SeedContext } from './context.ts';
import { createUnderwaterPicture } from './pictures.ts';
import { SAMPLE_DIVES, SITE_REGIONS, type SampleDive } from './sampleDives.ts';

const WORKER_COUNT = 4;

async function findSpeciesId(client: ApiClient, commonName: string): Promise<string> {
  const { items } = await client.get(`/species?q=${encodeURIComponent(commonName)}`);
  const species = items.find((item: { commonName: string }) => item.commonName === commonName);
  if (!species) throw new Error(`No species has commonName "${commonName}"`);
  return species.id;
}

function buildPersonalFields(waterTempC: number, variant: number): PersonalFields {
  return {
    startBar: 200 + (variant % 3) * 5,
    endBar: 50 + (variant % 5) * 5,
    ...(waterTempC < 21 ? { weightKg: 8, suit: '7 mm semi-dry' } : { weightKg: 6, suit: '5 mm wetsuit' }),
  };
}

function buildConditions(dive: SampleDive, variant: number): Partial<DiveFields> & { waterTempC: number } {
  const { utcOffsetMin, monthlyWaterTempsC } = SITE_REGIONS[dive.siteName];
  const day = new Date();
  day.setUTCDate(day.getUTCDate() - dive.daysAgo);
  const isNitrox = dive.maxDepthM > 22;
  return {
    startAt: toStartAt({ date: day.toISOString().slice(0, 10), time: dive.time }, utcOffsetMin) as string,
    utcOffsetMin,
    waterTempC: monthlyWaterTempsC[day.getUTCMonth()] as number,
    visibilityM: 20 + (variant % 3) * 5,
    gas: isNitrox ? 'nitrox' : 'air',
    o2Pct: isNitrox ? (dive.maxDepthM > 32 ? 28 : 32) : null,
    tankL: dive.maxDepthM > 30 ? 15 : 12,
  };
}

async function seedDive({ members }: SeedContext, dive: SampleDive, index: number): Promise<void> {
  const { ownerName, siteName, maxDepthM, durationMin, notes, buddyNames, visibility = 'public' } = dive;
  const { iconNames = [], speciesNames = [], acceptedBuddies = [], pendingBuddies = [] } = dive;
  const owner = members[ownerName];
  const path = `/dives/${getSampleId('dive', `${ownerName} ${index}`)}`;
  const conditions = buildConditions(dive, index);
  const photos = await Promise.all(
    iconNames.map(async (iconName, offset) =>
      owner.uploadImage(await createUnderwaterPicture(iconName, index + offset)),
    ),
  );
  await owner.put(path, {
    ...conditions,
    ...buildPersonalFields(conditions.waterTempC, index),
    siteId: getSampleId('site', siteName),
    siteName,
    maxDepthM,
    durationMin,
    notes,
    buddyNames,
    visibility,
    sharedToFeed: dive.isShared,
    photoKeys: photos.map((photo) => photo.storageKey),
    speciesIds: await Promise.all(speciesNames.map((commonName) => findSpeciesId(owner, commonName))),
    updatedAt: new Date().toISOString(),
  });
  for (const buddyName of [...acceptedBuddies, ...pendingBuddies])
    await owner.put(`${path}/buddies/${members[buddyName].id}`);
  for (const buddyName of acceptedBuddies) {
    await members[buddyName].post(`${path}/buddies/me/accept`, {
      copyId: getSampleId('dive', `${buddyName} ${index}`),
      overrides: buildPersonalFields(conditions.waterTempC, index + 1),
    });
  }
}

export async function seedDives(context: SeedContext): Promise<void> {
  // The workers share one iterator, so each dive is created once.
  const entries = SAMPLE_DIVES.entries();
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, async () => {
      for (const [index, dive] of entries) await seedDive(context, dive, index);
    }),
  );
  await context.database.execute(
    sql`UPDATE dives SET shared_at = start_at + interval '4 hours' WHERE shared_at IS NOT NULL`,
  );
  await context.database.execute(sql`
    UPDATE notifications SET created_at = dives.start_at + interval '5 hours', read_at = now()
    FROM dives WHERE dives.id = target_id AND type = 'buddy_tag_accepted'`);
}
