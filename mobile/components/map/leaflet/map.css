/* createLeafletMap.ts sets the --map-* variables from the style tokens. */
.find-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--map-sea);
  color: var(--map-text);
  font:
    11px/14px var(--map-font),
    sans-serif;
}

/* Below Leaflet's tile pane. */
.find-map .leaflet-land-pane,
.find-map .leaflet-grid-pane {
  z-index: 100;
}

.find-map .leaflet-bottom {
  right: 68px;
  bottom: max(4px, var(--map-bottom-inset) - 8px);
}

.find-map.leaflet-container .leaflet-left .leaflet-control {
  margin: 0 0 4px 16px;
}

.find-map.leaflet-container .leaflet-control-attribution {
  padding: 0 4px;
  border-radius: 4px;
  background: var(--map-glass);
  color: inherit;
  font-size: 10px;
}

.find-map .leaflet-control-scale-line {
  border-color: var(--map-heading);
  background: var(--map-glass);
  color: var(--map-heading);
  text-shadow: none;
}

.map-vicinity:not(:empty) {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--map-surface);
  color: var(--map-heading);
  font:
    12px/16px var(--map-font-strong),
    sans-serif;
}

.map-label span {
  position: absolute;
  white-space: nowrap;
}

.map-grid-label span {
  bottom: 2px;
  left: 4px;
  color: var(--map-grid-text);
  font-size: 10px;
}

.map-town span {
  bottom: 4px;
  transform: translateX(-50%);
  -webkit-text-stroke: 3px var(--map-land);
  paint-order: stroke;
}

.map-town::before {
  content: '';
  position: absolute;
  inset: -3px;
  border: 1px solid currentColor;
  border-radius: 50%;
  background: var(--map-surface);
}

.map-sea span {
  transform: translate(-50%, -50%);
  color: var(--map-grid-text);
  font:
    11px/14px var(--map-font-italic),
    sans-serif;
  letter-spacing: 1px;
}

.map-town-major {
  color: var(--map-heading);
  font:
    12px/15px var(--map-font-strong),
    sans-serif;
}

.map-pin-name {
  position: absolute;
  top: 36px;
  left: 50%;
  width: 74px;
  transform: translateX(-50%);
  color: var(--map-heading);
  line-height: 13px;
  text-align: center;
  -webkit-text-stroke: 3px var(--map-surface);
  paint-order: stroke;
  pointer-events: none;
}

.map-pin-title {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  font-family: var(--map-font-strong), sans-serif;
  overflow-wrap: break-word;
}

.map-pin-label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.map-cluster {
  color: var(--map-surface);
  font:
    12px/44px var(--map-font-strong),
    sans-serif;
  text-align: center;
}

.map-cluster::before {
  content: '';
  position: absolute;
  inset: 4px;
  z-index: -1;
  border: 2px solid var(--map-surface);
  border-radius: 50%;
  background: var(--map-cluster);
  box-shadow: 0 0 0 4px color-mix(in srgb, var(--map-cluster) 22%, transparent);
}

.map-user-position {
  box-sizing: border-box;
  border: 3px solid var(--map-surface);
  border-radius: 50%;
  background: var(--map-user-position);
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--map-user-position) 20%, transparent);
}
