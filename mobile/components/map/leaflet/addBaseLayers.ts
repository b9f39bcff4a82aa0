import type { getGridSquares as GetGridSquares } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import {
  divIcon,
  DomUtil,
  GeoJSON,
  marker,
  polygon,
  polyline,
  type LatLng,
  type Map as LeafletMap,
} from 'leaflet';
import { mapColors } from '../../../styles/tokens';
import { getVisibleGrid } from '../outline/grid';
import { OUTLINE_LAYERS } from '../outline/layers';
import { getVisibleTowns, MIN_VICINITY_ZOOM } from '../outline/towns';
import { createMarkerLayer } from './markerLayer';
import { getVisibleBounds } from './visibleBounds';

/** Street tiles cover these two panes. */
const LAND_PANE = 'land';
const GRID_LABEL_PANE = 'grid';

interface Label extends Coordinates {
  text: string;
  className: string;
  pane?: string;
}

const SEA_LABELS = [
  { text: 'North Sea', lat: 56.2, lng: 0.6, minZoom: 4.5 },
  { text: 'Atlantic Ocean', lat: 59.4, lng: -7, minZoom: 4.5 },
  { text: 'Celtic Sea', lat: 50.9, lng: -7.4, minZoom: 4.5 },
  { text: 'Irish Sea', lat: 53.75, lng: -4.9, minZoom: 5.5 },
  { text: 'English Channel', lat: 50.1, lng: -1.3, minZoom: 5.25 },
].map((label) => ({ ...label, className: 'map-sea' }));

const landLayers = OUTLINE_LAYERS.map(({ lines, fill, stroke, strokeWidth, strokeDasharray }) => ({
  latLngs: GeoJSON.coordsToLatLngs(lines, 1) as LatLng[][],
  options: {
    pane: LAND_PANE,
    interactive: false,
    fillColor: fill,
    fillOpacity: 1,
    color: stroke,
    weight: strokeWidth,
    dashArray: strokeDasharray,
  },
}));

function createLabelMarker({ lat, lng, text, className, pane = 'shadowPane' }: Label) {
  const html = DomUtil.create('span');
  html.textContent = text;
  html.ariaHidden = 'true';
  const icon = divIcon({ html, className: `map-label ${className}`, iconSize: [0, 0] });
  return marker([lat, lng], { icon, pane, interactive: false, keyboard: false });
}

/** Draws the land, the towns and, at close zoom, the national grid. */
export function addBaseLayers(map: LeafletMap, getGridSquares: typeof GetGridSquares): void {
  map.createPane(LAND_PANE);
  map.createPane(GRID_LABEL_PANE);
  for (const { latLngs, options } of landLayers) {
    map.addLayer(options.fillColor ? polygon(latLngs, options) : polyline(latLngs, options));
  }
  const addGridLayer = (weight: number) =>
    polyline([], { interactive: false, color: mapColors.grid, weight, pane: LAND_PANE }).addTo(map);
  const minorGridLayer = addGridLayer(0.4);
  const majorGridLayer = addGridLayer(1.2);
  const showLabels = createMarkerLayer<Label>(
    map,
    ({ text, lat, className }) => `${text} ${lat} ${className}`,
    createLabelMarker,
  );

  function updateLayers(): void {
    const bounds = getVisibleBounds(map);
    const zoom = map.getZoom();
    const grid = getVisibleGrid(bounds, zoom, getGridSquares);
    minorGridLayer.setLatLngs(grid.minorLines);
    majorGridLayer.setLatLngs(grid.majorLines);
    showLabels([
      ...SEA_LABELS.filter(({ minZoom }) => zoom >= minZoom && zoom < MIN_VICINITY_ZOOM),
      ...grid.labels.map((label) => ({ ...label, className: 'map-grid-label', pane: GRID_LABEL_PANE })),
      ...getVisibleTowns(bounds, zoom).map(({ name, lat, lng, isMajor }) => ({
        lat,
        lng,
        text: name,
        className: isMajor ? 'map-town map-town-major' : 'map-town',
      })),
    ]);
  }

  updateLayers();
  map.on('moveend', updateLayers);
}
