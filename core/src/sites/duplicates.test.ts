import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haveSimilarNames, listAliases } from './duplicates.ts';

test.each([
  ['S.S. Thistlegorm', 'thistlegorm wreck', true],
  ['Thistlegorm', 'Thistelgorm', true],
  ["Shark's Bay", 'Sharks Bay', true],
  ['P-29', 'P29', true],
  ['Épave du Donator', 'LE DONATOR', true],
  ['The Wall', 'wall', true],
  ['青の洞窟', '青の洞窟 真栄田', true],
  ['P29', 'P31', false],
  ['M/V Karwela', 'M/V Xlendi', false],
  ['Anemone Reef', 'Turtle Reef', false],
  ['The Wall', 'The Cave', false],
  ['青の洞窟', '砂辺', false],
])('%s and %s are similar: %s', (firstName, secondName, expected) => {
  expect(haveSimilarNames({ name: firstName }, { name: secondName })).toBe(expected);
});

test('vessel names and aliases count', () => {
  expect(haveSimilarNames({ name: 'P29', vesselName: 'Boltenhagen' }, { name: 'Boltenhagen wreck' })).toBe(true);
  expect(haveSimilarNames({ name: 'Tug', vesselName: 'Rozi' }, { name: 'Harbour', aliases: ['MV Rozi'] })).toBe(true);
});

test('similarity is reflexive and symmetric', () => {
  const siteArbitrary = fc.record({ name: fc.string({ unit: 'grapheme' }) });
  fc.assert(
    fc.property(siteArbitrary, siteArbitrary, (first, second) => {
      expect(haveSimilarNames(first, first)).toBe(true);
      expect(haveSimilarNames(first, second)).toBe(haveSimilarNames(second, first));
    }),
  );
});

test('listAliases drops blanks and repeated spellings', () => {
  expect(listAliases('Ċirkewwa', ['cirkewwa', '', 'Marfa Point', 'MARFA POINT'])).toEqual(['Marfa Point']);
});
