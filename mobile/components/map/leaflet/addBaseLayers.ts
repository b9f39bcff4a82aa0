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
import { getGridSize, OUTLINE_LAYERS } from '../outline/layers';
import { describeVicinity, getVisibleTowns } from '../outline/towns';
import { createMarkerLayer } from './markerLayer';
import { getVisibleBounds } from './visibleBounds';

const MIN_VICINITY_ZOOM = 11;

interface Label extends Coordinates {
  text: string;
  className: string;
}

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
  const gridLines = polyline([], { interactive: false, color: mapColors.grid, weight: 1 }).addTo(map);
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
    const gridSize = getGridSize(zoom);
    const squares = gridSize ? getGridSquares(bounds, gridSize) : [];
    gridLines.setLatLngs(
      squares.map(({ northWest, southWest, southEast }) => [northWest, southWest, southEast]),
    );
    showLabels([
      ...squares.map(({ text, southWest }) => ({ ...southWest, text, className: 'map-grid-label' })),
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
