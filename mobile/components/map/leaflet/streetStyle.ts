// Layer names and `class` values are those of the OpenMapTiles schema.
import {
  CenteredTextSymbolizer,
  exp,
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
  type PaintSymbolizer,
} from 'protomaps-leaflet';
import { colors, fonts, mapColors } from '../../../styles/tokens';

const TILE_SIZE_PX = 256;
const STREET_FONT = `11px ${fonts.regular}, sans-serif`;
const AREA_FONT = `11px ${fonts.italic}, sans-serif`;
export const LABEL_FONTS = [STREET_FONT, AREA_FONT];
const NAME_PROPERTIES = ['name:latin', 'name'];

/** From the least important. `width` is in pixels at zoom 16. */
const ROADS = [
  { classes: ['service'], minzoom: 15, width: 2.5, color: mapColors.road },
  { classes: ['minor', 'busway'], minzoom: 13, width: 5, color: mapColors.road },
  { classes: ['tertiary', 'secondary'], minzoom: 11, width: 7, color: mapColors.road },
  { classes: ['primary', 'trunk', 'motorway'], minzoom: 0, width: 8, color: mapColors.majorRoad },
];

function createFilter(geomType: GeomType, classes?: string[]): Filter {
  return (_zoom, feature) =>
    feature.geomType === geomType &&
    feature.props.brunnel !== 'tunnel' &&
    (classes?.includes(feature.props.class as string) ?? true);
}

function createWidthScale(width: number, extraWidth = 0) {
  return exp(1.6, [
    [10, width / 8 + extraWidth],
    [16, width + extraWidth],
    [20, width * 10 + extraWidth],
  ]);
}

function createAreaRule(dataLayer: string, fill: string, classes?: string[]): PaintRule {
  return {
    dataLayer,
    filter: createFilter(GeomType.Polygon, classes),
    symbolizer: new PolygonSymbolizer({ fill }),
  };
}

function createLineRule(
  dataLayer: string,
  classes: string[] | undefined,
  minzoom: number,
  style: ConstructorParameters<typeof LineSymbolizer>[0],
): PaintRule {
  return {
    dataLayer,
    minzoom,
    filter: createFilter(GeomType.Line, classes),
    symbolizer: new LineSymbolizer({ lineCap: 'round', lineJoin: 'round', ...style }),
  };
}

/** Covers the outline's rough coast. Unlike a background color, it skips a tile that is empty or missing. */
const LAND_SYMBOLIZER: PaintSymbolizer = {
  before(context) {
    context.fillStyle = mapColors.land;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  },
  draw: () => undefined,
};

/** In drawing order. */
export const PAINT_RULES: PaintRule[] = [
  ...['transportation', 'landcover', 'water'].map((dataLayer) => ({
    dataLayer,
    filter: () => false,
    symbolizer: LAND_SYMBOLIZER,
  })),
  createAreaRule('landuse', mapColors.builtUpArea, ['residential', 'commercial', 'retail', 'industrial']),
  createAreaRule('landuse', mapColors.grass, ['cemetery', 'pitch', 'playground', 'stadium']),
  createAreaRule('landcover', mapColors.grass, ['grass', 'wetland']),
  createAreaRule('landcover', mapColors.woodland, ['wood']),
  createAreaRule('water', mapColors.sea),
  createLineRule('waterway', undefined, 13, { color: mapColors.stream, width: createWidthScale(1.2) }),
  {
    dataLayer: 'building',
    minzoom: 15,
    symbolizer: new PolygonSymbolizer({ fill: mapColors.building, stroke: mapColors.casing, width: 0.5 }),
  },
  createLineRule('transportation', ['rail', 'transit'], 11, { color: mapColors.railway, width: 1 }),
  createLineRule('transportation', ['path', 'track'], 14, {
    color: mapColors.path,
    width: 1.2,
    dash: [3, 3.5],
  }),
  ...ROADS.map(({ classes, minzoom, width }) =>
    createLineRule('transportation', classes, minzoom, {
      color: mapColors.casing,
      width: createWidthScale(width, 1.2),
    }),
  ),
  ...ROADS.map(({ classes, minzoom, width, color }) =>
    createLineRule('transportation', classes, minzoom, { color, width: createWidthScale(width) }),
  ),
];

/** An earlier rule wins where labels collide. Towns are labeled by the outline. */
export const LABEL_RULES: LabelRule[] = [
  {
    dataLayer: 'transportation_name',
    minzoom: 15,
    filter: createFilter(GeomType.Line),
    symbolizer: new LineLabelSymbolizer({
      labelProps: NAME_PROPERTIES,
      position: LineLabelPlacement.Center,
      font: STREET_FONT,
      fill: colors.textMuted,
      stroke: mapColors.road,
      width: 2.5,
    }),
  },
  {
    dataLayer: 'poi',
    minzoom: 15,
    filter: createFilter(GeomType.Point, ['park', 'garden', 'cemetery', 'place_of_worship', 'school']),
    symbolizer: new CenteredTextSymbolizer({
      labelProps: NAME_PROPERTIES,
      font: AREA_FONT,
      lineHeight: 1.2,
      fill: colors.primaryDark,
      stroke: mapColors.land,
      width: 1,
    }),
  },
  {
    dataLayer: 'housenumber',
    minzoom: 18,
    symbolizer: new CenteredTextSymbolizer({
      labelProps: ['housenumber'],
      font: STREET_FONT,
      fill: colors.textMuted,
    }),
  },
];
