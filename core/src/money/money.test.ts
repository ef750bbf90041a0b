import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COUNTRY_CODES } from '../geo/countries.ts';
import { CURRENCY_CODES, getDefaultCurrency } from './currencies.ts';
import { formatPrice, formatPriceInput, MAX_PRICE_CENTS, parsePrice } from './money.ts';

const priceArbitrary = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_PRICE_CENTS }));

test.each([
  ['19,99', 'EUR', 1999],
  ['19.99', 'EUR', 1999],
  ['19.9', 'EUR', 1990],
  [',5', 'EUR', 50],
  ['1 250', 'EUR', 125_000],
  ['1\u202f250,50', 'EUR', 125_050],
  ['1.250', 'EUR', 125_000],
  ['1,250', 'EUR', 125_000],
  ['1.250,50', 'EUR', 125_050],
  ['1,250.50', 'EUR', 125_050],
  ['€ 150', 'EUR', 15_000],
  ['150 eur', 'EUR', 15_000],
  ["1'250.-", 'CHF', 125_000],
  ['1,25,000', 'INR', 12_500_000],
  ['45.000.000', 'IDR', 4_500_000_000],
  ['15000', 'JPY', 15_000],
  ['15,000', 'JPY', 15_000],
  ['15000.00', 'JPY', 15_000],
  ['￥１５０００', 'JPY', 15_000],
  ['1.250', 'KWD', 1250],
  ['0', 'EUR', 0],
  ['  ', 'EUR', null],
])('parses %j in %s as %j', (text, currency, expected) => {
  expect(parsePrice(text, currency)).toBe(expected);
});

test.each([
  ['-5', 'EUR'],
  ['.', 'EUR'],
  ['€', 'EUR'],
  ['1e3', 'EUR'],
  ['12 50', 'EUR'],
  ['12€50', 'EUR'],
  ['0.250', 'EUR'],
  ['1250.999', 'EUR'],
  ['1.250.50', 'EUR'],
  ['$150', 'EUR'],
  ['150.5', 'JPY'],
  ['1,250', 'KWD'],
])('refuses %j in %s', (text, currency) => {
  expect(parsePrice(text, currency)).toBeNaN();
});

test.each([
  [15_000, 'EUR', '€150'],
  [1990, 'EUR', '€19.90'],
  [15_000, 'JPY', '¥15,000'],
  [4_500_000_000, 'IDR', 'IDR\u00a045,000,000'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('formats %i %s as %j', (priceCents, currency, expected) => {
  expect(formatPrice(priceCents, currency)).toBe(expected);
});

test('the input text of any price reads back unchanged', () => {
  fc.assert(
    fc.property(priceArbitrary, fc.constantFrom(...CURRENCY_CODES), (priceCents, currency) => {
      expect(parsePrice(formatPriceInput(priceCents, currency), currency)).toBe(priceCents);
    }),
    { numRuns: 2000 },
  );
});

test('a displayed price reads back unchanged', () => {
  fc.assert(
    fc.property(priceArbitrary, fc.constantFrom('EUR', 'USD', 'JPY', 'IDR'), (priceCents, currency) => {
      expect(parsePrice(formatPrice(priceCents, currency), currency)).toBe(priceCents);
    }),
  );
});

test('every home country has a supported default currency', () => {
  expect(['MT', 'JP', 'AQ', null].map(getDefaultCurrency)).toEqual(['EUR', 'JPY', 'USD', 'USD']);
  expect(CURRENCY_CODES).toEqual(expect.arrayContaining(COUNTRY_CODES.map(getDefaultCurrency)));
});
