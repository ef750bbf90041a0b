import { expect, test } from 'vitest';
import { calculateSac, TANK_PRESETS } from './airConsumption.ts';

const DIVE = { startBar: 200, endBar: 50, tankL: 12, durationMin: 45, maxDepthM: 30 };

test('200 to 50 bar from 12 L in 45 min at 30 m is 10 L/min', () => {
  expect(calculateSac(DIVE)).toBe(10);
});

test('an empty tank and a depth of 0 are values, not absent fields', () => {
  expect(calculateSac({ ...DIVE, startBar: 150, endBar: 0, maxDepthM: 0 })).toBe(40);
});

test.each(['startBar', 'endBar', 'tankL'])('there is no SAC without %s', (fieldName) => {
  expect(calculateSac({ ...DIVE, [fieldName]: null })).toBeNull();
});

test('the AL80 preset is 11.1 L', () => {
  expect(TANK_PRESETS).toContainEqual({ name: 'AL80', tankL: 11.1 });
});
