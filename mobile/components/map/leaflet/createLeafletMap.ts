// The entry of a lazy chunk. Metro loads a module that two lazy chunks share before the first screen, so
// whatever this needs from the screens' chunk arrives in `LeafletMapOptions`.
import 'leaflet/dist/leaflet.css';
import './map.css';
import type { LocatedFind } from '@leafmark/domain/finds';
import type { getGridSquares } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import { control, divIcon, map as createMap, marker, type LatLng, type Marker } from 'leaflet';
import markerSvgs from '../../../assets/map/markerSvgs.json' with { type: 'json' };
import { colors, fonts, mapColors, sizes } from '../../../styles/tokens';
import type { getMarkerLabel } from '../getMarkerLabel';
import { createClusterQuery, type FindCluster } from '../outline/clusters';
import { ATTRIBUTION, MAX_ZOOM, MIN_ZOOM } from '../outline/layers';
import type { MapInsets } from '../types';
import { addBaseLayers } from './addBaseLayers';
import { createMarkerLayer } from './markerLayer';
import { getVisibleBounds } from './visibleBounds';

/** Keeps the outermost pins clear of the edges and of the buttons beside them. */
const FIT_PADDING = { left: 40, right: 84, vertical: 24 };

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

interface LeafletMapOptions {
  isStatic: boolean;
  isEditable: boolean;
  onFindsPress: (finds: LocatedFind[]) => void;
  onActivePinMove: (coordinates: Coordinates) => void;
  getGridSquares: typeof getGridSquares;
  getMarkerLabel: typeof getMarkerLabel;
}

export type LeafletMapController = ReturnType<typeof createLeafletMap>;

function createIcon(html: string, className: string) {
  return divIcon({ html, className, iconSize: [sizes.touchTarget, sizes.touchTarget] });
}

/** Nothing is drawn until the first `showBounds`. */
export function createLeafletMap(container: HTMLElement, options: LeafletMapOptions) {
  const { isStatic, isEditable } = options;
  for (const [name, value] of Object.entries(CSS_VARIABLES))
    container.style.setProperty(`--map-${name}`, value);
  const map = createMap(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    keyboard: !isStatic,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
  });
  if (!isStatic) {
    control.attribution({ position: 'bottomleft', prefix: ATTRIBUTION }).addTo(map);
    control.scale({ imperial: false }).addTo(map);
  }

  // A screen under another in the stack has no size. It keeps its view, and any new one waits.
  let pendingView: { bounds: Bounds; insets: MapInsets } | undefined;
  function updateView(): void {
    if (container.clientWidth === 0) return;
    map.invalidateSize();
    if (!pendingView) return;
    const { south, west, north, east } = pendingView.bounds;
    const { top, bottom } = pendingView.insets;
    pendingView = undefined;
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      {
        paddingTopLeft: [
          isStatic || isEditable ? FIT_PADDING.right : FIT_PADDING.left,
          top + FIT_PADDING.vertical,
        ],
        paddingBottomRight: [FIT_PADDING.right, bottom + FIT_PADDING.vertical],
      },
    );
  }
  const resizeObserver = new ResizeObserver(updateView);
  resizeObserver.observe(container);

  function createClusterMarker({ lat, lng, find, findCount }: FindCluster, getCluster: () => FindCluster) {
    const icon = find ? createIcon(markerSvgs.pin, 'map-pin') : createIcon(String(findCount), 'map-cluster');
    const label = options.getMarkerLabel(find, findCount);
    const selectFinds = () => options.onFindsPress(getCluster().getFinds());
    const clusterMarker: Marker = marker([lat, lng], { icon })
      .on('add', () => clusterMarker.getElement()?.setAttribute('aria-label', label))
      .on('click', selectFinds)
      .on('keyup', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && selectFinds());
    return clusterMarker;
  }

  let queryClusters = createClusterQuery();
  const showClusters = createMarkerLayer<FindCluster>(
    map,
    ({ lat, lng, find, findCount }) => `${lat} ${lng} ${options.getMarkerLabel(find, findCount)}`,
    createClusterMarker,
  );
  const updateClusters = () => showClusters(queryClusters(getVisibleBounds(map), map.getZoom()));
  map.on('moveend', updateClusters);

  function moveActivePin(latLng: LatLng): void {
    const { lat, lng } = latLng.wrap();
    options.onActivePinMove({ lat, lng });
  }

  const activeMarker: Marker = marker([0, 0], {
    icon: createIcon(markerSvgs.activePin, 'map-active-pin'),
    interactive: isEditable,
    draggable: isEditable,
    autoPan: true,
    keyboard: false,
    zIndexOffset: 1000,
  }).on('dragend', () => moveActivePin(activeMarker.getLatLng()));
  if (isEditable) map.on('click', ({ latlng }) => moveActivePin(latlng));
  const userMarker = marker([0, 0], {
    icon: divIcon({ className: 'map-user-position', iconSize: [18, 18] }),
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  });

  function positionMarker(target: Marker, coordinates: Coordinates | undefined): void {
    if (coordinates) target.setLatLng([coordinates.lat, coordinates.lng]).addTo(map);
    else target.remove();
  }

  // The pins are painted one frame before the land, which takes longer.
  let baseLayerFrame = 0;
  map.whenReady(() => {
    baseLayerFrame = requestAnimationFrame(() => {
      baseLayerFrame = requestAnimationFrame(() => addBaseLayers(map, options.getGridSquares));
    });
  });

  return {
    showBounds(bounds: Bounds, insets: MapInsets = { top: 0, bottom: 0 }) {
      container.style.setProperty('--map-bottom-inset', `${insets.bottom}px`);
      pendingView = { bounds, insets };
      updateView();
    },
    setFinds(finds: readonly LocatedFind[] | undefined) {
      queryClusters = createClusterQuery(finds);
      map.whenReady(updateClusters);
    },
    setActivePin: (coordinates: Coordinates | undefined) => positionMarker(activeMarker, coordinates),
    setUserPosition: (coordinates: Coordinates | undefined) => positionMarker(userMarker, coordinates),
    changeZoom: (levelCount: number) => void map.setZoom(map.getZoom() + levelCount),
    destroy() {
      cancelAnimationFrame(baseLayerFrame);
      resizeObserver.disconnect();
      // Leaflet's zoom animation ends on a timer that throws if the map has been removed.
      setTimeout(() => map.remove(), ZOOM_ANIMATION_TIMEOUT_MS);
    },
  };
}
