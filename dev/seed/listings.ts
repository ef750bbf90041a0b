import type { ListingFilters } from '@shotline/core/listings/schemas';
import sql from 'sql-template-tag';
import { getSampleId, type SeedContext } from './context.ts';
import { createGearPicture } from './pictures.ts';
import { SAMPLE_LISTINGS, SELLER_DEFAULTS, type SampleListing } from './sampleListings.ts';

const NEWEST_AGE_HOURS = 50;
const AGE_STEP_HOURS = 22;

const SAVED_TITLES = ['Steel 12 L twin set', 'Suunto D5', 'Travel BCD, size S'];

const SAVED_SEARCHES: ListingFilters[] = [
  { category: 'regulator', valve: 'din', currency: 'EUR', maxPriceCents: 40_000 },
  { q: 'Shearwater', countryCode: 'MT' },
];

async function seedListing({ members, database }: SeedContext, sample: SampleListing, ageHours: number): Promise<void> {
  const { sellerName, pictures, previousPriceCents, status, ...fields } = sample;
  const [hue, ...iconNames] = pictures;
  const seller = members[sellerName];
  const listingId = getSampleId('listing', fields.title);
  const path = `/listings/${listingId}`;
  const photos = await Promise.all(
    iconNames.map(async (iconName) => seller.uploadImage(await createGearPicture(iconName, hue))),
  );
  const input = { ...fields, ...SELLER_DEFAULTS[sellerName], photoKeys: photos.map((photo) => photo.storageKey) };

  await seller.put(path, { ...input, priceCents: previousPriceCents ?? input.priceCents });
  if (SAVED_TITLES.includes(fields.title)) await members.diver.put(`/saved-listings/${listingId}`);
  if (previousPriceCents) await seller.put(path, input);
  if (status) await seller.put(`${path}/status`, { status });
  await database.execute(
    sql`UPDATE listings SET created_at = now() - ${ageHours} * interval '1 hour' WHERE id = ${listingId}`,
  );
}

export async function seedListings(context: SeedContext): Promise<void> {
  for (const filters of SAVED_SEARCHES) {
    await context.members.diver.put(`/saved-searches/${getSampleId('saved-search', JSON.stringify(filters))}`, filters);
  }
  await context.database.execute(sql`UPDATE saved_searches SET created_at = created_at - interval '30 days'`);
  await Promise.all(
    SAMPLE_LISTINGS.map((sample, index) => seedListing(context, sample, NEWEST_AGE_HOURS + index * AGE_STEP_HOURS)),
  );
}
