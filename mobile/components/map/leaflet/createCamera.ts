import type { Bounds } from '@leafmark/domain/map';
import type { Map as LeafletMap } from 'leaflet';
import type { MapInsets } from '../types';
import { toLatLngBounds } from './visibleBounds';

/** Keeps the outermost pins clear of the edges and of the buttons beside them, with room for a name above the scale. */
const FIT_PADDING = { left: 40, right: 84, vertical: 24, belowName: 96 };

/** Moves `map`. A move waits while the map is hidden, and during a zoom animation, when Leaflet would drop it. */
export function createCamera(map: LeafletMap, { isCentered }: { isCentered: boolean }) {
  const container = map.getContainer();
  let pendingView: { bounds: Bounds; insets: MapInsets } | undefined;
  let pendingLevelCount = 0;
  let isZooming = false;
  let startFrame: number | undefined;

  function applyPendingMove(): void {
    if (container.clientWidth === 0 || isZooming || startFrame !== undefined) return;
    map.invalidateSize();
    if (!pendingView && pendingLevelCount === 0) return;
    if (pendingView) {
      const { bounds, insets } = pendingView;
      const { left, right, vertical, belowName } = FIT_PADDING;
      pendingView = undefined;
      map.fitBounds(toLatLngBounds(bounds), {
        paddingTopLeft: [isCentered ? right : left, insets.top + vertical],
        paddingBottomRight: [right, insets.bottom + (isCentered ? vertical : belowName)],
      });
    } else {
      const zoom = map.getZoom() + pendingLevelCount;
      pendingLevelCount = 0;
      map.setZoom(zoom);
    }
    // Leaflet starts the animation, if there is one, in the next frame.
    startFrame = requestAnimationFrame(() => {
      startFrame = undefined;
      applyPendingMove();
    });
  }

  map.on('zoomanim', () => (isZooming = true));
  map.on('zoomend', () => {
    isZooming = false;
    queueMicrotask(applyPendingMove);
  });
  const resizeObserver = new ResizeObserver(applyPendingMove);
  resizeObserver.observe(container);

  return {
    showBounds: (bounds: Bounds, insets: MapInsets = { top: 0, bottom: 0 }) => {
      container.style.setProperty('--map-bottom-inset', `${insets.bottom}px`);
      pendingView = { bounds, insets };
      pendingLevelCount = 0;
      applyPendingMove();
    },
    changeZoom: (levelCount: number) => {
      pendingLevelCount += levelCount;
      applyPendingMove();
    },
    destroy: () => resizeObserver.disconnect(),
  };
}
