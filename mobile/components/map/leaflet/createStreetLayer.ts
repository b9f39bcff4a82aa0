import type { Tileset } from '@leafmark/domain/api';
import type { GridLayer } from 'leaflet';
import { leafletLayer, type LeafletLayerOptions } from 'protomaps-leaflet';
import type { LeafletProps } from '../types';
import { LABEL_FONTS, LABEL_RULES, PAINT_RULES } from './streetStyle';
import { toLatLngBounds } from './visibleBounds';

/** Farther out, the outline says enough and needs no request. */
const MIN_STREET_LAYER_ZOOM = 10;
const RETRY_DELAY_MS = 10_000;
const STREET_ATTRIBUTION = '©\u00a0OpenMapTiles ©\u00a0OpenStreetMap\u00a0contributors';

/** A tile that cannot be read leaves the outline visible, and is tried again while `container` is displayed. */
export function createStreetLayer(
  container: HTMLElement,
  { version, maxZoom, bounds }: Tileset,
  readTile: LeafletProps['readTile'],
): GridLayer {
  let hasMissingTiles = false;
  // The one method of a PMTiles archive that the layer calls.
  const archive = {
    async getZxy(z: number, x: number, y: number) {
      try {
        return { data: await readTile(`${z}/${x}/${y}`, version) };
      } catch (error) {
        hasMissingTiles = true;
        // The layer logs every other kind of error, and having no signal is routine.
        throw new DOMException(String(error), 'AbortError');
      }
    },
  };
  const layer = leafletLayer({
    url: archive as unknown as LeafletLayerOptions['url'],
    maxDataZoom: maxZoom,
    minZoom: MIN_STREET_LAYER_ZOOM,
    bounds: toLatLngBounds(bounds),
    updateWhenZooming: false,
    attribution: STREET_ATTRIBUTION,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
    tasks: LABEL_FONTS.map((font) =>
      document.fonts.load(font).catch(console.warn),
    ) as unknown as LeafletLayerOptions['tasks'],
  });

  function retryMissingTiles(): void {
    if (!hasMissingTiles || container.clientWidth === 0) return;
    hasMissingTiles = false;
    layer.rerenderTiles();
  }

  let retryTimer: number | undefined;
  return (layer as unknown as GridLayer)
    .on('add', () => (retryTimer = window.setInterval(retryMissingTiles, RETRY_DELAY_MS)))
    .on('remove', () => window.clearInterval(retryTimer));
}
