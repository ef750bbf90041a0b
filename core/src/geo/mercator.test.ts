import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceKm } from './coordinates.ts';
import { fitCamera, getViewport, projectCoordinates, unprojectPoint, wrapLongitude } from './mercator.ts';

const MAP_SIZE = { width: 512, height: 512 };

test('unprojectPoint inverts projectCoordinates', () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(getDistanceKm(unprojectPoint(projectCoordinates(coordinates)), coordinates)).toBeLessThan(1e-6);
    }),
  );
});

test('wrapLongitude maps any longitude into range', () => {
  expect([180, -180, 182, -190, 725].map(wrapLongitude)).toEqual([180, -180, -178, 170, 5]);
});

test('getViewport has west > east across the antimeridian, and spans at most the world', () => {
  expect(getViewport({ lat: 0, lng: 180, zoom: 3 }, MAP_SIZE)).toMatchObject({ west: 135, east: -135 });
  expect(getViewport({ lat: 0, lng: 100, zoom: 1 }, MAP_SIZE)).toMatchObject({ west: -180, east: 180 });
});

test('fitCamera centres between points on both sides of the antimeridian', () => {
  const points = [177, -175].map((lng) => ({ lat: -17, lng }));
  expect(fitCamera(points, MAP_SIZE, 12)).toEqual({ lat: expect.closeTo(-17), lng: expect.closeTo(-179), zoom: 6 });
  expect(fitCamera(points.slice(1), MAP_SIZE, 12).zoom).toBe(12);
});
