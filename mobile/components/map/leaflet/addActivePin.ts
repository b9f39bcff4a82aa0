import type { Coordinates, Position } from '@leafmark/domain/location';
import { Control, DomUtil, marker, type LatLng, type Map as LeafletMap, type Marker } from 'leaflet';
import markerSvgs from '../../../assets/map/markerSvgs.json' with { type: 'json' };
import { describeVicinity, MIN_VICINITY_ZOOM } from '../outline/towns';
import type { SharedHelpers } from '../sharedHelpers';
import { createMarkerIcon, positionMarker } from './markerLayer';

/** Leaflet makes a double-click of two taps this close together, where the browser does not count them. */
const DOUBLE_TAP_INTERVAL_MS = 200;

export interface ActivePinOptions {
  helpers: SharedHelpers;
  isEditable: boolean;
  onActivePinMove: (position: Position) => void;
  onActivePinMoveCancel: () => void;
}

/** A click moves the pin at once, and is cancelled if it proves to be the start of a double-click. */
function enableEditing(map: LeafletMap, activeMarker: Marker, options: ActivePinOptions): void {
  const movePin = (latLng: LatLng) =>
    options.onActivePinMove(options.helpers.toTappedPosition(latLng.wrap(), map.getZoom()));
  let clickTimeMs: number | undefined;
  activeMarker.on('dragend', () => {
    clickTimeMs = undefined;
    movePin(activeMarker.getLatLng());
  });
  map.on('click', ({ latlng, originalEvent }) => {
    if (originalEvent.detail > 1 || Date.now() - (clickTimeMs ?? 0) <= DOUBLE_TAP_INTERVAL_MS) return;
    clickTimeMs = Date.now();
    movePin(latlng);
  });
  map.on('dblclick', () => {
    if (clickTimeMs !== undefined) options.onActivePinMoveCancel();
    clickTimeMs = undefined;
  });
}

/** Adds the active pin and a caption that names its vicinity. Returns a function that moves or hides the pin. */
export function addActivePin(map: LeafletMap, options: ActivePinOptions) {
  const activeMarker = marker([0, 0], {
    icon: createMarkerIcon(markerSvgs.activePin, 'map-active-pin'),
    interactive: options.isEditable,
    draggable: options.isEditable,
    autoPan: true,
    keyboard: false,
    zIndexOffset: 1000,
  });
  if (options.isEditable) enableEditing(map, activeMarker, options);

  let pin: Coordinates | undefined;
  const captionElement = DomUtil.create('div', 'map-vicinity');
  const CaptionControl = Control.extend({ onAdd: () => captionElement });
  map.addControl(new CaptionControl({ position: 'bottomleft' }));
  function updateCaption(): void {
    const vicinity =
      map.getZoom() >= MIN_VICINITY_ZOOM ? describeVicinity(pin ?? map.getCenter()) : undefined;
    captionElement.textContent = vicinity ?? '';
  }
  map.on('moveend', updateCaption);

  return (coordinates: Coordinates | undefined): void => {
    pin = coordinates;
    positionMarker(map, activeMarker, pin);
    map.whenReady(updateCaption);
  };
}
