import type { getGridSquares as GetGridSquares } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import {
  Control,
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
import { describeVicinity, getVisibleTowns } from '../outline/towns';
import { createMarkerLayer } from './markerLayer';
import { getVisibleBounds } from './visibleBounds';

const MIN_VICINITY_ZOOM = 11;

interface Label extends Coordinates {
  text: string;
  className: string;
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
    interactive: false,
    fillColor: fill,
    fillOpacity: 1,
    color: stroke,
    weight: strokeWidth,
    dashArray: strokeDasharray,
  },
}));

function createLabelMarker({ lat, lng, text, className }: Label) {
  const html = DomUtil.create('span');
  html.textContent = text;
  html.ariaHidden = 'true';
  const icon = divIcon({ html, className: `map-label ${className}`, iconSize: [0, 0] });
  return marker([lat, lng], { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

/** Draws the land, the towns and, at close zoom, the national grid and the distance to the nearest town. */
export function addBaseLayers(map: LeafletMap, getGridSquares: typeof GetGridSquares): void {
  for (const { latLngs, options } of landLayers) {
    map.addLayer(options.fillColor ? polygon(latLngs, options) : polyline(latLngs, options));
  }
  const addGridLayer = (weight: number) =>
    polyline([], { interactive: false, color: mapColors.grid, weight }).addTo(map);
  const minorGridLayer = addGridLayer(0.4);
  const majorGridLayer = addGridLayer(1.2);
  const showLabels = createMarkerLayer<Label>(
    map,
    ({ text, lat, className }) => `${text} ${lat} ${className}`,
    createLabelMarker,
  );
  const vicinityElement = DomUtil.create('div', 'map-vicinity');
  const VicinityControl = Control.extend({ onAdd: () => vicinityElement });
  map.addControl(new VicinityControl({ position: 'bottomleft' }));

  function updateLayers(): void {
    const bounds = getVisibleBounds(map);
    const zoom = map.getZoom();
    const grid = getVisibleGrid(bounds, zoom, getGridSquares);
    minorGridLayer.setLatLngs(grid.minorLines);
    majorGridLayer.setLatLngs(grid.majorLines);
    showLabels([
      ...SEA_LABELS.filter(({ minZoom }) => zoom >= minZoom && zoom < MIN_VICINITY_ZOOM),
      ...grid.labels.map((label) => ({ ...label, className: 'map-grid-label' })),
      ...getVisibleTowns(bounds, zoom).map(({ name, lat, lng, isMajor }) => ({
        lat,
        lng,
        text: name,
        className: isMajor ? 'map-town map-town-major' : 'map-town',
      })),
    ]);
    vicinityElement.textContent = zoom >= MIN_VICINITY_ZOOM ? (describeVicinity(map.getCenter()) ?? '') : '';
  }

  updateLayers();
  map.on('moveend', updateLayers);
}
