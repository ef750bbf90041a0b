import { getCountryName } from '@shotline/core/geo/countries';
import { projectCoordinates, TILE_SIZE, type MercatorPoint } from '@shotline/core/geo/mercator';
import type { CountrySource, Polygon, Town } from './sources.ts';

export interface Label extends MercatorPoint {
  name: string;
  kind: 'countries' | 'towns';
  minZoom: number;
}

const MIN_LABEL_ZOOM = 2;
const MAX_LABEL_ZOOM = 13;
const MIN_INLAND_POPULATION = 15_000;
const COASTAL_CELLS_PER_DEGREE = 8;

/** Estimated label size, with the free space around it, in pixels. */
const CHARACTER_WIDTH = 7;
const HORIZONTAL_MARGIN = 20;
const VERTICAL_MARGIN = 26;
const COLLISION_CELL_PIXELS = 12;

function getCoastalCellKey(lng: number, lat: number): string {
  return `${Math.round(lng * COASTAL_CELLS_PER_DEGREE)}/${Math.round(lat * COASTAL_CELLS_PER_DEGREE)}`;
}

function selectTowns(towns: Town[], land: Polygon[]): Town[] {
  const coastalCells = new Set(land.flat(2).map(([lng, lat]) => getCoastalCellKey(lng, lat)));
  const offsets = [-0.5, 0.5].map((offset) => offset / COASTAL_CELLS_PER_DEGREE);
  return towns.filter(
    ({ population, lat, lng }) =>
      population >= MIN_INLAND_POPULATION ||
      offsets.some((x) => offsets.some((y) => coastalCells.has(getCoastalCellKey(lng + x, lat + y)))),
  );
}

function getCoveredCells({ name, x, y }: Label, zoom: number): number[] {
  const worldPixels = TILE_SIZE * 2 ** zoom;
  const halfWidth = (name.length * CHARACTER_WIDTH) / 2 + HORIZONTAL_MARGIN;
  const toCell = (value: number, offset: number): number =>
    Math.floor((value * worldPixels + offset) / COLLISION_CELL_PIXELS);
  const cells: number[] = [];
  for (let column = toCell(x, -halfWidth); column <= toCell(x, halfWidth); column++) {
    for (let row = toCell(y, -VERTICAL_MARGIN); row <= toCell(y, VERTICAL_MARGIN); row++) {
      cells.push(column * worldPixels + row);
    }
  }
  return cells;
}

/** Raises each `minZoom` until the label collides with no other. Earlier candidates have priority. */
function resolveCollisions(candidates: Label[]): Label[] {
  const placedLabels: Label[] = [];
  let pendingLabels = candidates;
  for (let zoom = MIN_LABEL_ZOOM; zoom <= MAX_LABEL_ZOOM; zoom++) {
    const occupiedCells = new Set(placedLabels.flatMap((label) => getCoveredCells(label, zoom)));
    pendingLabels = pendingLabels.filter((label) => {
      if (label.minZoom > zoom) return true;
      const cells = getCoveredCells(label, zoom);
      if (cells.some((cell) => occupiedCells.has(cell))) return true;
      for (const cell of cells) occupiedCells.add(cell);
      placedLabels.push({ ...label, minZoom: zoom });
      return false;
    });
  }
  return placedLabels;
}

/** Labels of countries, coastal towns and large inland towns. Larger places appear at lower zooms. */
export function createLabels(countries: CountrySource[], towns: Town[], land: Polygon[]): Label[] {
  const countryLabels = countries
    .toSorted((first, second) => second.areaKm2 - first.areaKm2)
    .map((country): Label => ({
      ...projectCoordinates(country),
      name: getCountryName(country.code),
      kind: 'countries',
      minZoom: Math.min(5, 8.3 - Math.log10(country.areaKm2)),
    }));
  const townLabels = selectTowns(towns, land).map((town): Label => ({
    ...projectCoordinates(town),
    name: town.name,
    kind: 'towns',
    minZoom: Math.min(8, 12.5 - 1.3 * Math.log10(town.population + 1)),
  }));
  return resolveCollisions([...countryLabels, ...townLabels]);
}
