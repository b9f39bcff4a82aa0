import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createCanvas } from '@napi-rs/canvas';

type Ring = [lng: number, lat: number][];

interface Country {
  properties: { A3: string };
  geometry: { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };
}

const LOCAL_COUNTRY_CODES = ['GBR', 'IRL', 'IMN', 'JEY', 'GGY'];
/** The only other country on the grid. */
const FOREIGN_COUNTRY_CODES = ['FRA'];
/** The cell edges lie between rounded coordinates, so each 1 km position is well inside one cell. */
const GRID = { south: 48.995, west: -11.005, cellHeight: 0.02, cellWidth: 0.03, columnCount: 434 };
const ROW_COUNT = 600;
/** About 1 km: the displacement by rounding plus the error of the simplified coast. */
const COAST_MARGIN_CELLS = 0.5;

/** Returns, for each row from the south, the first and last column of each run of cells that touch land. */
function rasterizeRings(rings: Ring[]): number[][][] {
  const context = createCanvas(GRID.columnCount, ROW_COUNT).getContext('2d');
  context.lineWidth = 2 * COAST_MARGIN_CELLS;
  context.lineJoin = 'round';
  context.lineCap = 'round';
  for (const ring of rings) {
    context.beginPath();
    for (const [lng, lat] of [...ring, ...ring.slice(0, 1)])
      context.lineTo((lng - GRID.west) / GRID.cellWidth, (lat - GRID.south) / GRID.cellHeight);
    context.fill();
    context.stroke();
  }
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) => {
    const { data } = context.getImageData(0, rowIndex, GRID.columnCount, 1);
    const runs: [first: number, last: number][] = [];
    for (let columnIndex = 0; columnIndex < GRID.columnCount; columnIndex++) {
      if (data[4 * columnIndex + 3] === 0) continue;
      const run = runs.at(-1);
      if (run?.[1] === columnIndex - 1) run[1] = columnIndex;
      else runs.push([columnIndex, columnIndex]);
    }
    return runs;
  });
}

// The map's Natural Earth outline would not do: it lacks inhabited islands such as Eigg and Gigha.
const coastPath = createRequire(import.meta.url).resolve('@geo-maps/countries-coastline-250m/map.geo.json');
const { features } = JSON.parse(await readFile(coastPath, 'utf8')) as { features: Country[] };

function listExteriorRings(countryCodes: string[]): Ring[] {
  return features
    .filter(({ properties }) => countryCodes.includes(properties.A3))
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map(([exteriorRing = []]) => exteriorRing);
}

await writeFile(
  new URL('../../domain/data/landMask.json', import.meta.url),
  JSON.stringify({
    attribution: '© OpenStreetMap contributors, ODbL 1.0',
    ...GRID,
    localRows: rasterizeRings(listExteriorRings(LOCAL_COUNTRY_CODES)),
    foreignRows: rasterizeRings(listExteriorRings(FOREIGN_COUNTRY_CODES)),
  }),
);
