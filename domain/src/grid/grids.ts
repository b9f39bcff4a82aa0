import proj4, { type Converter } from 'proj4';
import type { Coordinates } from '../location/index.ts';

type LngLat = readonly [lng: number, lat: number];

export interface Grid {
  /** iRecord's name for the spatial reference system. */
  system: 'OSGB' | 'OSIE' | 'utm30ed50';
  name: string;
  projection: Converter;
  /** The letters of the 100 km squares: rows from the south, columns from the west. */
  squares: string[][];
  /** The all-figure easting and northing of the south-west corner of `squares`, where `projection` gives 0, 0. */
  origin: { easting: number; northing: number };
  /** A convex, counterclockwise polygon whose edges lie at sea. */
  boundary: readonly LngLat[];
}

function parseSquares(rowsFromNorth: string[]): string[][] {
  return rowsFromNorth.map((row) => row.split(' ')).reverse();
}

const IRISH_GRID: Grid = {
  system: 'OSIE',
  name: 'Irish Grid',
  projection: proj4(
    '+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +a=6377340.189 +b=6356034.448 ' +
      '+towgs84=482.53,-130.596,564.557,-1.042,-0.214,-0.631,8.15 +units=m',
  ),
  squares: parseSquares(['A B C D', 'F G H J', 'L M N O', 'Q R S T', 'V W X Y']),
  origin: { easting: 0, northing: 0 },
  // prettier-ignore
  boundary: [[-11, 51], [-6.4, 51], [-5.2, 53.5], [-5.25, 54.6], [-5.95, 55.27], [-6.3, 55.45], [-7, 55.55], [-11, 55.55]],
};

const NATIONAL_GRID: Grid = {
  system: 'OSGB',
  name: 'OS grid',
  projection: proj4(
    '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +a=6377563.396 +b=6356256.909 ' +
      '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m',
  ),
  squares: parseSquares([
    'HL HM HN HO HP JL JM',
    'HQ HR HS HT HU JQ JR',
    'HV HW HX HY HZ JV JW',
    'NA NB NC ND NE OA OB',
    'NF NG NH NJ NK OF OG',
    'NL NM NN NO NP OL OM',
    'NQ NR NS NT NU OQ OR',
    'NV NW NX NY NZ OV OW',
    'SA SB SC SD SE TA TB',
    'SF SG SH SJ SK TF TG',
    'SL SM SN SO SP TL TM',
    'SQ SR SS ST SU TQ TR',
    'SV SW SX SY SZ TV TW',
  ]),
  origin: { easting: 0, northing: 0 },
  // prettier-ignore
  boundary: [[-9, 49.8], [-1, 49.9], [1.3, 50.8], [2.2, 51.9], [2.2, 53], [0, 61.1], [-4, 61.1], [-9, 58.5]],
};

/** UTM zone 30 on the ED50 datum, with the datum shift that iRecord applies. */
const CHANNEL_ISLANDS_GRID: Grid = {
  system: 'utm30ed50',
  name: 'Channel Islands grid',
  projection: proj4(
    '+proj=tmerc +lat_0=0 +lon_0=-3 +k=0.9996 +x_0=0 +y_0=-5400000 +ellps=intl +towgs84=-87,-98,-121 +units=m',
  ),
  squares: parseSquares(['WA', 'WV']),
  origin: { easting: 500_000, northing: 5_400_000 },
  // prettier-ignore
  boundary: [[-2.3, 48.88], [-1.95, 48.88], [-1.85, 49.3], [-2.08, 49.8], [-2.5, 49.8], [-2.9, 49.45]],
};

/** Ireland comes first because it also has in-range National Grid coordinates. */
export const GRIDS = [IRISH_GRID, NATIONAL_GRID, CHANNEL_ISLANDS_GRID];

export function findGrid({ lat, lng }: Coordinates): Grid | undefined {
  return GRIDS.find(({ boundary }) =>
    boundary.every((start, index) => {
      const end = boundary[(index + 1) % boundary.length] ?? start;
      return (end[0] - start[0]) * (lat - start[1]) >= (end[1] - start[1]) * (lng - start[0]);
    }),
  );
}
