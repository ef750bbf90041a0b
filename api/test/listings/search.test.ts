import { createListing } from '@shotline/dev/testing/listingFixtures';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { listTitles } from './listingQueries.ts';

const server = await setUpServer();
const [seller, buyer] = await Promise.all([server.createMember(), server.createMember()]);

const REGULATOR = 'Détendeur Scubapro MK25';
const SUIT = 'O’Neill semi-dry 7 mm';
const FINS = 'Open-heel fins';
const MASK = 'Маска Gull';
const SLIEMA = { lat: 35.91, lng: 14.5 };

for (const overrides of [
  {
    title: REGULATOR,
    category: 'regulator',
    priceCents: 32_000,
    lat: 43.3,
    lng: 5.37,
    countryCode: 'FR',
    gearAttributes: { valve: 'din' },
  },
  {
    title: SUIT,
    category: 'suit',
    priceCents: 20_000,
    lat: 36.04,
    lng: 14.24,
    description: '100% neoprene, fits tall divers',
    gearAttributes: { size: 'L' },
  },
  {
    title: FINS,
    category: 'fins',
    priceCents: 10_000,
    brand: 'Mares',
    condition: 'like_new',
    gearAttributes: { size: 'M' },
  },
  { title: MASK, category: 'mask', priceCents: 15_000, currency: 'JPY', lat: -16.8, lng: 179.99, countryCode: 'FJ' },
]) {
  await createListing(seller, overrides);
}

test.each([
  ['scubapro mk', [REGULATOR]],
  ['SCUBAPRO', [REGULATOR]],
  ['scubapor', [REGULATOR]],
  ['detendeur', [REGULATOR]],
  ['de\u0301tendeur', [REGULATOR]],
  ['mk 25  scubpro', [REGULATOR]],
  ['mk20', []],
  ['scbuapor', []],
  ['scubapro fins', []],
  ['mares', [FINS]],
  ['maers', [FINS]],
  ['fins', [FINS]],
  ['neopr', [SUIT]],
  ["o'neill", [SUIT]],
  ['oneill semidry 7mm', [SUIT]],
  ['Маск', [MASK]],
  ['100%', [SUIT]],
  ['a & b:*', []],
  ["'", []],
  ['%', []],
  ['!fins | \\', [FINS]],
  ['  ', [MASK, FINS, SUIT, REGULATOR]],
])('q=%j finds %j', async (q, expectedTitles) => {
  expect(await listTitles(buyer, '/listings', { q })).toEqual(expectedTitles);
});

test('any single insertion, deletion, substitution or transposition is corrected', async () => {
  const word = 'scubapro';
  await fc.assert(
    fc.asyncProperty(
      fc.nat(word.length - 1),
      fc.stringMatching(/^[a-z]$/),
      fc.nat(3),
      async (index, letter, editIndex) => {
        const suffix = word.slice(index);
        const editedSuffixes = [
          letter + suffix,
          suffix.slice(1),
          letter + suffix.slice(1),
          suffix.replace(/^(.)(.)/, '$2$1'),
        ];
        const q = word.slice(0, index) + editedSuffixes[editIndex];
        expect(await listTitles(buyer, '/listings', { q })).toEqual([REGULATOR]);
      },
    ),
  );
});

test('any storable text is a valid search', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
      const path = `/listings?q=${encodeURIComponent(text.replaceAll('\0', ''))}`;
      expect((await buyer.request('GET', path)).status).toBe(200);
    }),
  );
});

test.each([
  [{ currency: 'EUR', minPriceCents: 10_000, maxPriceCents: 20_000 }, [FINS, SUIT]],
  [{ currency: 'EUR', maxPriceCents: 0 }, []],
  [{ currency: 'EUR', sort: 'price_desc' }, [REGULATOR, SUIT, FINS]],
  [{ currency: 'EUR', sort: 'price_asc' }, [FINS, SUIT, REGULATOR]],
  [{ category: 'suit' }, [SUIT]],
  [{ condition: 'like_new' }, [FINS]],
  [{ countryCode: 'FR' }, [REGULATOR]],
  [{ size: 'M' }, [FINS]],
  [{ valve: 'din' }, [REGULATOR]],
  [{ ...SLIEMA, radiusKm: 10 }, [FINS]],
  [{ ...SLIEMA, radiusKm: 50 }, [FINS, SUIT]],
  [{ ...SLIEMA, sort: 'distance' }, [FINS, SUIT, REGULATOR, MASK]],
  [{ ...SLIEMA, sort: 'distance', q: 'scubapor' }, [REGULATOR]],
  [{ lat: -16.8, lng: -179.99, radiusKm: 5 }, [MASK]],
])('%j finds %j', async (parameters, expectedTitles) => {
  expect(await listTitles(buyer, '/listings', parameters)).toEqual(expectedTitles);
});

test.each([
  ['minPriceCents=0', ['currency']],
  ['sort=price_asc', ['currency']],
  ['currency=EUR&minPriceCents=2&maxPriceCents=1', ['maxPriceCents']],
  ['sort=distance', ['lat', 'lng']],
  ['radiusKm=5&lat=1', ['lng']],
  ['q=a&q=b', ['q']],
])('refuses %s', async (queryText, expectedFields) => {
  const { status, body } = await buyer.request('GET', `/listings?${queryText}`);
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([422, expectedFields]);
});

test("refuses another sort's cursor", async () => {
  const { nextCursor } = await buyer.get('/listings?limit=1');
  expect((await buyer.request('GET', `/listings?currency=EUR&sort=price_asc&cursor=${nextCursor}`)).status).toBe(400);
});

test('pages through tied and sparse matches once each, in every sort', async () => {
  await server.database.execute(sql`
    INSERT INTO listings (id, seller_id, title, category, condition, price_cents, currency, lat, lng, country_code, created_at)
    SELECT gen_random_uuid(), ${seller.id}, CASE WHEN number % 100 = 0 THEN 'Torch ' ELSE 'Reel ' END || number,
      'other', 'good', number % 3, 'GBP', 50 + number % 3, 0, 'GB', now() - number % 7 * interval '1 day'
    FROM generate_series(1, 4000) AS number`);
  for (const sort of ['newest', 'distance', 'price_asc', 'price_desc']) {
    for (const limit of [7, 30]) {
      const titles: string[] = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await buyer.get(
          `/listings?q=torch&currency=GBP&lat=50&lng=0&sort=${sort}&limit=${limit}&cursor=${cursor}`,
        );
        titles.push(...page.items.map((listing) => listing.title));
        cursor = page.nextCursor;
      }
      expect([titles.length, new Set(titles).size], sort).toEqual([40, 40]);
    }
  }
});
