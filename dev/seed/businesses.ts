import type { BusinessType } from '@shotline/core/businesses/types';
import { format, subDays } from 'date-fns';
import sql from 'sql-template-tag';
import { getSampleId, type SeedContext } from './context.ts';
import type { SampleMemberName } from './members.ts';

type SampleBusiness = [
  name: string,
  type: BusinessType,
  lat: number,
  lng: number,
  countryCode: string,
  siteNames: string[],
];
type SampleReview = [author: SampleMemberName, stars: number, ageDays: number, text: string, reply?: string];

const OWNED_BUSINESS_NAME = 'Borg Brothers Diving';
const CLAIMED_BUSINESS_NAME = 'Batu Hitam Divers';

const SAMPLE_BUSINESSES: SampleBusiness[] = [
  [OWNED_BUSINESS_NAME, 'dive_centre', 35.9564, 14.3622, 'MT', ['P29', 'Santa Maria Caves', 'Um El Faroud']],
  ['Għarb Blue Water', 'dive_centre', 36.0587, 14.2088, 'MT', ['Blue Hole Gozo', 'Santa Maria Caves']],
  ['The Second Stage', 'shop', 35.9102, 14.4995, 'MT', []],
  ['Luzzu Santa Rita', 'boat', 36.0258, 14.2977, 'MT', ['Santa Maria Caves', 'P29']],
  ['First Breath Scuba School', 'school', 35.8311, 14.4742, 'MT', ['Um El Faroud']],
  ['Tiran Strait Divers', 'dive_centre', 27.9158, 34.3253, 'EG', ['Jackson Reef', 'Ras Katy', 'Temple', 'Shark Reef']],
  ['MY Gubal Star', 'boat', 27.2257, 33.8424, 'EG', ['SS Thistlegorm', 'Shark Reef']],
  [CLAIMED_BUSINESS_NAME, 'dive_centre', -8.2781, 115.5929, 'ID', ['USAT Liberty', 'Manta Point']],
  ['Plongée des Trois Îles', 'school', 43.2446, 5.3707, 'FR', []],
  ['Chalok Turtle Divers', 'school', 10.0695, 99.8281, 'TH', []],
];

const BUSINESS_REVIEWS: Record<string, SampleReview[]> = {
  [OWNED_BUSINESS_NAME]: [
    [
      'chloe',
      5,
      3,
      'Two dives on the P29 with a group of four. Clear briefing, and the rental regulators were nearly new.',
    ],
    [
      'tom',
      3,
      12,
      'Good guides, but we left an hour late and the van was cramped.',
      'Sorry about the wait, Tom. We have added a second van for the morning run.',
    ],
    [
      'diver',
      5,
      40,
      'My home centre. Nitrox is always analysed in front of you, and Luca picks the right coast for the wind.',
      'Thank you, Maya. See you on Saturday!',
    ],
    ['kenji', 4, 75, 'Twin sets available without a fuss. The rinse area gets crowded in summer.'],
  ],
  'Għarb Blue Water': [['kenji', 5, 20, 'They had us at the Blue Hole before anyone else arrived.']],
  'The Second Stage': [['diver', 4, 55, 'Serviced my regulator in three days and returned the old parts.']],
  'Tiran Strait Divers': [
    ['diver', 5, 9, 'Well-timed drift at Jackson Reef, and a proper lunch on board.'],
    ['chloe', 4, 90, 'Very safety-minded crew. The boat was a little full.'],
  ],
  [CLAIMED_BUSINESS_NAME]: [['tom', 5, 130, 'Sunrise on the Liberty with the bumphead parrotfish. Worth the alarm.']],
};

const PRO_REVIEWS: SampleReview[] = [
  ['chloe', 5, 6, 'Ana fixed my trim in one afternoon. I took two kilos off and use far less air.'],
  ['tom', 5, 28, 'Calm and precise in a strong current. I felt safe the whole time.'],
  ['kenji', 4, 64, 'Knows every hold of the Thistlegorm. I would have liked a little longer at the stern.'],
];

async function seedReviews({ members, database }: SeedContext, path: string, reviews: SampleReview[]): Promise<void> {
  for (const [author, stars, ageDays, text, reply] of reviews) {
    const createdAt = subDays(new Date(), ageDays);
    const { id } = await members[author].put(path, {
      stars,
      text,
      diveDate: format(subDays(createdAt, 2), 'yyyy-MM-dd'),
    });
    if (reply) await members.owner.put(`/review-replies/${id}`, { text: reply });
    await database.execute(sql`
      WITH backdated AS (UPDATE reviews SET created_at = ${createdAt} WHERE id = ${id})
      UPDATE notifications SET created_at = ${createdAt}, read_at = now() WHERE split_part(group_key, ':', 2) = ${id}`);
  }
}

export async function seedBusinesses(context: SeedContext): Promise<void> {
  const { kenji, owner, moderator, wayan, pro } = context.members;
  for (const [index, [name, type, lat, lng, countryCode, siteNames]] of SAMPLE_BUSINESSES.entries()) {
    await kenji.put(`/businesses/${getSampleId('business', name)}`, {
      name,
      type,
      lat,
      lng,
      countryCode,
      // A range that is reserved for fiction.
      phone: `+44 20 7946 010${index}`,
      website: 'dive.example.com',
      hours: type === 'shop' ? 'Mon–Fri 09:00–18:30\nSat 09:00–13:00' : 'Mon–Sat 07:30–18:00\nSun 08:00–14:00',
      siteIds: siteNames.map((siteName) => getSampleId('site', siteName)),
    });
  }

  const claim = await owner.post(`/businesses/${getSampleId('business', OWNED_BUSINESS_NAME)}/claims`);
  await moderator.post(`/moderation/business-claims/${claim.id}/approve`);
  await wayan.post(`/businesses/${getSampleId('business', CLAIMED_BUSINESS_NAME)}/claims`, {
    note: 'I have run the centre with my sister since 2016. Call the shop and ask for Wayan.',
  });

  for (const [name, reviews] of Object.entries(BUSINESS_REVIEWS)) {
    await seedReviews(context, `/reviews/business/${getSampleId('business', name)}`, reviews);
  }
  await seedReviews(context, `/reviews/pro/${pro.id}`, PRO_REVIEWS);
}
