import 'leaflet/dist/leaflet.css';
import './map.css';
import type { Tileset } from '@leafmark/domain/api';
import type { Coordinates } from '@leafmark/domain/location';
import { control, divIcon, map as createMap, marker, type Layer } from 'leaflet';
import { colors, fonts, mapColors } from '../../../styles/tokens';
import { ATTRIBUTION } from '../outline/layers';
import type { LeafletProps } from '../types';
import { addActivePin, type ActivePinOptions } from './addActivePin';
import { addBaseLayers } from './addBaseLayers';
import { addPinLayer } from './addPinLayer';
import { createCamera } from './createCamera';
import { createStreetLayer } from './createStreetLayer';
import { positionMarker } from './markerLayer';

/** The whole world fits a phone's width only at level 0. */
const MIN_ZOOM = 0;
const MAX_ZOOM = 20;
const ZOOM_ANIMATION_TIMEOUT_MS = 400;

const CSS_VARIABLES = {
  sea: mapColors.sea,
  land: mapColors.land,
  'grid-text': mapColors.gridText,
  'user-position': mapColors.userPosition,
  cluster: colors.primary,
  text: colors.textMuted,
  heading: colors.heading,
  surface: colors.surface,
  glass: colors.glassCard,
  font: fonts.regular,
  'font-italic': fonts.italic,
  'font-strong': fonts.semibold,
};

interface LeafletMapOptions extends ActivePinOptions, Pick<LeafletProps, 'onPinsPress' | 'readTile'> {
  isStatic: boolean;
}

export type LeafletMapController = ReturnType<typeof createLeafletMap>;

/** Nothing is drawn until the first `showBounds`. */
export function createLeafletMap(container: HTMLElement, options: LeafletMapOptions) {
  const { isStatic, isEditable } = options;
  for (const [name, value] of Object.entries(CSS_VARIABLES))
    container.style.setProperty(`--map-${name}`, value);
  const map = createMap(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomAnimation: !isStatic,
    keyboard: !isStatic,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
  });
  const attribution = control.attribution({ position: 'bottomleft', prefix: false }).addTo(map);
  if (!isStatic) control.scale({ imperial: false }).addTo(map);

  const camera = createCamera(map, { isCentered: isStatic || isEditable });
  const userMarker = marker([0, 0], {
    icon: divIcon({ className: 'map-user-position', iconSize: [18, 18] }),
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  });
  let streetLayer: Layer | undefined;

  // The pins are painted one frame before the land, which takes longer.
  let baseLayerFrame = 0;
  map.whenReady(() => {
    baseLayerFrame = requestAnimationFrame(() => {
      baseLayerFrame = requestAnimationFrame(() => addBaseLayers(map, options.helpers.getGridSquares));
    });
  });

  return {
    showBounds: camera.showBounds,
    changeZoom: camera.changeZoom,
    setPins: addPinLayer(map, options.onPinsPress, options.helpers),
    setActivePin: addActivePin(map, options),
    setUserPosition: (coordinates: Coordinates | undefined) => positionMarker(map, userMarker, coordinates),
    setTileset(tileset: Tileset | undefined) {
      attribution.setPrefix(!isStatic && !tileset && ATTRIBUTION);
      if (streetLayer) map.removeLayer(streetLayer);
      streetLayer = tileset && createStreetLayer(container, tileset, options.readTile).addTo(map);
    },
    destroy() {
      cancelAnimationFrame(baseLayerFrame);
      camera.destroy();
      // Leaflet's zoom animation ends on a timer that throws if the map has been removed.
      setTimeout(() => map.remove(), ZOOM_ANIMATION_TIMEOUT_MS);
    },
  };
}
