export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west > east` crosses the antimeridian. `zoom` is the Web Mercator level for 256 px tiles. */
export interface Viewport {
  west: number;
  south: number;
  east: number;
  north: number;
  zoom: number;
}

/** The centre and zoom of a map. */
export interface Camera extends Coordinates {
  zoom: number;
}
