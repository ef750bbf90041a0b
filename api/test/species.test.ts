import { randomUUID } from 'node:crypto';
import { findFieldErrors } from '@shotline/core/common/validation';
import { speciesInputSchema } from '@shotline/core/species/species';
import { getTestDataPath, HAS_TEST_DATA } from '@shotline/dev/testing/testData';
import { expect, test } from 'vitest';
import speciesCards from '../db/seeds/species.json' with { type: 'json' };
import { seedSpecies } from '../server/services/species.ts';
import { importSpeciesPhotos } from '../server/services/speciesPhotoImport.ts';
import { setUpServer } from './setUpServer.ts';

const server = await setUpServer();
const member = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

const searchSpecies = async (text) => (await member.get(`/species?q=${encodeURIComponent(text)}`)).items;
const createCard = (fields = {}) =>
  moderator.put(`/species/${randomUUID()}`, {
    commonName: 'Test goby',
    scientificName: `Gobius ${randomUUID()}`,
    ...fields,
  });

test('a new database has at least 80 valid cards, each listed once across pages', async () => {
  expect(speciesCards.length).toBeGreaterThanOrEqual(80);
  expect(speciesCards.filter((card) => findFieldErrors(speciesInputSchema, card))).toEqual([]);
  const firstPage = await member.get('/species?limit=50');
  const secondPage = await member.get(`/species?limit=50&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map((card) => card.scientificName).sort()).toEqual(
    speciesCards.map((card) => card.scientificName).sort(),
  );
});

test.each([
  ['WHALE  shark', ['Whale shark']],
  ['rhincodón', ['Whale shark']],
  ['%', []],
])('search for %s finds %j', async (text, expectedNames) => {
  expect((await searchSpecies(text)).map((card) => card.commonName)).toEqual(expectedNames);
});

test.skipIf(!HAS_TEST_DATA)('the photo import credits each listed species once', async () => {
  const lines = [];
  await importSpeciesPhotos(server.context, getTestDataPath('species'), (line) => lines.push(line));
  expect(lines).toEqual(['Attached 75 of 75 photos']);
  await importSpeciesPhotos(server.context, getTestDataPath('species'), (line) => lines.push(line));
  expect(lines.at(-1)).toBe('Attached 0 of 75 photos');
  const [{ photos }] = await searchSpecies('Amphiprion ocellaris');
  expect(photos).toMatchObject([{ author: 'Nick Hobgood', licence: 'CC BY-SA 3.0' }]);
  expect((await member.request('GET', `/media/${photos[0].storageKey}`)).status).toBe(200);
});

test('only a moderator edits or merges a card', async () => {
  const { id, ...card } = await createCard();
  expect((await member.request('PUT', `/species/${id}`, card)).status).toBe(403);
  expect((await member.request('POST', `/species/${id}/merge`, { targetId: randomUUID() })).status).toBe(403);
});

test("reseeding keeps a moderator's edit, including a new scientific name", async () => {
  const [{ id }] = await searchSpecies('Sepia apama');
  await moderator.put(`/species/${id}`, { commonName: 'Giant cuttlefish', scientificName: 'Ascarosepion apama' });
  await seedSpecies(server.database);
  expect(await searchSpecies('apama')).toMatchObject([
    { id, scientificName: 'Ascarosepion apama', group: 'cephalopod' },
  ]);
});

test('refuses a second card with the same scientific name', async () => {
  const { body } = await moderator.request('PUT', `/species/${randomUUID()}`, {
    commonName: 'Sunfish',
    scientificName: ' mola MOLA ',
  });
  expect(body.error.fields).toEqual({ scientificName: { code: 'species_exists' } });
});

test('a merge moves photos, redirects through chains, refuses cycles and changes the catalog version', async () => {
  const credit = { storageKey: (await moderator.uploadPhoto()).storageKey, author: 'Test Author', licence: 'CC0' };
  const [first, second, third] = [await createCard({ photos: [credit] }), await createCard(), await createCard()];
  const { version } = await member.get('/species/catalog');
  expect((await member.request('GET', `/species/catalog?version=${version}`)).status).toBe(204);
  await moderator.post(`/species/${first.id}/merge`, { targetId: second.id });
  await moderator.post(`/species/${second.id}/merge`, { targetId: third.id });
  expect(await member.get(`/species/${first.id}`)).toMatchObject({ id: third.id, photos: [credit] });
  expect((await moderator.request('POST', `/species/${third.id}/merge`, { targetId: first.id })).status).toBe(409);
  expect((await member.get(`/species/catalog?version=${version}`)).redirects).toEqual({
    [first.id]: third.id,
    [second.id]: third.id,
  });
});
