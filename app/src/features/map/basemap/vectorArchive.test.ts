import { readdirSync, readFileSync } from 'node:fs';
import { MAX_RASTER_ZOOM } from '@shotline/core/geo/mapArchive';
import type { Camera, Coordinates } from '@shotline/core/geo/types';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MAP_COLORS } from '@/theme/mapColors';
import { openVectorArchive } from './vectorArchive';

const ASSET_DIRECTORY = new URL('../../../../assets/map/', import.meta.url);
const MAP_SIZE = { width: 390, height: 600 };

function readAsset(fileName: string) {
  return readFileSync(new URL(fileName, ASSET_DIRECTORY));
}

const archive = openVectorArchive(readAsset('vector.zip'), { sea: 'sea', land: 'land', coast: 'coast' });

function containsPoint(ring: Coordinates[], { lat, lng }: Coordinates) {
  const crossings = ring.filter((to, index) => {
    const from = ring.at(index - 1)!;
    return (
      from.lat > lat !== to.lat > lat && lng < from.lng + ((lat - from.lat) * (to.lng - from.lng)) / (to.lat - from.lat)
    );
  });
  return crossings.length % 2 === 1;
}

function getCenterColor(camera: Camera) {
  return archive
    .getContent(camera, MAP_SIZE)
    .shapes.findLast((shape) => shape.fillColor && containsPoint(shape.points, camera))?.fillColor;
}

test.each([
  ['Comino', 'land', 36.011, 14.337, 14],
  ['the Santa Maria Caves, off Comino', 'sea', 36.019, 14.345, 17],
  ['Koh Tao', 'land', 10.095, 99.838, 12],
  ['White Rock, off Koh Tao', 'sea', 10.106, 99.812, 14],
  ['Nusa Lembongan', 'land', -8.68, 115.45, 11],
  ['the Sahara', 'land', 23, 10, 9],
  ['the Caspian Sea', 'sea', 42, 50.5, 6],
  ['the Caspian Sea', 'sea', 42, 50.5, 9],
  ['the open Pacific', 'sea', -30, -130, 10],
  ['Taveuni west of the antimeridian', 'land', -16.88, 179.98, 10],
  ['Taveuni east of the antimeridian', 'land', -16.82, -179.95, 10],
])('draws %s as %s', (_name, expectedColor, lat, lng, zoom) => {
  expect(getCenterColor({ lat, lng, zoom })).toBe(expectedColor);
});

test('draws land on both sides of the antimeridian, with no coastline along it', () => {
  const { shapes } = archive.getContent({ lat: -16.8, lng: 179.99, zoom: 10 }, MAP_SIZE);
  const longitudes = shapes
    .filter((shape) => shape.fillColor === 'land')
    .flatMap((shape) => shape.points.map(({ lng }) => lng));
  expect([Math.min(...longitudes), Math.max(...longitudes)]).toEqual([-180, 180]);
  const meridianEdges = shapes
    .filter((shape) => shape.strokeColor)
    .flatMap(({ points }) =>
      points.filter(
        ({ lat, lng }, index) =>
          Math.abs(lng) === 180 && points[index - 1]?.lng === lng && Math.abs(points[index - 1]!.lat - lat) > 0.02,
      ),
    );
  expect(meridianEdges).toEqual([]);
});

test.each([
  ['Egypt', 27, 30, 4],
  ['Dahab', 28.5, 34.5, 9],
  ['Koh Tao', 10.095, 99.838, 11],
])('labels %s', (name, lat, lng, zoom) => {
  expect(archive.getContent({ lat, lng, zoom }, MAP_SIZE).labels.map((label) => label.name)).toContain(name);
});

test('bounds the shape count in an archipelago', () => {
  for (const zoom of [6, 7, 8, 9]) {
    const { shapes } = archive.getContent({ lat: 60.2, lng: 21, zoom }, MAP_SIZE);
    expect(shapes.length).toBeLessThan(700);
    expect(new Set(shapes.map((shape) => shape.id)).size).toBe(shapes.length);
  }
});

test.each(Object.keys(MAP_COLORS))('the %s raster pyramid is complete', (colorScheme) => {
  expect(Object.keys(unzipSync(readAsset(`raster-${colorScheme}.zip`)))).toHaveLength(
    (4 ** (MAX_RASTER_ZOOM + 1) - 1) / 3,
  );
});

test('the map assets total under 10 MB', () => {
  const byteCount = readdirSync(ASSET_DIRECTORY).reduce((sum, fileName) => sum + readAsset(fileName).length, 0);
  expect(byteCount).toBeLessThan(10_000_000);
});
