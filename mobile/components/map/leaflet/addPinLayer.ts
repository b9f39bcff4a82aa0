import { DomUtil, marker, type Map as LeafletMap, type Marker } from 'leaflet';
import markerSvgs from '../../../assets/map/markerSvgs.json' with { type: 'json' };
import type { SharedHelpers } from '../sharedHelpers';
import type { LeafletProps, MapPin } from '../types';
import { createClusterQuery, type PinCluster } from './clusters';
import { createMarkerIcon, createMarkerLayer } from './markerLayer';
import { getVisibleBounds } from './visibleBounds';

function createNameElement({ title, label }: MapPin): HTMLElement {
  const element = DomUtil.create('div', 'map-pin-name');
  element.ariaHidden = 'true';
  DomUtil.create('div', 'map-pin-title', element).textContent = title;
  if (label) DomUtil.create('div', 'map-pin-label', element).textContent = label;
  return element;
}

/** Returns a function that replaces the pins. They cluster, and show their names at street scale. */
export function addPinLayer(
  map: LeafletMap,
  onPinsPress: LeafletProps['onPinsPress'],
  { getMarkerLabel, isStreetScale }: SharedHelpers,
) {
  const hasNames = () => isStreetScale(map.getZoom());

  function createMarker({ lat, lng, pin, pinCount }: PinCluster, getCluster: () => PinCluster): Marker {
    const icon = pin
      ? createMarkerIcon(markerSvgs.pin, 'map-pin')
      : createMarkerIcon(String(pinCount), 'map-cluster');
    const selectPins = () => onPinsPress(getCluster().getPinIds());
    const clusterMarker: Marker = marker([lat, lng], { icon })
      .on('add', () => {
        const element = clusterMarker.getElement();
        element?.setAttribute('aria-label', getMarkerLabel(pin, pinCount));
        if (pin && hasNames()) element?.append(createNameElement(pin));
      })
      .on('click', selectPins)
      .on('keyup', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && selectPins());
    return clusterMarker;
  }

  let queryClusters = createClusterQuery([]);
  const showClusters = createMarkerLayer<PinCluster>(
    map,
    ({ lat, lng, pin, pinCount }) => `${lat} ${lng} ${hasNames()} ${getMarkerLabel(pin, pinCount)}`,
    createMarker,
  );
  const updateClusters = () => showClusters(queryClusters(getVisibleBounds(map), map.getZoom(), hasNames()));
  map.on('moveend', updateClusters);

  return (pins: readonly MapPin[]): void => {
    queryClusters = createClusterQuery(pins);
    map.whenReady(updateClusters);
  };
}
