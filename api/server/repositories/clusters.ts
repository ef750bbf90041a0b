import type { PlaceCluster } from '@shotline/core/geo/clusters';
import { roundCoordinates } from '@shotline/core/geo/coordinates';
import { MAX_MAP_ZOOM, projectCoordinates, TILE_SIZE, unprojectPoint } from '@shotline/core/geo/mercator';
import type { Coordinates, Viewport } from '@shotline/core/geo/types';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';
import { joinConditions } from '../lib/sqlFragments.ts';

// GRID_SIZE, CELL_PIXELS and ROLL_UP_ZOOMS match to_mercator_x and update_map_cells in the schema.
const GRID_SIZE = 2 ** 30;
const CELL_PIXELS = 64;
const ROLL_UP_ZOOMS = [3, 6, 9];

/** Bounds the response: a viewport that spans more cells on an axis is clustered at a lower zoom. */
const MAX_CELLS_PER_AXIS = 48;
const MIN_MARKER_DISTANCE_PIXELS = 46;
/** Root mean square distance of a cluster's places from its centre at `expansionZoom`. */
const EXPANDED_RADIUS_PIXELS = 110;

interface ClusterQuery {
  /** A table registered with add_map_layer. `placeJson` and `conditions` refer to its row by this name. */
  table: string;
  viewport: Viewport;
  /** A JSON value with `lat` and `lng`. */
  placeJson: Sql;
  /** One for each active filter. */
  conditions: Sql[];
  /** The type filter's value. With no other filter, low zooms read the map_cells roll-up. */
  type?: string;
}

/** Mean and variance of the positions in one cell, in grid units. */
interface Cell<Place> {
  x: number;
  y: number;
  variance: number;
  placeCount: number;
  place: Place | null;
}

interface CellRange {
  zoom: number;
  /** Half-open ranges in grid units. There are two across the antimeridian. */
  xRanges: [number, number][];
  yRange: [number, number];
}

function getGridUnitsPerPixel(zoom: number): number {
  return GRID_SIZE / (TILE_SIZE * 2 ** zoom);
}

/** Extends `viewport` to whole cells, so that panning does not change a cluster's count. */
function getCellRange(viewport: Viewport): CellRange {
  const northWest = projectCoordinates({ lat: viewport.north, lng: viewport.west });
  const southEast = projectCoordinates({ lat: viewport.south, lng: viewport.east });
  const eastX = southEast.x + (viewport.west > viewport.east ? 1 : 0);
  const span = Math.max(eastX - northWest.x, southEast.y - northWest.y);
  const zoom = Math.floor(Math.min(viewport.zoom, Math.log2((MAX_CELLS_PER_AXIS * CELL_PIXELS) / (TILE_SIZE * span))));
  const cellSize = CELL_PIXELS * getGridUnitsPerPixel(zoom);
  const getCellStart = (value: number): number => Math.floor((value * GRID_SIZE) / cellSize) * cellSize;
  const startX = Math.min(getCellStart(northWest.x), GRID_SIZE - cellSize);
  const endX = getCellStart(eastX) + cellSize;
  const xRanges: [number, number][] = [[startX, Math.min(endX, GRID_SIZE)]];
  if (viewport.west > viewport.east) xRanges.push([0, Math.min(endX - GRID_SIZE, startX)]);
  return { zoom, xRanges, yRange: [getCellStart(northWest.y), getCellStart(southEast.y) + cellSize] };
}

function hasRollUp({ conditions, type }: ClusterQuery): boolean {
  return conditions.length === (type ? 1 : 0);
}

/** Rows with the columns of map_cells: from the roll-up where it applies, otherwise one for each place. */
function buildSourceRows(query: ClusterQuery, { zoom, xRanges, yRange }: CellRange): Sql {
  const { table, conditions, type } = query;
  const layer = type ? `${table}/${type}` : table;
  const rollUpZoom = hasRollUp(query) ? ROLL_UP_ZOOMS.find((candidate) => candidate >= zoom) : undefined;
  const source =
    rollUpZoom === undefined
      ? sql`SELECT mercator_x, mercator_y, 1 AS place_count, mercator_x AS x_sum, mercator_y AS y_sum,
          mercator_x::bigint * mercator_x + mercator_y::bigint * mercator_y AS square_sum
        FROM ${raw(table)} WHERE ${joinConditions(conditions)}`
      : sql`SELECT * FROM map_cells WHERE layer = ${layer} AND zoom = ${rollUpZoom} AND place_count > 0`;
  return join(
    xRanges.map(
      ([startX, endX]) => sql`${source} AND mercator_x >= ${startX} AND mercator_x < ${endX}
        AND mercator_y >= ${yRange[0]} AND mercator_y < ${yRange[1]}`,
    ),
    ' UNION ALL ',
  );
}

function combineCells<Place>(first: Cell<Place>, second: Cell<Place>): Cell<Place> {
  const placeCount = first.placeCount + second.placeCount;
  const weight = second.placeCount / placeCount;
  const interpolate = (from: number, to: number): number => from + (to - from) * weight;
  const squaredDistance = (first.x - second.x) ** 2 + (first.y - second.y) ** 2;
  return {
    x: interpolate(first.x, second.x),
    y: interpolate(first.y, second.y),
    variance: interpolate(first.variance, second.variance) + weight * (1 - weight) * squaredDistance,
    placeCount,
    place: null,
  };
}

/** Combines neighbouring cells until no two are closer than `minDistance`. */
function mergeOverlappingCells<Place>(cells: Cell<Place>[], minDistance: number): Cell<Place>[] {
  const mergedCells: Cell<Place>[] = [];
  function insertCell(cell: Cell<Place>): void {
    const neighbour = mergedCells.find(({ x, y }) => (x - cell.x) ** 2 + (y - cell.y) ** 2 < minDistance ** 2);
    if (!neighbour) return void mergedCells.push(cell);
    mergedCells.splice(mergedCells.indexOf(neighbour), 1);
    insertCell(combineCells(neighbour, cell));
  }
  cells.forEach(insertCell);
  return mergedCells;
}

function getExpansionZoom(variance: number, zoom: number): number | null {
  const radius = Math.sqrt(variance);
  const isSinglePoint = radius < getGridUnitsPerPixel(MAX_MAP_ZOOM);
  if (isSinglePoint || Math.round(zoom) >= MAX_MAP_ZOOM) return null;
  const fittedZoom = Math.floor(Math.log2((EXPANDED_RADIUS_PIXELS * getGridUnitsPerPixel(0)) / radius));
  return Math.min(MAX_MAP_ZOOM, Math.max(Math.round(zoom) + 1, fittedZoom));
}

/** Groups the viewport's places into markers that do not overlap, in one statement. */
export async function listClusters<Place extends Coordinates>(
  database: Queryable,
  query: ClusterQuery,
): Promise<PlaceCluster<Place>[]> {
  const range = getCellRange(query.viewport);
  const unitsPerPixel = getGridUnitsPerPixel(range.zoom);
  const cellShift = Math.log2(CELL_PIXELS * unitsPerPixel);
  const statement = sql`
    SELECT place_count, x_sum::float8 / place_count AS x, y_sum::float8 / place_count AS y,
      (square_sum * place_count - x_sum * x_sum - y_sum * y_sum)::float8 / place_count / place_count AS variance,
      CASE WHEN place_count = 1 THEN (
        SELECT ${query.placeJson} FROM ${raw(query.table)}
        WHERE mercator_x = cell.x_sum::integer AND mercator_y = cell.y_sum::integer AND ${joinConditions(query.conditions)}
        LIMIT 1
      ) END AS place
    FROM (
      SELECT mercator_x >> ${cellShift}::integer AS cell_x, mercator_y >> ${cellShift}::integer AS cell_y,
        sum(place_count) AS place_count, sum(x_sum)::numeric AS x_sum, sum(y_sum)::numeric AS y_sum,
        sum(square_sum) AS square_sum
      FROM (${buildSourceRows(query, range)}) source GROUP BY 1, 2 ORDER BY 1, 2
    ) cell`;
  // Either the viewport or a filter can be the selective condition.
  const cells = await database.queryRows<Cell<Place>>(statement, { usesCustomPlan: !hasRollUp(query) });
  return mergeOverlappingCells(cells, MIN_MARKER_DISTANCE_PIXELS * unitsPerPixel).map(
    ({ x, y, variance, placeCount, place }) => {
      const { lat, lng } = place ?? roundCoordinates(unprojectPoint({ x: x / GRID_SIZE, y: y / GRID_SIZE }));
      return {
        lat,
        lng,
        placeCount,
        expansionZoom: getExpansionZoom(variance, query.viewport.zoom),
        place: place ?? undefined,
      };
    },
  );
}
