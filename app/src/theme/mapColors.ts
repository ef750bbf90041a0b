/** The raster tiles contain these colours: run `npm run generate:map` after a change. */
export const MAP_COLORS = {
  light: { sea: '#c3e3f0', land: '#f4eee0', coast: '#9dbfce' },
  dark: { sea: '#0a2233', land: '#26363f', coast: '#44677a' },
};

export type MapColors = (typeof MAP_COLORS)['light'];
