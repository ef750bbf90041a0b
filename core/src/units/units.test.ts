import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './decimal.ts';
import {
  convertErrorLimits,
  formatQuantity,
  formatQuantityInput,
  parseEditedQuantity,
  parseQuantityInput,
  UNIT_SYSTEMS,
} from './units.ts';

test.each([
  ['18,5', 18.5],
  [' 18.5 ', 18.5],
  ['１８．５', 18.5],
  ['0', 0],
  ['-0', 0],
  ['-1.5', -1.5],
  ['−1,5', -1.5],
  ['', null],
  ['  ', null],
  ['18x', NaN],
  ['1 8', NaN],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['3000', '3,000', '3.000', '3 000'])('%s psi is 206.84 bar', (text) => {
  expect(parseQuantityInput(text, 'pressure', 'imperial')).toBeCloseTo(206.84);
});

test.each([
  [18.288, 'length', '60 ft'],
  [-1.5, 'temperature', '29 °F'],
  [6, 'weight', '13.2 lb'],
  [16.1, 'distance', '10 mi'],
])('formats %d as imperial %s', (metricValue, quantity, expectedText) => {
  expect(formatQuantity(metricValue, quantity, 'imperial')).toBe(expectedText);
});

test('a typed value reads back unchanged in every unit', () => {
  const quantities = fc.constantFrom('length', 'distance', 'size', 'temperature', 'pressure', 'weight');
  fc.assert(
    fc.property(
      fc.integer({ min: -500, max: 500_000 }),
      quantities,
      fc.constantFrom(...UNIT_SYSTEMS),
      (hundredths, quantity, unitSystem) => {
        const text = String(hundredths / 100);
        expect(formatQuantityInput(parseQuantityInput(text, quantity, unitSystem), quantity, unitSystem)).toBe(text);
      },
    ),
    { numRuns: 2000 },
  );
});

test('parseEditedQuantity keeps the stored value only while the text shows it', () => {
  const texts = ['59.06', '60', ''];
  expect(texts.map((text) => parseEditedQuantity(text, 18, 'length', 'imperial'))).toEqual([18, 18.288, null]);
});

test('convertErrorLimits rounds towards the valid range and skips fields without a quantity', () => {
  const error = { code: 'invalid', min: 1, max: 330 };
  expect(convertErrorLimits({ depthM: error, year: error }, { depthM: 'length' }, 'imperial')).toEqual({
    depthM: { code: 'invalid', min: 4, max: 1082 },
    year: error,
  });
});
