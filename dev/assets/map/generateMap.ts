import { mkdir, writeFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { MAP_COLORS } from '../../../app/src/theme/mapColors.ts';
import { encodeCountryBorders } from './countryBorders.ts';
import { getCountryCamera } from './countryCameras.ts';
import { createLabels } from './labels.ts';
import { renderRasterTiles, sliceRasterPyramid } from './rasterTiles.ts';
import { loadCountries, loadLandPolygons, loadTowns } from './sources.ts';
import { encodeVectorTiles } from './vectorTiles.ts';

const OUTPUT_DIRECTORY = new URL('../../../app/assets/map/', import.meta.url);

/** A fixed local time, so that equal input gives equal bytes. */
const ENTRY_TIME = new Date(2020, 0, 1);

async function writeAsset(fileName: string, content: Uint8Array): Promise<void> {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), content);
  console.log(`${fileName}: ${(content.length / 1e6).toFixed(2)} MB`);
}

const countries = loadCountries();
const land = loadLandPolygons();
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

const cameraLines = countries.map((country) => `  "${country.code}": [${getCountryCamera(country).join(', ')}]`);
await writeAsset('countryCameras.json', strToU8(`{\n${cameraLines.sort().join(',\n')}\n}\n`));
await writeAsset('countryBorders.json', strToU8(`${JSON.stringify(encodeCountryBorders(), null, 2)}\n`));

const labels = createLabels(countries, loadTowns(), land);
await writeAsset('vector.zip', zipSync(encodeVectorTiles(land, labels), { level: 9, mtime: ENTRY_TIME }));

const rasterTiles = sliceRasterPyramid(land);
for (const [colorScheme, colors] of Object.entries(MAP_COLORS)) {
  const files = await renderRasterTiles(rasterTiles, colors);
  await writeAsset(`raster-${colorScheme}.zip`, zipSync(files, { level: 0, mtime: ENTRY_TIME }));
}
