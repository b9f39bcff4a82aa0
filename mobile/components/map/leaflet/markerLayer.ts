import type { Coordinates } from '@leafmark/domain/location';
import { divIcon, type Map as LeafletMap, type Marker } from 'leaflet';
import { sizes } from '../../../styles/tokens';

export function createMarkerIcon(html: string, className: string) {
  return divIcon({ html, className, iconSize: [sizes.touchTarget, sizes.touchTarget] });
}

export function positionMarker(map: LeafletMap, marker: Marker, coordinates: Coordinates | undefined): void {
  if (coordinates) marker.setLatLng([coordinates.lat, coordinates.lng]).addTo(map);
  else marker.remove();
}

/** Returns a function that shows `items`, keeping the marker of each key that is already on `map`. */
export function createMarkerLayer<Item>(
  map: LeafletMap,
  getKey: (item: Item) => string,
  createMarker: (item: Item, getLatestItem: () => Item) => Marker,
): (items: readonly Item[]) => void {
  const markers = new Map<string, Marker>();
  let itemsByKey = new Map<string, Item>();

  return (items) => {
    itemsByKey = new Map(items.map((item) => [getKey(item), item]));
    for (const [key, marker] of markers) {
      if (itemsByKey.has(key)) continue;
      marker.remove();
      markers.delete(key);
    }
    for (const [key, item] of itemsByKey) {
      if (!markers.has(key))
        markers.set(key, createMarker(item, () => itemsByKey.get(key) ?? item).addTo(map));
    }
  };
}
